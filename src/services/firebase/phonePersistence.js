import { getReactNativePersistence } from 'firebase/auth';

/** Only Firebase's React Native build has this export, so only phone entry points import this file. */
export const createPhonePersistence = createStorage =>
  getReactNativePersistence(createStorage('auth'));
