import { readFileSync } from 'node:fs';
import { createContext } from '../../functions/context.js';
import { createAccountDriver } from '../AccountDriver.js';
import { resolveProjectPath } from '../paths.js';
import { seedBilling } from './seedBilling.js';
import { seedContacts } from './seedContacts.js';
import { seedReviews } from './seedReviews.js';
import { seedSchedule } from './seedSchedule.js';
import { seedWebsite } from './seedWebsite.js';

export const LOGINS = JSON.parse(
  readFileSync(resolveProjectPath('dev/logins.json')),
);

/** Fills `account`, an AccountDriver, with the sample business. */
const seedSampleBusiness = async account => {
  for (const seedFeature of [
    seedContacts,
    seedWebsite,
    seedReviews,
    seedBilling,
    seedSchedule,
  ]) {
    await seedFeature(account);
  }
};

export const seedAccounts = async () => {
  const context = createContext(process.env);
  const createLogin = (name, businessName) =>
    createAccountDriver(context, { ...LOGINS[name], businessName });

  await createLogin('empty', 'Sample Painting');
  const inactive = await createLogin('inactive', 'Sample Roofing');
  await inactive.updateAccount({
    status: 'inactive',
  });
  await seedSampleBusiness(await createLogin('sample', 'Sample Plumbing'));
};
