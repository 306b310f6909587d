import { formatDate, isValidDate } from '../../domain/dates.js';

const BADGES = {
  license: 'Licensed',
  insurance: 'Insured',
  certification: 'Certified',
};

const isUnexpired = ({ expiresOn }, today) =>
  expiresOn === null || (isValidDate(expiresOn) && expiresOn >= today);

/** The allow-list of the unexpired `verifiedQualifications`. It leaves out the document. */
export const listQualificationViews = (verifiedQualifications, today) =>
  Object.entries(BADGES).flatMap(([type, badge]) =>
    verifiedQualifications
      .filter(record => record.type === type && isUnexpired(record, today))
      .map(({ title, expiresOn }) => ({
        badge,
        title,
        expiryText: expiresOn && formatDate(expiresOn),
      })),
  );
