import Badge from '../../../components/Ui/Badge';

const BroadcastBadge = ({ broadcast }) =>
  broadcast.published ? (
    <Badge label="Published" tone="green" />
  ) : (
    <Badge label="Draft" />
  );

export default BroadcastBadge;
