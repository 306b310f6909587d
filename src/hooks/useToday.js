import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS, getLocalDate } from '../../functions/domain/dates';
import { useAccount } from '../context/AccountContext';

/** Returns today's date in the account's time zone, and follows midnight. */
export const useToday = () => {
  const { timezone } = useAccount();
  const [today, setToday] = useState(() => getLocalDate(Date.now(), timezone));

  useEffect(() => {
    const updateToday = () => setToday(getLocalDate(Date.now(), timezone));
    updateToday();
    const timer = setInterval(updateToday, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [timezone]);

  return today;
};
