import {
  expect,
  getButton,
  getField,
  getRow,
  getText,
  signIn,
  test,
} from '../support/browser.js';
import { addNote } from '../support/contacts.js';
import { publishPage } from '../support/siteContent.js';
import { fetchMessagesTo } from '../support/stackContext.js';

const REQUEST_TEXT = 'The water heater is leaking.';
const NOTE_TEXT = 'Side gate code is 1234';
const JOB_TITLE = 'Replaced the garden spigot';

const getLeadRow = page => getRow(page, 'Otto Vale');

const expectNoteAndJobOnce = async page => {
  await expect(getText(page, NOTE_TEXT)).toHaveCount(1);
  await expect(getRow(page, JOB_TITLE)).toHaveCount(1);
};

test('a lead comes in from the web page, and the Pro updates it offline', async ({
  page,
  context,
  visitorPage,
  secondPage,
  account,
}) => {
  await publishPage(account);
  await signIn(page, account);
  await expect(getText(page, 'Add your first lead')).toBeVisible();

  await test.step('a visitor sends the form with scripts off', async () => {
    await visitorPage.goto(`/${account.slug}`);
    await visitorPage
      .getByRole('link', { name: 'Request', exact: true })
      .click();
    await getField(visitorPage, 'Name').fill('Otto Vale');
    await getField(visitorPage, 'Phone').fill('(303) 555-0177');
    await visitorPage.getByLabel('What do you need?').fill(REQUEST_TEXT);
    await getButton(visitorPage, 'Send request').click();
    await expect(visitorPage.getByRole('heading')).toHaveText('Request sent');
  });

  await test.step('the lead appears in the open app, and the Pro is emailed', async () => {
    await getLeadRow(page).click();
    await expect(getText(page, REQUEST_TEXT).first()).toBeVisible();
    await expect
      .poll(() => fetchMessagesTo(account.email))
      .toMatchObject([
        {
          subject: 'New lead: Otto Vale',
          text: expect.stringContaining(REQUEST_TEXT),
        },
      ]);
  });

  await test.step('offline, the Pro adds a note and a past job', async () => {
    await context.setOffline(true);
    await addNote(page, NOTE_TEXT);
    await getButton(page, 'Log a past job').click();
    await getField(page, 'Title').fill(JOB_TITLE);
    await getButton(page, 'Save').click();
    await expectNoteAndJobOnce(page);
  });

  await test.step('both are still pending after a restart', async () => {
    await page.reload();
    await getLeadRow(page).click();
    await expectNoteAndJobOnce(page);
    await expect(getText(page, /^Pending$/)).not.toHaveCount(0);
    expect(await account.queryRecords('notes')).toEqual([]);
  });

  await test.step('after reconnecting, a second device shows each once', async () => {
    await context.setOffline(false);
    await expect(getText(page, /^Pending$/)).toHaveCount(0);
    await signIn(secondPage, account);
    await getLeadRow(secondPage).click();
    await expectNoteAndJobOnce(secondPage);
    for (const collection of ['contacts', 'notes', 'jobs']) {
      expect(await account.queryRecords(collection)).toHaveLength(1);
    }
  });
});
