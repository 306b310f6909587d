import fc from 'fast-check';
import ICAL from 'ical.js';
import Papa from 'papaparse';
import { exportContacts } from '../../../functions/domain/transfer/exportContacts.js';
import {
  contactArbitrary,
  notesArbitrary,
} from '../../support/contactArbitraries.js';
import {
  buildContact,
  planFile,
  readContacts,
} from '../../support/contactFiles.js';

const exportContact = (format, fields) =>
  exportContacts({
    contacts: [
      buildContact('id', {
        name: 'Otto Vale',
        phone: '303-555-0142',
        ...fields,
      }),
    ],
    notes: [],
    format,
  });

describe.each(['=1+1', '+1', '-1+1', '@SUM(A1)', "'=1+1"])(
  'case I5: the name %s',
  name => {
    test('is text in a spreadsheet', async () => {
      const { data } = Papa.parse(await exportContact('csv', { name }), {
        header: true,
      });
      expect(data[0].Name).toBe(`'${name}`);
    });

    test('is the same after export and import', async () => {
      expect(
        await readContacts(await exportContact('csv', { name })),
      ).toMatchObject([{ name }]);
    });
  },
);

test('a formula of several lines is also escaped', async () => {
  expect(await exportContact('csv', { need: '=1+\n1' })).toContain(
    '"\'=1+\n1"',
  );
});

test('a standard parser reads the exported vCard', async () => {
  const card = ICAL.Component.fromString(
    await exportContact('vcard', { phoneLabel: 'Mobile' }),
  );
  expect(card.getFirstPropertyValue('n')).toEqual(['Vale', 'Otto', '', '', '']);
  expect(card.getFirstProperty('tel').toICALString()).toBe(
    'TEL;TYPE=CELL:303-555-0142',
  );
});

describe.each(['csv', 'vcard'])('%s', format => {
  test('a phone that the Pro labelled Fax stays a phone', async () => {
    const contacts = await readContacts(
      await exportContact(format, { phoneLabel: 'Fax' }),
    );
    expect(contacts).toMatchObject([{ phones: ['303-555-0142'] }]);
  });

  test('export then import restores every field and note', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(contactArbitrary, notesArbitrary), {
          minLength: 1,
          maxLength: 4,
        }),
        async people => {
          const expected = people
            .map(([contact, notes], index) => ({
              contact: {
                ...contact,
                id: `id${index}`,
                name: `${contact.name} ${index}`,
              },
              notes,
            }))
            .sort(
              (first, second) =>
                first.contact.createdAt - second.contact.createdAt,
            );
          const text = await exportContacts({
            contacts: expected.map(({ contact }) => contact),
            notes: expected.flatMap(({ contact, notes }) =>
              notes.map(note => ({ ...note, contactId: contact.id })),
            ),
            format,
          });
          const { added } = await planFile(text);
          expect(
            added.map(({ values, notes }, index) => ({
              contact: buildContact(expected[index].contact.id, values),
              notes,
            })),
          ).toEqual(expected);
        },
      ),
      { seed: 1, numRuns: 300 },
    ));
});
