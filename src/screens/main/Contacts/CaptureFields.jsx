import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useRef } from 'react';
import { isMessageWithDetails } from '../../../../functions/domain/contacts/capture';
import TextField from '../../../components/Form/TextField';
import Button from '../../../components/Ui/Button';
import Card from '../../../components/Ui/Card';
import { useServices } from '../../../context/ServicesContext';
import { showErrorToast, showToast } from '../../../utils/toast';
import { applyMessage } from './contactFormValues';
import SimilarContacts from './SimilarContacts';

/** Name, phone and need. For a new contact they accept a pasted message and show known people. */
const CaptureFields = ({ form, isNew }) => {
  const { clipboard } = useServices();
  const phoneRef = useRef(null);
  const needRef = useRef(null);
  const setValues = values => form.setValues(values, form.submitCount > 0);

  const pasteMessage = async () => {
    const message = (await clipboard.getText()).trim();
    if (message) {
      setValues(applyMessage(form.values, message));
    } else {
      showToast('Copy their message first, then tap Paste');
    }
  };

  // TextInput has no paste event; a paste adds several characters in one change.
  const getFieldProps = name => ({
    form,
    name,
    onChangeText: text => {
      const isPaste = text.length - form.values[name].length > 1;
      setValues(
        isNew && isPaste && isMessageWithDetails(text)
          ? applyMessage({ ...form.values, [name]: '' }, text)
          : { ...form.values, [name]: text },
      );
    },
  });

  return (
    <Card>
      <TextField
        {...getFieldProps('name')}
        label="Name"
        kind="name"
        isRequired
        autoFocus={isNew}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current.focus()}
      />
      <TextField
        {...getFieldProps('phone')}
        ref={phoneRef}
        label="Phone"
        kind="phone"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => needRef.current.focus()}
      />
      {isNew && <SimilarContacts form={form} />}
      <TextField
        {...getFieldProps('need')}
        ref={needRef}
        label="What they need"
        kind="multiline"
      />
      {form.values.note ? (
        <TextField
          form={form}
          name="note"
          label="Their message"
          kind="multiline"
          hint="It's long, so it will be saved as a note."
        />
      ) : null}
      {isNew && (
        <Button
          label="Paste a text message"
          icon={ClipboardPaste}
          variant="tinted"
          onPress={() => pasteMessage().catch(showErrorToast)}
        />
      )}
    </Card>
  );
};

export default CaptureFields;
