import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import {
  DOCUMENT_KINDS,
  addTotals,
  assertSendable,
} from '../../../../functions/domain/billing/documents';
import {
  DOCUMENT_FORM_SCHEMAS,
  taxRateFormSchema,
} from '../../../../functions/domain/billing/schemas';
import {
  formatMoney,
  parsePercentage,
} from '../../../../functions/domain/money';
import DateTimeField from '../../../components/Form/DateTimeField';
import FormScreen from '../../../components/Form/FormScreen';
import TextField from '../../../components/Form/TextField';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import { useForm } from '../../../hooks/useForm';
import { useToday } from '../../../hooks/useToday';
import { useSendDocument } from '../../../services/api/billingApi';
import { createId } from '../../../utils/createId';
import { showErrorToast } from '../../../utils/toast';
import ContactPickerField from '../Contacts/ContactPickerField';
import ChannelPicker from './ChannelPicker';
import DeleteDraftButton from './DeleteDraftButton';
import { closeEditor } from './documentRoutes';
import EditorTotals from './EditorTotals';
import LinesField from './LinesField';
import { useChannelChoice } from './useChannelChoice';

const buildFormValues = (schema, fields) => ({
  ...Object.fromEntries(
    Object.keys(schema.fields).map(name => [name, fields[name]]),
  ),
  taxRatePct: String(fields.taxRatePct),
});

/** Returns the totals of what is typed so far, or null while the tax rate is invalid. */
const previewTotals = ({ lines, taxRatePct }) =>
  taxRateFormSchema.isValidSync({ taxRatePct })
    ? addTotals({ lines, taxRatePct: parsePercentage(taxRatePct) })
    : null;

/**
 * Edits `record`, or a new document that starts from `newFields`. `onSave({id, values, baseValues})`
 * stores it. `warning` is the text of an optional banner.
 */
const DocumentEditor = ({
  kind,
  record,
  newFields,
  draftKey,
  warning,
  contactLabel,
  isContactFixed,
  onSave,
}) => {
  const navigation = useNavigation();
  const today = useToday();
  const sendDocument = useSendDocument(kind);
  const [id] = useState(() => record?.id ?? createId());
  const shouldSendRef = useRef(false);
  const { dateField, dateLabel } = DOCUMENT_KINDS[kind];
  const schema = DOCUMENT_FORM_SCHEMAS[kind];

  const form = useForm({
    draftKey,
    initialValues: buildFormValues(schema, record ?? newFields),
    schema,
    onSubmit: async (values, baseValues) => {
      const shouldSend = shouldSendRef.current;
      if (shouldSend) {
        assertSendable(kind, values, today);
      }
      await onSave({
        id,
        values,
        baseValues: {
          ...baseValues,
          taxRatePct: Number(baseValues.taxRatePct),
        },
      });
      if (shouldSend) {
        // Sending can be slow, and a form restored after a kill would become a second document.
        await form.removeStoredDraft();
        // The draft is already saved, so a failed send still leaves the editor.
        await sendDocument(id, choice.channel).catch(showErrorToast);
      }
      closeEditor(navigation, kind, id);
    },
  });
  const choice = useChannelChoice(form.values.contactId);
  const totals = previewTotals(form.values);

  const getSubmitProps = shouldSend => ({
    disabled: form.isSubmitting,
    isBusy: form.isSubmitting && shouldSendRef.current === shouldSend,
    onPress: () => {
      shouldSendRef.current = shouldSend;
      form.submitForm();
    },
  });

  return (
    <FormScreen
      form={form}
      title={`${record ? 'Edit' : 'New'} ${kind}`}
      subtitle={
        totals?.lines.length
          ? `Total ${formatMoney(totals.totalCents)}`
          : undefined
      }
      buttons={
        <ButtonRow>
          <Button
            label="Save draft"
            variant="outline"
            {...getSubmitProps(false)}
          />
          <Button label={choice.sendLabel} {...getSubmitProps(true)} />
        </ButtonRow>
      }
    >
      {warning && !form.isSubmitting ? <Banner text={warning} /> : null}
      <Card>
        <ContactPickerField
          form={form}
          name="contactId"
          label={contactLabel}
          isFixed={isContactFixed}
        />
        <TextField
          form={form}
          name="title"
          label="Title"
          placeholder="What is the work?"
        />
      </Card>
      <LinesField
        form={form}
        draftKey={draftKey}
        taxRatePct={totals?.taxRatePct}
      />
      {totals && <EditorTotals form={form} totals={totals} />}
      <Card>
        <ButtonRow minWidth={140}>
          <TextField
            form={form}
            name="taxRatePct"
            label="Tax rate (%)"
            kind="decimal"
          />
          <DateTimeField form={form} name={dateField} label={dateLabel} />
        </ButtonRow>
        <TextField
          form={form}
          name="notes"
          label="Notes"
          kind="multiline"
          hint="Your customer sees these."
        />
        <ChannelPicker choice={choice} />
      </Card>
      {record && <DeleteDraftButton kind={kind} record={record} />}
    </FormScreen>
  );
};

export default DocumentEditor;
