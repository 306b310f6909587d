import Screen from '../Ui/Screen';
import DraftNotice from './DraftNotice';
import FormError from './FormError';
import SubmitButton from './SubmitButton';

/** A Screen for a `useForm` form. `buttons` replaces the submit button. */
const FormScreen = ({
  form,
  submitLabel = 'Save',
  buttons,
  children,
  ...screenProps
}) => (
  <Screen
    footer={
      <>
        <FormError form={form} />
        {buttons ?? <SubmitButton form={form} label={submitLabel} />}
      </>
    }
    {...screenProps}
  >
    <DraftNotice form={form} />
    {children}
  </Screen>
);

export default FormScreen;
