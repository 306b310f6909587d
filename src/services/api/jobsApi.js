import { listTodayJobs } from '../../../functions/domain/jobs/agenda';
import { useAccount } from '../../context/AccountContext';
import { useToday } from '../../hooks/useToday';
import { useRecord, useRecordQuery } from './recordQueries';

export const useJob = jobId => useRecord('jobs', jobId);

export const useJobContact = job => useRecord('contacts', job.contactId);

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
