import { GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY } from '@env';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { colors } from '../../theme';
import { getMapRegion } from './mapRegion';

const LOAD_TIMEOUT_MS = 10000;
const AREA_FILL_ALPHA_HEX = '33';
const API_KEY = Platform.select({
  android: GOOGLE_MAPS_ANDROID_API_KEY,
  ios: GOOGLE_MAPS_IOS_API_KEY,
});

const getCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/**
 * A non-interactive Google map. Calls `onError` if there is no API key,
 * nothing to show, or no tiles after LOAD_TIMEOUT_MS.
 */
const MapView = ({ areas = [], pins = [], onError, style }) => {
  const [isLoaded, setIsLoaded] = useState(false);
  const reportError = useEffectEvent(onError);
  const region = getMapRegion(areas, pins);
  // The Maps SDK throws a native exception if a map mounts without a key.
  const canRender = Boolean(API_KEY && region);

  useEffect(() => {
    if (!canRender) {
      reportError();
    } else if (!isLoaded) {
      const timer = setTimeout(() => reportError(), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [canRender, isLoaded]);

  if (!canRender) {
    return null;
  }
  return (
    <View accessible role="img" aria-label="Map" style={[styles.frame, style]}>
      <NativeMapView
        provider={PROVIDER_GOOGLE}
        region={region}
        toolbarEnabled={false}
        userInterfaceStyle="light"
        onMapLoaded={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      >
        {areas.map((area, index) => (
          <Circle
            key={index}
            center={getCoordinate(area)}
            radius={area.radiusMeters}
            strokeColor={colors.accent}
            strokeWidth={2}
            fillColor={`${colors.accent}${AREA_FILL_ALPHA_HEX}`}
          />
        ))}
        {pins.map((pin, index) => (
          <Marker
            key={index}
            coordinate={getCoordinate(pin)}
            pinColor={colors.accent}
          />
        ))}
      </NativeMapView>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});

export default MapView;
