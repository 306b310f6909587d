import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { SLOT_UNAVAILABLE_MESSAGE } from '../../../../functions/domain/slots';
import { formatCount } from '../../../../functions/domain/text';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import {
  useConfirmBooking,
  useDeclineBooking,
} from '../../../services/api/bookingsApi';
import { showErrorToast, showToast } from '../../../utils/toast';

const showConfirmation = ({ displacedCount }) =>
  showToast(
    displacedCount > 0
      ? `Booking confirmed. ${formatCount(displacedCount, 'other request')} got “${SLOT_UNAVAILABLE_MESSAGE}”.`
      : 'Booking confirmed',
  );

const BookingActions = ({ job }) => {
  const confirmBooking = useConfirmBooking();
  const declineBooking = useDeclineBooking();
  const input = { jobId: job.id };

  // These buttons unmount once the answer syncs, so the toast follows the promise.
  const handleConfirm = () =>
    confirmBooking.mutateAsync(input).then(showConfirmation, showErrorToast);

  return (
    <ButtonRow>
      <ConfirmButton
        label="Decline"
        variant="outline"
        icon={CalendarX}
        title="Decline this booking?"
        message="They get a message with a link to choose another time, and stay in your contacts."
        cancelLabel="Not now"
        confirmLabel="Decline"
        isDestructive
        onConfirm={() => declineBooking.mutateAsync(input)}
      />
      <Button
        label="Confirm"
        icon={CalendarCheck}
        isBusy={confirmBooking.isPending}
        onPress={handleConfirm}
      />
    </ButtonRow>
  );
};

export default BookingActions;
