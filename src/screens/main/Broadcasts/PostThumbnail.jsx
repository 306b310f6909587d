import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import MediaImage from '../../../components/Ui/MediaImage';
import { colors } from '../../../theme';

/** The last of `photos`, which is an after picture when there is one. */
const PostThumbnail = ({ photos }) => (
  <View aria-hidden style={styles.frame}>
    {photos.length > 0 ? (
      <MediaImage
        mediaKey={photos.at(-1).storageKey}
        label="Job photo"
        style={StyleSheet.absoluteFill}
      />
    ) : (
      <ImageOff color={colors.secondaryText} size={20} />
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.page,
  },
});

export default PostThumbnail;
