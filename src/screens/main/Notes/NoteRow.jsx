import { formatInstant } from '../../../../functions/domain/dates';
import AppText from '../../../components/Ui/AppText';
import Badge from '../../../components/Ui/Badge';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Row from '../../../components/Ui/Row';
import WrappingRow from '../../../components/Ui/WrappingRow';
import { useAccount } from '../../../context/AccountContext';

const NoteRow = ({ note, isOtherVersion, onPress }) => {
  const { timezone } = useAccount();
  return (
    <Row isCard onPress={onPress}>
      <AppText>{note.body}</AppText>
      <WrappingRow>
        <AppText variant="secondary">
          Note · {formatInstant(note.createdAt, timezone)}
        </AppText>
        {isOtherVersion && <Badge label="Other version" tone="amber" />}
        <PendingBadge record={note} />
      </WrappingRow>
    </Row>
  );
};

export default NoteRow;
