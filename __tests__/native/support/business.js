import { buildRecord } from '../../../functions/domain/collections.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/dates.js';
import { computeTotals } from '../../../functions/domain/money.js';
import { LocalCopy } from '../../../src/services/sync/LocalCopy.js';

export const ACCOUNT_ID = 'account';
export const NOW = Date.parse('2027-03-03T09:00:00-07:00');

const LAST_WEEK = NOW - 7 * DAY_MS;
const LOCATION = {
  address: '4 Sample Row',
  town: 'Arvada',
  lat: 39.8,
  lng: -105.08,
};
const LINES = [{ name: 'Labor', qty: 2, unitPriceCents: 9500, taxable: true }];
const DRAFT = {
  contactId: 'customer',
  title: 'Water heater',
  lines: LINES,
  taxRatePct: 8,
  ...computeTotals(LINES, 8),
};
const SENT = {
  ...DRAFT,
  status: 'sent',
  number: 1,
  publicToken: 'token',
  sentAt: LAST_WEEK,
};

/** The records of an account that has just been created, by collection and id. */
export const NEW_BUSINESS = {
  accounts: {
    [ACCOUNT_ID]: {
      businessName: 'Sample Plumbing',
      email: 'pro@example.com',
      timezone: 'America/Denver',
    },
  },
  businessPages: { [ACCOUNT_ID]: { slug: 'sample-plumbing' } },
  availability: Object.fromEntries(
    [0, 1, 2, 3, 4, 5, 6].map(weekday => [`day${weekday}`, { weekday }]),
  ),
};

/** Has a record in every synced collection. */
export const FULL_BUSINESS = {
  ...NEW_BUSINESS,
  businessPages: {
    [ACCOUNT_ID]: {
      slug: 'sample-plumbing',
      phone: '303-555-0100',
      town: 'Arvada',
      region: 'CO',
      trades: ['plumbing'],
      serviceArea: 'Arvada, Golden',
      about: 'Repairs and installations.',
      logoKey: `${ACCOUNT_ID}/logo/image`,
      coverKey: `${ACCOUNT_ID}/cover/image`,
      published: true,
      publishedAt: LAST_WEEK,
    },
  },
  contacts: {
    customer: {
      ...LOCATION,
      kind: 'customer',
      name: 'Casey Sample',
      phone: '303-555-0101',
      email: 'casey@example.com',
      morePhones: [{ label: 'Work', value: '303-555-0102' }],
      source: 'Referral',
      stage: 'won',
    },
    duplicate: { name: 'C. Sample', phone: '303-555-0101', importId: 'import' },
    lead: {
      name: 'Lee Example',
      phone: '303-555-0103',
      need: 'Dripping tap',
      stage: 'new',
      waitingSince: NOW - HOUR_MS,
    },
  },
  notes: {
    pinned: { contactId: 'customer', body: 'Gate code 1234', pinned: true },
    original: { contactId: 'customer', body: 'Prefers mornings' },
    version: {
      contactId: 'customer',
      body: 'Prefers evenings',
      versionOf: 'original',
    },
  },
  jobs: {
    scheduled: {
      ...LOCATION,
      contactId: 'customer',
      title: 'Clear drain',
      start: NOW + HOUR_MS,
      end: NOW + 2 * HOUR_MS,
    },
    completed: {
      ...LOCATION,
      contactId: 'customer',
      title: 'Replace heater',
      service: 'Water heaters',
      status: 'completed',
      start: LAST_WEEK - HOUR_MS,
      end: LAST_WEEK,
      completedAt: LAST_WEEK,
    },
    requested: {
      contactId: 'lead',
      title: 'Fix tap',
      status: 'requested',
      source: 'web_booking',
      webRequestId: 'booking',
      start: NOW + DAY_MS,
      end: NOW + DAY_MS + HOUR_MS,
    },
  },
  webRequests: {
    booking: {
      kind: 'booking',
      contactId: 'lead',
      jobId: 'requested',
      name: 'Lee Example',
      phone: '303-555-0103',
      message: 'The kitchen tap drips.',
      start: NOW + DAY_MS,
      end: NOW + DAY_MS + HOUR_MS,
    },
  },
  photos: {
    photo: {
      jobId: 'completed',
      storageKey: `${ACCOUNT_ID}/photo/image`,
      width: 1600,
      height: 1200,
      takenAt: LAST_WEEK,
    },
  },
  imports: { import: { fileName: 'contacts.csv', addedCount: 1 } },
  lineItems: { callOut: { name: 'Call-out', unitPriceCents: 7500 } },
  quotes: {
    draft: { ...DRAFT, validUntil: '2027-04-01' },
    sent: { ...SENT, validUntil: '2027-04-01' },
  },
  invoices: {
    draft: { ...DRAFT, jobId: 'scheduled', dueDate: '2027-04-01' },
    sent: {
      ...SENT,
      jobId: 'completed',
      dueDate: '2027-03-01',
      status: 'partially_paid',
      amountPaidCents: 5000,
    },
  },
  payments: {
    payment: { invoiceId: 'sent', amountCents: 5000, paidAt: LAST_WEEK },
  },
  broadcasts: {
    post: {
      jobId: 'completed',
      title: 'New heater in Arvada',
      body: 'Replaced a leaking tank.',
      service: 'Water heaters',
      photoIds: ['photo'],
      areaLabel: 'Arvada',
      published: true,
      publishedAt: LAST_WEEK,
      slug: 'new-heater',
      approxLat: LOCATION.lat,
      approxLng: LOCATION.lng,
    },
  },
  reviewRequests: {
    srv_completed: {
      jobId: 'completed',
      contactId: 'customer',
      status: 'sent',
      sentAt: LAST_WEEK,
    },
  },
  reviews: {
    srv_completed: {
      requestId: 'srv_completed',
      jobId: 'completed',
      text: 'Quick and tidy.',
      displayName: 'Casey S.',
    },
  },
  qualifications: {
    license: {
      title: 'Master Plumber',
      documentKey: `${ACCOUNT_ID}/qualification/image`,
      expiresOn: '2028-01-01',
      status: 'verified',
    },
  },
  messages: {
    text: {
      kind: 'quote',
      recordId: 'sent',
      contactId: 'customer',
      channel: 'sms',
      to: '+13035550101',
      status: 'manual',
      dueAt: LAST_WEEK,
      manualText: 'Your quote is ready.',
    },
  },
  supportMessages: {
    reply: { fromSupport: true, body: 'How can we help?', sentAt: LAST_WEEK },
  },
};

/** Stores `business` as the complete local copy of the account. */
export const storeBusiness = async (createStorage, business) => {
  const copy = new LocalCopy(createStorage(`copy-${ACCOUNT_ID}`));
  for (const [collection, fieldsById] of Object.entries(business)) {
    const records = Object.entries(fieldsById).map(([id, fields]) =>
      buildRecord(collection, { ...fields, id, seq: 1 }, LAST_WEEK),
    );
    await copy.storePage(collection, records, {
      seq: 1,
      id: records.at(-1).id,
    });
  }
  await copy.updateMeta({ epoch: 'first', isFilled: true });
};
