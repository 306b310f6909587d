import { randomUUID } from 'node:crypto';
import { createAccountDriver } from '../../dev/AccountDriver.js';
import { OFFLINE_MESSAGE } from '../../functions/domain/errors.js';
import { createOfflineError } from '../../src/services/firebase/network.js';
import { runCommand } from '../../src/services/sync/runCommand.js';
import { createDraftQuote, createSentInvoice } from '../support/billing.js';
import { setUpEmulatorDevices } from '../support/emulatorDevice.js';
import { stackContext } from '../support/stackContext.js';

const openDevice = setUpEmulatorDevices();
let account;
let phone;

const createContact = (name, number) =>
  account.createRecord('contacts', { name, phone: number });

const runPhoneCommand = async (name, input, requestId = randomUUID()) => {
  phone.data.engine.setOnline(true);
  try {
    return await runCommand(phone.data, { name, input, requestId });
  } finally {
    phone.data.engine.setOnline(false);
  }
};

beforeEach(async () => {
  account = await createAccountDriver(stackContext);
  phone = await openDevice(account);
});

describe('while another device merges or deletes a contact', () => {
  let survivor;
  let duplicate;
  let job;

  const mergeContacts = () =>
    account.runCommand('mergeContacts', {
      survivorId: survivor.id,
      duplicateId: duplicate.id,
    });

  const correctPhone = () =>
    phone.updateRecord('contacts', duplicate.id, { phone: '3035550199' });

  const moveJobToDuplicate = () =>
    phone.updateRecord('jobs', job.id, { contactId: duplicate.id });

  beforeEach(async () => {
    survivor = await createContact('Ines Vale', '3035550101');
    duplicate = await createContact('Ines Vale', '3035550102');
    job = await account.createRecord('jobs', {
      contactId: (await createContact('Otto Vale', '3035550103')).id,
      title: 'Replace faucet',
    });
    await phone.synchronize();
  });

  test.each([
    ['before', [correctPhone, mergeContacts]],
    ['after', [mergeContacts, correctPhone]],
  ])(
    "a phone corrected %s the merge is kept beside the survivor's",
    async (name, steps) => {
      for (const runStep of steps) {
        await runStep();
      }
      await phone.synchronize();
      expect(phone.getRecord('contacts', survivor.id).phone).toBe('3035550101');
      expect(phone.listRecords('notes')).toMatchObject([
        {
          contactId: survivor.id,
          body: 'From a merged contact\nPhone: 3035550199',
        },
      ]);
    },
  );

  test('an added email fills the empty field of the survivor', async () => {
    const email = 'ines@example.com';
    await phone.updateRecord('contacts', duplicate.id, { email });
    await mergeContacts();
    await phone.synchronize();
    expect(phone.getRecord('contacts', survivor.id).email).toBe(email);
    expect(phone.listRecords('notes')).toEqual([]);
  });

  test('a job moved to the duplicate lands on the survivor', async () => {
    await moveJobToDuplicate();
    await mergeContacts();
    await phone.synchronize();
    expect(phone.getRecord('jobs', job.id).contactId).toBe(survivor.id);
  });

  test('a job moved to the deleted contact stays where it was', async () => {
    await moveJobToDuplicate();
    await account.runCommand('deleteContact', { contactId: duplicate.id });
    await phone.synchronize();
    expect(phone.getRecord('jobs', job.id).contactId).toBe(job.contactId);
    expect(phone.data.engine.status.parkedCount).toBe(1);
  });
});

test('a quote is not sent when the edit before Send is parked', async () => {
  const quote = await createDraftQuote(account);
  const recipient = await createContact('Otto Vale', '3035550103');
  await phone.synchronize();
  await account.runCommand('deleteContact', { contactId: recipient.id });
  await phone.updateRecord('quotes', quote.id, { contactId: recipient.id });
  await expect(
    runPhoneCommand('sendQuote', { quoteId: quote.id, channel: 'sms' }),
  ).rejects.toThrow('Needs attention');
  expect(await account.queryRecords('messages')).toEqual([]);
});

test('a payment retried after a lost reply is recorded once', async () => {
  const invoice = await createSentInvoice(account);
  const input = { invoiceId: invoice.id, amountCents: 5000, method: 'cash' };
  const requestId = randomUUID();
  const { remote } = phone.data;
  const { callCommand } = remote;
  jest.spyOn(remote, 'callCommand').mockImplementationOnce(async request => {
    await callCommand(request);
    throw createOfflineError();
  });
  await expect(
    runPhoneCommand('recordPayment', input, requestId),
  ).rejects.toThrow(OFFLINE_MESSAGE);
  await runPhoneCommand('recordPayment', input, requestId);
  expect(phone.getRecord('invoices', invoice.id).amountPaidCents).toBe(5000);
});
