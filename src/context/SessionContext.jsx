import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { Session } from '../services/sync/Session';
import { useServices } from './ServicesContext';

const SessionContext = createContext(null);

export const SessionProvider = ({ children }) => {
  const services = useServices();
  const [session] = useState(() => new Session(services));
  const state = useSyncExternalStore(session.subscribe, () => session.state);
  const value = useMemo(() => ({ session, ...state }), [session, state]);

  useEffect(() => {
    session.restore();
  }, [session]);

  return <SessionContext value={value}>{children}</SessionContext>;
};

/** Returns `{session, status, notice, error, accountData}`; see Session. */
export const useSession = () => useContext(SessionContext);

/** Returns the result of `openAccountData`, or undefined while signed out. */
export const useAccountData = () => useSession().accountData;
