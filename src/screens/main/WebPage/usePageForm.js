import { useNavigation } from '@react-navigation/native';
import { businessPageSchema } from '../../../../functions/domain/businessPage';
import { useAccount } from '../../../context/AccountContext';
import { useForm } from '../../../hooks/useForm';
import { useUpdateBusinessPage } from '../../../services/api/webPageApi';
import { showToast } from '../../../utils/toast';

/** A form for some `fields` of the page. After saving it calls `onSaved(values, baseValues)` and goes back. */
export const usePageForm = ({ page, fields, draftKey, onSaved }) => {
  const navigation = useNavigation();
  const { businessName } = useAccount();
  const updatePage = useUpdateBusinessPage(page);
  const currentValues = { ...page, businessName };

  return useForm({
    draftKey,
    initialValues: Object.fromEntries(
      fields.map(field => [field, currentValues[field]]),
    ),
    schema: businessPageSchema.pick(fields),
    onSubmit: async (values, baseValues) => {
      await updatePage.mutateAsync({ values, baseValues });
      onSaved?.(values, baseValues);
      showToast('Saved');
      navigation.goBack();
    },
  });
};
