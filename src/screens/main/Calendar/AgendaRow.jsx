import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import Panel from '../../../components/Ui/Panel';
import SectionHeading from '../../../components/Ui/SectionHeading';
import BookingRequestRow from '../Bookings/BookingRequestRow';
import JobRow from '../Jobs/JobRow';

/** `row` is an element of `buildAgendaRows`. */
const AgendaRow = ({ row, onAddJob }) => {
  switch (row.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionHeading style={styles.title}>{row.title}</SectionHeading>
          {row.isEmpty && <AppText variant="secondary">No jobs</AppText>}
        </View>
      );
    case 'add':
      return (
        <Button
          label="Add a job"
          icon={Plus}
          variant="dashed"
          onPress={onAddJob}
        />
      );
    case 'request':
      return (
        <Panel>
          <BookingRequestRow job={row.job} impliedDate={row.date} />
        </Panel>
      );
    default:
      return (
        <JobRow job={row.job} impliedDate={row.date} isCard showsContact />
      );
  }
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 8,
    paddingHorizontal: 4,
  },
  title: { flex: 1 },
});

export default AgendaRow;
