import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { colors, fonts } from '../../../theme';

const DialogButton = ({ label, onPress }) => (
  <Pressable
    role="button"
    onPress={onPress}
    style={({ pressed }) => [styles.button, pressed && styles.pressed]}
  >
    <Text style={styles.buttonLabel}>{label}</Text>
  </Pressable>
);

/** A modal with Cancel and Done, for a picker that has no buttons of its own. */
const PickerDialog = ({ title, onDone, onCancel, children, ...modalProps }) => (
  <Modal
    transparent
    aria-label="Picker"
    onRequestClose={onCancel}
    {...modalProps}
  >
    <View style={styles.backdrop}>
      <View style={styles.dialog}>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.content}>{children}</View>
        <View style={styles.actions}>
          <DialogButton label="Cancel" onPress={onCancel} />
          <DialogButton label="Done" onPress={onDone} />
        </View>
      </View>
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: 340,
    maxWidth: '100%',
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  title: {
    padding: 16,
    textAlign: 'center',
    fontFamily: fonts.semiBold,
    fontSize: 16,
    color: colors.text,
  },
  content: { alignItems: 'center' },
  actions: { flexDirection: 'row', padding: 8 },
  button: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  buttonLabel: {
    fontFamily: fonts.semiBold,
    fontSize: 16,
    color: colors.accent,
  },
});

export default PickerDialog;
