import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import {
  useDeleteBroadcast,
  useUnpublishBroadcast,
} from '../../../services/api/broadcastsApi';

/** Unpublishes a published `broadcast`, or deletes a draft after calling `onDelete`. */
const BroadcastRemovalButton = ({ broadcast, onDelete }) => {
  const navigation = useNavigation();
  const unpublishBroadcast = useUnpublishBroadcast();
  const deleteBroadcast = useDeleteBroadcast();

  const deleteDraft = async () => {
    onDelete();
    await deleteBroadcast.mutateAsync(broadcast);
    navigation.goBack();
  };

  return broadcast.published ? (
    <ConfirmButton
      key="unpublish"
      label="Unpublish"
      icon={EyeOff}
      variant="dangerTinted"
      isDestructive
      title="Unpublish this post?"
      message="The post and its photos come off your web page. It stays here as a draft."
      confirmLabel="Unpublish"
      onConfirm={() =>
        unpublishBroadcast.mutateAsync({ broadcastId: broadcast.id })
      }
    />
  ) : (
    <ConfirmButton
      key="delete"
      label="Delete draft"
      icon={Trash2}
      variant="dangerTinted"
      isDestructive
      title="Delete this draft?"
      message="The job and its photos are kept."
      confirmLabel="Delete"
      onConfirm={deleteDraft}
    />
  );
};

export default BroadcastRemovalButton;
