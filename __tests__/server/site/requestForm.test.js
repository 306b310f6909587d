import express from 'express';
import { DocumentReference } from 'firebase-admin/firestore';
import { startHttpServer } from '../../../dev/httpServer.js';
import { HOUR_MS } from '../../../functions/domain/dates.js';
import { attachDueSubmissions } from '../../../functions/features/webRequests/attachSubmission.js';
import { createSiteApp } from '../../../functions/site/app.js';
import {
  HOURLY_LIMIT_PER_ADDRESS,
  HOURLY_LIMIT_PER_BUSINESS,
} from '../../../functions/site/visitorForm.js';
import { fetchPage, listTexts, postForm } from '../../support/siteClient.js';
import { createPosts, publishPage } from '../../support/siteContent.js';
import { setUpTestServer } from '../../support/testServer.js';

jest.mock('firebase-functions/logger');

const VISITOR = { name: 'Otto Vale', phone: '(303) 555-0177', message: 'Leak' };

const server = setUpTestServer();
let account;
let formUrl;

beforeEach(async () => {
  account = await server.createAccount();
  formUrl = `${server.siteUrl}/${account.slug}/request`;
  await publishPage(account);
});

afterEach(() => jest.restoreAllMocks());

const listSubmissions = () => account.queryRecords('webSubmissions');

const createOtherFormUrl = async () => {
  const otherAccount = await server.createAccount();
  await publishPage(otherAccount);
  return `${server.siteUrl}/${otherAccount.slug}/request`;
};

const postFromAddress = (address, fields = VISITOR, url = formUrl) =>
  postForm(url, fields, { 'X-Forwarded-For': address });

test('an invalid form comes back with its errors and everything that was typed', async () => {
  const fields = {
    name: ' ',
    phone: '555',
    email: '"><u>email',
    address: '4 <Elm> Row',
    town: 'Cañon City',
    message: 'First line\n</textarea><u>second',
  };

  const page = await postForm(formUrl, fields);

  expect(page.status).toBe(422);
  expect(listTexts(page, '.field-error')).toEqual([
    'Enter your name',
    'Enter the whole number, like (303) 555-0142',
    'Enter an email like name@example.com',
  ]);
  for (const [name, value] of Object.entries(fields)) {
    expect(page.$(`#${name}`).val()).toBe(value);
  }
  expect(await listSubmissions()).toEqual([]);
});

test('a form needs a phone or an email', async () => {
  const page = await postForm(formUrl, { name: 'Otto Vale', email: ' ' });

  expect(listTexts(page, '.field-error')).toEqual(['Add a phone or email']);
});

test('a message over the limit is refused and kept whole', async () => {
  const message = 'é'.repeat(2001);

  const page = await postForm(formUrl, { ...VISITOR, message });

  expect(listTexts(page, '#message, .field-error')).toEqual([
    message,
    'Use 2,000 characters or fewer',
  ]);
});

test('a failed save answers 503 and keeps what was typed', async () => {
  jest
    .spyOn(DocumentReference.prototype, 'set')
    .mockRejectedValue(new Error('14 UNAVAILABLE'));

  const { status, $ } = await postForm(formUrl, VISITOR);

  expect([status, $('#message').val()]).toEqual([503, VISITOR.message]);
});

test('a request records the page from which the visitor opened the form', async () => {
  await createPosts(account, [{}]);
  const postPath = `/${account.slug}/projects/sample-job-1`;
  const postPage = await fetchPage(`${server.siteUrl}${postPath}`);
  const { $ } = await fetchPage(postPage.$('.action-bar a').attr('href'));

  await postForm(formUrl, { ...VISITOR, from: $('[name=from]').val() });

  expect(await listSubmissions()).toMatchObject([{ pagePath: postPath }]);
});

test('fields that the form does not have are ignored', async () => {
  await postForm(formUrl, {
    ...VISITOR,
    from: '//other.example',
    kind: 'booking',
    accountId: 'other',
    constructor: 'value',
  });

  expect(await listSubmissions()).toMatchObject([
    { kind: 'request', pagePath: `/${account.slug}/request` },
  ]);
});

test('a filled honeypot looks sent and saves nothing', async () => {
  const { $ } = await fetchPage(formUrl);
  const honeypotName = $('[aria-hidden] input').attr('name');

  const { status } = await postForm(formUrl, {
    ...VISITOR,
    [honeypotName]: 'filled',
  });

  expect(status).toBe(303);
  expect(await listSubmissions()).toEqual([]);
});

