import { StyleSheet, View } from 'react-native';
import Badge from './Badge';
import MediaImage from './MediaImage';

/** A MediaImage with `badge`, the props of an optional Badge, in its lower corner. */
const BadgedImage = ({ badge, isBadgeDecorative, ...imageProps }) => (
  <View>
    <MediaImage {...imageProps} />
    {badge ? (
      <View aria-hidden={isBadgeDecorative} style={styles.badge}>
        <Badge {...badge} />
      </View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  badge: { position: 'absolute', bottom: 4, left: 4 },
});

export default BadgedImage;
