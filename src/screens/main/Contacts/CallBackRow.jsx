import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/Ui/AppText';
import Avatar from '../../../components/Ui/Avatar';
import Row from '../../../components/Ui/Row';
import { tones } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import CallButton from './CallButton';

const CallBackRow = ({ contact, reason, isCard = false }) => {
  const navigation = useNavigation();
  return (
    <Row
      isCard={isCard}
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={contact.need}
      action={<CallButton contact={contact} />}
      onPress={() =>
        navigation.navigate('ContactDetail', { contactId: contact.id })
      }
    >
      <AppText variant="badge" color={tones.amber.text}>
        {joinDetails(reason, contact.kind === 'customer' && 'Customer')}
      </AppText>
    </Row>
  );
};

export default CallBackRow;
