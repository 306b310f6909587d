import { StyleSheet } from 'react-native';
import BadgedImage from '../../../components/Ui/BadgedImage';
import ImageCheckbox from '../../../components/Ui/ImageCheckbox';
import { PHOTO_KINDS } from '../Photos/photoKinds';

const PostPhoto = ({ photo, number, isSelected, onToggle }) => {
  const kind = PHOTO_KINDS.find(({ value }) => value === photo.kind);
  const label = `Photo ${number}, ${photo.kind}`;
  const image = (
    <BadgedImage
      mediaKey={photo.storageKey}
      label={label}
      badge={{ label: kind.label }}
      isBadgeDecorative
      style={[styles.image, onToggle && !isSelected && styles.unselected]}
    />
  );

  return onToggle ? (
    <ImageCheckbox
      label={label}
      isSelected={isSelected}
      onPress={() => onToggle(photo)}
    >
      {image}
    </ImageCheckbox>
  ) : (
    image
  );
};

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3 },
  unselected: { opacity: 0.5 },
});

export default PostPhoto;
