import * as yup from 'yup';
import { noteBodyField } from '../../../../functions/domain/contacts/schema';
import { isFollowUpDue } from '../../../../functions/domain/contacts/stages';
import { dateField } from '../../../../functions/domain/fields';
import FieldFrame from '../../../components/Form/FieldFrame';
import FormSheet from '../../../components/Form/FormSheet';
import TextField from '../../../components/Form/TextField';
import Segments from '../../../components/Ui/Segments';
import { useForm } from '../../../hooks/useForm';
import { useToday } from '../../../hooks/useToday';
import {
  useCalledContactId,
  useSaveCallOutcome,
  useSetCalledContactId,
} from '../../../services/api/callsApi';
import { useContact } from '../../../services/api/contactsApi';
import FollowUpChoices from './FollowUpChoices';

const ANSWER_OPTIONS = [
  { value: true, label: 'We talked' },
  { value: false, label: 'No answer' },
];

const outcomeSchema = yup.object({
  isAnswered: yup.boolean(),
  body: noteBodyField,
  followUpOn: dateField,
});

const CallOutcomeSheet = ({ contact, onClose }) => {
  const today = useToday();
  const { mutateAsync: saveOutcome } = useSaveCallOutcome();
  const form = useForm({
    draftKey: `callOutcome:${contact.id}`,
    initialValues: {
      isAnswered: true,
      body: '',
      followUpOn: isFollowUpDue(contact, today) ? null : contact.followUpOn,
    },
    schema: outcomeSchema,
    onSubmit: async values => {
      await saveOutcome({ contact, ...values });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={`Your call to ${contact.name}`}
      onClose={onClose}
    >
      <Segments
        label="Outcome"
        options={ANSWER_OPTIONS}
        value={form.values.isAnswered}
        onSelect={value => form.setFieldValue('isAnswered', value)}
      />
      <TextField form={form} name="body" label="Note" kind="multiline" />
      <FieldFrame label="Follow-up">
        <FollowUpChoices
          value={form.values.followUpOn}
          onChange={date => form.setFieldValue('followUpOn', date)}
        />
      </FieldFrame>
    </FormSheet>
  );
};

/** Opens over any screen when a call starts, so it is waiting when the Pro returns. Mounted once. */
const CallOutcomePrompt = () => {
  const { data: contact } = useContact(useCalledContactId());
  const setCalledContactId = useSetCalledContactId();
  return (
    contact && (
      <CallOutcomeSheet
        key={contact.id}
        contact={contact}
        onClose={() => setCalledContactId(null)}
      />
    )
  );
};

export default CallOutcomePrompt;
