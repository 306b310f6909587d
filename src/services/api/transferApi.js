import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { compareNewestFirst } from '../../../functions/domain/arrays';
import {
  buildCreateChange,
  buildUpdateChange,
} from '../../../functions/domain/sync/changes';
import {
  EXPORT_FORMATS,
  exportContacts,
} from '../../../functions/domain/transfer/exportContacts';
import { planImport } from '../../../functions/domain/transfer/planImport';
import { readContactFile } from '../../../functions/domain/transfer/readContactFile';
import { saveImport } from '../../../functions/domain/transfer/saveImport';
import { useServices } from '../../context/ServicesContext';
import { useAccountData } from '../../context/SessionContext';
import { useToday } from '../../hooks/useToday';
import { createId } from '../../utils/createId';
import { UNCACHED_QUERY_OPTIONS } from './queryClient';
import { queryKeys } from './queryKeys';
import { useCommand } from './recordMutations';
import { useRecord, useRecordQuery, useRecordsBy } from './recordQueries';

/** A mutation of `run(variables, onProgress)` whose `progress` is a fraction, or null while none is reported. */
const useMutationWithProgress = run => {
  const [progress, setProgress] = useState(null);
  const mutation = useMutation({
    mutationFn: variables => run(variables, setProgress),
    onSettled: () => setProgress(null),
  });
  return { ...mutation, progress };
};

/** `data` is the imports, newest first. */
export const useImports = () =>
  useRecordQuery({
    name: 'imports',
    collections: ['imports'],
    select: records => records.listRecords('imports').sort(compareNewestFirst),
  });

export const useImport = importId => useRecord('imports', importId);

export const useImportedContacts = importId =>
  useRecordsBy('contacts', 'importId', importId);

/** Opens the file picker. Resolves to an import source, or null if the user cancels. */
export const useReadContactFile = () => {
  const { filePicker } = useServices();
  return useMutationWithProgress(async (_, onProgress) => {
    const file = await filePicker.pickFile();
    if (!file) {
      return null;
    }
    onProgress(0);
    return readContactFile(file, onProgress);
  });
};

/** `data` is the phone's address book, or null if permission is denied. */
export const usePhoneContacts = () => {
  const { phoneContacts } = useServices();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: queryKeys.external('phoneContacts'),
    queryFn: () => phoneContacts.listContacts(),
  });
};

/** `data` is the result of `planImport`. Of `source`, only the columns' fields may change. */
export const useImportPlan = source => {
  const { records } = useAccountData();
  const [planId] = useState(createId);
  const [progress, setProgress] = useState(0);
  const fields = source.columns?.map(({ field }) => field);
  const { data, error, isFetching, refetch } = useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: queryKeys.external('importPlan', { planId, fields }),
    queryFn: () =>
      planImport(source, records.listRecords('contacts'), setProgress),
    placeholderData: keepPreviousData,
  });
  return { data, error, isFetching, refetch, progress };
};

/** Takes `{plan, fileName, kind}` and resolves to the import's id. Works offline. */
export const useSaveImport = () => {
  const { records: recordStore, saveChanges } = useAccountData();
  const saveBatch = ({ importId, importValues, records }) => {
    const savedImport = recordStore.getRecord('imports', importId);
    return saveChanges([
      savedImport
        ? buildUpdateChange('imports', savedImport, importValues)
        : buildCreateChange('imports', importId, importValues),
      ...records.map(({ collection, id, values }) =>
        buildCreateChange(collection, id, values),
      ),
    ]);
  };
  return useMutationWithProgress((options, onProgress) =>
    saveImport({ ...options, createId, saveBatch, onProgress }),
  );
};

/** Takes the `imports` record and resolves to the number of contacts removed. */
export const useUndoImport = () => {
  const undoPage = useCommand('undoImport');
  return useMutationWithProgress(async ({ id, addedCount }, onProgress) => {
    let removedCount = 0;
    let keptCount = 0;
    let cursor = null;
    do {
      const page = await undoPage.mutateAsync({ importId: id, cursor });
      removedCount += page.removedCount;
      keptCount += page.keptCount;
      cursor = page.cursor;
      onProgress((removedCount + keptCount) / addedCount);
    } while (cursor);
    return removedCount;
  });
};

/** Takes a key of `EXPORT_FORMATS` and opens the share sheet. Works offline. */
export const useExportContacts = () => {
  const { records } = useAccountData();
  const { sharing } = useServices();
  const today = useToday();
  return useMutation({
    mutationFn: async format => {
      const { extension, mimeType } = EXPORT_FORMATS[format];
      const content = await exportContacts({
        contacts: records.listRecords('contacts'),
        notes: records.listRecords('notes'),
        format,
      });
      await sharing.shareFile({
        fileName: `curbcard-contacts-${today}.${extension}`,
        mimeType,
        content,
        encoding: 'utf8',
      });
    },
  });
};

export const useContactCount = () =>
  useRecordQuery({
    name: 'allContactCount',
    collections: ['contacts'],
    select: records => records.countRecords('contacts'),
  });
