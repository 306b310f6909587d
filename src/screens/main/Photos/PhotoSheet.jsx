import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';
import { formatInstant } from '../../../../functions/domain/dates';
import { getUserMessage } from '../../../../functions/domain/errors';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import Sheet from '../../../components/Modal/Sheet';
import Banner from '../../../components/Ui/Banner';
import MediaImage from '../../../components/Ui/MediaImage';
import Segments from '../../../components/Ui/Segments';
import { useAccount } from '../../../context/AccountContext';
import {
  useDeletePhoto,
  usePhotoBroadcasts,
  useSetPhotoKind,
} from '../../../services/api/photosApi';
import { PHOTO_KINDS } from './photoKinds';

const describeDeletion = broadcasts => {
  if (broadcasts.length === 0) {
    return "This can't be undone.";
  }
  return broadcasts.some(({ photoIds }) => photoIds.length === 1)
    ? "It's the only photo of a broadcast, so that broadcast comes off your web page too."
    : 'It comes off your web page too.';
};

const PhotoSheet = ({ photo, onClose }) => {
  const { timezone } = useAccount();
  const broadcasts = usePhotoBroadcasts(photo);
  const setKind = useSetPhotoKind(photo);
  const deletePhoto = useDeletePhoto(photo);

  return (
    <Sheet
      title={`Photo added ${formatInstant(photo.createdAt, timezone)}`}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          {setKind.error ? (
            <Banner tone="red" text={getUserMessage(setKind.error)} />
          ) : null}
          <Segments
            label="Before or after"
            options={PHOTO_KINDS}
            value={photo.kind}
            onSelect={setKind.mutate}
          />
          <ConfirmButton
            label="Delete photo"
            icon={Trash2}
            variant="dangerTinted"
            title="Delete this photo?"
            message={describeDeletion(broadcasts)}
            confirmLabel="Delete"
            isDestructive
            onConfirm={deletePhoto}
          />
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
