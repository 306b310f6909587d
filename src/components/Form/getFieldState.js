import { getIn } from 'formik';

/** Returns the state of the field at path `name`. Errors show after the first submit. */
export const getFieldState = (form, name) => {
  const error = form.submitCount > 0 ? getIn(form.errors, name) : undefined;
  return {
    value: getIn(form.values, name),
    error: typeof error === 'string' ? error : undefined,
    setValue: value => form.setFieldValue(name, value, form.submitCount > 0),
  };
};
