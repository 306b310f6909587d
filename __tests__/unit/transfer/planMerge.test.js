import fc from 'fast-check';
import {
  listEmails,
  listLocations,
  listPhones,
} from '../../../functions/domain/contacts/details.js';
import { contactSchema } from '../../../functions/domain/contacts/schema.js';
import { formatDate } from '../../../functions/domain/dates.js';
import { planMerge } from '../../../functions/domain/transfer/planMerge.js';
import { contactArbitrary } from '../../support/contactArbitraries.js';
import { buildContact } from '../../support/contactFiles.js';

const listValues = contact =>
  [
    contact.name,
    contact.company,
    contact.source,
    contact.need,
    contact.lat,
    contact.followUpOn && formatDate(contact.followUpOn),
    ...[listPhones, listEmails, listLocations].flatMap(listDetails =>
      listDetails(contact).flatMap(Object.values),
    ),
  ]
    .filter(Boolean)
    .map(String);

const getMergedFields = (survivorFields, duplicateFields) =>
  planMerge(
    buildContact('survivor', survivorFields),
    buildContact('duplicate', duplicateFields),
  ).fields;

const assertForAllPairs = check =>
  fc.assert(fc.property(contactArbitrary, contactArbitrary, check), {
    seed: 1,
    numRuns: 500,
  });

test('a merge keeps every value in a field or in the note', () =>
  assertForAllPairs((survivor, duplicate) => {
    const { fields, noteBodies } = planMerge(survivor, duplicate);
    const keptText = [...listValues(fields), noteBodies.join('')].join('\n');
    const lostValues = [survivor, duplicate]
      .flatMap(listValues)
      .filter(value => !keptText.includes(value));
    expect(lostValues).toEqual([]);
  }));

test('a merged contact is valid', () =>
  assertForAllPairs((survivor, duplicate) => {
    expect(
      contactSchema.isValidSync(planMerge(survivor, duplicate).fields),
    ).toBe(true);
  }));

test('one number in two formats is kept once, with both labels', () => {
  expect(
    getMergedFields(
      { phone: '(303) 555-0142', phoneLabel: 'Home' },
      { phone: '+1 303.555.0142', phoneLabel: 'Tenant' },
    ),
  ).toMatchObject({
    phone: '(303) 555-0142',
    phoneLabel: 'Home, Tenant',
    morePhones: [],
  });
});

test('two extensions of one number are both kept', () => {
  const { morePhones } = getMergedFields(
    { phone: '303-555-0100 x1' },
    { phone: '303-555-0100 x2' },
  );
  expect(morePhones).toEqual([{ label: '', value: '303-555-0100 x2' }]);
});

test('a waiting lead merged into an archived customer stays on Call back', () => {
  expect(
    getMergedFields(
      { kind: 'customer', stage: 'won', archived: true },
      { stage: 'new', waitingSince: 5 },
    ),
  ).toMatchObject({
    kind: 'customer',
    stage: 'new',
    waitingSince: 5,
    archived: false,
  });
});
