import * as yup from 'yup';
import { idField } from '../../domain/fields.js';
import { setReviewHidden } from './saveReview.js';
import { scheduleReviewRequest } from './scheduleReviewRequest.js';

export default {
  commands: {
    setReviewHidden: {
      schema: yup.object({
        reviewId: idField,
        hidden: yup.boolean().required(),
      }),
      run: setReviewHidden,
    },
  },
  jobCompletionSteps: [scheduleReviewRequest],
};
