import { StyleSheet } from 'react-native';
import { formatInstant } from '../../../../functions/domain/dates';
import Sheet from '../../../components/Modal/Sheet';
import ErrorBanner from '../../../components/Ui/ErrorBanner';
import MediaImage from '../../../components/Ui/MediaImage';
import Segments from '../../../components/Ui/Segments';
import { useAccount } from '../../../context/AccountContext';
import { useSetPhotoKind } from '../../../services/api/photosApi';
import DeletePhotoButton from './DeletePhotoButton';
import { PHOTO_KINDS } from './photoKinds';

const PhotoSheet = ({ photo, onClose }) => {
  const { timezone } = useAccount();
  const setKind = useSetPhotoKind(photo);

  return (
    <Sheet
      title={`Photo added ${formatInstant(photo.createdAt, timezone)}`}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={setKind.error} />
          <Segments
            label="Before or after"
            options={PHOTO_KINDS}
            value={photo.kind}
            onSelect={setKind.mutate}
          />
          <DeletePhotoButton photo={photo} />
        </>
      }
    >
      <MediaImage
        mediaKey={photo.storageKey}
        label="Job photo"
        resizeMode="contain"
        isFullSize
        style={styles.image}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({ image: { flex: 1, borderRadius: 0 } });

export default PhotoSheet;
