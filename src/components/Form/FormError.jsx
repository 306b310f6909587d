import Banner from '../Ui/Banner';

/** Shows why the last submit failed. It sits by the button because the field may be scrolled away. */
const FormError = ({ form }) => {
  const hasInvalidField =
    form.submitCount > 0 && Object.keys(form.errors).length > 0;
  const text = hasInvalidField ? 'Check what is marked in red' : form.status;
  return text ? <Banner tone="red" text={text} /> : null;
};

export default FormError;
