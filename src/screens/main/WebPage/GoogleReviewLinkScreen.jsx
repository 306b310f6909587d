import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FormScreen from '../../../components/Form/FormScreen';
import TextField from '../../../components/Form/TextField';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import Card from '../../../components/Ui/Card';
import { useServices } from '../../../context/ServicesContext';
import { showToast } from '../../../utils/toast';
import { usePageForm } from './usePageForm';
import { withBusinessPage } from './withBusinessPage';

const GoogleReviewLinkScreen = ({ page }) => {
  const { clipboard } = useServices();
  const form = usePageForm({
    page,
    fields: ['googleReviewUrl'],
    draftKey: 'googleReviewLink',
  });

  const pasteLink = async () => {
    const text = await clipboard.getText();
    if (text) {
      form.setFieldValue('googleReviewUrl', text);
    } else {
      showToast('Copy the link from Google first');
    }
  };

  return (
    <FormScreen title="Google review link" form={form}>
      <Card>
        <TextField
          form={form}
          name="googleReviewUrl"
          label="Google review link"
          kind="url"
          hint="Everyone who reviews you here is also invited to review you on Google."
        />
        <Button
          label="Paste"
          icon={ClipboardPaste}
          variant="tinted"
          onPress={pasteLink}
        />
      </Card>
      <Card title="Where to find it">
        <AppText>
          1. Open your Google Business Profile, or make one for free at
          google.com/business.
        </AppText>
        <AppText>2. Choose "Ask for reviews" and copy the link.</AppText>
        <AppText>
          3. While you're there, add your web page as the profile's website.
        </AppText>
      </Card>
    </FormScreen>
  );
};

export default withBusinessPage(GoogleReviewLinkScreen);
