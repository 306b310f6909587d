import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** Returns the signed-in account's record. */
export const useAccount = () => useContext(AccountContext);
