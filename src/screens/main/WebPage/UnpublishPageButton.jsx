import EyeOff from 'lucide-react-native/icons/eye-off';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import { useUnpublishPage } from '../../../services/api/webPageApi';

const UnpublishPageButton = () => {
  const unpublishPage = useUnpublishPage();
  return (
    <ConfirmButton
      label="Unpublish page"
      icon={EyeOff}
      variant="dangerTinted"
      isDestructive
      title="Unpublish your page?"
      message="Nobody can see it, request a quote or book a time until you publish it again. Quote and invoice links keep working."
      confirmLabel="Unpublish"
      onConfirm={unpublishPage.mutateAsync}
    />
  );
};

export default UnpublishPageButton;
