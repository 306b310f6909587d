// 20,000 rows from pole to pole make each row 1 km high.
const ROW_COUNT = 20000;
const DECIMAL_COUNT = 4;

/** A circle of this radius around a cell's center covers the whole cell. */
const CELL_RADIUS_METERS = 750;

const getCellCenter = (degrees, spanDegrees, cellCount) => {
  const cellDegrees = spanDegrees / cellCount;
  const index = Math.min(
    Math.floor((degrees + spanDegrees / 2) / cellDegrees),
    cellCount - 1,
  );
  const center = (index + 0.5) * cellDegrees - spanDegrees / 2;
  return Number(center.toFixed(DECIMAL_COUNT));
};

/**
 * Returns the center of the 1 km cell that contains the position. The grid is
 * fixed, so many posts from one address cannot be averaged to find it.
 */
export const roundToGrid = ({ lat, lng }) => {
  const centerLat = getCellCenter(lat, 180, ROW_COUNT);
  const columnCount = Math.round(
    2 * ROW_COUNT * Math.cos((centerLat * Math.PI) / 180),
  );
  return { lat: centerLat, lng: getCellCenter(lng, 360, columnCount) };
};

/** Returns the public position of `job`. Both fields are null when it has no pin. */
export const getApproximatePosition = job => {
  const center = job.lat === null ? null : roundToGrid(job);
  return { approxLat: center?.lat ?? null, approxLng: center?.lng ?? null };
};

/** Returns one `{lat, lng, radiusMeters}` map circle for each distinct cell of `posts`. */
export const listMapAreas = posts => {
  const entries = posts
    .filter(post => post.approxLat !== null)
    .map(({ approxLat: lat, approxLng: lng }) => [
      `${lat},${lng}`,
      { lat, lng, radiusMeters: CELL_RADIUS_METERS },
    ]);
  return [...new Map(entries).values()];
};
