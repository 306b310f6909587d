import { formatDate, isValidDate } from '../../domain/dates.js';
import { isQualificationExpired } from '../../domain/qualifications.js';

const BADGES = {
  license: 'Licensed',
  insurance: 'Insured',
  certification: 'Certified',
};

/** The allow-list of the unexpired `verifiedQualifications`. It leaves out the document. */
export const listQualificationViews = (verifiedQualifications, today) =>
  Object.entries(BADGES).flatMap(([type, badge]) =>
    verifiedQualifications
      .filter(
        record =>
          record.type === type && !isQualificationExpired(record, today),
      )
      .map(({ title, expiresOn }) => ({
        badge,
        title,
        expiryText: isValidDate(expiresOn) ? formatDate(expiresOn) : '',
      })),
  );
