import { MemoryServer } from '../../support/MemoryServer.js';
import { TestDevice } from '../../support/TestDevice.js';

let now;
let phone;
let tablet;

const syncDevices = async (...devices) => {
  for (const device of [...devices, phone]) {
    await device.synchronize();
  }
};

beforeEach(async () => {
  now = 1000;
  const options = {
    remote: new MemoryServer().createRemote(),
    getNow: () => (now += 1),
  };
  [phone, tablet] = await Promise.all([
    TestDevice.open(options),
    TestDevice.open(options),
  ]);
  await phone.createRecord('contacts', 'contact', {
    name: 'Original',
    morePhones: [{ label: '', value: '1' }],
  });
  await phone.createRecord('notes', 'note', {
    contactId: 'contact',
    body: 'original',
  });
  await phone.createRecord('jobs', 'job', {
    contactId: 'contact',
    start: 10,
    end: 20,
  });
  await syncDevices(phone, tablet);
});

test('edits to different fields both survive', async () => {
  await phone.updateRecord('contacts', 'contact', { name: 'Renamed' });
  await tablet.updateRecord('contacts', 'contact', { town: 'Golden' });
  await syncDevices(phone, tablet);
  expect(phone.getRecord('contacts', 'contact')).toMatchObject({
    name: 'Renamed',
    town: 'Golden',
  });
});

test('the later edit of a field wins although it syncs first', async () => {
  await phone.updateRecord('contacts', 'contact', { name: 'Earlier' });
  await tablet.updateRecord('contacts', 'contact', { name: 'Later' });
  await syncDevices(tablet, phone);
  expect(phone.getRecord('contacts', 'contact').name).toBe('Later');
});

test('an edit with no conflict applies whatever the clock says', async () => {
  await tablet.updateRecord('contacts', 'contact', { name: 'First' });
  await syncDevices(tablet);
  now = 0;
  await phone.updateRecord('contacts', 'contact', { name: 'Second' });
  await syncDevices();
  expect(phone.getRecord('contacts', 'contact').name).toBe('Second');
});

test('start and end merge as a pair', async () => {
  await phone.updateRecord('jobs', 'job', { start: 18 });
  await tablet.updateRecord('jobs', 'job', { end: 15 });
  await syncDevices(phone, tablet);
  expect(phone.getRecord('jobs', 'job')).toMatchObject({ start: 10, end: 15 });
});

test('lists merge by item', async () => {
  const buildPhones = (...values) =>
    values.map(value => ({ label: '', value }));
  await phone.updateRecord('contacts', 'contact', {
    morePhones: buildPhones('2'),
  });
  await tablet.updateRecord('contacts', 'contact', {
    morePhones: buildPhones('1', '3'),
  });
  await syncDevices(phone, tablet);
  expect(phone.getRecord('contacts', 'contact').morePhones).toEqual(
    buildPhones('2', '3'),
  );
});

test('conflicting note bodies become two linked notes', async () => {
  await phone.updateRecord('notes', 'note', { body: 'from phone' });
  await tablet.updateRecord('notes', 'note', { body: 'from tablet' });
  await syncDevices(phone, tablet);
  const versions = phone
    .listRecords('notes')
    .map(({ body, versionOf }) => [body, versionOf]);
  expect(versions.sort()).toEqual([
    ['from phone', 'note'],
    ['from tablet', null],
  ]);
});

test.each(['edit', 'delete'])(
  'edited note text outlives a delete when the %s syncs first',
  async firstChange => {
    await phone.updateRecord('notes', 'note', { body: 'edited' });
    await phone.updateRecord('notes', 'note', { body: 'edited twice' });
    await tablet.deleteRecord('notes', 'note');
    await syncDevices(
      ...(firstChange === 'edit' ? [phone, tablet] : [tablet, phone]),
    );
    expect(phone.listRecords('notes').map(note => note.body)).toEqual([
      'edited twice',
    ]);
  },
);
