import { dequal } from 'dequal';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { UserError, getUserMessage } from '../../functions/domain/errors';
import { useAccountData } from '../context/SessionContext';

const pickFields = (values, fields) =>
  Object.fromEntries(fields.map(field => [field, values[field]]));

/** By default a draft holds only the changed fields, so the others follow the record while it waits. */
const buildDraft = (baseValues, values, keepsAllFields) => {
  const changedFields = Object.keys(values).filter(
    field => !dequal(values[field], baseValues[field]),
  );
  const fields = keepsAllFields ? Object.keys(values) : changedFields;
  return changedFields.length > 0
    ? {
        baseValues: pickFields(baseValues, fields),
        values: pickFields(values, fields),
      }
    : null;
};

/**
 * Formik, plus a draft that survives a restart when `draftKey` is given. `initialValues` are
 * read once. `onSubmit(values, baseValues)` gets the values cast by `schema` and the values
 * that editing began from. An error that it throws becomes `form.status`.
 * `keepsAllFields` is for a new record whose `initialValues` vary: its draft is restored whole,
 * so it never mixes with the initial values of another record.
 */
export const useForm = ({
  draftKey,
  initialValues,
  schema,
  onSubmit,
  clearsOnSubmit = false,
  keepsAllFields = false,
}) => {
  const drafts = useAccountData()?.drafts;
  const [openingValues] = useState(initialValues);
  const [restoredDraft, setRestoredDraft] = useState(() =>
    draftKey ? drafts.getDraft(draftKey) : null,
  );
  const baseValuesRef = useRef({
    ...openingValues,
    ...restoredDraft?.baseValues,
  });

  const removeStoredDraft = () => drafts?.removeDraft(draftKey);

  const restartFrom = values => {
    // The screen may unmount before the effect below runs again.
    removeStoredDraft();
    baseValuesRef.current = values;
    setRestoredDraft(null);
    formik.resetForm({ values });
  };

  const formik = useFormik({
    initialValues: { ...openingValues, ...restoredDraft?.values },
    validationSchema: schema,
    validateOnBlur: false,
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(schema.cast(values), baseValuesRef.current);
        restartFrom(clearsOnSubmit ? openingValues : values);
      } catch (error) {
        if (!(error instanceof UserError)) {
          console.error(error);
        }
        setStatus(getUserMessage(error));
      }
    },
  });

  const { values } = formik;
  useEffect(() => {
    if (!draftKey) {
      return;
    }
    const draft = buildDraft(baseValuesRef.current, values, keepsAllFields);
    if (draft) {
      drafts.saveDraft(draftKey, draft);
    } else {
      drafts.removeDraft(draftKey);
    }
  }, [drafts, draftKey, keepsAllFields, values]);

  return {
    ...formik,
    hasRestoredDraft: restoredDraft !== null,
    removeStoredDraft,
    discardDraft: () => restartFrom(openingValues),
  };
};
