import { convertQueryToFields } from '../../../../functions/domain/contacts/capture';
import { contactSchema } from '../../../../functions/domain/contacts/schema';
import FormSheet from '../../../components/Form/FormSheet';
import TextField from '../../../components/Form/TextField';
import { useForm } from '../../../hooks/useForm';
import { useCreateContact } from '../../../services/api/contactsApi';

/** The short form for a person who is missing from a search for `query`. */
const NewContactSheet = ({ query, onCreate, onClose }) => {
  const { mutateAsync: createContact } = useCreateContact();
  const form = useForm({
    draftKey: 'contact:picker',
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
    <FormSheet form={form} title="New contact" onClose={onClose}>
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
    </FormSheet>
  );
};

export default NewContactSheet;
