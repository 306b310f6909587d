import Sheet from '../Modal/Sheet';
import Button from '../Ui/Button';
import ButtonRow from '../Ui/ButtonRow';
import DraftNotice from './DraftNotice';
import FormError from './FormError';
import SubmitButton from './SubmitButton';

/** A Sheet for a `useForm` form, with Cancel and Save. */
const FormSheet = ({
  form,
  title,
  submitLabel = 'Save',
  onClose,
  children,
}) => (
  <Sheet
    title={title}
    onClose={onClose}
    footer={
      <>
        <FormError form={form} />
        <ButtonRow>
          <Button label="Cancel" variant="outline" onPress={onClose} />
          <SubmitButton form={form} label={submitLabel} />
        </ButtonRow>
      </>
    }
  >
    <DraftNotice form={form} />
    {children}
  </Sheet>
);

export default FormSheet;
