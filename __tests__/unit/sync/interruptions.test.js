import { randomUUID } from 'node:crypto';
import { buildCreateChange } from '../../../functions/domain/sync/changes.js';
import { MemoryServer } from '../../support/MemoryServer.js';
import { createMemoryStorageFactory } from '../../support/memoryStorage.js';
import { TestDevice } from '../../support/TestDevice.js';

// With one note each, these contacts take three transactions to replay.
const CONTACT_COUNT = 250;

const queueContactsWithNotes = device =>
  device.data.saveChanges(
    Array.from({ length: CONTACT_COUNT }, () => randomUUID()).flatMap(
      contactId => [
        buildCreateChange('contacts', contactId, { name: 'Sample' }),
        buildCreateChange('notes', randomUUID(), {
          contactId,
          body: 'Imported',
        }),
      ],
    ),
  );

const expectEverythingSyncedOnce = (server, device) => {
  for (const collection of ['contacts', 'notes']) {
    expect(server.listDocuments(collection)).toHaveLength(CONTACT_COUNT);
    expect(device.listRecords(collection)).toHaveLength(CONTACT_COUNT);
  }
  expect(server.head.seq).toBe(new MemoryServer().head.seq + 3);
  expect(device.data.engine.status).toMatchObject({
    pendingCount: 0,
    parkedCount: 0,
  });
};

test.each(['lostRequest', 'lostReply'])(
  'a replay cut off by a %s in its second transaction resumes after a restart',
  async fault => {
    const server = new MemoryServer();
    const takeFault = jest
      .fn(() => 'lostRequest')
      .mockReturnValueOnce(undefined)
      .mockReturnValueOnce(fault);
    const device = await TestDevice.open({
      remote: server.createRemote(takeFault),
    });
    await queueContactsWithNotes(device);
    expect(await device.synchronize()).toBe(false);

    takeFault.mockReturnValue(undefined);
    await device.restart();
    expect(device.listRecords('notes')).toHaveLength(CONTACT_COUNT);
    await device.synchronize();
    expectEverythingSyncedOnce(server, device);
  },
);

test('a replay resumes whichever storage write the app is killed at', async () => {
  let wasKilled = true;
  for (let writeCount = 0; wasKilled; writeCount += 1) {
    const server = new MemoryServer();
    const device = await TestDevice.open({ remote: server.createRemote() });
    let remainingWriteCount = Infinity;
    device.createStorage = createMemoryStorageFactory(() => {
      remainingWriteCount -= 1;
      if (remainingWriteCount < 0) {
        throw new Error('The app was killed');
      }
    });
    await device.restart();
    await queueContactsWithNotes(device);
    remainingWriteCount = writeCount;
    wasKilled = !(await device.synchronize());

    remainingWriteCount = Infinity;
    await device.restart();
    await device.synchronize();
    expectEverythingSyncedOnce(server, device);
  }
});

test('a request answered after sign-out does not revive the edits that the next session sent', async () => {
  const remote = new MemoryServer().createRemote();
  const device = await TestDevice.open({ remote });
  await device.createRecord('contacts', 'contact', { name: 'First' });

  const { runTransaction } = remote;
  jest
    .spyOn(remote, 'runTransaction')
    .mockImplementationOnce(async callback => {
      await device.restart();
      await device.updateRecord('contacts', 'contact', { name: 'Second' });
      await device.synchronize();
      return runTransaction(callback);
    });
  await device.synchronize();

  await device.restart();
  expect(device.data.queue.getPendingEdits()).toEqual([]);
});
