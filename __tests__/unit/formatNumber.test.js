import { formatNumber } from '../../functions/domain/text.js';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1,000'],
  [1234567, '1,234,567'],
])('formatNumber formats %d as %s', (integer, expected) => {
  expect(formatNumber(integer)).toBe(expected);
});
