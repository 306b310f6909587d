import fc from 'fast-check';
import {
  getApproximatePosition,
  listMapAreas,
  roundToGrid,
} from '../../../functions/domain/broadcasts/grid.js';

const EARTH_RADIUS_METERS = 6371000;
const PROPERTY_OPTIONS = { seed: 9, numRuns: 2000 };

const convertToRadians = degrees => (degrees * Math.PI) / 180;

const measureMeters = (from, to) => {
  const computeHaversine = degrees =>
    Math.sin(convertToRadians(degrees) / 2) ** 2;
  const parallelScale =
    Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const sum =
    computeHaversine(to.lat - from.lat) +
    parallelScale * computeHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(sum));
};

const createDegreesArbitrary = limit =>
  fc
    .integer({ min: -limit * 1e6, max: limit * 1e6 })
    .map(microdegrees => microdegrees / 1e6);

const positionArbitrary = fc.record({
  lat: createDegreesArbitrary(85),
  lng: createDegreesArbitrary(180),
});

test('the map circle of a post contains the job', () => {
  fc.assert(
    fc.property(positionArbitrary, job => {
      const [area] = listMapAreas([getApproximatePosition(job)]);
      expect(measureMeters(job, area)).toBeLessThan(area.radiusMeters);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a cell center rounds to itself', () => {
  fc.assert(
    fc.property(positionArbitrary.map(roundToGrid), center => {
      expect(roundToGrid(center)).toEqual(center);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every position within 480 m of a cell center is published as that center', () => {
  const offsetArbitrary = fc
    .integer({ min: -480, max: 480 })
    .map(meters => meters / convertToRadians(EARTH_RADIUS_METERS));
  fc.assert(
    fc.property(
      positionArbitrary.map(roundToGrid),
      offsetArbitrary,
      offsetArbitrary,
      (center, north, east) => {
        const neighbor = {
          lat: center.lat + north,
          lng: center.lng + east / Math.cos(convertToRadians(center.lat)),
        };
        expect(roundToGrid(neighbor)).toEqual(center);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  { lat: 90, lng: 180 },
  { lat: -90, lng: -180 },
])('the extreme position %j rounds to a valid one', position => {
  const { lat, lng } = roundToGrid(position);
  expect(Math.abs(lat)).toBeLessThan(90);
  expect(Math.abs(lng)).toBeLessThan(180);
});

test('a job without a pin has no map area', () => {
  expect(
    listMapAreas([getApproximatePosition({ lat: null, lng: null })]),
  ).toEqual([]);
});

test('posts in one cell share a map area', () => {
  const posts = [
    { lat: 39.7392, lng: -104.9903 },
    { lat: 39.7393, lng: -104.9904 },
  ].map(getApproximatePosition);
  expect(listMapAreas(posts)).toHaveLength(1);
});
