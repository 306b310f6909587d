import { HOUR_MS } from '../../functions/domain/dates.js';
import { consumeRateLimit } from '../../functions/features/rateLimits/rateLimits.js';
import { setUpTestServer } from '../support/testServer.js';

const LIMIT_PER_HOUR = 5;

const server = setUpTestServer();

const countAllowedUses = async useCount => {
  const results = await Promise.all(
    Array.from({ length: useCount }, () =>
      consumeRateLimit(server.context, 'key', LIMIT_PER_HOUR),
    ),
  );
  return results.filter(Boolean).length;
};

test('a burst past the limit is allowed exactly the limit', async () => {
  expect(await countAllowedUses(20)).toBe(LIMIT_PER_HOUR);
});

test('the count starts again in the next hour', async () => {
  await countAllowedUses(LIMIT_PER_HOUR);
  server.now += HOUR_MS;
  expect(await countAllowedUses(1)).toBe(1);
});
