import { createContext, useEffect, useState } from 'react';
import { MINUTE_MS, getLocalDate } from '../../functions/domain/dates';
import { subscribeToForeground } from '../utils/subscribeToForeground';
import { useAccount } from './AccountContext';

export const TodayContext = createContext(null);

/** One clock for every screen and row, because time zone conversion is slow on Hermes. */
export const TodayProvider = ({ children }) => {
  const { timezone } = useAccount();
  const [today, setToday] = useState(() => getLocalDate(Date.now(), timezone));

  useEffect(() => {
    const updateToday = () => setToday(getLocalDate(Date.now(), timezone));
    updateToday();
    const timer = setInterval(updateToday, MINUTE_MS);
    const unsubscribe = subscribeToForeground(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [timezone]);

  return <TodayContext value={today}>{children}</TodayContext>;
};
