import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Ui/Badge';
import MediaImage from '../../../components/Ui/MediaImage';
import Touchable from '../../../components/Ui/Touchable';
import { colors } from '../../../theme';
import { PHOTO_KINDS } from '../Photos/photoKinds';

const PostPhoto = ({ photo, number, isSelected, onToggle }) => {
  const kind = PHOTO_KINDS.find(({ value }) => value === photo.kind);
  const label = `Photo ${number}, ${photo.kind}`;
  const image = (
    <View>
      <MediaImage
        mediaKey={photo.storageKey}
        label={label}
        style={[styles.image, onToggle && !isSelected && styles.unselected]}
      />
      <View aria-hidden style={styles.kind}>
        <Badge label={kind.label} />
      </View>
    </View>
  );
  if (!onToggle) {
    return image;
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onToggle(photo)}
    >
      {image}
      <View style={[styles.checkbox, isSelected && styles.checked]}>
        {isSelected && (
          <Check color={colors.onAccent} size={16} strokeWidth={3} />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3 },
  unselected: { opacity: 0.5 },
  kind: { position: 'absolute', left: 5, bottom: 5 },
  checkbox: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.card, backgroundColor: colors.accent },
});

export default PostPhoto;
