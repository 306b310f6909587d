import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import { formatMoney } from '../../../../functions/domain/money';
import { formatNumber } from '../../../../functions/domain/text';
import AppText from '../../../components/Ui/AppText';
import Avatar from '../../../components/Ui/Avatar';
import Panel from '../../../components/Ui/Panel';
import Row from '../../../components/Ui/Row';
import { useBillingSummary } from '../../../services/api/billingApi';
import { useIsFilled } from '../../../services/api/syncApi';

const SummaryRow = ({ icon, count, subtitle, ...rowProps }) => {
  const isFilled = useIsFilled();
  return (
    <Row
      hasChevron
      subtitle={isFilled ? subtitle : 'Still loading…'}
      leading={<Avatar icon={icon} />}
      trailing={
        isFilled && <AppText variant="title">{formatNumber(count)}</AppText>
      }
      {...rowProps}
    />
  );
};

const BillingSummary = () => {
  const navigation = useNavigation();
  const {
    openQuoteCount,
    quotedCents,
    unpaidInvoiceCount,
    totalDueCents,
    draftInvoiceCount,
  } = useBillingSummary().data;
  return (
    <Panel title="Get paid">
      <SummaryRow
        icon={FileText}
        title="Open quotes"
        subtitle={`${formatMoney(quotedCents)} quoted`}
        count={openQuoteCount}
        onPress={() => navigation.navigate('Quotes', { status: 'sent' })}
      />
      {draftInvoiceCount > 0 && (
        <SummaryRow
          icon={Send}
          title="Invoices to send"
          subtitle="Not billed yet"
          count={draftInvoiceCount}
          onPress={() => navigation.navigate('Invoices', { status: 'draft' })}
        />
      )}
      <SummaryRow
        icon={Receipt}
        title="Unpaid invoices"
        subtitle={`${formatMoney(totalDueCents)} total due`}
        count={unpaidInvoiceCount}
        onPress={() => navigation.navigate('Invoices', { status: 'unpaid' })}
      />
    </Panel>
  );
};

export default BillingSummary;