describe('after an address has used its hourly limit', () => {
  const ADDRESS = '192.0.2.1';

  beforeEach(async () => {
    await Promise.all(
      Array.from({ length: HOURLY_LIMIT_PER_BUSINESS }, () =>
        postFromAddress(ADDRESS),
      ),
    );
  });

  test('its next form is refused and kept, until the next hour', async () => {
    const { status, $ } = await postFromAddress(ADDRESS);
    expect([status, $('#name').val()]).toEqual([429, VISITOR.name]);
    expect(await listSubmissions()).toHaveLength(HOURLY_LIMIT_PER_BUSINESS);

    server.now += HOUR_MS;
    expect((await postFromAddress(ADDRESS)).status).toBe(303);
  });

  test('another address still reaches the business', async () => {
    expect((await postFromAddress('192.0.2.2')).status).toBe(303);
  });

  test('it still reaches another business', async () => {
    const otherUrl = await createOtherFormUrl();

    expect((await postFromAddress(ADDRESS, VISITOR, otherUrl)).status).toBe(
      303,
    );
  });
});

test('an address at its site-wide limit reaches no further business', async () => {
  await postForm(await createOtherFormUrl(), VISITOR);
  const { docs } = await server.context.firestore
    .collection('rateLimits')
    .get();
  await Promise.all(
    docs.map(({ ref }) => ref.update({ count: HOURLY_LIMIT_PER_ADDRESS })),
  );

  expect((await postForm(formUrl, VISITOR)).status).toBe(429);
});

test('40 visitors at once make 40 leads', async () => {
  const names = Array.from(
    { length: 40 },
    (value, index) => `Visitor ${index}`,
  );

  await Promise.all(
    names.map((name, index) =>
      postFromAddress(`192.0.2.${index}`, { ...VISITOR, name }),
    ),
  );
  await attachDueSubmissions(server.context);

  const contacts = await account.queryRecords('contacts');
  expect(contacts.map(({ name }) => name).sort()).toEqual(names.sort());
});

test('a burst from one address saves exactly the forms that it confirms', async () => {
  const pages = await Promise.all(
    Array.from({ length: 3 * HOURLY_LIMIT_PER_BUSINESS }, () =>
      postFromAddress('192.0.2.1'),
    ),
  );
  const countPages = status =>
    pages.filter(page => page.status === status).length;

  expect(countPages(303) + countPages(429)).toBe(pages.length);
  expect(countPages(303)).toBeLessThanOrEqual(HOURLY_LIMIT_PER_BUSINESS);
  expect(await listSubmissions()).toHaveLength(countPages(303));
});

const saveRawBody = (request, response, bytes) => {
  request.rawBody = bytes;
};
const parserOptions = { limit: '32mb', verify: saveRawBody };

describe.each([
  ['on its own port', []],
  [
    'behind the body parsers of Cloud Functions',
    [
      express.json(parserOptions),
      express.urlencoded({ ...parserOptions, extended: true }),
    ],
  ],
])('%s', (name, parsers) => {
  let site;
  let url;

  beforeEach(async () => {
    site = await startHttpServer(
      express().use(...parsers, createSiteApp(server.context)),
      0,
    );
    url = `${site.url}/${account.slug}/request`;
  });

  afterEach(() => site.stop());

  test('a valid form is saved with plain line breaks', async () => {
    await postForm(url, { ...VISITOR, message: 'One\r\nTwo\0' });

    expect(await listSubmissions()).toMatchObject([
      { ...VISITOR, message: 'One\nTwo' },
    ]);
  });

  test.each([
    [
      'an oversized body',
      'application/x-www-form-urlencoded',
      `message=${'a'.repeat(1000000)}`,
      413,
    ],
    ['a JSON body', 'application/json', JSON.stringify(VISITOR), 415],
    [
      'nested and undecodable fields',
      'application/x-www-form-urlencoded',
      'name[a]=b&phone=%E0%A4%A',
      422,
    ],
    ['an empty body', 'application/x-www-form-urlencoded', '', 422],
  ])(
    '%s is refused',
    async (description, contentType, body, expectedStatus) => {
      const { status } = await fetchPage(url, {
        method: 'POST',
        headers: { 'Content-Type': contentType },
        body,
      });

      expect(status).toBe(expectedStatus);
      expect(await listSubmissions()).toEqual([]);
    },
  );
});
