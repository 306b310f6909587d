import { StyleSheet, View } from 'react-native';
import PostPhoto from './PostPhoto';

/** Shows `photos`. With `onToggle(photo)`, each is a checkbox that is checked when it is in `selectedIds`. */
const PostPhotos = ({ photos, selectedIds = [], onToggle }) => (
  <View style={styles.grid}>
    {photos.map((photo, index) => (
      <View
        key={photo.id}
        style={[styles.cell, photos.length > 2 && styles.narrowCell]}
      >
        <PostPhoto
          photo={photo}
          number={index + 1}
          isSelected={selectedIds.includes(photo.id)}
          onToggle={onToggle}
        />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '50%', padding: 3 },
  narrowCell: { width: '33.3%' },
});

export default PostPhotos;
