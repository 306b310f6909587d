import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../../../functions/domain/dates';
import AppText from '../../../components/Ui/AppText';
import { useAccount } from '../../../context/AccountContext';
import { colors } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';

const ChatBubble = ({ message: { fromSupport, subject, body, sentAt } }) => {
  const { timezone } = useAccount();
  const color = fromSupport ? undefined : colors.onAccent;
  return (
    <View
      style={[styles.bubble, fromSupport ? styles.incoming : styles.outgoing]}
    >
      {subject ? (
        <AppText variant="rowTitle" color={color}>
          {subject}
        </AppText>
      ) : null}
      <AppText selectable color={color}>
        {body}
      </AppText>
      <AppText variant="secondary" color={color}>
        {joinDetails(
          fromSupport ? 'Support' : 'You',
          formatDateTime(sentAt, timezone),
        )}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '75%',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 14,
  },
  incoming: { alignSelf: 'flex-start', backgroundColor: colors.card },
  outgoing: { alignSelf: 'flex-end', backgroundColor: colors.accent },
});

export default ChatBubble;
