import {
  extractContactFields,
  getAddedDetailFields,
  getPromotedDetailFields,
  isMessageWithDetails,
  suggestTitle,
} from '../../../functions/domain/contacts/capture.js';
import { contactSchema } from '../../../functions/domain/contacts/schema.js';
import { parseInput } from '../../../functions/domain/fields.js';
import {
  applyMessage,
  buildFormValues,
} from '../../../src/screens/main/Contacts/contactFormValues.js';

describe('contactSchema', () => {
  test('acceptance check 3: a name alone is refused', () => {
    expect(() =>
      parseInput(contactSchema, { name: 'Ines', email: '  ' }),
    ).toThrow('Add a phone or email');
  });

  test.each([
    { email: 'ines@example.com' },
    { phone: '555-0142' },
    { phone: '303.555.0142 ext 4' },
  ])('a name with %j is accepted', fields =>
    expect(
      parseInput(contactSchema, { name: 'Ines', ...fields }),
    ).toMatchObject(fields),
  );
});

describe('a pasted message', () => {
  test.each([
    [
      'Hi, this is Zoë Peña. Call 303.555.0142 or zoe@example.com.',
      { name: 'Zoë Peña', phone: '(303) 555-0142', email: 'zoe@example.com' },
    ],
    [
      'At 1420 Elm St, 80202 on 3/14/2027, cell 3035550142',
      { phone: '(303) 555-0142' },
    ],
    ['ring +44 20 7946 0001 please', { phone: '+44 20 7946 0001' }],
    ['this is urgent, call 555-0142', { phone: '555-0142' }],
    ['Can you do it for $1,250 by 2027-03-14?', {}],
  ])('%s', (message, expected) => {
    expect(extractContactFields(message)).toEqual({
      name: '',
      phone: '',
      email: '',
      ...expected,
    });
  });

  test('does not replace what was typed', () => {
    const values = buildFormValues({ phone: '555-0100' });
    expect(applyMessage(values, 'Call me on 303-555-0142').phone).toBe(
      '555-0100',
    );
  });

  test('is kept whole as a note when it is too long for the need', () => {
    const message = 'leak '.repeat(200);
    expect(applyMessage(buildFormValues({}), message)).toMatchObject({
      need: '',
      note: message,
    });
  });

  test('a phone number with an extension is not a message', () => {
    expect(isMessageWithDetails('(303) 555-0142 ext 4')).toBe(false);
  });
});

describe('adding typed details to a known contact', () => {
  const contact = buildFormValues({
    phone: '(303) 555-0142',
    address: '4 Elm Row',
    town: 'Golden',
    source: 'Referral',
  });

  test.each([
    [
      'a new number is added beside the main one',
      { phone: '555-0100' },
      { morePhones: [{ label: '', value: '555-0100' }] },
    ],
    ['a known number is not repeated', { phone: '+1 303 555 0142' }, {}],
    [
      'a first email becomes the main one',
      { email: 'a@example.com' },
      { email: 'a@example.com', emailLabel: '' },
    ],
    [
      'a second address keeps its town',
      { address: '5 Demo Way', town: 'Arvada' },
      { moreAddresses: [{ label: '', value: '5 Demo Way', town: 'Arvada' }] },
    ],
    ['the source is not replaced', { source: 'Google' }, {}],
  ])('%s', (name, typed, expected) => {
    expect(getAddedDetailFields(contact, buildFormValues(typed))).toEqual(
      expected,
    );
  });
});

describe('getPromotedDetailFields', () => {
  const work = { label: 'Work', value: '555-0101' };

  test('swaps the value and label with the primary ones', () => {
    const contact = {
      phone: '555-0100',
      phoneLabel: 'Home',
      morePhones: [work],
    };
    expect(getPromotedDetailFields(contact, 'morePhones', 0)).toEqual({
      phone: '555-0101',
      phoneLabel: 'Work',
      morePhones: [{ label: 'Home', value: '555-0100' }],
    });
  });

  test('adds no list item for an empty primary value', () => {
    const contact = { phone: '', phoneLabel: '', morePhones: [work] };
    expect(
      getPromotedDetailFields(contact, 'morePhones', 0).morePhones,
    ).toEqual([]);
  });
});

describe('suggestTitle', () => {
  test("returns an open lead's short need", () => {
    expect(suggestTitle({ stage: 'new', need: 'Fence gate' })).toBe(
      'Fence gate',
    );
  });

  test.each([
    null,
    { stage: 'won', need: 'Fence gate' },
    { stage: 'new', need: 'Fence\nGate' },
    { stage: 'new', need: 'Call me on 303-555-0142' },
    { stage: 'new', need: 'x'.repeat(61) },
  ])('returns no title for %j', contact =>
    expect(suggestTitle(contact)).toBe(''),
  );
});
