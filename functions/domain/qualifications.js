import * as yup from 'yup';
import { createTextField, dateField } from './fields.js';
import { MAX_LENGTH } from './limits.js';

export const QUALIFICATION_TYPE_LABELS = {
  license: 'License',
  insurance: 'Insurance',
  certification: 'Certification',
};

export const qualificationSchema = yup.object({
  type: yup
    .string()
    .oneOf(Object.keys(QUALIFICATION_TYPE_LABELS))
    .default('license'),
  title: createTextField(MAX_LENGTH.title).required('Add a title'),
  expiresOn: dateField,
  documentKey: yup
    .string()
    .default(null)
    .required('Add a photo of the document'),
});

/** Returns the fields that the Pro enters and that staff verify. */
export const getQualificationDetails = ({
  type,
  title,
  expiresOn,
  documentKey,
}) => ({ type, title, expiresOn, documentKey });

/** A qualification is valid through its `expiresOn` date. */
export const isQualificationExpired = ({ expiresOn }, today) =>
  expiresOn !== null && expiresOn < today;
