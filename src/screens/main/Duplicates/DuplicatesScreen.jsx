import Merge from 'lucide-react-native/icons/merge';
import UserCheck from 'lucide-react-native/icons/user-check';
import { View } from 'react-native';
import { formatCount } from '../../../../functions/domain/text';
import Avatar from '../../../components/Ui/Avatar';
import Badge from '../../../components/Ui/Badge';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import PagedList from '../../../components/Ui/PagedList';
import Row from '../../../components/Ui/Row';
import Screen from '../../../components/Ui/Screen';
import WrappingRow from '../../../components/Ui/WrappingRow';
import {
  useDuplicates,
  useMarkDistinct,
} from '../../../services/api/duplicatesApi';
import { showErrorToast, showToast } from '../../../utils/toast';
import { describeContact } from './describeContact';

const PairCard = ({ pair, onOpenContact, onDismiss, onReview }) => {
  const contacts = [pair.older, pair.newer];
  const contactIds = contacts.map(({ id }) => id);
  return (
    <Card>
      <WrappingRow>
        <Badge label={pair.reason} tone="amber" />
      </WrappingRow>
      <View>
        {contacts.map(contact => (
          <Row
            key={contact.id}
            hasChevron
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={describeContact(contact)}
            onPress={() => onOpenContact(contact.id)}
          />
        ))}
      </View>
      <ButtonRow minWidth={150}>
        <Button
          label="Not a duplicate"
          variant="outline"
          onPress={() => onDismiss(contactIds)}
        />
        <Button
          label="Review merge"
          icon={Merge}
          onPress={() => onReview(contactIds)}
        />
      </ButtonRow>
    </Card>
  );
};

const DuplicatesScreen = ({ navigation }) => {
  const list = useDuplicates();
  const { mutateAsync: markDistinct } = useMarkDistinct();

  const handleDismiss = contactIds =>
    markDistinct({ contactIds, isDistinct: true }).then(
      () =>
        showToast('Kept as two people', {
          label: 'Undo',
          onPress: () =>
            markDistinct({ contactIds, isDistinct: false }).catch(
              showErrorToast,
            ),
        }),
      showErrorToast,
    );

  return (
    <Screen
      title="Duplicates"
      subtitle={
        list.rows.length > 0 && formatCount(list.rows.length, 'likely pair')
      }
      isScrollable={false}
    >
      <PagedList
        list={list}
        renderRow={pair => (
          <PairCard
            pair={pair}
            onOpenContact={contactId =>
              navigation.navigate('ContactDetail', { contactId })
            }
            onDismiss={handleDismiss}
            onReview={contactIds =>
              navigation.navigate('Merge', { contactIds })
            }
          />
        )}
        empty={{
          icon: UserCheck,
          title: 'No duplicates',
          message:
            'Contacts with the same name, phone or email show up here. You can also merge any two from a contact’s page.',
        }}
      />
    </Screen>
  );
};

export default DuplicatesScreen;
