import Button from '../Ui/Button';

const SubmitButton = ({ form, ...buttonProps }) => (
  <Button
    isBusy={form.isSubmitting}
    onPress={form.submitForm}
    {...buttonProps}
  />
);

export default SubmitButton;
