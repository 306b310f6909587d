const METERS_PER_LATITUDE_DEGREE = 111320;
const PIN_RADIUS_METERS = 250;
const PADDING_FACTOR = 1.3;

/** Converts `meters` to degrees along each axis at latitude `lat`. */
export const convertMetersToDegrees = (meters, lat) => {
  const latDegrees = meters / METERS_PER_LATITUDE_DEGREE;
  return { lat: latDegrees, lng: latDegrees / Math.cos((lat * Math.PI) / 180) };
};

const getAxisRange = (circles, axis) => {
  const edges = circles.flatMap(circle => {
    const radius = convertMetersToDegrees(circle.radiusMeters, circle.lat);
    return [circle[axis] - radius[axis], circle[axis] + radius[axis]];
  });
  const min = Math.min(...edges);
  const max = Math.max(...edges);
  return { center: (min + max) / 2, delta: (max - min) * PADDING_FACTOR };
};

/** Returns the region that contains `areas` and `pins`, or null if both are empty. */
export const getMapRegion = (areas, pins) => {
  const circles = [
    ...areas,
    ...pins.map(pin => ({ ...pin, radiusMeters: PIN_RADIUS_METERS })),
  ];
  if (circles.length === 0) {
    return null;
  }
  const latRange = getAxisRange(circles, 'lat');
  const lngRange = getAxisRange(circles, 'lng');
  return {
    latitude: latRange.center,
    longitude: lngRange.center,
    latitudeDelta: latRange.delta,
    longitudeDelta: lngRange.delta,
  };
};
