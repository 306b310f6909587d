import Button from '../Ui/Button';
import Screen from '../Ui/Screen';
import DraftNotice from './DraftNotice';
import FormError from './FormError';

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
        {buttons ?? (
          <Button
            label={submitLabel}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        )}
      </>
    }
    {...screenProps}
  >
    <DraftNotice form={form} />
    {children}
  </Screen>
);

export default FormScreen;
