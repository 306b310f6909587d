import {
  buildCard,
  planFile,
  readContacts,
} from '../../support/contactFiles.js';

const PHONE_LINE = 'TEL;CELL:303-555-0142';

test('case I1: quoted-printable with a soft break inside a character', async () => {
  const card = buildCard(
    '2.1',
    'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Zo=C3=',
    '=AB Pe=C3=B1a',
    PHONE_LINE,
  );
  expect(await readContacts(card)).toMatchObject([{ name: 'Zoë Peña' }]);
});

test('quoted-printable is decoded in the charset that the property names', async () => {
  const card = buildCard(
    '2.1',
    'N;CHARSET=Windows-1252;QUOTED-PRINTABLE:Pe=F1a;Zo=EB',
    PHONE_LINE,
  );
  expect(await readContacts(card)).toMatchObject([{ name: 'Zoë Peña' }]);
});

test('a name that cannot be decoded skips its card with the cause', async () => {
  const { skipped } = await planFile(
    buildCard('2.1', 'FN;ENCODING=QUOTED-PRINTABLE:Zo=EB', PHONE_LINE),
  );
  expect(skipped[0].reason).toMatch('encoding');
});

test('vCard 3.0: folded lines, escapes and custom labels', async () => {
  const { added } = await planFile(
    buildCard(
      '3.0',
      'FN:Vale\\, Ines',
      'item1.TEL;type=pref:303-555-0142',
      'item1.X-ABLabel:Tenant',
      'ADR;type=HOME:;;4 Elm Row\\; rear;Arvada;CO;80002;',
      'NOTE:Gate co',
      ' de 4411\\nDog',
    ),
  );
  expect(added).toMatchObject([
    {
      values: {
        name: 'Vale, Ines',
        phoneLabel: 'Tenant',
        address: '4 Elm Row; rear, Arvada, CO 80002',
        addressLabel: 'Home',
        town: 'Arvada',
      },
      notes: [{ body: 'Gate code 4411\nDog' }],
    },
  ]);
});

test('vCard 4.0: a tel URI with an extension and quoted types', async () => {
  const { added } = await planFile(
    buildCard(
      '4.0',
      'FN:Otto Vale',
      'TEL;VALUE=uri;TYPE="voice,work":tel:+1-303-555-0142;ext=7',
    ),
  );
  expect(added[0].values).toMatchObject({
    phone: '+1-303-555-0142 ext. 7',
    phoneLabel: 'Work',
  });
});

test('an embedded photo is left out', async () => {
  const card = buildCard(
    '2.1',
    'FN:Otto Vale',
    'PHOTO;ENCODING=BASE64:AAAA',
    ' BBBB',
    'CC==',
    '',
    PHONE_LINE,
  );
  expect(await readContacts(card)).toMatchObject([
    { phones: ['303-555-0142'], notes: [] },
  ]);
});

test('a malformed line goes into the note', async () => {
  const card = buildCard('3.0', 'FN:Otto Vale', PHONE_LINE, 'call after five');
  expect(await readContacts(card)).toMatchObject([
    { notes: ['Other text: call after five'] },
  ]);
});

test('a cut-off card is reported, and the next card imports', async () => {
  const plan = await planFile([
    'BEGIN:VCARD',
    'FN:Ines Vale',
    'TEL:303-55',
    buildCard('3.0', 'FN:Otto Vale', PHONE_LINE),
  ]);
  expect(plan).toMatchObject({
    added: [{ row: 2 }],
    skipped: [{ row: 1, reason: expect.stringContaining('cut off') }],
  });
});
