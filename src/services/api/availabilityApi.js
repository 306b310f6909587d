import { convertValuesToRow } from '../../../functions/domain/availability';
import { buildUpdateChange } from '../../../functions/domain/sync/changes';
import { useSaveChanges } from './recordMutations';
import { useRecordQuery } from './recordQueries';

/** `data` is the availability records in weekday order; empty until they are downloaded. */
export const useAvailability = () =>
  useRecordQuery({
    name: 'availability',
    collections: ['availability'],
    select: records =>
      records
        .listRecords('availability')
        .sort((first, second) => first.weekday - second.weekday),
  });

/** Takes `{values, baseValues}`, as `useForm` gives them. */
export const useSaveAvailability = () =>
  useSaveChanges(({ values, baseValues }, records) =>
    records
      .listRecords('availability')
      .map(row =>
        buildUpdateChange(
          'availability',
          { ...row, ...convertValuesToRow(baseValues, row.weekday) },
          convertValuesToRow(values, row.weekday),
        ),
      ),
  );
