import fc from 'fast-check';
import { DAY_MS } from '../../../functions/domain/dates.js';
import { convertToLocalRecord } from '../../../src/services/sync/LocalCopy.js';
import { MemoryServer } from '../../support/MemoryServer.js';
import { TestDevice } from '../../support/TestDevice.js';

const CLOCK_OFFSETS_MS = [0, 400 * DAY_MS, -3 * DAY_MS];
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

const ACTIONS = {
  addNote: ({ device, text, history }) => {
    history.writtenTexts.push(text);
    return device.createRecord('notes', `note-${text}`, {
      contactId: 'contact',
      body: text,
    });
  },
  editNote: async ({ device, note, text, history }) => {
    if (note) {
      history.writtenTexts.push(text);
      history.removedTexts.push(note.body);
      await device.updateRecord('notes', note.id, { body: text });
    }
  },
  deleteNote: async ({ device, note, history }) => {
    if (note) {
      history.removedTexts.push(note.body);
      await device.deleteRecord('notes', note.id);
    }
  },
  pinNote: ({ device, note }) =>
    note && device.updateRecord('notes', note.id, { pinned: !note.pinned }),
  renameContact: ({ device, text }) =>
    device.updateRecord('contacts', 'contact', { name: text }),
  restartApp: ({ device }) => device.restart(),
  syncDevice: ({ device }) => device.synchronize(),
  syncAllAtOnce: ({ devices }) =>
    Promise.all(devices.map(device => device.synchronize())),
  syncWithLostReply: ({ device, faults }) => {
    faults.push('lostReply');
    return device.synchronize();
  },
  syncWithLostRequest: ({ device, faults }) => {
    faults.push('lostRequest');
    return device.synchronize();
  },
  syncWithFullStorage: async ({ device }) => {
    device.isStorageFull = true;
    await device.synchronize();
    device.isStorageFull = false;
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(
      ...Object.keys(ACTIONS),
      'editNote',
      'editNote',
      'editNote',
    ),
    deviceIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
    noteIndex: fc.nat(2),
  }),
  { maxLength: 60, size: 'max' },
);

const syncInTurn = async devices => {
  for (const device of [...devices, ...devices]) {
    await device.synchronize();
  }
};

/** Runs `steps` on three devices with different clocks, then lets them all sync. */
const runScenario = async steps => {
  const server = new MemoryServer();
  const faults = [];
  const history = { writtenTexts: [], removedTexts: [] };
  let now = Date.UTC(2027, 0, 1);
  const devices = await Promise.all(
    CLOCK_OFFSETS_MS.map(offsetMs =>
      TestDevice.open({
        remote: server.createRemote(() => faults.pop()),
        getNow: () => now + offsetMs,
      }),
    ),
  );
  await devices[0].createRecord('contacts', 'contact', { name: 'Sample' });
  await ACTIONS.addNote({ device: devices[0], text: 'first', history });
  await syncInTurn(devices);

  for (const [
    stepIndex,
    { actionName, deviceIndex, noteIndex },
  ] of steps.entries()) {
    now += 1000;
    const device = devices[deviceIndex];
    const notes = device
      .listRecords('notes')
      .sort((first, second) => first.body.localeCompare(second.body));
    const note = notes[noteIndex % notes.length];
    await ACTIONS[actionName]({
      device,
      devices,
      note,
      text: `text-${stepIndex}`,
      history,
      faults,
    });
  }
  faults.length = 0;
  await syncInTurn(devices);
  return {
    server,
    devices,
    history,
    finalTexts: devices[0].listRecords('notes').map(note => note.body),
  };
};

const assertForAllScenarios = checkOutcome =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps =>
      checkOutcome(await runScenario(steps)),
    ),
    PROPERTY_OPTIONS,
  );

test("every device converges on the server's records, in memory and in storage", () =>
  assertForAllScenarios(async ({ server, devices }) => {
    await devices[1].restart();
    for (const collection of ['contacts', 'notes']) {
      const expectedRecords = server
        .listDocuments(collection)
        .filter(({ deleted }) => !deleted)
        .map(convertToLocalRecord)
        .sort((first, second) => first.id.localeCompare(second.id));
      for (const device of devices) {
        expect(device.listRecords(collection)).toEqual(expectedRecords);
      }
    }
  }));

test('note text is lost only when a user who saw it replaced or deleted it', () =>
  assertForAllScenarios(({ history, finalTexts }) => {
    const expectedTexts = history.writtenTexts.filter(
      text => !history.removedTexts.includes(text),
    );
    expect(finalTexts).toEqual(expect.arrayContaining(expectedTexts));
  }));

test('no note text is doubled', () =>
  assertForAllScenarios(({ finalTexts }) => {
    expect(finalTexts).toEqual([...new Set(finalTexts)]);
  }));
