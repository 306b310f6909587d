import FormScreen from '../../../components/Form/FormScreen';
import Card from '../../../components/Ui/Card';
import { useDiscardImage } from '../../../services/api/mediaApi';
import PhotoField from '../Photos/PhotoField';
import { usePageForm } from './usePageForm';
import { withBusinessPage } from './withBusinessPage';

const FIELDS = ['logoKey', 'coverKey'];

const PagePicturesScreen = ({ page }) => {
  const discardImage = useDiscardImage();
  const discardReplacedImages = (values, baseValues) =>
    FIELDS.filter(
      field => baseValues[field] && baseValues[field] !== values[field],
    ).forEach(field => discardImage(baseValues[field]));
  const form = usePageForm({
    page,
    fields: FIELDS,
    draftKey: 'pagePictures',
    onSaved: discardReplacedImages,
  });

  return (
    <FormScreen title="Logo and cover" form={form}>
      <Card>
        <PhotoField
          form={form}
          name="coverKey"
          label="Cover"
          purpose="cover"
          hint="The first thing visitors see. A wide, bright photo of you, your truck or your best job works well."
        />
      </Card>
      <Card>
        <PhotoField
          form={form}
          name="logoKey"
          label="Logo"
          purpose="logo"
          hint="A square one fits best. Without a logo, your page shows your initials."
        />
      </Card>
    </FormScreen>
  );
};

export default withBusinessPage(PagePicturesScreen);
