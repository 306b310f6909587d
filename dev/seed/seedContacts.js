import {
  DAY_MS,
  HOUR_MS,
  addDays,
  getInstant,
  getLocalDate,
} from '../../functions/domain/dates.js';

const CUSTOMERS = [
  {
    name: 'Avery Sample',
    address: '12 Example Court',
    town: 'Arvada',
    note: 'Gate code 4471. The dog is friendly.',
    job: {
      title: 'New 50-gallon water heater',
      service: 'Water heaters',
      daysAgo: 4,
    },
  },
  {
    name: 'Blake Example',
    address: '480 Sample Street',
    town: 'Denver',
    note: 'Prefers texts. Works nights, so not before noon.',
    job: {
      title: 'Kitchen sink and faucet replaced',
      service: 'Faucets and sinks',
      daysAgo: 11,
    },
  },
  {
    name: 'Carmen Demo',
    address: '77 Demo Lane',
    town: 'Lakewood',
    note: 'Main shut-off is behind the furnace.',
    job: {
      title: 'Burst basement pipe repiped in copper',
      service: 'Leak repair',
      daysAgo: 23,
    },
  },
  {
    name: 'Devon Placeholder',
    company: 'Sample Rentals',
    address: '9 Placeholder Road',
    town: 'Golden',
    addressLabel: 'Home',
    morePhones: [{ label: 'Tenant', value: '(303) 555-0177' }],
    moreAddresses: [
      { label: 'Duplex', value: '21 Example Avenue', town: 'Golden' },
      { label: 'Cottage', value: '5 Demo Way', town: 'Wheat Ridge' },
    ],
    note: 'Lockbox 2290 at the duplex. Bill Devon, never the tenant.',
    job: {
      title: 'Cracked toilet swapped for a low-flow model',
      service: 'Toilets',
      daysAgo: 40,
    },
  },
];

const LEADS = [
  {
    name: 'Emery Sample',
    town: 'Denver',
    need: 'No hot water since this morning',
    source: 'Web page',
    stage: 'new',
    hoursAgo: 3,
  },
  {
    name: 'Frankie Example',
    town: 'Arvada',
    need: 'Slow drain in the upstairs tub',
    source: 'Referral',
    stage: 'new',
    hoursAgo: 26,
  },
  {
    name: 'Gale Demo',
    town: 'Lakewood',
    need: 'Wants a price for a water softener',
    source: 'Web page',
    stage: 'contacted',
    hoursAgo: 80,
  },
  {
    name: 'Harper Placeholder',
    town: 'Golden',
    need: 'Rough-in for a basement bathroom',
    source: 'Truck or sign',
    stage: 'contacted',
    hoursAgo: 120,
  },
];

const buildContactDetails = (name, index) => ({
  name,
  phone: `(303) 555-01${10 + index}`,
  email: `${name.split(' ')[0].toLowerCase()}@example.com`,
});

/** Creates customers with a pinned note and a past job each, two jobs for today, and leads. */
export const seedContacts = async account => {
  const now = Date.now();
  const today = getLocalDate(now, account.timezone);
  const createJob = (contact, { daysAgo, hour, ...fields }) => {
    const start = getInstant(
      addDays(today, -daysAgo),
      hour * 60,
      account.timezone,
    );
    const end = start + 2 * HOUR_MS;
    const completion = daysAgo > 0 && {
      status: 'completed',
      completedAt: end,
      createdAt: start,
    };
    const { id: contactId, address, town } = contact;
    return account.createRecord('jobs', {
      contactId,
      address,
      town,
      start,
      end,
      ...completion,
      ...fields,
    });
  };

  const customers = [];
  for (const [index, { name, note, job, ...fields }] of CUSTOMERS.entries()) {
    const createdAt = now - (job.daysAgo + 5) * DAY_MS;
    const contact = await account.createRecord('contacts', {
      ...buildContactDetails(name, index),
      ...fields,
      kind: 'customer',
      stage: 'won',
      source: index % 2 === 0 ? 'Referral' : 'Web page',
      createdAt,
    });
    await account.createRecord('notes', {
      contactId: contact.id,
      body: note,
      pinned: true,
      createdAt,
    });
    await createJob(contact, { ...job, hour: 9 });
    customers.push(contact);
  }
  await createJob(customers[0], {
    title: 'Replace outside spigot',
    daysAgo: 0,
    hour: 9,
  });
  await createJob(customers[3], {
    title: 'Garbage disposal jammed',
    daysAgo: 0,
    hour: 14,
  });

  await account.createRecords(
    'contacts',
    LEADS.map(({ name, hoursAgo, ...fields }, index) => {
      const createdAt = now - hoursAgo * HOUR_MS;
      const reminder =
        fields.stage === 'new'
          ? { waitingSince: createdAt }
          : { followUpOn: today };
      return {
        ...buildContactDetails(name, CUSTOMERS.length + index),
        ...fields,
        ...reminder,
        createdAt,
      };
    }),
  );
};
