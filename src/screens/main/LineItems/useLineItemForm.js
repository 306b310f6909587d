import { lineItemFormSchema } from '../../../../functions/domain/billing/schemas';
import { formatAmount } from '../../../../functions/domain/money';
import { useForm } from '../../../hooks/useForm';
import { useSaveLineItem } from '../../../services/api/lineItemsApi';

/** The form of the library `item`, or of a new one called `newName`. `onSaved(values)` runs after the save. */
export const useLineItemForm = ({ item, newName = '', onSaved }) => {
  const saveItem = useSaveLineItem();
  return useForm({
    draftKey: `lineItem:${item?.id ?? 'new'}`,
    keepsAllFields: !item,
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
      onSaved(values);
    },
  });
};
