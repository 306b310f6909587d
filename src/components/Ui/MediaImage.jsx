import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet, View } from 'react-native';
import { useImageUri } from '../../services/api/mediaApi';
import { colors } from '../../theme';
import AppText from './AppText';

/** A stored image that fills the size in `style`. It is a smaller copy unless `isFullSize` is set. */
const MediaImage = ({
  mediaKey,
  label,
  resizeMode = 'cover',
  isFullSize = false,
  style,
}) => {
  const { data: uri, errorUpdateCount } = useImageUri(mediaKey, {
    isPreview: !isFullSize,
  });
  const isUnavailable = !uri && errorUpdateCount > 0;
  const PlaceholderIcon = isUnavailable ? CloudOff : ImageIcon;

  return (
    <View
      accessible
      role="img"
      aria-label={isUnavailable ? `${label}, not loaded` : label}
      style={[styles.frame, style]}
    >
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PlaceholderIcon color={colors.secondaryText} size={22} />
      )}
      {isUnavailable && isFullSize && (
        <AppText variant="secondary" style={styles.message}>
          This photo isn't on this phone. It will show once it's uploaded and
          you're connected.
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.track,
  },
  message: { paddingHorizontal: 24, textAlign: 'center' },
});

export default MediaImage;
