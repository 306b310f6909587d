import { SUGGESTED_SOURCES } from '../../../../functions/domain/contacts/sources';
import ChoiceField from '../../../components/Form/ChoiceField';
import TextField from '../../../components/Form/TextField';
import Card from '../../../components/Ui/Card';
import Chips from '../../../components/Ui/Chips';
import DetailListFields from './DetailListFields';
import { KIND_OPTIONS } from './stageDisplay';

const SOURCE_OPTIONS = SUGGESTED_SOURCES.map(value => ({
  value,
  label: value,
}));

/** The part of the contact form that is collapsed for a new lead. */
const MoreDetailFields = ({ form }) => (
  <>
    <Card>
      <TextField form={form} name="email" label="Email" kind="email" />
      <TextField
        form={form}
        name="address"
        label="Address"
        kind="name"
        multiline
      />
      <TextField form={form} name="town" label="Town" kind="name" />
      <TextField form={form} name="company" label="Company" kind="name" />
    </Card>
    <Card>
      <TextField
        form={form}
        name="source"
        label="Source"
        placeholder="How they found you"
      />
      <Chips
        label="Common sources"
        options={SOURCE_OPTIONS}
        value={form.values.source}
        onSelect={source => form.setFieldValue('source', source)}
      />
      <ChoiceField
        form={form}
        name="kind"
        label="Lead or customer"
        options={KIND_OPTIONS}
      />
    </Card>
    <Card title="More phones, emails and addresses">
      <DetailListFields
        form={form}
        name="morePhones"
        primaryLabelName="phoneLabel"
        title="Phone"
        kind="phone"
        labelPlaceholder="Mobile, Work, Tenant…"
      />
      <DetailListFields
        form={form}
        name="moreEmails"
        primaryLabelName="emailLabel"
        title="Email"
        kind="email"
        labelPlaceholder="Home, Billing…"
      />
      <DetailListFields
        form={form}
        name="moreAddresses"
        primaryLabelName="addressLabel"
        title="Address"
        kind="name"
        labelPlaceholder="Home, Rental, Shop…"
        hasTown
      />
    </Card>
  </>
);

export default MoreDetailFields;
