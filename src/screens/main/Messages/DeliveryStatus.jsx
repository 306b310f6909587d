import { StyleSheet } from 'react-native';
import AppText from '../../../components/Ui/AppText';
import Badge from '../../../components/Ui/Badge';
import Card from '../../../components/Ui/Card';
import WrappingRow from '../../../components/Ui/WrappingRow';
import { useAccount } from '../../../context/AccountContext';
import { useLatestMessage } from '../../../services/api/messagesApi';
import { describeDelivery } from './describeDelivery';
import TextThisButton from './TextThisButton';

/** A card with the delivery state of the latest message about a record. */
const DeliveryStatus = ({ recordId, title: cardTitle, failureHint }) => {
  const { timezone } = useAccount();
  const message = useLatestMessage(recordId);
  if (!message) {
    return null;
  }
  const { title, detail, label, tone } = describeDelivery(message, timezone);
  return (
    <Card title={cardTitle} style={styles.card}>
      <AppText variant="label">{title}</AppText>
      <WrappingRow>
        <Badge label={label} tone={tone} />
        <AppText variant="secondary">{detail}</AppText>
      </WrappingRow>
      {message.status === 'manual' && <TextThisButton message={message} />}
      {message.status === 'failed' && failureHint ? (
        <AppText variant="secondary">{failureHint}</AppText>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 8 } });

export default DeliveryStatus;
