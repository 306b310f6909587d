import { slugSchema } from '../../../../functions/domain/slugs';
import FormScreen from '../../../components/Form/FormScreen';
import TextField from '../../../components/Form/TextField';
import AppText from '../../../components/Ui/AppText';
import Banner from '../../../components/Ui/Banner';
import Card from '../../../components/Ui/Card';
import { useForm } from '../../../hooks/useForm';
import { usePublicLink } from '../../../hooks/usePublicLink';
import { useChangeSlug } from '../../../services/api/webPageApi';
import { colors } from '../../../theme';
import { showToast } from '../../../utils/toast';
import { withBusinessPage } from './withBusinessPage';

const WebAddressScreen = ({ navigation, page }) => {
  const changeSlug = useChangeSlug();
  const form = useForm({
    draftKey: 'webAddress',
    initialValues: { slug: page.slug },
    schema: slugSchema,
    onSubmit: async values => {
      await changeSlug.mutateAsync(values);
      showToast('Web address saved');
      navigation.goBack();
    },
  });
  const { slug } = slugSchema.cast(form.values);
  const { displayUrl } = usePublicLink(slug);

  return (
    <FormScreen title="Web address" form={form}>
      <Card>
        <TextField
          form={form}
          name="slug"
          label="Web address"
          kind="url"
          isRequired
          hint="Short and easy to say works best on a truck."
        />
        <AppText variant="rowTitle" color={colors.accent}>
          {displayUrl}
        </AppText>
      </Card>
      <Banner
        tone="blue"
        text="Your old address stays yours and forwards to the new one, so printed cards and QR codes keep working."
      />
    </FormScreen>
  );
};

export default withBusinessPage(WebAddressScreen);
