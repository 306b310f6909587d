import TextField from '../../../components/Form/TextField';
import PriceFields from '../Billing/PriceFields';

const LineItemFields = ({ form, isNew }) => (
  <>
    <PriceFields form={form} isNew={isNew}>
      <TextField
        form={form}
        name="unit"
        label="Unit"
        placeholder="hour, foot"
        autoCapitalize="none"
      />
    </PriceFields>
    <TextField
      form={form}
      name="description"
      label="Description"
      kind="multiline"
      hint="Only you see this."
    />
  </>
);

export default LineItemFields;
