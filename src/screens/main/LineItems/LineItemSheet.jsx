import Trash2 from 'lucide-react-native/icons/trash-2';
import FormSheet from '../../../components/Form/FormSheet';
import Button from '../../../components/Ui/Button';
import {
  useDeleteLineItem,
  useSaveLineItem,
} from '../../../services/api/lineItemsApi';
import { showErrorToast, showToast } from '../../../utils/toast';
import LineItemFields from './LineItemFields';
import { useLineItemForm } from './useLineItemForm';

/** Edits the library `item`, or creates one when there is none. */
const LineItemSheet = ({ item, onClose }) => {
  const saveItem = useSaveLineItem();
  const deleteItem = useDeleteLineItem();
  const form = useLineItemForm({ item, onSaved: () => onClose() });

  const deleteWithUndo = async () => {
    onClose();
    await deleteItem.mutateAsync(item);
    const { name, description, unitPriceCents, unit, taxable } = item;
    const values = { name, description, unitPriceCents, unit, taxable };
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
      <LineItemFields form={form} isNew={!item} />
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
