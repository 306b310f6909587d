import { compareOldestFirst } from '../../../functions/domain/arrays';
import { getStageFields } from '../../../functions/domain/contacts/stages';
import {
  buildAgenda,
  listOverdueJobs,
  listOverlappingJobs,
  listTodayJobs,
  listWeekDates,
} from '../../../functions/domain/jobs/agenda';
import { planCompletion } from '../../../functions/domain/jobs/completion';
import {
  convertValuesToFields,
  suggestTime,
} from '../../../functions/domain/jobs/form';
import { listKnownServices } from '../../../functions/domain/jobs/services';
import { needsScheduling } from '../../../functions/domain/jobs/status';
import {
  CANCELLED_FIELDS,
  REOPENED_FIELDS,
  getCompletionStageFields,
  getEditedFields,
  getPastJobFields,
  getStartedFields,
} from '../../../functions/domain/jobs/transitions';
import {
  buildCreateChange,
  buildUpdateChange,
} from '../../../functions/domain/sync/changes';
import { useAccount } from '../../context/AccountContext';
import { useToday } from '../../hooks/useToday';
import { createId } from '../../utils/createId';
import { useSaveChanges } from './recordMutations';
import { useRecord, useRecordQuery } from './recordQueries';

export const useJob = jobId => useRecord('jobs', jobId);

export const useTodayJobs = () => {
  const { timezone } = useAccount();
  const today = useToday();
  return useRecordQuery({
    name: 'todayJobs',
    params: { today, timezone },
    collections: ['jobs'],
    select: records =>
      listTodayJobs(records.listRecords('jobs'), today, timezone),
  });
};

/** `data` is `{date, jobs}` for each day of the week that contains `date`. */
export const useWeekAgenda = date => {
  const { timezone } = useAccount();
  const dates = listWeekDates(date);
  return useRecordQuery({
    name: 'weekAgenda',
    params: { dates, timezone },
    collections: ['jobs'],
    select: records =>
      buildAgenda(records.listRecords('jobs'), dates, timezone),
  });
};

/** `data` is the jobs that need scheduling, oldest first. */
export const useUnscheduledJobs = () =>
  useRecordQuery({
    name: 'unscheduledJobs',
    collections: ['jobs'],
    select: records =>
      records
        .listRecordsBy('jobs', 'start', null)
        .filter(needsScheduling)
        .sort(compareOldestFirst),
  });

export const useOverdueJobs = () => {
  const { timezone } = useAccount();
  const today = useToday();
  return useRecordQuery({
    name: 'overdueJobs',
    params: { today, timezone },
    collections: ['jobs'],
    select: records =>
      listOverdueJobs(
        records.listRecordsBy('jobs', 'status', 'scheduled'),
        today,
        timezone,
      ),
  });
};

/** `range` is `{id, start, end}`, where `id` is the job being moved, if any. */
export const useOverlappingJobs = range =>
  useRecordQuery({
    name: 'overlappingJobs',
    params: range,
    collections: ['jobs'],
    select: records => listOverlappingJobs(records.listRecords('jobs'), range),
  });

/** `data` is the form time to suggest for a new job on `date`. */
export const useSuggestedTime = date => {
  const { timezone } = useAccount();
  return useRecordQuery({
    name: 'suggestedTime',
    params: { date, timezone },
    collections: ['jobs'],
    select: records =>
      suggestTime(records.listRecords('jobs'), {
        date,
        timezone,
        now: Date.now(),
      }),
  });
};

export const useKnownServices = () => {
  const account = useAccount();
  return useRecordQuery({
    name: 'knownServices',
    collections: ['jobs', 'businessPages'],
    select: records =>
      listKnownServices(
        records.listRecords('jobs'),
        records.getRecord('businessPages', account.id)?.trades ?? [],
      ),
  });
};

/** `data` is the result of `planCompletion`. */
export const useCompletionPlan = job => {
  const account = useAccount();
  return useRecordQuery({
    name: 'completionPlan',
    params: { job, account },
    collections: ['contacts', 'quotes', 'invoices', 'reviewRequests'],
    select: records =>
      planCompletion({
        job,
        account,
        contact: records.getRecord('contacts', job.contactId),
        quote: records.getRecord('quotes', job.quoteId),
        invoices: records.listRecordsBy('invoices', 'jobId', job.id),
        reviewRequest: records.listRecordsBy(
          'reviewRequests',
          'jobId',
          job.id,
        )[0],
      }),
  });
};

/**
 * Returns the contact change, if any, for a `job` that has just been scheduled or completed:
 * the stage, and the job's address for a contact who has none.
 */
const buildContactChanges = (records, job, today) => {
  const contact = records.getRecord('contacts', job.contactId);
  if (!contact) {
    return [];
  }
  const clock = { now: Date.now(), today };
  const fields =
    job.status === 'completed'
      ? getCompletionStageFields(contact, job.completedAt, clock)
      : getStageFields(contact, 'won', clock);
  const addressFields =
    job.address && !contact.address
      ? { address: job.address, town: job.town || contact.town }
      : {};
  return [
    buildUpdateChange('contacts', contact, { ...fields, ...addressFields }),
  ];
};

/** Takes `{values, isPast}` and resolves to the new job's id. */
export const useCreateJob = () => {
  const { timezone } = useAccount();
  const today = useToday();
  return useSaveChanges(({ values, isPast }, records) => {
    const fields = convertValuesToFields(values, timezone);
    const job = isPast ? getPastJobFields(fields, Date.now()) : fields;
    return [
      buildCreateChange('jobs', createId(), job),
      ...buildContactChanges(records, job, today),
    ];
  });
};

/** Takes `{values, baseValues}`, as `useForm` gives them. */
export const useUpdateJob = job => {
  const { timezone } = useAccount();
  const today = useToday();
  return useSaveChanges(({ values, baseValues }, records) => {
    const baseJob = { ...job, ...convertValuesToFields(baseValues, timezone) };
    const fields = getEditedFields(
      baseJob,
      convertValuesToFields(values, timezone),
      Date.now(),
    );
    const isNewlyScheduled = needsScheduling(job) && fields.start !== null;
    return [
      buildUpdateChange('jobs', baseJob, fields),
      ...(isNewlyScheduled ? buildContactChanges(records, fields, today) : []),
    ];
  });
};

/** Takes `{sendInvoice, sendReviewRequest}`. */
export const useCompleteJob = job => {
  const today = useToday();
  return useSaveChanges((consent, records) => {
    const fields = { status: 'completed', completedAt: Date.now(), ...consent };
    return [
      buildUpdateChange('jobs', job, fields),
      ...buildContactChanges(records, { ...job, ...fields }, today),
    ];
  });
};

const useSaveJobFields = (job, getFields) =>
  useSaveChanges(input => [buildUpdateChange('jobs', job, getFields(input))]);

export const useStartJob = job =>
  useSaveJobFields(job, () => getStartedFields(job, Date.now()));

export const useCancelJob = job =>
  useSaveJobFields(job, () => CANCELLED_FIELDS);

export const useReopenJob = job => useSaveJobFields(job, () => REOPENED_FIELDS);

/** Takes `{lat, lng}`. */
export const useSetJobPin = job => useSaveJobFields(job, position => position);
