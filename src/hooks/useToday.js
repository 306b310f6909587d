import { useContext } from 'react';
import { TodayContext } from '../context/TodayContext';

/** Returns today's date in the account's time zone, and follows midnight. */
export const useToday = () => useContext(TodayContext);
