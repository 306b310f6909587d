import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../../functions/domain/text';
import EmptyState from '../../../components/Ui/EmptyState';
import FigureTile from '../../../components/Ui/FigureTile';
import Panel from '../../../components/Ui/Panel';
import {
  useCallBacks,
  useLeadSummary,
} from '../../../services/api/contactsApi';
import { useIsFilled } from '../../../services/api/syncApi';

/** Home's counts, or the first step when there are no contacts. `onOpenContacts` gets the list's filters. */
const LeadFigures = ({ onOpenContacts }) => {
  const { navigate } = useNavigation();
  const isFilled = useIsFilled();
  const { data: callBacks } = useCallBacks();
  const { contactCount, newLeadCount, customerCount } = useLeadSummary().data;
  const formatFigure = count => (isFilled ? formatNumber(count) : '…');

  if (isFilled && contactCount === 0) {
    return (
      <Panel
        link={{
          label: 'Import your contacts',
          onPress: () => navigate('ImportExport'),
        }}
      >
        <EmptyState
          icon={UserPlus}
          title="No leads yet"
          message="Next time the phone rings, save their name, number and what they need. It works with no signal."
          action={{
            label: 'Add your first lead',
            onPress: () => navigate('ContactForm'),
          }}
        />
      </Panel>
    );
  }
  return (
    <View style={styles.row}>
      <FigureTile
        isMain
        label="To call back"
        value={formatFigure(callBacks.length)}
        onPress={() => navigate('CallBack')}
      />
      <FigureTile
        label="New leads"
        value={formatFigure(newLeadCount)}
        onPress={() => onOpenContacts({ stage: 'new' })}
      />
      <FigureTile
        label="Customers"
        value={formatFigure(customerCount)}
        onPress={() => onOpenContacts({ kind: 'customer' })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default LeadFigures;
