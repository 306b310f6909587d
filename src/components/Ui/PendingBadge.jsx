import Badge from './Badge';

/** Marks a `record` that has edits the server has not received. */
const PendingBadge = ({ record }) =>
  record.pending ? <Badge label="Pending" tone="amber" /> : null;

export default PendingBadge;
