import RotateCw from 'lucide-react-native/icons/rotate-cw';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import {
  useRetryUploads,
  useUploadStatus,
} from '../../../services/api/mediaApi';
import { useSyncStatus } from '../../../services/api/syncApi';
import { UPLOAD_FAILED_MESSAGE } from '../../../services/media/UploadQueue';

/** Says why any of `mediaKeys` is not uploaded yet, and offers the retry. */
const UploadNotice = ({ mediaKeys }) => {
  const status = useUploadStatus(mediaKeys);
  const hasNetwork = useSyncStatus(syncStatus => syncStatus.hasNetwork);
  const retryUploads = useRetryUploads();

  if (status === 'failed') {
    return (
      <Button
        label={UPLOAD_FAILED_MESSAGE}
        icon={RotateCw}
        variant="dangerTinted"
        onPress={retryUploads}
      />
    );
  }
  return status === 'waiting' ? (
    <AppText role="status" variant="secondary">
      {hasNetwork
        ? 'Uploading…'
        : "Saved on this phone. Uploads when you're connected."}
    </AppText>
  ) : null;
};

export default UploadNotice;
