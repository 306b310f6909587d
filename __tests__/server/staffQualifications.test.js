import { readFile, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createAccountDriver } from '../../dev/AccountDriver.js';
import { MINUTE_MS } from '../../functions/domain/dates.js';
import { buildUpdateChange } from '../../functions/domain/sync/changes.js';
import { mergeFields } from '../../functions/domain/sync/mergeFields.js';
import { readOriginal } from '../../functions/features/media/imageStorage.js';
import { deliverDueMessages } from '../../functions/features/messages/deliverMessage.js';
import {
  decideQualification,
  listQualifications,
  viewQualification,
} from '../../functions/features/qualifications/verification.js';
import { stackContext } from '../support/stackContext.js';
import { runStaffTool } from '../support/staffTool.js';
import { storeTestImage } from '../support/testImages.js';
import { setUpTestServer } from '../support/testServer.js';

let account;
let qualification;

const addQualification = async () => {
  qualification = await account.createRecord('qualifications', {
    title: 'Master Plumber',
    documentKey: await storeTestImage(account, 'qualification'),
  });
};

const readQualification = () =>
  account.getRecord('qualifications', qualification.id);

afterAll(() => stackContext.firestore.terminate());

describe('the staff tool', () => {
  const runTool = (...args) => runStaffTool('qualifications', ...args);

  const viewDocument = async () => {
    const { documentPath, version } = JSON.parse(
      await runTool('view', qualification.id),
    );
    const bytes = await readFile(documentPath);
    await rm(dirname(documentPath), { recursive: true });
    return { bytes, version };
  };

  beforeEach(async () => {
    account = await createAccountDriver(stackContext);
    await addQualification();
  });

  test('lists a pending qualification without its version', async () => {
    expect(JSON.parse(await runTool('list'))).toContainEqual({
      id: qualification.id,
      businessName: expect.any(String),
      email: account.email,
      type: 'license',
      title: 'Master Plumber',
      expiresOn: null,
      status: 'pending',
    });
  });

  test('saves the document for viewing', async () => {
    const { bytes } = await viewDocument();
    const stored = await readOriginal(stackContext, qualification.documentKey);
    expect(bytes.equals(stored)).toBe(true);
  });

  test.each([
    ['verified', ['verify']],
    ['rejected', ['reject', '--reason', 'The date is blurred.']],
  ])('marks the viewed version as %s', async (status, args) => {
    await runTool(...args, qualification.id, (await viewDocument()).version);
    expect(await readQualification()).toMatchObject({ status });
  });
});

describe('a decision', () => {
  const server = setUpTestServer();
  let version;

  const submitDecision = (status, reason) =>
    decideQualification(server.context, qualification.id, {
      version,
      status,
      reason,
    });

  beforeEach(async () => {
    account = await server.createAccount();
    await addQualification();
    ({ version } = await viewQualification(server.context, qualification.id));
  });

  test.each([
    { title: 'Master Electrician' },
    { type: 'insurance' },
    { expiresOn: '2099-01-01' },
    { documentKey: 'owner/qualification/other' },
  ])('is refused after the edit %j', async fields => {
    await account.updateRecord('qualifications', qualification.id, fields);
    await expect(submitDecision('verified')).rejects.toThrow(
      'View the qualification again',
    );
  });

  test('has no version to quote until the document is uploaded', async () => {
    await account.updateRecord('qualifications', qualification.id, {
      documentKey: `${account.accountId}/qualification/missing`,
    });
    await expect(
      viewQualification(server.context, qualification.id),
    ).rejects.toThrow('has not uploaded');
  });

  test('takes the qualification off the pending list', async () => {
    await submitDecision('verified');
    expect(await listQualifications(server.context, 'pending')).toEqual([]);
  });

  test('emails the Pro its reason once, even when repeated', async () => {
    await submitDecision('rejected', 'The date is blurred.');
    await submitDecision('rejected', 'The date is blurred.');
    await deliverDueMessages(server.context);
    expect(server.messages).toMatchObject([
      { to: account.email, text: expect.stringContaining('date is blurred') },
    ]);
  });

  test('does not override an edit that the Pro made earlier, offline', async () => {
    const edit = {
      ...buildUpdateChange('qualifications', qualification, { title: 'New' }),
      time: server.now,
    };
    server.now += MINUTE_MS;
    await submitDecision('verified');
    expect(
      mergeFields(await readQualification(), edit, server.now),
    ).toMatchObject({ title: 'New', status: 'pending' });
  });
});
