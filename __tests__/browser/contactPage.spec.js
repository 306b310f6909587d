import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getField,
  getRadio,
  getText,
  recordOpenedUrls,
  test,
} from '../support/browser.js';
import { INES, openContact, signInAndFill } from '../support/contacts.js';

const PAST_JOB = {
  title: 'Boiler service',
  status: 'completed',
  start: Date.parse('2020-03-05T16:00:00Z'),
  end: Date.parse('2020-03-05T17:00:00Z'),
  completedAt: Date.parse('2020-03-05T17:00:00Z'),
};

/** Creates a contact with one record of each collection in `fieldsByCollection`, and opens their page. */
const openContactWith = async (page, account, fieldsByCollection) => {
  const { id: contactId } = await account.createRecord('contacts', INES);
  for (const [collection, fields] of Object.entries(fieldsByCollection)) {
    await account.createRecord(collection, { contactId, ...fields });
  }
  await signInAndFill(page, account);
  await openContact(page);
};

test('each labelled phone, email and address opens its app in one tap', async ({
  page,
  account,
}) => {
  const urls = await recordOpenedUrls(page);
  await openContactWith(page, account, {});
  await getButton(page, 'Edit').click();
  await getButton(page, 'Add another phone').click();
  await getButton(page, 'Add another address').click();
  for (const [name, value] of Object.entries({
    Email: 'ines@example.com',
    'Phone 2': '7205550100',
    'Phone 2 label': 'Tenant',
    'Address 2': '5 Demo Way',
    'Address 2 town': 'Golden',
    'Address 2 label': 'Cottage',
  })) {
    await getField(page, name).fill(value);
  }
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Message (720) 555-0100').click();
  await getButton(page, 'ines@example.com').click();
  await getButton(page, '5 Demo Way Cottage · Golden').click();
  await getButton(page, '(720) 555-0100 Tenant').click();
  await expect
    .poll(() => urls)
    .toEqual([
      'sms:+17205550100',
      'mailto:ines@example.com',
      'geo:0,0?q=5%20Demo%20Way%2C%20Golden',
      'tel:+17205550100',
    ]);
});

test('the page shows the last job, total paid and balance owed', async ({
  page,
  account,
}) => {
  await openContactWith(page, account, {
    jobs: PAST_JOB,
    invoices: {
      number: 1,
      status: 'partially_paid',
      dueDate: '2020-03-19',
      totalCents: 26600,
      amountPaidCents: 10000,
    },
  });
  for (const name of [
    'Last job: Mar 5, 2020',
    'Total paid: $100.00',
    'Balance owed: $166.00',
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expectNoAxeViolations(page);
});

test('the timeline filters by kind', async ({ page, account }) => {
  await openContactWith(page, account, {
    jobs: PAST_JOB,
    webRequests: { ...INES, message: 'It bangs' },
  });
  await expect(getText(page, 'Boiler service')).toBeVisible();
  await getRadio(page, 'Web requests').click();
  await expect(getText(page, 'Boiler service')).toBeHidden();
  await expect(getText(page, 'It bangs')).toBeVisible();
});

test('a past job can be repeated', async ({ page, account }) => {
  await openContactWith(page, account, { jobs: PAST_JOB });
  await getButton(page, 'Repeat this job').click();
  await expect(getField(page, 'Title')).toHaveValue('Boiler service');
});

test("a note that is edited and pinned shows on the contact's job", async ({
  page,
  account,
}) => {
  await openContactWith(page, account, {
    jobs: PAST_JOB,
    notes: { body: 'Gate code' },
  });
  await getText(page, 'Gate code').click();
  await getField(page, 'Note').fill('Gate code 4471');
  await page.getByRole('switch', { name: 'Pin to the top' }).click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await getText(page, 'Boiler service').click();
  await expect(getButton(page, 'Reopen')).toBeVisible();
  await expect(getText(page, 'Gate code 4471')).toBeVisible();
});

test('a deleted note can be undone', async ({ page, account }) => {
  const note = {
    body: 'Gate code 4471',
    pinned: true,
    createdAt: PAST_JOB.start,
  };
  await openContactWith(page, account, { notes: note });
  const [{ id: deletedId }] = await account.queryRecords('notes');
  await getText(page, note.body).click();
  await getButton(page, 'Delete note').click();
  await getButton(page, 'Undo').click();
  await expectRecords(account, 'notes').toMatchObject([
    { ...note, id: expect.not.stringContaining(deletedId) },
  ]);
});

test.describe('two versions of a note', () => {
  test.beforeEach(async ({ page, account }) => {
    await openContactWith(page, account, { notes: { body: 'Code 4471' } });
    const [{ id, contactId }] = await account.queryRecords('notes');
    await account.createRecord('notes', {
      contactId,
      body: 'Code 9000',
      versionOf: id,
    });
    await getButton(page, 'Compare').click();
  });

  test('can be resolved to one', async ({ page, account }) => {
    await expectNoAxeViolations(page);
    await getButton(
      page.getByRole('group', { name: 'Other version' }),
      'Keep this one',
    ).click();
    await expectRecords(account, 'notes').toMatchObject([
      { body: 'Code 9000', versionOf: null },
    ]);
  });

  test('can both be kept', async ({ page, account }) => {
    await getButton(page, 'Keep both').click();
    await expectRecords(account, 'notes').toMatchObject([
      { versionOf: null },
      { versionOf: null },
    ]);
  });
});
