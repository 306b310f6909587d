import { runCommand } from '../../functions/features/commands/runCommand.js';
import { fetchText } from './billing.js';
import { expect, expectNoAxeViolations } from './browser.js';
import { listHtmlErrors } from './htmlErrors.js';
import { fetchMessagesTo } from './stackContext.js';

/** Waits for a caught email to `recipient` whose subject starts with `prefix`, and returns its link. */
export const waitForEmailedLink = async (recipient, prefix) => {
  const findEmail = async () =>
    (await fetchMessagesTo(recipient)).find(({ subject }) =>
      subject.startsWith(prefix),
    );
  await expect.poll(findEmail).toBeDefined();
  return (await findEmail()).text.match(/http\S+/)[0];
};

/** Runs html-validate and axe on `url`. axe needs a `page` that allows scripts. */
export const expectValidPage = async (page, url) => {
  expect(await listHtmlErrors(await fetchText(url))).toEqual([]);
  await page.goto(url);
  await expectNoAxeViolations(page);
};

/** Answers the commands of `page` with the real server code, set up with no SMS or payment gateway. */
export const runCommandsWithoutGateways = (page, { accountId, context }) => {
  const noGateways = { sms: null, payments: null };
  const contextWithoutGateways = {
    ...context,
    settings: { ...context.settings, ...noGateways },
    gateways: { ...context.gateways, ...noGateways },
  };
  return page.context().route('**/command', async route => {
    const { data } = route.request().postDataJSON();
    const result = await runCommand(
      contextWithoutGateways,
      { accountId },
      data,
    );
    await route.fulfill({ json: { result } });
  });
};
