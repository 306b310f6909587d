import { openWeekdays } from '../../../dev/seed/seedSchedule.js';
import { countReads } from '../../support/countReads.js';
import {
  fetchListPages,
  fetchPage,
  listAttributes,
  listStructuredData,
  listTexts,
} from '../../support/siteClient.js';
import {
  PAGE_FIELDS,
  createFullSite,
  createPosts,
  createReviews,
  publishPage,
  storeSiteImage,
} from '../../support/siteContent.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let account;
let businessUrl;

beforeEach(async () => {
  account = await server.createAccount({ businessName: 'Sample Plumbing' });
  businessUrl = `${server.siteUrl}/${account.slug}`;
  await publishPage(account);
});

describe('the business page', () => {
  test('leaves out every empty section', async () => {
    const page = await fetchPage(businessUrl);

    expect(listTexts(page, 'h1, h2')).toEqual([
      'Sample Plumbing',
      'How it works',
      'Have a job in mind?',
    ]);
    expect(listTexts(page, '.action-bar a')).toEqual(['Request']);
  });

  test('shows every section of a full business in order', async () => {
    await createFullSite(account, 1);

    const page = await fetchPage(businessUrl);

    expect(listTexts(page, 'h1, h2')).toEqual([
      'Plumber in Golden, CO',
      'Recent work',
      'Reviews',
      'Services',
      'About Sample Plumbing',
      'Qualifications',
      'Service area',
      'Hours',
      'Have a job in mind?',
    ]);
    expect(listTexts(page, '.action-bar a')).toEqual([
      'Call',
      'Request',
      'Book',
    ]);
  });

  test('links the phone number for a call and a text', async () => {
    await publishPage(account, PAGE_FIELDS);

    expect(listAttributes(await fetchPage(businessUrl), 'a', 'href')).toEqual(
      expect.arrayContaining(['tel:+13035550100', 'sms:+13035550100']),
    );
  });

  test('groups consecutive days that have the same hours', async () => {
    await openWeekdays(account, [1, 2, 3, 5]);

    expect(listTexts(await fetchPage(businessUrl), 'dt, dd').join('|')).toBe(
      'Mon – Wed|9 AM – 5 PM|Thursday|Closed|Friday|9 AM – 5 PM|Sat – Sun|Closed',
    );
  });

  test('describes the business as structured data, with no rating or position', async () => {
    await publishPage(account, {
      ...PAGE_FIELDS,
      trades: ['plumbing', 'hvac'],
    });
    await openWeekdays(account, [1, 2]);
    await createReviews(account, [{}]);

    expect(listStructuredData(await fetchPage(businessUrl))).toEqual([
      {
        '@context': 'https://schema.org',
        '@type': ['Plumber', 'HVACBusiness'],
        '@id': `${businessUrl}#business`,
        name: 'Sample Plumbing',
        description: expect.stringContaining(PAGE_FIELDS.about),
        url: businessUrl,
        telephone: '+13035550100',
        address: {
          '@type': 'PostalAddress',
          addressLocality: 'Golden',
          addressRegion: 'CO',
          addressCountry: 'US',
        },
        areaServed: ['Golden', 'Arvada', 'Lakewood'],
        openingHoursSpecification: [
          {
            '@type': 'OpeningHoursSpecification',
            dayOfWeek: ['Monday', 'Tuesday'],
            opens: '09:00',
            closes: '17:00',
          },
        ],
      },
    ]);
  });

  test('shows only verified qualifications that are unexpired in the account’s time zone', async () => {
    server.now = Date.parse('2027-03-15T05:59:00Z');
    await account.createRecords('qualifications', [
      {
        title: 'Last day',
        status: 'verified',
        expiresOn: '2027-03-14',
        documentKey: `${account.accountId}/qualification/document`,
      },
      {
        title: 'Expired',
        type: 'insurance',
        status: 'verified',
        expiresOn: '2027-03-13',
      },
      { title: 'Pending', type: 'insurance', status: 'pending' },
      { title: 'Rejected', type: 'certification', status: 'rejected' },
    ]);

    const page = await fetchPage(businessUrl);

    expect(listTexts(page, '.details strong')).toEqual(['Last day']);
    expect(listTexts(page, '.hero .badge')).toEqual(['Verified: Licensed']);
    expect(page.body).not.toContain('/qualification/');
  });

  test('leaves out a cover that has not been uploaded yet', async () => {
    await publishPage(account, { coverKey: `${account.accountId}/cover/new` });

    expect((await fetchPage(businessUrl)).body).not.toContain('/cover/new');
  });

  test('renders when the owner has written malformed values', async () => {
    await account.updateAccount({
      timezone: 'Not/AZone',
      businessName: '🔧',
    });
    await publishPage(account, {
      trades: [7, null, { id: 'hvac' }, 'constructor', 'painting'],
      phone: 'ask me',
      serviceArea: ' , ,',
      googleReviewUrl: 'https://[',
    });
    await createReviews(account, [{}]);

    const page = await fetchPage(businessUrl);

    expect(listTexts(page, 'h1, time')).toEqual(['Painter', 'Jan 1, 2020']);
    expect(page.body).not.toMatch(/undefined|null|NaN|tel:/);
  });
});

