const SAMPLE_CONTACTS = [
  {
    id: 'sample-1',
    name: 'Avery Sample',
    company: '',
    phones: [{ label: 'mobile', value: '(720) 555-0191' }],
    emails: [{ label: 'home', value: 'avery.sample@example.com' }],
    addresses: [{ label: 'home', value: '12 Sample Street', town: 'Arvada' }],
  },
  {
    id: 'sample-2',
    name: 'Blake Example',
    company: 'Example Rentals',
    phones: [
      { label: 'mobile', value: '(720) 555-0192' },
      { label: 'work', value: '(720) 555-0193' },
    ],
    emails: [],
    addresses: [],
  },
  {
    id: 'sample-3',
    name: 'Casey Demo',
    company: '',
    phones: [],
    emails: [{ label: 'work', value: 'casey.demo@example.com' }],
    addresses: [],
  },
];

export const phoneContacts = {
  listContacts: async () => SAMPLE_CONTACTS,
};
