import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import Chips from '../../../components/Ui/Chips';

const FILTER_OPTIONS = [
  {
    value: null,
    label: 'All',
    emptyText: 'Notes, jobs, quotes and invoices will show here.',
  },
  {
    value: 'notes',
    label: 'Notes',
    emptyText: 'No notes here. Pinned ones are at the top.',
  },
  { value: 'jobs', label: 'Jobs', emptyText: 'No jobs yet.' },
  { value: 'quotes', label: 'Quotes', emptyText: 'No quotes yet.' },
  { value: 'invoices', label: 'Invoices', emptyText: 'No invoices yet.' },
  {
    value: 'webRequests',
    label: 'Web requests',
    emptyText: 'No web requests yet.',
  },
];

/** `collection` is the kind of record shown, or null for all. */
const TimelineHeader = ({ contactId, collection, isEmpty, onFilter }) => {
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" aria-level={2} variant="section">
          History
        </AppText>
        <Button
          label="Log a past job"
          variant="link"
          onPress={() =>
            navigation.navigate('JobForm', { contactId, isPast: true })
          }
        />
      </View>
      <Chips
        isScrollable
        label="Show"
        options={FILTER_OPTIONS}
        value={collection}
        onSelect={onFilter}
      />
      {isEmpty && (
        <AppText variant="secondary" style={styles.emptyText}>
          {FILTER_OPTIONS.find(({ value }) => value === collection).emptyText}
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

export default memo(TimelineHeader);
