import { isQualificationExpired } from '../../../../functions/domain/qualifications';

const STATUSES = {
  pending: {
    label: 'Pending',
    tone: 'amber',
    notice: "We're checking this, and will email you when it's done.",
  },
  verified: {
    label: 'Verified',
    tone: 'green',
    notice:
      'Verified. If you change it, it leaves your web page until we verify it again.',
  },
  rejected: {
    label: 'Rejected',
    tone: 'red',
    notice:
      "We couldn't verify this, and emailed you why. Correct it and save to send it again.",
  },
  expired: {
    label: 'Expired',
    tone: 'red',
    notice:
      "This has expired, so it isn't on your web page. Add the new date and document.",
  },
};

/** Returns the badge's `label` and `tone`, and the form's `notice`. */
export const describeQualificationStatus = (qualification, today) =>
  isQualificationExpired(qualification, today)
    ? STATUSES.expired
    : STATUSES[qualification.status];