describe('a hidden review', () => {
  beforeEach(async () => {
    const [{ jobId }] = await createPosts(account, [{}]);
    const [review] = await createReviews(account, [
      { jobId, rating: 1, text: 'Hidden text' },
      { rating: 5 },
      { rating: 4 },
    ]);
    await account.runCommand('setReviewHidden', {
      reviewId: review.id,
      hidden: true,
    });
  });

  test.each(['', '/reviews', '/projects/sample-job-1'])(
    'is not on the page at "%s"',
    async path => {
      const { status, body } = await fetchPage(`${businessUrl}${path}`);

      expect(status).toBe(200);
      expect(body).not.toContain('Hidden text');
    },
  );

  test.each(['', '/reviews'])(
    'is counted beside the average at "%s", and not in it',
    async path => {
      expect(
        listTexts(await fetchPage(`${businessUrl}${path}`), '.rating'),
      ).toEqual(['4.5 2 reviews 1 review hidden by the business']);
    },
  );
});

test('a job’s page pairs its photos and shows its area, date and review', async () => {
  const photo = await storeSiteImage(account, 'photo');
  const [{ jobId }] = await createPosts(account, [
    { photos: ['after', 'after', 'before'].map(kind => ({ ...photo, kind })) },
  ]);
  await createReviews(account, [{ jobId, text: 'This job' }, {}]);

  const page = await fetchPage(`${businessUrl}/projects/sample-job-1`);

  expect(listTexts(page, '.photo-label')).toEqual(['Before', 'After', 'After']);
  expect(listTexts(page, '.facts, blockquote')).toEqual([
    'Arvada Jan 1, 2020',
    'This job',
  ]);
});

test('a service’s page lists only that service’s jobs', async () => {
  await createPosts(account, [{ service: 'Toilets' }, {}, { service: '' }]);

  const page = await fetchPage(`${businessUrl}/services/toilets`);

  expect(listTexts(page, 'article h2')).toEqual(['Sample job 1']);
});

test('paging shows each post once, also when posts share a publication time', async () => {
  const posts = await createPosts(account, Array(27).fill({ publishedAt: 1 }));

  const pages = await fetchListPages(`${businessUrl}/projects`);

  expect(pages.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(pages.flatMap(page => listTexts(page, 'article h2')).sort()).toEqual(
    posts.map(({ title }) => title).sort(),
  );
});

test('a view reads as many documents at 100 posts and reviews as at 20, deep pages included', async () => {
  const measureReads = async postCount => {
    const owner = await server.createAccount();
    await createFullSite(owner, postCount);
    const url = `${server.siteUrl}/${owner.slug}`;
    const urls = [url, `${url}/projects/sample-job-1`];
    for (const path of ['/projects', '/services/water-heaters', '/reviews']) {
      const pages = await fetchListPages(`${url}${path}`);
      urls.push(pages[0].url, pages.at(-2).url);
    }
    const readCounts = [];
    for (const pageUrl of urls) {
      readCounts.push(await countReads(() => fetchPage(pageUrl)));
    }
    return readCounts;
  };

  const smallSiteReads = await measureReads(20);

  expect(smallSiteReads).not.toContain(0);
  expect(await measureReads(100)).toEqual(smallSiteReads);
});
