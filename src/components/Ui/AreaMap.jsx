import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { colors } from '../../theme';
import AppText from './AppText';

/**
 * A map of `areas`, `[{lat, lng, radiusMeters}]`, and `pins`, `[{lat, lng}]`, above
 * its `label`. Only the label shows when there is no position or the map fails to load.
 */
const AreaMap = ({ areas = [], pins = [], label }) => {
  const { MapView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const hasPosition = areas.length + pins.length > 0;

  return (
    <View style={styles.container}>
      {hasPosition && !hasFailed && (
        <MapView
          areas={areas}
          pins={pins}
          onError={() => setHasFailed(true)}
          style={styles.map}
        />
      )}
      {label ? (
        <View style={styles.caption}>
          <MapPin color={colors.accent} size={18} />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 8 },
  map: { height: 160, borderRadius: 10 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});

export default AreaMap;
