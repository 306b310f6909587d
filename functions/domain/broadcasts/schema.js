import * as yup from 'yup';
import { createTextField, idField } from '../fields.js';
import { MAX_ITEMS, MAX_LENGTH } from '../limits.js';
import { createPrivacyCheck } from './privacy.js';

/** Returns the schema of a post about `job` that is fit to publish. */
export const createBroadcastSchema = (job, contact) => {
  const findPrivateDetail = createPrivacyCheck(job, contact);
  const createPublicTextField = (label, maxLength) =>
    createTextField(maxLength).test('privacy', (text, { createError }) => {
      const detail = findPrivateDetail(text ?? '');
      return (
        detail === null ||
        createError({
          message: `The ${label} has your customer's ${detail}. Take it out: anyone can read this post.`,
        })
      );
    });

  return yup.object({
    title: createPublicTextField('title', MAX_LENGTH.title).required(
      'Add a title',
    ),
    body: createPublicTextField('description', MAX_LENGTH.description),
    service: createPublicTextField('service', MAX_LENGTH.service),
    areaLabel: createPublicTextField('area', MAX_LENGTH.town),
    photoIds: yup
      .array(idField)
      .default([])
      .min(1, 'Choose at least one photo')
      .max(
        MAX_ITEMS.broadcastPhotos,
        `Choose up to ${MAX_ITEMS.broadcastPhotos} photos`,
      ),
  });
};
