import { getAddedDetailFields } from '../../../../functions/domain/contacts/capture';
import Button from '../../../components/Ui/Button';
import {
  useContact,
  useUpdateContact,
} from '../../../services/api/contactsApi';
import { showErrorToast } from '../../../utils/toast';
import { buildFormValues } from './contactFormValues';

/** A web form never changes a known contact, so the Pro chooses to keep its new details. */
const SaveRequestDetailsButton = ({ request }) => {
  const { data: contact } = useContact(request.contactId);
  const { mutateAsync: updateContact, isPending } = useUpdateContact();
  const values = contact
    ? getAddedDetailFields(contact, buildFormValues(request))
    : {};
  return (
    Object.keys(values).length > 0 && (
      <Button
        label="Save the new details"
        variant="link"
        isBusy={isPending}
        onPress={() => updateContact({ contact, values }).catch(showErrorToast)}
      />
    )
  );
};

export default SaveRequestDetailsButton;
