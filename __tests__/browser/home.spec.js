import { createLead, createQuotedJob } from '../support/billing.js';
import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getField,
  signIn,
  test,
} from '../support/browser.js';
import { pickValue } from '../support/datePicker.js';
import { buildRange } from '../support/schedule.js';

const getHeading = (page, name) => page.getByRole('heading', { name });

const scheduleQuotedJob = async page => {
  await getButton(page, /^Kitchen repair/).click();
  await getButton(page, 'Schedule').click();
  await pickValue(page, 'Start date', '2099-03-04');
  await getField(page, 'Address').fill('5 Demo Way');
  await getButton(page, 'Save').click();
  await getButton(page, 'Move').waitFor();
};

test("an accepted quote's job is on Home until it is scheduled", async ({
  page,
  account,
}) => {
  await createQuotedJob(account);
  await signIn(page, account);
  await expect(getHeading(page, 'To schedule')).toBeVisible();
  await expectNoAxeViolations(page);
  await scheduleQuotedJob(page);
  await getButton(page, 'Back').click();
  await expect(getHeading(page, "Today's jobs")).toBeVisible();
  await expect(getHeading(page, 'To schedule')).toBeHidden();
});

test("a contact with no address gets their scheduled job's", async ({
  page,
  account,
}) => {
  const lead = await createLead(account, { address: '' });
  await createQuotedJob(account, { contactId: lead.id });
  await signIn(page, account);
  await scheduleQuotedJob(page);
  await expectRecords(account, 'contacts').toMatchObject([
    { address: '5 Demo Way' },
  ]);
});

test('a scheduled job whose day has passed is on Home', async ({
  page,
  account,
}) => {
  const lead = await createLead(account);
  await account.createRecord('jobs', {
    contactId: lead.id,
    title: 'Replace spigot',
    ...buildRange(account, '2024-03-04', 9),
  });
  await signIn(page, account);
  await expect(getHeading(page, 'Not marked complete')).toBeVisible();
  await expect(getButton(page, /^Replace spigot/)).toBeVisible();
});

test('a draft invoice is reached from Home', async ({ page, account }) => {
  const lead = await createLead(account);
  await account.createRecord('invoices', { contactId: lead.id });
  await signIn(page, account);
  await getButton(page, 'Invoices to send Not billed yet 1').click();
  await expect(getButton(page, /^Sample Lead Invoice.*Draft/)).toBeVisible();
});

test('Home asks to set up the web page until it is public with a trade, town and phone', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await expect(getHeading(page, 'Set up your web page')).toBeVisible();
  await account.updateRecord('businessPages', account.accountId, {
    trades: ['plumbing'],
    town: 'Golden',
    phone: '(303) 555-0100',
  });
  await account.runCommand('publishPage');
  await expect(getHeading(page, 'Set up your web page')).toBeHidden();
});
