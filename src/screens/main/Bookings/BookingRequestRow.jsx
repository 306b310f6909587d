import { StyleSheet, View } from 'react-native';
import JobRow from '../Jobs/JobRow';
import OverlapWarning from '../Jobs/OverlapWarning';
import BookingActions from './BookingActions';

/** A Panel row for a booking request, with Confirm and Decline. */
const BookingRequestRow = ({ job, impliedDate }) => (
  <>
    <JobRow job={job} impliedDate={impliedDate} showsContact />
    <View role="group" aria-label={job.title} style={styles.actions}>
      <OverlapWarning jobId={job.id} start={job.start} end={job.end} />
      {/* The key resets an open dialog when a list recycles this row. */}
      <BookingActions key={job.id} job={job} />
    </View>
  </>
);

const styles = StyleSheet.create({ actions: { gap: 8, paddingBottom: 12 } });

export default BookingRequestRow;
