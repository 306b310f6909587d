import Globe from 'lucide-react-native/icons/globe';
import Button from '../../../components/Ui/Button';
import { usePublishPage } from '../../../services/api/webPageApi';
import { showErrorToast, showToast } from '../../../utils/toast';

const PublishPageButton = () => {
  const publishPage = usePublishPage();
  const handlePress = () =>
    publishPage
      .mutateAsync()
      .then(() => showToast('Your web page is live'), showErrorToast);

  return (
    <Button
      label="Publish page"
      icon={Globe}
      isBusy={publishPage.isPending}
      onPress={handlePress}
    />
  );
};

export default PublishPageButton;
