import { convertQueryToFields } from '../../../../functions/domain/contacts/capture';
import { contactSchema } from '../../../../functions/domain/contacts/schema';
import DraftNotice from '../../../components/Form/DraftNotice';
import FormError from '../../../components/Form/FormError';
import SubmitButton from '../../../components/Form/SubmitButton';
import TextField from '../../../components/Form/TextField';
import { useForm } from '../../../hooks/useForm';
import { useCreateContact } from '../../../services/api/contactsApi';

/** The short form for a person whom a search for `query` did not find. */
const NewContactForm = ({ query, onCreate }) => {
  const { mutateAsync: createContact } = useCreateContact();
  const form = useForm({
    draftKey: 'contact:picker',
    keepsAllFields: true,
    initialValues: {
      name: '',
      phone: '',
      email: '',
      ...convertQueryToFields(query),
    },
    schema: contactSchema,
    onSubmit: async values => onCreate(await createContact(values)),
  });
  return (
    <>
      <DraftNotice form={form} />
      <TextField
        form={form}
        name="name"
        label="Name"
        kind="name"
        isRequired
        autoFocus
      />
      <TextField form={form} name="phone" label="Phone" kind="phone" />
      <TextField form={form} name="email" label="Email" kind="email" />
      <FormError form={form} />
      <SubmitButton form={form} label="Save" />
    </>
  );
};

export default NewContactForm;
