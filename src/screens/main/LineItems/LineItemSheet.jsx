import Trash2 from 'lucide-react-native/icons/trash-2';
import { lineItemFormSchema } from '../../../../functions/domain/billing/schemas';
import { formatAmount } from '../../../../functions/domain/money';
import FormSheet from '../../../components/Form/FormSheet';
import SwitchField from '../../../components/Form/SwitchField';
import TextField from '../../../components/Form/TextField';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import ButtonRow from '../../../components/Ui/ButtonRow';
import { useForm } from '../../../hooks/useForm';
import {
  useDeleteLineItem,
  useSaveLineItem,
} from '../../../services/api/lineItemsApi';

/** Edits the library `item`, or creates one called `newName` when there is none. */
const LineItemSheet = ({ item, newName = '', onSave, onClose }) => {
  const saveItem = useSaveLineItem();
  const deleteItem = useDeleteLineItem();
  const form = useForm({
    draftKey: `lineItem:${item?.id ?? 'new'}`,
    initialValues: {
      name: item?.name ?? newName,
      description: item?.description ?? '',
      unitPriceCents: item ? formatAmount(item.unitPriceCents) : '',
      unit: item?.unit ?? '',
      taxable: item?.taxable ?? true,
    },
    schema: lineItemFormSchema,
    onSubmit: async (values, baseValues) => {
      await saveItem.mutateAsync({
        baseItem: item && { ...item, ...lineItemFormSchema.cast(baseValues) },
        values,
      });
      onSave?.(values);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={item ? 'Edit line item' : 'New line item'}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        isRequired
        autoFocus={!item}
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
        <TextField
          form={form}
          name="unit"
          label="Unit"
          placeholder="hour, foot"
          autoCapitalize="none"
        />
      </ButtonRow>
      <SwitchField form={form} name="taxable" label="Taxable" />
      <TextField
        form={form}
        name="description"
        label="Description"
        kind="multiline"
        hint="Only you see this."
      />
      {item ? (
        <ConfirmButton
          isDestructive
          label="Delete line item"
          variant="dangerTinted"
          icon={Trash2}
          title="Delete this line item?"
          message="Quotes and invoices that use it keep their lines."
          confirmLabel="Delete"
          onConfirm={() => deleteItem.mutateAsync(item).then(onClose)}
        />
      ) : null}
    </FormSheet>
  );
};

export default LineItemSheet;
