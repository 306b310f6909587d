import * as yup from 'yup';
import { timezoneField } from '../../../../functions/domain/accounts';
import { taxRateFormSchema } from '../../../../functions/domain/billing/schemas';
import ChoiceField from '../../../components/Form/ChoiceField';
import FormSheet from '../../../components/Form/FormSheet';
import TextField from '../../../components/Form/TextField';
import { useAccount } from '../../../context/AccountContext';
import { useForm } from '../../../hooks/useForm';
import { useUpdateAccount } from '../../../services/api/accountApi';
import { listTimezoneOptions } from './timezones';

const timezoneSchema = yup.object({ timezone: timezoneField });

const useSettingForm = (schema, initialValues, onSaved) => {
  const updateAccount = useUpdateAccount();
  return useForm({
    schema,
    initialValues,
    onSubmit: async values => {
      await updateAccount.mutateAsync({ values });
      onSaved(values);
    },
  });
};

export const TaxRateSheet = ({ onSaved, onClose }) => {
  const { taxRatePct } = useAccount();
  const form = useSettingForm(
    taxRateFormSchema,
    { taxRatePct: String(taxRatePct) },
    values => {
      onSaved?.(values);
      onClose();
    },
  );
  return (
    <FormSheet form={form} title="Tax rate" onClose={onClose}>
      <TextField
        form={form}
        name="taxRatePct"
        label="Tax rate (%)"
        kind="decimal"
        autoFocus
        hint="New quotes and invoices start with this rate. Existing ones keep theirs."
      />
    </FormSheet>
  );
};

export const TimezoneSheet = ({ onClose }) => {
  const { timezone } = useAccount();
  const form = useSettingForm(timezoneSchema, { timezone }, onClose);
  return (
    <FormSheet form={form} title="Time zone" onClose={onClose}>
      <ChoiceField
        form={form}
        name="timezone"
        label="Where you work"
        options={listTimezoneOptions(timezone)}
        hint="Your calendar, booking times and due dates follow it."
      />
    </FormSheet>
  );
};
