import { randomUUID } from 'node:crypto';
import {
  expect,
  expectNoAxeViolations,
  getButton,
  getField,
  getText,
  openFromMore,
  signIn,
  test,
} from '../support/browser.js';
import { fetchMessagesTo, stackContext } from '../support/stackContext.js';
import { runStaffTool } from '../support/staffTool.js';

const openMoreEntry = async (page, account, label) => {
  await signIn(page, account);
  await openFromMore(page, label);
};

const submitMessage = async (page, text) => {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
};

const expectSupportEmail = fields =>
  expect
    .poll(() => fetchMessagesTo(stackContext.settings.supportEmail))
    .toContainEqual(expect.objectContaining(fields));

test('a reply from the staff tool appears in an open chat', async ({
  page,
  account,
}) => {
  await openMoreEntry(page, account, 'Chat');
  await submitMessage(page, 'How do I void an invoice?');
  await expect(getField(page, 'Message')).toHaveValue('');
  await runStaffTool(
    'support',
    'reply',
    account.email,
    'Open it and tap Void.',
  );
  await expect(getText(page, 'Open it and tap Void.')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a chat message that fails to send keeps its text', async ({
  page,
  context,
  account,
}) => {
  await openMoreEntry(page, account, 'Chat');
  await context.setOffline(true);
  await submitMessage(page, 'Still here');
  await expect(
    getText(page, "You're offline; try again when connected"),
  ).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('Still here');
});

test('chat opens at the latest message and pages by 50', async ({
  page,
  account,
}) => {
  await account.createRecords(
    'supportMessages',
    Array.from({ length: 51 }, (_, index) => ({
      body: `Line ${index}.`,
      createdAt: index,
      sentAt: index,
    })),
  );
  await openMoreEntry(page, account, 'Chat');
  await expect(getText(page, 'Line 50.')).toBeInViewport();
  await expectNoAxeViolations(page);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    expect(await getText(page, 'Line 0.').count()).toBe(1);
  }).toPass();
});

test('the contact form emails support from the account', async ({
  page,
  account,
}) => {
  await openMoreEntry(page, account, 'Contact');
  await getField(page, 'Subject').fill('Billing question');
  await expectNoAxeViolations(page);
  await submitMessage(page, 'When is my renewal?');
  await expectSupportEmail({
    subject: 'Billing question',
    replyTo: account.email,
  });
});

test('the contact form works signed out', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await getButton(page, 'Need an account? Contact us').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Subject').fill('New account');
  await submitMessage(page, 'I paint houses.');
  await expect(getText(page, 'Message sent')).toBeVisible();
  await expectSupportEmail({ subject: 'New account', replyTo: email });
});
