import { buildBroadcastPrefill } from '../../../functions/domain/broadcasts/prefill.js';
import { buildRecord } from '../../../functions/domain/collections.js';

const buildPhotos = (kind, count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${kind}${index}`,
    kind,
    createdAt: index,
  }));

const buildPrefill = ({
  businessName = 'Demo Plumbing',
  photos = [],
  ...jobFields
}) =>
  buildBroadcastPrefill({
    account: { businessName },
    contact: buildRecord(
      'contacts',
      { name: 'Avery Sample', address: '12 Example Court', town: 'Arvada' },
      0,
    ),
    job: buildRecord(
      'jobs',
      { title: 'New sink', address: '12 Example Court', ...jobFields },
      0,
    ),
    photos,
  });

test('the prefill takes its text and photos from the job', () => {
  const photos = [...buildPhotos('after', 1), ...buildPhotos('before', 1)];
  expect(buildPrefill({ service: 'Sinks', town: 'Golden', photos })).toEqual({
    title: 'New sink',
    body: 'Another job finished in Golden by Demo Plumbing.',
    service: 'Sinks',
    areaLabel: 'Golden',
    photoIds: ['before0', 'after0'],
  });
});

test('a title that names the customer is replaced by the service', () => {
  expect(
    buildPrefill({ title: 'Sink for Avery Sample', service: 'Sinks' }).title,
  ).toBe('Sinks');
});

test.each(['Sample kitchen', "Avery's sink"])(
  'the title "%s" is not prefilled',
  title => {
    expect(buildPrefill({ title }).title).toBe('Finished job');
  },
);

test('no field repeats a name or address from the job', () => {
  const prefill = buildPrefill({
    title: 'Avery Sample',
    service: 'Sink, Example Ct',
    town: '12 Example Court',
  });
  expect(JSON.stringify(prefill)).not.toMatch(/avery|example/i);
});

test("the description is empty when the business name holds the customer's", () => {
  expect(buildPrefill({ businessName: 'Avery Sample and Sons' }).body).toBe('');
});

test("a job at the contact's address takes the contact's town", () => {
  expect(buildPrefill({}).areaLabel).toBe('Arvada');
});

test("a job elsewhere does not take the contact's town", () => {
  expect(buildPrefill({ address: '5 Demo Way' }).areaLabel).toBe('');
});

test.each([
  [12, 12, 5],
  [12, 1, 1],
  [2, 12, 8],
  [12, 0, 0],
])(
  '%i before and %i after photos give ten, %i of them after',
  (beforeCount, afterCount, expectedAfterCount) => {
    const { photoIds } = buildPrefill({
      photos: [
        ...buildPhotos('before', beforeCount),
        ...buildPhotos('after', afterCount),
      ],
    });
    expect(photoIds).toHaveLength(10);
    expect(photoIds.filter(id => id.startsWith('after'))).toHaveLength(
      expectedAfterCount,
    );
  },
);
