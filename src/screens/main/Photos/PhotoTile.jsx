import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Ui/Badge';
import MediaImage from '../../../components/Ui/MediaImage';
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
      <MediaImage mediaKey={mediaKey} label={label} style={styles.image} />
      {badge ? (
        <View style={styles.badge}>
          <Badge {...badge} />
        </View>
      ) : null}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1 },
  badge: { position: 'absolute', bottom: 4, left: 4 },
});

export default PhotoTile;
