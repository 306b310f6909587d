import { useMemo } from 'react';
import { getLocalDate } from '../../../../functions/domain/dates';
import { needsScheduling } from '../../../../functions/domain/jobs/status';
import {
  formatDay,
  formatRange,
} from '../../../../functions/domain/jobs/times';
import { useAccount } from '../../../context/AccountContext';
import { useToday } from '../../../hooks/useToday';

/** Returns when `job` takes place. `impliedDate` is a date that the screen already shows. */
export const useJobTimeText = (job, impliedDate) => {
  const { timezone } = useAccount();
  const today = useToday();
  // Time zone conversion is slow on Hermes.
  return useMemo(() => {
    if (job.start !== null) {
      return formatRange(job, { timezone, today, impliedDate });
    }
    if (job.completedAt !== null) {
      return formatDay(getLocalDate(job.completedAt, timezone), today);
    }
    return needsScheduling(job) ? 'Needs scheduling' : 'Never scheduled';
  }, [job, timezone, today, impliedDate]);
};
