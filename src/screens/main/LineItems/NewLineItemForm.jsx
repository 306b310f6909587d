import DraftNotice from '../../../components/Form/DraftNotice';
import FormError from '../../../components/Form/FormError';
import SubmitButton from '../../../components/Form/SubmitButton';
import LineItemFields from './LineItemFields';
import { useLineItemForm } from './useLineItemForm';

/** The form for an item that a search of the library for `query` did not find. */
const NewLineItemForm = ({ query, onCreate }) => {
  const form = useLineItemForm({ newName: query.trim(), onSaved: onCreate });
  return (
    <>
      <DraftNotice form={form} />
      <LineItemFields form={form} isNew />
      <FormError form={form} />
      <SubmitButton form={form} label="Save" />
    </>
  );
};

export default NewLineItemForm;
