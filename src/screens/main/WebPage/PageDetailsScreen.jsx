import FormScreen from '../../../components/Form/FormScreen';
import TextField from '../../../components/Form/TextField';
import Card from '../../../components/Ui/Card';
import TradesField from './TradesField';
import { usePageForm } from './usePageForm';
import { withBusinessPage } from './withBusinessPage';

const FIELDS = [
  'businessName',
  'trades',
  'phone',
  'about',
  'town',
  'region',
  'serviceArea',
];

/** `route.params.focusField` optionally names the text field to start in. */
const PageDetailsScreen = ({ page, route }) => {
  const form = usePageForm({ page, fields: FIELDS, draftKey: 'pageDetails' });
  const getFieldProps = name => ({
    form,
    name,
    autoFocus: name === route.params?.focusField,
  });

  return (
    <FormScreen title="Business details" form={form}>
      <Card>
        <TextField
          {...getFieldProps('businessName')}
          label="Business name"
          kind="name"
          isRequired
          hint="Also shown on your quotes and invoices."
        />
        <TradesField form={form} />
        <TextField
          {...getFieldProps('phone')}
          label="Public phone"
          kind="phone"
          hint="Visitors tap it to call or text you."
        />
      </Card>
      <Card title="Where you work">
        <TextField {...getFieldProps('town')} label="Base town" kind="name" />
        <TextField {...getFieldProps('region')} label="State" kind="name" />
        <TextField
          {...getFieldProps('serviceArea')}
          label="Service area"
          kind="name"
          multiline
          hint="The towns you cover, with commas between them."
        />
      </Card>
      <Card>
        <TextField
          {...getFieldProps('about')}
          label="About"
          kind="multiline"
          hint="What you do and why people call you again. The first sentence shows in search results."
        />
      </Card>
    </FormScreen>
  );
};

export default withBusinessPage(PageDetailsScreen);
