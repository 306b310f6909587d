import * as yup from 'yup';
import { runAccountTransaction } from '../../db/accountTransaction.js';
import { businessNameField, timezoneField } from '../../domain/accounts.js';
import { WEEKDAY_NAMES } from '../../domain/dates.js';
import { emailField, parseInput } from '../../domain/fields.js';
import { MAX_SLUG_LENGTH, isAllowedSlug } from '../../domain/slugs.js';
import { buildSlug } from '../../domain/text.js';

const MAX_SLUG_SUFFIX_LENGTH = 6;

const newAccountSchema = yup.object({
  email: emailField.lowercase().required('Add an email'),
  password: yup
    .string()
    .min(8, 'Use a password of 8 characters or more')
    .required(),
  businessName: businessNameField,
  timezone: timezoneField,
});

const findFreeSlug = async (transaction, businessName) => {
  const base =
    buildSlug(businessName, MAX_SLUG_LENGTH - MAX_SLUG_SUFFIX_LENGTH) ||
    'business';
  const slugs = transaction.firestore.collection('slugs');
  for (let suffix = 1; ; suffix += 1) {
    const slug = suffix === 1 ? base : `${base}-${suffix}`;
    if (
      isAllowedSlug(slug) &&
      !(await transaction.readSnapshot(slugs.doc(slug))).exists
    ) {
      return slug;
    }
  }
};

const createAccountRecords = async (transaction, fields) => {
  const { accountId } = transaction;
  const slug = await findFreeSlug(transaction, fields.businessName);
  transaction.createRecord('accounts', accountId, fields);
  transaction.createRecord('businessPages', accountId, { slug });
  transaction.createRecord('slugs', slug, {});
  for (const weekday of WEEKDAY_NAMES.keys()) {
    transaction.createRecord('availability', `${accountId}_${weekday}`, {
      weekday,
      closed: true,
    });
  }
  return { accountId, slug };
};

/** Creates the Auth user and the account's first records. Returns `{accountId, slug}`. */
export const createAccount = async (context, input) => {
  const { password, ...fields } = parseInput(newAccountSchema, input);
  const { uid } = await context.auth.createUser({
    email: fields.email,
    password,
  });
  try {
    return await runAccountTransaction(
      context,
      uid,
      transaction => createAccountRecords(transaction, fields),
      { allowInactive: true },
    );
  } catch (error) {
    await context.auth.deleteUser(uid);
    throw error;
  }
};
