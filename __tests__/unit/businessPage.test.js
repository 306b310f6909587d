import { businessPageSchema } from '../../functions/domain/businessPage.js';
import { buildRecord } from '../../functions/domain/collections.js';
import { listChecklistSteps } from '../../functions/domain/pageChecklist.js';
import {
  TRADES,
  listTrades,
  searchTrades,
} from '../../functions/domain/trades.js';

const getIds = items => items.map(({ id }) => id);

describe('trades', () => {
  test('the list covers six groups', () => {
    expect(new Set(TRADES.map(trade => trade.group))).toEqual(
      new Set(['Home', 'Auto', 'Pets', 'Moving', 'Cleaning', 'Construction']),
    );
  });

  test('ids are unique', () => {
    expect(new Set(getIds(TRADES)).size).toBe(TRADES.length);
  });

  test('listTrades keeps the order and ignores unknown and repeated values', () => {
    const values = [
      'roofing',
      'constructor',
      null,
      { id: 'hvac' },
      'plumbing',
      'roofing',
    ];
    expect(getIds(listTrades(values))).toEqual(['roofing', 'plumbing']);
  });

  test('a search finds a trade by one of its services', () => {
    expect(getIds(searchTrades(' Water Heater'))).toEqual(['plumbing']);
  });
});

describe('the Google review link', () => {
  const parseLink = googleReviewUrl =>
    businessPageSchema.validateSyncAt('googleReviewUrl', { googleReviewUrl });

  test.each([
    [' g.page/r/sample/review ', 'https://g.page/r/sample/review'],
    ['HTTP://maps.app.goo.gl/sample', 'https://maps.app.goo.gl/sample'],
    ['', ''],
  ])('"%s" is saved as "%s"', (text, expectedUrl) => {
    expect(parseLink(text)).toBe(expectedUrl);
  });

  test.each([
    'my reviews',
    'https://google.com.example.com/review',
    'https://example.com/g.page/',
  ])('"%s" is refused', text => {
    expect(() => parseLink(text)).toThrow('Paste the link from Google');
  });
});

describe('the checklist', () => {
  const listDoneIds = (pageFields, content) =>
    getIds(
      listChecklistSteps(buildRecord('businessPages', pageFields, 0), {
        posts: [],
        reviews: [],
        qualifications: [],
        ...content,
      }).filter(step => step.isDone),
    );

  test('a trade without a town completes no step', () => {
    expect(listDoneIds({ trades: ['plumbing'] })).toEqual([]);
  });

  test("the steps follow the page's fields and content", () => {
    const pageFields = {
      trades: ['plumbing'],
      town: 'Golden',
      published: true,
    };
    expect(listDoneIds(pageFields, { posts: [{}] })).toEqual([
      'headline',
      'publish',
      'post',
    ]);
  });
});
