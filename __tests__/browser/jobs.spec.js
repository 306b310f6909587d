import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  test,
} from '../support/browser.js';
import { openContact } from '../support/contacts.js';
import { pickValue, submitPicker } from '../support/datePicker.js';
import { buildRange } from '../support/schedule.js';

// A past week, so that no label depends on today's date.
const MONDAY = '2024-03-04';
const TITLE = 'Replace spigot';

const createContact = (account, fields) =>
  account.createRecord('contacts', {
    name: 'Devon Sample',
    email: 'devon@example.com',
    stage: 'new',
    address: '9 Example Road',
    town: 'Golden',
    ...fields,
  });

const createJob = async (account, fields) =>
  account.createRecord('jobs', {
    contactId: (await createContact(account)).id,
    title: TITLE,
    ...buildRange(account, MONDAY, 9, 11),
    ...fields,
  });

const getJobRow = (page, title = TITLE) =>
  page.getByRole('button', { name: title });

const openCalendar = async (page, account) => {
  await signIn(page, account);
  await openTab(page, 'Calendar');
  await page.getByRole('button', { name: 'go to date' }).click();
  await submitPicker(page, MONDAY);
};

const openJob = async (page, account, fields) => {
  const job = await createJob(account, fields);
  await openCalendar(page, account);
  await getJobRow(page).click();
  return job;
};

const expectSyncedJob = (account, fields) =>
  expectRecords(account, 'jobs').toContainEqual(
    expect.objectContaining(fields),
  );

test('a new job needs a customer', async ({ page, account }) => {
  await signIn(page, account);
  await getButton(page, 'New job').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Choose who the job is for')).toBeVisible();
});

test("a new job takes one of the contact's addresses and wins the lead", async ({
  page,
  account,
}) => {
  const contact = await createContact(account, {
    moreAddresses: [{ label: 'Cottage', value: '5 Demo Way', town: 'Arvada' }],
  });
  await openCalendar(page, account);
  await expectNoAxeViolations(page);
  await getButton(page, 'New job').click();

  await getButton(page, 'Customer: Choose').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: contact.name })
    .click();
  await expect(getField(page, 'Address')).toHaveValue(contact.address);
  await page.getByRole('radio', { name: 'Cottage' }).click();
  await getField(page, 'Title').fill(TITLE);
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();

  await expect(getJobRow(page)).toContainText('9:00 AM – 10:00 AM');
  await expectSyncedJob(account, {
    address: '5 Demo Way',
    town: 'Arvada',
    ...buildRange(account, MONDAY, 9),
  });
  expect(await account.getRecord('contacts', contact.id)).toMatchObject({
    kind: 'customer',
    stage: 'won',
  });
});

test('the week lists a job on each day that it spans', async ({
  page,
  account,
}) => {
  await createJob(account, buildRange(account, MONDAY, 15, 2 * 24 + 10));
  await openCalendar(page, account);
  await expect(getJobRow(page)).toHaveCount(1);
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(getJobRow(page)).toHaveCount(3);
  await expectNoAxeViolations(page);
  await getButton(page, 'Next week').click();
  await expect(getText(page, 'No jobs this week')).toBeVisible();
});

test('scheduling a job warns of an overlap and still saves', async ({
  page,
  account,
}) => {
  await createJob(account, { title: 'Water heater' });
  const job = await openJob(page, account, {
    status: 'requested',
    start: null,
    end: null,
  });
  await getButton(page, 'Schedule').click();
  await pickValue(page, 'Start date', MONDAY);
  await expect(getText(page, 'Overlaps Water heater')).toBeVisible();
  await getButton(page, 'Save').click();
  await expectSyncedJob(account, { id: job.id, status: 'scheduled' });
});

test('a job is moved, started and cancelled offline', async ({
  page,
  account,
}) => {
  await openJob(page, account);
  await expectNoAxeViolations(page);
  await page.context().setOffline(true);

  await getButton(page, 'Move').click();
  await pickValue(page, 'Start time', '13:30');
  await getButton(page, 'Save').click();
  await getButton(page, 'Start job').click();
  await expect(getText(page, 'In progress')).toBeVisible();
  await getButton(page, 'Cancel job').click();
  await getButton(page.getByRole('dialog'), 'Cancel job').click();
  await expect(getText(page, 'Cancelled')).toBeVisible();
  await expect(getText(page, 'Pending')).toBeVisible();

  await page.context().setOffline(false);
  await expectSyncedJob(account, {
    status: 'cancelled',
    ...buildRange(account, MONDAY, 13.5, 15.5),
  });
});

test('Mark complete records only what the Pro left on', async ({
  page,
  account,
}) => {
  await openJob(page, account);
  await getButton(page, 'Mark complete').click();
  await expect(
    getText(page, 'In 2 hours, by email to devon@example.com'),
  ).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('switch', { name: 'Ask for a review' }).click();
  await getButton(page, 'Complete').click();
  await expectSyncedJob(account, {
    status: 'completed',
    sendInvoice: true,
    sendReviewRequest: false,
  });
});

test('completing a reopened job offers nothing that was already sent', async ({
  page,
  account,
}) => {
  const { id: jobId, contactId } = await openJob(page, account, {
    status: 'completed',
    completedAt: Date.now(),
  });
  await account.createRecord('invoices', { jobId, contactId });
  await account.createRecord('reviewRequests', {
    jobId,
    contactId,
    status: 'sent',
  });
  await getButton(page, 'Reopen').click();
  await getButton(page, 'Mark complete').click();
  await expect(getText(page, 'Nothing will be sent.')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('a past job is logged as completed and sends nothing', async ({
  page,
  account,
}) => {
  const contact = await createContact(account);
  await signIn(page, account);
  await openContact(page, contact.name);
  await getButton(page, 'Log a past job').click();
  await getField(page, 'Title').fill(TITLE);
  await pickValue(page, 'Start date', MONDAY);
  await getButton(page, 'Save').click();
  await expectSyncedJob(account, {
    status: 'completed',
    completedAt: buildRange(account, MONDAY, 9).end,
    sendInvoice: false,
    sendReviewRequest: false,
  });
});

test('repeating a job copies its work and address', async ({
  page,
  account,
}) => {
  const fields = { title: TITLE, service: 'Faucets', address: '5 Demo Way' };
  await openJob(page, account, {
    ...fields,
    status: 'completed',
    completedAt: Date.now(),
  });
  await getButton(page, 'Repeat job').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Start job')).toBeVisible();
  await expectSyncedJob(account, { ...fields, status: 'scheduled' });
  await expectSyncedJob(account, { ...fields, status: 'completed' });
});

test("the phone's location pins the job on its map", async ({
  page,
  account,
}) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 39.75, longitude: -105.22 });
  await openJob(page, account);
  await getButton(page, 'Pin where I am now').click();
  await expect(page.getByRole('img', { name: 'Map' })).toBeVisible();
  await expectSyncedJob(account, { lat: 39.75, lng: -105.22 });
});

test('refusing location blocks nothing', async ({ page, account }) => {
  await page.context().grantPermissions([]);
  await openJob(page, account);
  await getButton(page, 'Edit job').click();
  await getField(page, 'Town').fill('Arvada');
  await getButton(page, 'Pin where I am now').click();
  await expect(getText(page, "Your location isn't available")).toBeVisible();
  await getButton(page, 'Save').click();
  await expectSyncedJob(account, { town: 'Arvada', lat: null });
});
