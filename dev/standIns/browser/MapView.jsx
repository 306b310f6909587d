import { StyleSheet, View } from 'react-native';
import {
  convertMetersToDegrees,
  getMapRegion,
} from '../../../src/services/device/mapRegion.js';
import { colors } from '../../../src/theme/index.js';

/** A schematic of `areas` and `pins`. SVG units are meters from the center. */
const MapView = ({ areas = [], pins = [], style }) => {
  const region = getMapRegion(areas, pins);
  if (!region) {
    return null;
  }
  const degreesPerMeter = convertMetersToDegrees(1, region.latitude);
  const width = region.longitudeDelta / degreesPerMeter.lng;
  const height = region.latitudeDelta / degreesPerMeter.lat;
  const projectPoint = ({ lat, lng }) => ({
    cx: (lng - region.longitude) / degreesPerMeter.lng,
    cy: (region.latitude - lat) / degreesPerMeter.lat,
  });

  return (
    <View role="img" aria-label="Map" style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <svg
          width="100%"
          height="100%"
          viewBox={[-width / 2, -height / 2, width, height].join(' ')}
          fill={colors.accent}
          strokeWidth={2}
        >
          {areas.map((area, index) => (
            <circle
              key={index}
              {...projectPoint(area)}
              r={area.radiusMeters}
              fillOpacity={0.2}
              stroke={colors.accent}
              vectorEffect="non-scaling-stroke"
            />
          ))}
          {pins.map((pin, index) => (
            <circle
              key={index}
              {...projectPoint(pin)}
              r="3%"
              stroke={colors.card}
              vectorEffect="non-scaling-stroke"
            />
          ))}
        </svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    backgroundColor: '#E8ECEF',
    backgroundImage:
      'linear-gradient(white 2px, transparent 0), linear-gradient(90deg, white 2px, transparent 0)',
    backgroundSize: '36px 28px',
  },
});

export default MapView;
