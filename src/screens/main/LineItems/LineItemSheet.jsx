import Trash2 from 'lucide-react-native/icons/trash-2';
import { lineItemFormSchema } from '../../../../functions/domain/billing/schemas';
import { formatAmount } from '../../../../functions/domain/money';
import FormSheet from '../../../components/Form/FormSheet';
import TextField from '../../../components/Form/TextField';
import Button from '../../../components/Ui/Button';
import { useForm } from '../../../hooks/useForm';
import {
  useDeleteLineItem,
  useSaveLineItem,
} from '../../../services/api/lineItemsApi';
import { showErrorToast, showToast } from '../../../utils/toast';
import PriceFields from '../Billing/PriceFields';

/** Edits the library `item`, or creates one called `newName` when there is none. */
const LineItemSheet = ({ item, newName = '', onSave, onClose }) => {
  const saveItem = useSaveLineItem();
  const deleteItem = useDeleteLineItem();
  const initialValues = {
    name: item?.name ?? newName,
    description: item?.description ?? '',
    unitPriceCents: item ? formatAmount(item.unitPriceCents) : '',
    unit: item?.unit ?? '',
    taxable: item?.taxable ?? true,
  };
  const form = useForm({
    draftKey: `lineItem:${item?.id ?? 'new'}`,
    initialValues,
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

  const deleteWithUndo = async () => {
    onClose();
    await deleteItem.mutateAsync(item);
    const values = lineItemFormSchema.cast(initialValues);
    showToast('Line item deleted', {
      label: 'Undo',
      onPress: () => saveItem.mutateAsync({ values }).catch(showErrorToast),
    });
  };

  return (
    <FormSheet
      form={form}
      title={item ? 'Edit line item' : 'New line item'}
      onClose={onClose}
    >
      <PriceFields form={form} isNew={!item}>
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
      {item ? (
        <Button
          label="Delete line item"
          variant="dangerTinted"
          icon={Trash2}
          onPress={() => deleteWithUndo().catch(showErrorToast)}
        />
      ) : null}
    </FormSheet>
  );
};

export default LineItemSheet;
