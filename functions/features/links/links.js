import { randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 16;
const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

/** Creates a customer link and returns its token. `kind` is quote, invoice or review. */
export const createLink = (transaction, { kind, recordId, contactId }) => {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  transaction.createRecord('links', token, {
    kind,
    recordId,
    contactId,
    status: 'active',
  });
  return token;
};

/** Returns the link with any status, or null when `token` is not a link of `kind`. */
export const findLink = async (context, kind, token) => {
  if (!TOKEN_PATTERN.test(token)) {
    return null;
  }
  const link = (
    await context.firestore.collection('links').doc(token).get()
  ).data();
  return link?.kind === kind ? { ...link, id: token } : null;
};
