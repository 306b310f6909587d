import { getUrl } from '../../dev/addresses.js';
import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { createContext } from '../../functions/context.js';

Object.assign(process.env, DEV_ENVIRONMENT);

/** The server context of the running stack's project, where triggers fire. */
export const stackContext = createContext(DEV_ENVIRONMENT);

/** Returns the email and SMS that the stack has caught for `recipient`, oldest first. */
export const fetchMessagesTo = async recipient => {
  const response = await fetch(`${getUrl('inbox')}/messages.json`);
  return (await response.json()).filter(({ to }) => to === recipient);
};
