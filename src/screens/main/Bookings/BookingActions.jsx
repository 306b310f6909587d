import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { SLOT_UNAVAILABLE_MESSAGE } from '../../../../functions/domain/slots';
import { formatCount } from '../../../../functions/domain/text';
import ConfirmDialog from '../../../components/Modal/ConfirmDialog';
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
  const [isDeclining, setIsDeclining] = useState(false);
  const input = { jobId: job.id };

  return (
    <>
      <ButtonRow>
        <Button
          label="Decline"
          variant="outline"
          disabled={confirmBooking.isPending}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label="Confirm"
          isBusy={confirmBooking.isPending}
          onPress={() =>
            confirmBooking
              .mutateAsync(input)
              .then(showConfirmation, showErrorToast)
          }
        />
      </ButtonRow>
      {isDeclining && (
        <ConfirmDialog
          icon={CalendarX}
          title="Decline this booking?"
          message="They get a message with a link to choose another time, and stay in your contacts."
          cancelLabel="Not now"
          confirmLabel="Decline"
          isDestructive
          onConfirm={() => declineBooking.mutateAsync(input)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  );
};

export default BookingActions;
