import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { getUserMessage } from '../../../../functions/domain/errors';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import {
  useDeletePhoto,
  usePhotoBroadcasts,
} from '../../../services/api/photosApi';

const describeDeletion = broadcasts => {
  if (broadcasts.length === 0) {
    return "This can't be undone.";
  }
  return broadcasts.some(({ photoIds }) => photoIds.length === 1)
    ? "It's the only photo of a broadcast, so that broadcast comes off your web page too."
    : 'It comes off your web page too.';
};

/**
 * Asks in place rather than in a dialog: deleting closes the photo's sheet, and iOS
 * leaves a modal on screen if it is dismissed while presenting another.
 */
const DeletePhotoButton = ({ photo }) => {
  const broadcasts = usePhotoBroadcasts(photo);
  const deletePhoto = useDeletePhoto(photo);
  const [isConfirming, setIsConfirming] = useState(false);
  const [error, setError] = useState(null);

  if (!isConfirming) {
    return (
      <Button
        label="Delete photo"
        icon={Trash2}
        variant="dangerTinted"
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <>
      <Banner
        tone="red"
        text={
          error
            ? getUserMessage(error)
            : `Delete this photo? ${describeDeletion(broadcasts)}`
        }
      />
      <Button
        label="Delete"
        variant="danger"
        onPress={() => deletePhoto().catch(setError)}
      />
      <Button
        label="Keep photo"
        variant="outline"
        onPress={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeletePhotoButton;
