import { listMatchKeys } from './contacts/details.js';

/** Prefix of the record ids that only the server may create. */
export const SERVER_ID_PREFIX = 'srv_';

const PRICED_FIELDS = {
  lines: [],
  taxRatePct: 0,
  subtotalCents: 0,
  taxCents: 0,
  totalCents: 0,
};

/**
 * The collections that are replicated to the device.
 *
 * - `ownerFields`, `serverFields`: default values, grouped by who may write them.
 * - `fieldGroups`: fields that merge as one value.
 * - `listFields`: arrays that merge by item.
 * - `parent`: the record that must exist for a queued edit to apply.
 */
export const SYNCED_COLLECTIONS = {
  accounts: {
    ownerFields: {
      businessName: '',
      taxRatePct: 0,
      autoInvoice: true,
      autoReviewRequest: true,
      timezone: 'America/New_York',
    },
    serverFields: { email: '', status: 'active', paymentsConnected: false },
  },
  businessPages: {
    ownerFields: {
      phone: '',
      town: '',
      region: '',
      trades: [],
      serviceArea: '',
      about: '',
      logoKey: null,
      coverKey: null,
      googleReviewUrl: '',
    },
    serverFields: { slug: null, published: false, publishedAt: null },
  },
  contacts: {
    ownerFields: {
      kind: 'lead',
      name: '',
      company: '',
      phone: '',
      phoneLabel: '',
      email: '',
      emailLabel: '',
      address: '',
      addressLabel: '',
      town: '',
      lat: null,
      lng: null,
      morePhones: [],
      moreEmails: [],
      moreAddresses: [],
      source: '',
      need: '',
      stage: null,
      waitingSince: null,
      followUpOn: null,
      archived: false,
      distinctFromIds: [],
      importId: null,
    },
    fieldGroups: [['lat', 'lng']],
    listFields: [
      'morePhones',
      'moreEmails',
      'moreAddresses',
      'distinctFromIds',
    ],
  },
  jobs: {
    ownerFields: {
      contactId: null,
      title: '',
      service: '',
      address: '',
      town: '',
      lat: null,
      lng: null,
      start: null,
      end: null,
      status: 'scheduled',
      completedAt: null,
      sendInvoice: false,
      sendReviewRequest: false,
    },
    serverFields: { quoteId: null, source: 'pro', webRequestId: null },
    fieldGroups: [
      ['lat', 'lng'],
      ['start', 'end'],
      ['status', 'completedAt', 'sendInvoice', 'sendReviewRequest'],
    ],
    parent: { collection: 'contacts', field: 'contactId' },
  },
  notes: {
    ownerFields: {
      contactId: null,
      body: '',
      pinned: false,
      versionOf: null,
      importId: null,
    },
    parent: { collection: 'contacts', field: 'contactId' },
  },
  photos: {
    ownerFields: {
      jobId: null,
      kind: 'after',
      storageKey: null,
      width: 0,
      height: 0,
      takenAt: null,
    },
    parent: { collection: 'jobs', field: 'jobId' },
  },
  imports: {
    ownerFields: {
      fileName: '',
      addedCount: 0,
      existingCount: 0,
      skippedCount: 0,
    },
    serverFields: { undoneAt: null },
  },
  lineItems: {
    ownerFields: {
      name: '',
      description: '',
      unitPriceCents: 0,
      unit: '',
      taxable: true,
    },
  },
  quotes: {
    ownerFields: {
      contactId: null,
      title: '',
      notes: '',
      validUntil: null,
      ...PRICED_FIELDS,
    },
    serverFields: {
      status: 'draft',
      number: null,
      publicToken: null,
      sentAt: null,
      acceptedAt: null,
      declinedAt: null,
      jobId: null,
    },
    fieldGroups: [Object.keys(PRICED_FIELDS)],
    parent: { collection: 'contacts', field: 'contactId' },
  },
  invoices: {
    ownerFields: {
      contactId: null,
      jobId: null,
      title: '',
      notes: '',
      dueDate: null,
      ...PRICED_FIELDS,
    },
    serverFields: {
      status: 'draft',
      number: null,
      publicToken: null,
      sentAt: null,
      amountPaidCents: 0,
      paymentSessionId: null,
    },
    fieldGroups: [Object.keys(PRICED_FIELDS)],
    parent: { collection: 'contacts', field: 'contactId' },
  },
  payments: {
    serverFields: {
      invoiceId: null,
      amountCents: 0,
      method: 'cash',
      externalRef: null,
      paidAt: null,
    },
  },
  availability: {
    ownerFields: {
      weekday: 0,
      startMin: 540,
      endMin: 1020,
      slotMin: 60,
      bufferMin: 0,
      closed: false,
    },
    fieldGroups: [['startMin', 'endMin']],
  },
  broadcasts: {
    ownerFields: {
      jobId: null,
      title: '',
      body: '',
      service: '',
      photoIds: [],
      areaLabel: '',
    },
    serverFields: {
      published: false,
      publishedAt: null,
      slug: null,
      approxLat: null,
      approxLng: null,
    },
    parent: { collection: 'jobs', field: 'jobId' },
  },
  reviewRequests: {
    serverFields: {
      jobId: null,
      contactId: null,
      channel: 'email',
      status: 'scheduled',
      sentAt: null,
    },
  },
  reviews: {
    serverFields: {
      requestId: null,
      jobId: null,
      rating: 5,
      text: '',
      displayName: '',
      hidden: false,
    },
  },
  qualifications: {
    ownerFields: {
      type: 'license',
      title: '',
      documentKey: null,
      expiresOn: null,
      status: 'pending',
    },
    // The group makes every edit write `status: 'pending'`, as the rules require.
    fieldGroups: [['type', 'title', 'documentKey', 'expiresOn', 'status']],
  },
  webRequests: {
    serverFields: {
      kind: 'request',
      contactId: null,
      jobId: null,
      name: '',
      phone: '',
      email: '',
      address: '',
      town: '',
      message: '',
      pagePath: '',
      start: null,
      end: null,
    },
  },
  messages: {
    serverFields: {
      kind: null,
      recordId: null,
      contactId: null,
      channel: 'email',
      to: '',
      status: 'queued',
      dueAt: null,
      sentAt: null,
      manualText: '',
    },
  },
  supportMessages: {
    serverFields: { fromSupport: false, subject: '', body: '', sentAt: null },
  },
};

export const SYNCED_COLLECTION_NAMES = Object.keys(SYNCED_COLLECTIONS);

/** Returns a complete record, without `accountId` and `seq`. `fields` may set `createdAt`. */
export const buildRecord = (collection, fields, now) => ({
  ...SYNCED_COLLECTIONS[collection].ownerFields,
  ...SYNCED_COLLECTIONS[collection].serverFields,
  deleted: false,
  createdAt: now,
  updatedAt: now,
  editedAt: {},
  ...fields,
});

/** Returns the document that replaces a deleted record, without `accountId` and `seq`. */
export const buildTombstone = (record, now) => ({
  deleted: true,
  createdAt: record.createdAt,
  updatedAt: now,
});

/**
 * Returns `record` with the fields that every write derives. A contact's `matchKeys`
 * let the server find it by any phone or email with one indexed query.
 */
export const addDerivedFields = (collection, record) =>
  collection === 'contacts' && !record.deleted
    ? { ...record, matchKeys: listMatchKeys(record) }
    : record;
