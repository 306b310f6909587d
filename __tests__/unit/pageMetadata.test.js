import fc from 'fast-check';
import { buildRecord } from '../../functions/domain/collections.js';
import {
  buildPageDescription,
  buildPageTitle,
} from '../../functions/domain/pageMetadata.js';
import { truncateText } from '../../functions/domain/text.js';

const ACCOUNT = { businessName: 'Sample Co.' };

const buildPage = fields => buildRecord('businessPages', fields, 0);

test.each([
  [{}, 'Sample Co.'],
  [{ town: 'Golden' }, 'Sample Co. | Golden'],
  [{ trades: ['plumbing'], region: 'CO' }, 'Sample Co. | Plumber'],
  [
    {
      trades: ['plumbing', 'roofing', 'painting'],
      town: 'Golden',
      region: 'CO',
    },
    'Sample Co. | Plumber and Roofer in Golden, CO',
  ],
])('the title of %j is "%s"', (fields, expectedTitle) => {
  expect(buildPageTitle(ACCOUNT, buildPage(fields))).toBe(expectedTitle);
});

test('the description leads with the trade and town, on one line', () => {
  const page = buildPage({
    trades: ['plumbing'],
    town: 'Golden',
    about: 'One van.\n\nFair prices.',
  });

  expect(buildPageDescription(ACCOUNT, page)).toBe(
    'Sample Co.: Plumber in Golden. One van. Fair prices.',
  );
});

test('an empty page still has a description', () => {
  expect(buildPageDescription(ACCOUNT, buildPage({}))).toBe(
    'Sample Co. Tell us what you need and request a quote online.',
  );
});

test('truncateText cuts after a word', () => {
  expect(truncateText('Water heaters, drains and leaks', 18)).toBe(
    'Water heaters…',
  );
});

test('truncateText stays within the limit and never splits a surrogate pair', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.integer({ min: 2, max: 12 }),
      (text, maxLength) => {
        const result = truncateText(text, maxLength);
        expect(result.length).toBeLessThanOrEqual(maxLength);
        expect(result.isWellFormed()).toBe(true);
      },
    ),
    { seed: 1 },
  );
});
