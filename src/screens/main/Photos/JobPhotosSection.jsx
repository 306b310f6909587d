import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/Ui/AppText';
import Card from '../../../components/Ui/Card';
import { useAddJobPhoto, useJobPhotos } from '../../../services/api/photosApi';
import { PHOTO_KINDS } from './photoKinds';
import PhotoSheet from './PhotoSheet';
import PhotoSourceButtons from './PhotoSourceButtons';
import PhotoTile from './PhotoTile';
import UploadNotice from './UploadNotice';

const MAX_PICK_COUNT = 10;

const PhotoGroup = ({ jobId, kind, photos, onOpen }) => {
  const addPhoto = useAddJobPhoto(jobId, kind.value);
  return (
    <View style={styles.group}>
      <AppText variant="label">{kind.label}</AppText>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoTile
                mediaKey={photo.storageKey}
                label={`${kind.label} photo ${index + 1}`}
                onPress={() => onOpen(photo.id)}
              />
            </View>
          ))}
        </View>
      )}
      <PhotoSourceButtons
        subject={`${kind.value} photo`}
        limit={MAX_PICK_COUNT}
        onPick={addPhoto}
      />
    </View>
  );
};

const JobPhotosSection = ({ job }) => {
  const photos = useJobPhotos(job.id);
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const openPhoto = photos.find(photo => photo.id === openPhotoId);

  return (
    <>
      <Card title="Photos">
        {PHOTO_KINDS.map(kind => (
          <PhotoGroup
            key={kind.value}
            jobId={job.id}
            kind={kind}
            photos={photos.filter(photo => photo.kind === kind.value)}
            onOpen={setOpenPhotoId}
          />
        ))}
        <UploadNotice mediaKeys={photos.map(photo => photo.storageKey)} />
      </Card>
      {openPhoto ? (
        <PhotoSheet photo={openPhoto} onClose={() => setOpenPhotoId(null)} />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  group: { gap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '33.33%', padding: 4 },
});

export default JobPhotosSection;
