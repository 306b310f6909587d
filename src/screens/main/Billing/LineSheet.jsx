import Trash2 from 'lucide-react-native/icons/trash-2';
import { lineFormSchema } from '../../../../functions/domain/billing/schemas';
import { formatAmount } from '../../../../functions/domain/money';
import FormSheet from '../../../components/Form/FormSheet';
import TextField from '../../../components/Form/TextField';
import Button from '../../../components/Ui/Button';
import { useForm } from '../../../hooks/useForm';
import PriceFields from './PriceFields';

const NEW_LINE_VALUES = {
  name: '',
  qty: '1',
  unitPriceCents: '',
  taxable: true,
};

/** Edits `line`, or types a custom one when there is none. */
const LineSheet = ({ line, draftKey, onSave, onRemove, onClose }) => {
  const form = useForm({
    draftKey: line ? undefined : draftKey,
    initialValues: line
      ? {
          ...line,
          qty: String(line.qty),
          unitPriceCents: formatAmount(line.unitPriceCents),
        }
      : NEW_LINE_VALUES,
    schema: lineFormSchema,
    onSubmit: values => onSave(values),
  });

  return (
    <FormSheet
      form={form}
      title={line ? 'Edit line' : 'Custom line'}
      onClose={onClose}
    >
      <PriceFields form={form} isNew={!line}>
        <TextField
          form={form}
          name="qty"
          label="Quantity"
          kind="decimal"
          isRequired
        />
      </PriceFields>
      {line ? (
        <Button
          label="Remove line"
          icon={Trash2}
          variant="dangerTinted"
          onPress={onRemove}
        />
      ) : null}
    </FormSheet>
  );
};

export default LineSheet;
