import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { convertQueryToFields } from '../../../../functions/domain/contacts/capture';
import FormScreen from '../../../components/Form/FormScreen';
import Button from '../../../components/Ui/Button';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import { useForm } from '../../../hooks/useForm';
import {
  useContact,
  useCreateContact,
  useUpdateContact,
} from '../../../services/api/contactsApi';
import CaptureFields from './CaptureFields';
import {
  buildFormValues,
  contactFormSchema,
  hasMoreDetails,
  removeBlankRows,
} from './contactFormValues';
import MoreDetailFields from './MoreDetailFields';

const ContactForm = ({ navigation, contact, query }) => {
  const { mutateAsync: createContact } = useCreateContact();
  const { mutateAsync: updateContact } = useUpdateContact();
  const form = useForm({
    draftKey: `contact:${contact?.id ?? 'new'}`,
    keepsAllFields: !contact,
    initialValues: buildFormValues(contact ?? convertQueryToFields(query)),
    schema: contactFormSchema,
    onSubmit: async (formValues, baseValues) => {
      const { note, ...values } = removeBlankRows(formValues);
      if (contact) {
        await updateContact({ contact: { ...contact, ...baseValues }, values });
        navigation.goBack();
      } else {
        const contactId = await createContact({ ...values, note });
        navigation.replace('ContactDetail', { contactId });
      }
    },
  });

  const [isExpanded, setIsExpanded] = useState(contact !== null);
  // A draft or a pasted message can fill a collapsed field, and "Add a phone or email" names one.
  const isEmailNeeded = form.submitCount > 0 && form.values.phone === '';
  if (!isExpanded && (hasMoreDetails(form.values) || isEmailNeeded)) {
    setIsExpanded(true);
  }

  return (
    <FormScreen form={form} title={contact ? 'Edit contact' : 'New lead'}>
      <CaptureFields form={form} isNew={!contact} />
      {isExpanded ? (
        <MoreDetailFields form={form} />
      ) : (
        <Button
          label="Email, address and source"
          icon={ChevronDown}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </FormScreen>
  );
};

/** Edits `contactId`, or adds a lead, starting from the search `query` that did not find them. */
const ContactFormScreen = ({ navigation, route }) => {
  const { contactId = null, query = '' } = route.params ?? {};
  const { data: contact } = useContact(contactId);
  return contactId && !contact ? (
    <MissingRecordScreen title="Edit contact" />
  ) : (
    <ContactForm navigation={navigation} contact={contact} query={query} />
  );
};

export default ContactFormScreen;
