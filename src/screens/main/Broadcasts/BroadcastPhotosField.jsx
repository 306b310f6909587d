import { listChosenPhotos } from '../../../../functions/domain/broadcasts/photos';
import { MAX_ITEMS } from '../../../../functions/domain/limits';
import FieldFrame from '../../../components/Form/FieldFrame';
import { getFieldState } from '../../../components/Form/getFieldState';
import { useAddJobPhoto } from '../../../services/api/photosApi';
import PhotoSourceButtons from '../Photos/PhotoSourceButtons';
import UploadNotice from '../Photos/UploadNotice';
import PostPhotos from './PostPhotos';

/** The form's `photoIds`, chosen from the job's `photos`. A photo added here joins the job too. */
const BroadcastPhotosField = ({ form, job, photos }) => {
  const addJobPhoto = useAddJobPhoto(job.id, 'after');
  const { value, error, setValue } = getFieldState(form, 'photoIds');
  const chosenPhotos = listChosenPhotos(photos, value);
  const chosenIds = chosenPhotos.map(photo => photo.id);

  const togglePhoto = photo =>
    setValue(
      chosenIds.includes(photo.id)
        ? chosenIds.filter(id => id !== photo.id)
        : [...chosenIds, photo.id],
    );

  const addPhoto = async pickedPhoto => {
    const photoId = await addJobPhoto(pickedPhoto);
    await setValue(photoIds => [...photoIds, photoId]);
  };

  return (
    <>
      <FieldFrame
        label="Photos"
        isRequired
        error={error}
        hint={`${chosenIds.length} chosen, of up to ${MAX_ITEMS.broadcastPhotos}. Leave out any that show a face, house number or license plate.`}
      >
        <PostPhotos
          photos={photos}
          selectedIds={chosenIds}
          onToggle={togglePhoto}
        />
      </FieldFrame>
      <UploadNotice mediaKeys={chosenPhotos.map(photo => photo.storageKey)} />
      <PhotoSourceButtons
        subject="after photo"
        limit={MAX_ITEMS.broadcastPhotos}
        onPick={addPhoto}
      />
    </>
  );
};

export default BroadcastPhotosField;
