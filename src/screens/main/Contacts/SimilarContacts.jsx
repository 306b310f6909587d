import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getAddedDetailFields } from '../../../../functions/domain/contacts/capture';
import { formatPhoneOrEmail } from '../../../../functions/domain/contacts/details';
import { getUserMessage } from '../../../../functions/domain/errors';
import { parseInput } from '../../../../functions/domain/fields';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import Row from '../../../components/Ui/Row';
import {
  useAddToContact,
  usePromotePhone,
} from '../../../services/api/contactsApi';
import { useSimilarContacts } from '../../../services/api/searchApi';
import { colors } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import { showErrorToast, showToast } from '../../../utils/toast';
import { additionSchema, removeBlankRows } from './contactFormValues';

/** Returns the label of the button that adds `values` to `contact`, or null when nothing is new. */
const getAddLabel = (contact, values) => {
  const fields = getAddedDetailFields(contact, values);
  if (fields.phone || fields.morePhones) {
    return 'Add this number to them';
  }
  if (fields.email || fields.moreEmails) {
    return 'Add this email to them';
  }
  return values.need || values.note ? 'Add this request to them' : null;
};

/** The existing contacts that match the values of `form`. */
const SimilarContacts = ({ form }) => {
  const navigation = useNavigation();
  const contacts = useSimilarContacts(form.values);
  const { mutateAsync: addToContact, isPending } = useAddToContact();
  const { mutateAsync: promotePhone } = usePromotePhone();

  // Calls and texts use the main phone, and only the Pro knows whether the new number replaces it.
  const buildPromoteAction = ({ id, morePhones }) => ({
    label: 'Make main phone',
    onPress: () =>
      promotePhone({ contactId: id, index: morePhones.length }).catch(
        showErrorToast,
      ),
  });

  const handleAdd = async contact => {
    try {
      const values = removeBlankRows(parseInput(additionSchema, form.values));
      const { morePhones } = getAddedDetailFields(contact, values);
      await addToContact({ contact, values });
      form.discardDraft();
      showToast(
        `Added to ${contact.name}`,
        morePhones && buildPromoteAction(contact),
      );
      navigation.replace('ContactDetail', { contactId: contact.id });
    } catch (error) {
      form.setStatus(getUserMessage(error));
    }
  };

  if (contacts.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <AppText role="status" variant="secondary">
        Already in your book
      </AppText>
      {contacts.map(contact => {
        const addLabel = getAddLabel(contact, form.values);
        return (
          <View key={contact.id} role="group" aria-label={contact.name}>
            <Row
              title={contact.name}
              subtitle={joinDetails(
                formatPhoneOrEmail(contact),
                contact.town,
                contact.archived && 'Archived',
              )}
              action={
                <Button
                  label="Open"
                  variant="link"
                  onPress={() =>
                    navigation.navigate('ContactDetail', {
                      contactId: contact.id,
                    })
                  }
                />
              }
            />
            {addLabel && (
              <Button
                label={addLabel}
                variant="outline"
                disabled={isPending}
                onPress={() => handleAdd(contact)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { padding: 12, borderRadius: 10, backgroundColor: colors.page },
});

export default SimilarContacts;
