import AppText from '../../../components/Ui/AppText';
import Card from '../../../components/Ui/Card';
import { useBookingWebRequest } from '../../../services/api/bookingsApi';
import { joinDetails } from '../../../utils/joinDetails';

/** What the visitor typed to book `job`; nothing for a job that the Pro added. */
const BookingDetailsCard = ({ job }) => {
  const { data: webRequest } = useBookingWebRequest(job);
  if (!webRequest) {
    return null;
  }
  const { message, phone, email } = webRequest;
  return (
    <Card title="From your web page">
      {message ? <AppText selectable>{message}</AppText> : null}
      <AppText selectable variant="secondary">
        {joinDetails(phone, email)}
      </AppText>
    </Card>
  );
};

export default BookingDetailsCard;
