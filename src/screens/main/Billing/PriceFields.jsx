import SwitchField from '../../../components/Form/SwitchField';
import TextField from '../../../components/Form/TextField';
import ButtonRow from '../../../components/Ui/ButtonRow';

/** The fields that a line and a library item share. `children` go beside the price. */
const PriceFields = ({ form, isNew, children }) => (
  <>
    <TextField
      form={form}
      name="name"
      label="Name"
      isRequired
      autoFocus={isNew}
    />
    <ButtonRow>
      <TextField
        form={form}
        name="unitPriceCents"
        label="Unit price"
        kind="decimal"
        placeholder="$0.00"
        isRequired
      />
      {children}
    </ButtonRow>
    <SwitchField form={form} name="taxable" label="Taxable" />
  </>
);

export default PriceFields;
