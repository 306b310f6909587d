import { dequal } from 'dequal';
import {
  buildCreateChange,
  buildUpdateChange,
} from '../../../functions/domain/sync/changes';
import { createId } from '../../utils/createId';
import { useDeleteWithImage, useDiscardImage } from './mediaApi';
import { useSaveChanges } from './recordMutations';
import { useRecord, useRecordPages } from './recordQueries';

export const useQualificationPages = () =>
  useRecordPages({ name: 'qualifications', collection: 'qualifications' });

export const useQualification = id => useRecord('qualifications', id);

/** Any change returns a qualification to pending; saving it unchanged does not. */
const buildSaveChanges = (qualification, values, baseValues) => {
  if (!qualification) {
    return [buildCreateChange('qualifications', createId(), values)];
  }
  const baseRecord = { ...qualification, ...baseValues };
  const fields = { ...values, status: 'pending' };
  return dequal(values, baseValues)
    ? []
    : [buildUpdateChange('qualifications', baseRecord, fields)];
};

/** Returns `async (values, baseValues)`. A null `qualification` adds one. */
export const useSaveQualification = qualification => {
  const discardImage = useDiscardImage();
  const { mutateAsync } = useSaveChanges(({ values, baseValues }) =>
    buildSaveChanges(qualification, values, baseValues),
  );
  return async (values, baseValues) => {
    await mutateAsync({ values, baseValues });
    if (qualification && baseValues.documentKey !== values.documentKey) {
      discardImage(baseValues.documentKey);
    }
  };
};

export const useDeleteQualification = qualification =>
  useDeleteWithImage(
    'qualifications',
    qualification,
    qualification.documentKey,
  );
