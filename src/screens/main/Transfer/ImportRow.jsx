import { formatInstant } from '../../../../functions/domain/dates';
import { formatNumber } from '../../../../functions/domain/text';
import Badge from '../../../components/Ui/Badge';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Row from '../../../components/Ui/Row';
import { useAccount } from '../../../context/AccountContext';
import { joinDetails } from '../../../utils/joinDetails';

const describeCount = (count, outcome) =>
  count > 0 && `${formatNumber(count)} ${outcome}`;

const ImportRow = ({ importRecord, isCard, onPress }) => {
  const { timezone } = useAccount();
  return (
    <Row
      title={importRecord.fileName}
      subtitle={joinDetails(
        formatInstant(importRecord.createdAt, timezone),
        describeCount(importRecord.addedCount, 'added'),
        describeCount(importRecord.existingCount, 'already here'),
        describeCount(importRecord.skippedCount, 'skipped'),
      )}
      trailing={
        importRecord.undoneAt ? (
          <Badge label="Undone" />
        ) : (
          <PendingBadge record={importRecord} />
        )
      }
      isCard={isCard}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
};

export default ImportRow;
