import { planFile, readContacts } from '../../support/contactFiles.js';

test('Google: name parts and values joined by " ::: ", in UTF-16', async () => {
  const text = [
    '\ufeffGiven Name,Family Name,Group Membership,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Address 1 - Type,Address 1 - Street,Address 1 - City,Organization 1 - Name',
    'Zoë,Peña,* myContacts,* Home,zoe@example.com ::: pena@example.com,Mobile,303-555-0142 ::: 303-555-0143,Work Fax,303-555-0144,Home,4 Elm Row ::: 9 Oak St,Arvada ::: Golden,Sample Rentals',
  ].join('\r\n');
  const { added } = await planFile(Buffer.from(text, 'utf16le'));
  expect(added).toMatchObject([
    {
      values: {
        name: 'Zoë Peña',
        company: 'Sample Rentals',
        phone: '303-555-0142',
        morePhones: [{ label: 'Mobile', value: '303-555-0143' }],
        email: 'zoe@example.com',
        moreEmails: [{ label: 'Home', value: 'pena@example.com' }],
        address: '4 Elm Row',
        town: 'Arvada',
        moreAddresses: [{ label: 'Home', value: '9 Oak St', town: 'Golden' }],
      },
      notes: [{ body: 'Phone (Work Fax): 303-555-0144' }],
    },
  ]);
});

test('Outlook: "E-mail Display Name" is no address, and unset values make no note', async () => {
  const contacts = await readContacts([
    'First Name,Middle Name,Last Name,Home Street,Home City,Home State,Home Postal Code,Home Country/Region,Business Phone,Home Phone,Mobile Phone,Birthday,E-mail Address,E-mail Type,E-mail Display Name,E-mail 2 Address,Gender',
    'Otto,J,Vale,4 Elm Row,Arvada,CO,80002,USA,303-555-0142,303-555-0143,(303) 555-0142,0/0/00,otto@example.com,SMTP,shown@example.com,vale@example.com,Unspecified',
  ]);
  expect(contacts).toEqual([
    {
      name: 'Otto J Vale',
      phones: ['303-555-0142', '303-555-0143'],
      emails: ['otto@example.com', 'vale@example.com'],
      addresses: ['4 Elm Row, Arvada, CO 80002, USA'],
      notes: ['E-mail Display Name: shown@example.com'],
    },
  ]);
});

test('QuickBooks: title rows, a footer, and labelled values in one cell', async () => {
  const plan = await planFile([
    'Sample Trades',
    'Customer Contact List',
    '',
    'Customer,Phone Numbers,Email,Full Name',
    'Sample Cafe,Phone: (303) 555-0142 Fax: (303) 555-0143 Mobile: (303) 555-0144,"cafe@example.com, owner@example.com",Ines Vale',
    '',
    'Friday, March 05 2027 09:15 AM GMT-07:00',
  ]);
  expect(plan).toMatchObject({
    added: [
      {
        row: 5,
        values: {
          name: 'Sample Cafe',
          phone: '(303) 555-0142',
          morePhones: [{ label: 'Mobile', value: '(303) 555-0144' }],
          moreEmails: [{ value: 'owner@example.com' }],
        },
        notes: [{ body: 'Full Name: Ines Vale\nPhone (Fax): (303) 555-0143' }],
      },
    ],
    skipped: [{ row: 7, reason: 'Add a phone or email' }],
  });
});

test('Jobber: the rows of one client become one contact with each property', async () => {
  const { added } = await planFile([
    'J-ID,Display Name,Company Name,First Name,Last Name,Main Phone #s,Mobile Phone #s,E-mails,Lead Source,Service Street 1,Service Street 2,Service City',
    '11_1,Sample Rentals,Sample Rentals,Ines,Vale,303-555-0142,303-555-0143;303-555-0144,ines@example.com,Referral,4 Elm Row,Unit 2,Arvada',
    '11_2,Sample Rentals,Sample Rentals,Ines,Vale,303-555-0142,303-555-0143;303-555-0144,ines@example.com,Referral,9 Oak St,,Golden',
  ]);
  expect(added).toMatchObject([
    {
      combinedRows: [3],
      values: {
        name: 'Sample Rentals',
        source: 'Referral',
        morePhones: [{ value: '303-555-0143' }, { value: '303-555-0144' }],
        email: 'ines@example.com',
        address: '4 Elm Row, Unit 2',
        town: 'Arvada',
        moreAddresses: [
          { label: 'Service', value: '9 Oak St', town: 'Golden' },
        ],
      },
      notes: [{ body: 'J-ID: 11_1\nContact person: Ines Vale\nJ-ID: 11_2' }],
    },
  ]);
});

test('Housecall Pro: numbered addresses and cells of one space', async () => {
  const contacts = await readContacts([
    'First Name,Last Name,Display Name,Mobile Number,Home Number,Work Number,Email,Additional Emails,Tags,Address_1 Street Line 1,Address_1 Street Line 2,Address_1 City,Address_10 Street Line 1,Address_10 City',
    'Otto,Vale,Otto Vale,3035550142, ,3035550143,otto@example.com,"a@example.com, b@example.com", ,4 Elm Row, ,Arvada,9 Oak St,Golden',
  ]);
  expect(contacts).toEqual([
    {
      name: 'Otto Vale',
      phones: ['3035550142', '3035550143'],
      emails: ['otto@example.com', 'a@example.com', 'b@example.com'],
      addresses: ['4 Elm Row, Arvada', '9 Oak St, Golden'],
      notes: [],
    },
  ]);
});

test('a home-made sheet: columns with no field go into a note', async () => {
  const contacts = await readContacts([
    'Customer #,Name,Cell,Phone Type,Dog,Last Phone Call,Email Label',
    '1042,Otto Vale,303-555-0142,Android,Rex,March 2026,Spring',
  ]);
  expect(contacts).toMatchObject([
    {
      name: 'Otto Vale',
      phones: ['303-555-0142'],
      notes: [
        'Customer #: 1042\nPhone Type: Android\nDog: Rex\nEmail Label: Spring\nLast Phone Call: March 2026',
      ],
    },
  ]);
});

test('a home-made sheet: "Name" beside "Surname" is the first name', async () => {
  const contacts = await readContacts([
    'Name,Surname,Phone',
    'Otto,Vale,303-555-0142',
  ]);
  expect(contacts).toMatchObject([{ name: 'Otto Vale', notes: [] }]);
});

test('a home-made sheet: a "Contact" column of phones and emails is not the name', async () => {
  const contacts = await readContacts([
    'First,Last,Contact',
    'Otto,Vale,303-555-0142',
    'Ines,Vale,ines@example.com',
  ]);
  expect(contacts).toMatchObject([
    { name: 'Otto Vale', phones: ['303-555-0142'] },
    { name: 'Ines Vale', emails: ['ines@example.com'] },
  ]);
});
