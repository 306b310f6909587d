import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { formatInstant } from '../../../../functions/domain/dates';
import { formatMoney } from '../../../../functions/domain/money';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import { useAccount } from '../../../context/AccountContext';
import { colors } from '../../../theme';

const Total = ({ label, value, color }) => (
  <View accessible role="group" aria-label={`${label}: ${value}`}>
    <AppText variant="secondary">{label}</AppText>
    <AppText variant="section" color={color}>
      {value}
    </AppText>
  </View>
);

/** The contact's totals, and the buttons that start more work. */
const WorkCard = ({ contactId, lastJobAt, paidCents, balanceCents }) => {
  const { navigate } = useNavigation();
  const { timezone } = useAccount();
  const hasTotals = lastJobAt !== null || paidCents > 0 || balanceCents > 0;
  return (
    <Card>
      {hasTotals && (
        <ButtonRow minWidth={96}>
          <Total
            label="Last job"
            value={
              lastJobAt === null
                ? 'None yet'
                : formatInstant(lastJobAt, timezone)
            }
          />
          <Total label="Total paid" value={formatMoney(paidCents)} />
          <Total
            label="Balance owed"
            value={formatMoney(balanceCents)}
            color={balanceCents > 0 ? colors.danger : colors.text}
          />
        </ButtonRow>
      )}
      <ButtonRow>
        <Button
          label="New quote"
          variant="tinted"
          onPress={() => navigate('QuoteEditor', { contactId })}
        />
        <Button
          label="New job"
          variant="tinted"
          onPress={() => navigate('JobForm', { contactId })}
        />
      </ButtonRow>
    </Card>
  );
};

export default memo(WorkCard);
