import { useState } from 'react';
import { INVOICE_TERM_DAYS } from '../../../../functions/domain/dates';
import AppText from '../../../components/Ui/AppText';
import Card from '../../../components/Ui/Card';
import Panel from '../../../components/Ui/Panel';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Row from '../../../components/Ui/Row';
import Screen from '../../../components/Ui/Screen';
import SwitchRow from '../../../components/Ui/SwitchRow';
import { useAccount } from '../../../context/AccountContext';
import { useUpdateAccount } from '../../../services/api/accountApi';
import { showErrorToast } from '../../../utils/toast';
import PaymentAccountSection from '../Payments/PaymentAccountSection';
import { TaxRateSheet, TimezoneSheet } from './SettingSheets';
import { formatTimezone } from './timezones';

const SettingsScreen = () => {
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const [editedField, setEditedField] = useState(null);
  const closeSheet = () => setEditedField(null);

  const getSwitchProps = field => ({
    value: account[field],
    onChange: value =>
      updateAccount.mutate(
        { values: { [field]: value } },
        { onError: showErrorToast },
      ),
  });

  return (
    <Screen title="Settings" headerAction={<PendingBadge record={account} />}>
      <Panel>
        <Row
          title="Tax rate"
          trailing={<AppText>{account.taxRatePct}%</AppText>}
          hasChevron
          onPress={() => setEditedField('taxRatePct')}
        />
        <Row
          title="Time zone"
          trailing={<AppText>{formatTimezone(account.timezone)}</AppText>}
          hasChevron
          onPress={() => setEditedField('timezone')}
        />
      </Panel>
      <Card title="When you mark a job complete">
        <SwitchRow
          label="Send the invoice"
          hint={`From the job's quote, due in ${INVOICE_TERM_DAYS} days`}
          {...getSwitchProps('autoInvoice')}
        />
        <SwitchRow
          label="Ask for a review"
          hint="Two hours later, once per job"
          {...getSwitchProps('autoReviewRequest')}
        />
      </Card>
      <PaymentAccountSection />
      {editedField === 'taxRatePct' && <TaxRateSheet onClose={closeSheet} />}
      {editedField === 'timezone' && <TimezoneSheet onClose={closeSheet} />}
    </Screen>
  );
};

export default SettingsScreen;
