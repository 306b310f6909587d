import Merge from 'lucide-react-native/icons/merge';
import { View } from 'react-native';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import ErrorBanner from '../../../components/Ui/ErrorBanner';
import LoadState from '../../../components/Ui/LoadState';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import Panel from '../../../components/Ui/Panel';
import Screen from '../../../components/Ui/Screen';
import SelectableRow from '../../../components/Ui/SelectableRow';
import { useContact } from '../../../services/api/contactsApi';
import { useMergeContacts } from '../../../services/api/duplicatesApi';
import { showToast } from '../../../utils/toast';
import { describeContact } from './describeContact';
import MergePreview from './MergePreview';

const TITLE = 'Merge contacts';
const CHOICE_LABEL = 'Whose details come first?';

/** With `returnsToContact`, the contact screen below this one then shows the survivor. */
const MergeScreen = ({ navigation, route }) => {
  const {
    contactIds,
    survivorId = contactIds[0],
    returnsToContact,
  } = route.params;
  const contacts = [
    useContact(contactIds[0]).data,
    useContact(contactIds[1]).data,
  ];
  const { mutate, error, isPending, isSuccess } = useMergeContacts();

  if (contacts.includes(null)) {
    // The pull can remove the duplicate before the command resolves.
    return isPending || isSuccess ? (
      <Screen title={TITLE}>
        <LoadState isLoading />
      </Screen>
    ) : (
      <MissingRecordScreen title={TITLE} />
    );
  }

  const survivor = contacts.find(({ id }) => id === survivorId);
  const duplicate = contacts.find(({ id }) => id !== survivorId);
  const handleMerged = () => {
    showToast('Contacts merged');
    if (returnsToContact) {
      navigation.popTo('ContactDetail', { contactId: survivorId });
    } else {
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <ErrorBanner error={error} />
          <AppText variant="secondary">
            Everything from both is kept. A merge can't be undone.
          </AppText>
          <Button
            label="Merge"
            icon={Merge}
            isBusy={isPending}
            onPress={() =>
              mutate(
                { survivorId, duplicateId: duplicate.id },
                { onSuccess: handleMerged },
              )
            }
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={CHOICE_LABEL}>
        <Panel title={CHOICE_LABEL}>
          {contacts.map(contact => (
            <SelectableRow
              key={contact.id}
              role="radio"
              title={contact.name}
              subtitle={describeContact(contact)}
              isSelected={contact === survivor}
              onPress={() => navigation.setParams({ survivorId: contact.id })}
            />
          ))}
        </Panel>
      </View>
      <MergePreview survivor={survivor} duplicate={duplicate} />
    </Screen>
  );
};

export default MergeScreen;
