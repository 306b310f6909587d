import { StyleSheet } from 'react-native';
import BadgedImage from '../../../components/Ui/BadgedImage';
import Touchable from '../../../components/Ui/Touchable';
import { useUploadStatus } from '../../../services/api/mediaApi';

const BADGES = {
  waiting: { label: 'Pending', tone: 'amber' },
  failed: { label: 'Failed', tone: 'red' },
};

const PhotoTile = ({ mediaKey, label, onPress }) => {
  const badge = BADGES[useUploadStatus([mediaKey])];
  return (
    <Touchable onPress={onPress}>
      <BadgedImage
        mediaKey={mediaKey}
        label={label}
        badge={badge}
        style={styles.image}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1 },
});

export default PhotoTile;
