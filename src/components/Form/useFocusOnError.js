import { useEffect, useRef } from 'react';

/** Returns the path of the first message in Formik's nested `errors`, such as `morePhones.1.value`. */
const findFirstErrorPath = errors => {
  const [key, error] = Object.entries(errors).find(([, value]) => value) ?? [];
  return typeof error === 'object'
    ? `${key}.${findFirstErrorPath(error)}`
    : key;
};

/** After a submit whose first error is at `name`, focuses `inputRef`, which scrolls it into view. */
export const useFocusOnError = (inputRef, form, name) => {
  const { errors, isSubmitting, submitCount } = form;
  const handledSubmitCountRef = useRef(submitCount);

  useEffect(() => {
    if (isSubmitting || submitCount === handledSubmitCountRef.current) {
      return;
    }
    handledSubmitCountRef.current = submitCount;
    if (findFirstErrorPath(errors) === name) {
      inputRef.current?.focus();
    }
  }, [errors, inputRef, isSubmitting, name, submitCount]);
};
