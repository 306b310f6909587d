import { createReview } from '../../dev/seed/seedReviews.js';
import { HOUR_MS } from '../../functions/domain/dates.js';
import { OFFLINE_MESSAGE } from '../../functions/domain/errors.js';
import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getText,
  openFromMore,
  recordOpenedUrls,
  signIn,
  test,
} from '../support/browser.js';
import { createFinishedJob } from '../support/finishedJobs.js';
import { openFinishedJob } from '../support/photoFlows.js';
import { createReviewUrl } from '../support/reviewLink.js';

const REVIEW = { rating: 2, text: 'Ran late', displayName: 'A. S.' };

const openReviews = async (page, account) => {
  await signIn(page, account);
  await openFromMore(page, 'Reviews');
};

const submitReviewForm = async page => {
  await page.getByRole('radio', { name: '4 out of 5' }).check();
  await page.getByLabel('Your review').fill('Quick and tidy');
  await page.getByLabel('Name to show').fill('A. S.');
  await getButton(page, 'Send review').click();
  await page.getByRole('heading', { name: 'Thank you' }).waitFor();
};

test('a review written without scripts appears in the app', async ({
  page,
  visitorPage,
  account,
}) => {
  await openReviews(page, account);
  await expect(getText(page, 'No reviews yet')).toBeVisible();
  await visitorPage.goto(await createReviewUrl(account));
  await submitReviewForm(visitorPage);
  await expect(getText(page, 'Quick and tidy')).toBeVisible();
  await expect(getText(page, '4.0')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the review pages have no accessibility violations', async ({
  page,
  account,
}) => {
  await page.goto(await createReviewUrl(account));
  await expectNoAxeViolations(page);
  await submitReviewForm(page);
  await expectNoAxeViolations(page);
});

test.describe('with a review', () => {
  test.beforeEach(async ({ page, account }) => {
    await createReview(account, await createFinishedJob(account), REVIEW);
    await openReviews(page, account);
    await getText(page, REVIEW.text).waitFor();
  });

  test('the Pro hides and unhides it', async ({ page }) => {
    await getButton(page, 'Hide the review by A. S.').click();
    await expect(getText(page, 'you have hidden 1 review')).toBeVisible();
    await getButton(page, 'Unhide the review by A. S.').click();
    await expect(getText(page, '2.0')).toBeVisible();
  });

  test('hiding it offline shows the offline message', async ({ page }) => {
    await page.context().setOffline(true);
    await getButton(page, 'Hide the review by A. S.').click();
    await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible();
  });
});

test('a completed job says when its review request goes out', async ({
  page,
  account,
}) => {
  await createFinishedJob(account, { sendReviewRequest: true });
  await signIn(page, account);
  await openFinishedJob(page);
  await expect(getText(page, 'Email to customer@example.com')).toBeVisible();
  await expect(getText(page, /^Goes out /)).toBeVisible();
});

test('a job shows that its review request was not delivered', async ({
  page,
  account,
}) => {
  await createFinishedJob(account, {
    contactFields: { email: 'nobody@mail.invalid' },
    completedAt: Date.now() - 3 * HOUR_MS,
    sendReviewRequest: true,
  });
  await signIn(page, account);
  await openFinishedJob(page);
  await expect(getText(page, 'Not delivered')).toBeVisible();
});

test.describe('with a text to send', () => {
  let openedUrls;

  const expectMessageStatus = (account, status) =>
    expectRecords(account, 'messages').toMatchObject([{ status }]);

  test.beforeEach(async ({ page, account }) => {
    const { contactId } = await createFinishedJob(account);
    await account.createRecord('messages', {
      kind: 'invoice',
      contactId,
      channel: 'sms',
      to: '+13035550142',
      status: 'manual',
      manualText: 'Your invoice',
    });
    openedUrls = await recordOpenedUrls(page);
    await signIn(page, account);
  });

  test('"Text this" on Home opens Messages and records it as sent', async ({
    page,
    account,
  }) => {
    await getButton(page, 'Text this').waitFor();
    await expectNoAxeViolations(page);
    await getButton(page, 'Text this').click();
    await expectMessageStatus(account, 'sent');
    expect(openedUrls).toEqual(['sms:+13035550142?body=Your%20invoice']);
  });

  test('dismissing it cancels it', async ({ page, account }) => {
    await getButton(page, 'Dismiss the text to Avery Sample').click();
    await getButton(page, 'Dismiss').click();
    await expectMessageStatus(account, 'cancelled');
  });
});
