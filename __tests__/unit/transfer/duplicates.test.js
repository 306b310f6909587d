import { findDuplicates } from '../../../functions/domain/transfer/findDuplicates.js';
import { buildContact } from '../../support/contactFiles.js';

const ZOE = {
  name: 'Zoë Peña',
  phone: '(303) 555-0142',
  email: 'zoe@example.com',
};

const findPairs = async fieldsList => {
  const contacts = fieldsList.map((fields, index) =>
    buildContact(`id${index}`, { ...fields, createdAt: index }),
  );
  return (await findDuplicates(contacts)).map(
    ({ id, reason }) => `${id}: ${reason}`,
  );
};

test.each([
  [{ name: 'Pena, Zoe', phone: '+1 303 555 0142' }, 'Same name and phone'],
  [{ name: 'zoe pena', email: 'ZOE@example.com' }, 'Same name and email'],
  [{ name: 'Zoe', phone: '3035550142' }, 'Same phone'],
  [{ name: 'Z. Peña', email: 'zoe@example.com' }, 'Same email'],
  [{ name: 'Zoe Pena', phone: '303-555-0199' }, 'Same name'],
])('%j is listed once as "%s"', async (fields, expectedReason) => {
  expect(await findPairs([ZOE, fields])).toEqual([
    `id0 id1: ${expectedReason}`,
  ]);
});

test('among hundreds who share an office phone, only the repeated name is listed', async () => {
  const colleagues = Array.from({ length: 500 }, (_, index) => ({
    name: `Colleague ${index}`,
    phone: '303-555-0100',
  }));
  expect(await findPairs([...colleagues, colleagues[7]])).toEqual([
    'id7 id500: Same name and phone',
  ]);
});

test('the number of pairs grows linearly with the copies of one person', async () => {
  expect(await findPairs(Array(1000).fill(ZOE))).toHaveLength(999);
});

test('a pair marked "not a duplicate" is not listed', async () => {
  expect(await findPairs([ZOE, { ...ZOE, distinctFromIds: ['id0'] }])).toEqual(
    [],
  );
});

test('two copies are still paired when both differ from a third', async () => {
  expect(
    await findPairs([{ ...ZOE, distinctFromIds: ['id1', 'id2'] }, ZOE, ZOE]),
  ).toEqual(['id1 id2: Same name and phone']);
});

test('an archived contact is not listed', async () => {
  expect(await findPairs([ZOE, { ...ZOE, archived: true }])).toEqual([]);
});
