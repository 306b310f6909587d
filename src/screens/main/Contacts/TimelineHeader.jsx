import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import Chips from '../../../components/Ui/Chips';
import SectionHeading from '../../../components/Ui/SectionHeading';

const COLLECTION_OPTIONS = [
  { value: 'notes', label: 'Notes' },
  { value: 'jobs', label: 'Jobs' },
  { value: 'quotes', label: 'Quotes' },
  { value: 'invoices', label: 'Invoices' },
  { value: 'webRequests', label: 'Web requests' },
];

/** `collection` is the kind of record shown, or null for all. Only the kinds in `timeline` are offered. */
const TimelineHeader = ({ contactId, timeline, collection, onFilter }) => {
  const navigation = useNavigation();
  const options = COLLECTION_OPTIONS.filter(({ value }) =>
    timeline.some(item => item.collection === value),
  );
  return (
    <View>
      <View style={styles.titleRow}>
        <SectionHeading>History</SectionHeading>
        <Button
          label="Log a past job"
          variant="link"
          onPress={() =>
            navigation.navigate('JobForm', { contactId, isPast: true })
          }
        />
      </View>
      {options.length > 1 && (
        <Chips
          label="Show"
          options={[{ value: null, label: 'All' }, ...options]}
          value={collection}
          onSelect={onFilter}
        />
      )}
      {timeline.length === 0 && (
        <AppText variant="secondary" style={styles.emptyText}>
          Notes, jobs, quotes and invoices will show here.
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 4,
  },
  emptyText: { paddingTop: 20, paddingBottom: 8, textAlign: 'center' },
});

export default TimelineHeader;
