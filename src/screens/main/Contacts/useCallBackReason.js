import { useEffect, useState } from 'react';
import { needsCallBack } from '../../../../functions/domain/contacts/callBacks';
import { getWaitingSince } from '../../../../functions/domain/contacts/stages';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  formatDate,
} from '../../../../functions/domain/dates';
import { formatCount } from '../../../../functions/domain/text';
import { useToday } from '../../../hooks/useToday';

const UNITS = [
  { name: 'day', durationMs: DAY_MS },
  { name: 'hour', durationMs: HOUR_MS },
  { name: 'minute', durationMs: MINUTE_MS },
];

const formatWait = elapsedMs => {
  const unit = UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  return unit
    ? `Waiting ${formatCount(Math.floor(elapsedMs / unit.durationMs), unit.name)}`
    : 'Just came in';
};

/** Returns `getReason(contact)`: why they are on Call back, or null when they are not. Updates each minute. */
export const useCallBackReason = () => {
  const today = useToday();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return contact => {
    if (!needsCallBack(contact, today)) {
      return null;
    }
    const waitingSince = getWaitingSince(contact);
    if (waitingSince !== null) {
      return formatWait(now - waitingSince);
    }
    return contact.followUpOn === today
      ? 'Follow up today'
      : `Follow-up was due ${formatDate(contact.followUpOn, 'LLL d')}`;
  };
};
