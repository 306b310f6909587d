import {
  formatDateTime,
  formatInstant,
} from '../../../../functions/domain/dates';
import { formatPhone } from '../../../../functions/domain/phones';
import AppText from '../../../components/Ui/AppText';
import Row from '../../../components/Ui/Row';
import { useAccount } from '../../../context/AccountContext';
import { joinDetails } from '../../../utils/joinDetails';
import SaveRequestDetailsButton from './SaveRequestDetailsButton';

/** Everything that a visitor typed on the web page. */
const WebRequestRow = ({ request }) => {
  const { timezone } = useAccount();
  const { kind, name, phone, email, address, town, message, start } = request;
  return (
    <Row
      isCard
      title={kind === 'booking' ? 'Web booking' : 'Web request'}
      subtitle={joinDetails(
        formatInstant(request.createdAt, timezone),
        start && `Asked for ${formatDateTime(start, timezone)}`,
      )}
    >
      {message ? <AppText selectable>{message}</AppText> : null}
      <AppText selectable variant="secondary">
        {joinDetails(name, formatPhone(phone), email, address, town)}
      </AppText>
      <SaveRequestDetailsButton request={request} />
    </Row>
  );
};

export default WebRequestRow;
