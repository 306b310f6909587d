import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme';
import AppText from '../Ui/AppText';
import Button from '../Ui/Button';
import ButtonRow from '../Ui/ButtonRow';
import ErrorBanner from '../Ui/ErrorBanner';

/** Open while it is mounted. Awaits `onConfirm`, then calls `onClose`; an error is shown in place. */
const ConfirmDialog = ({
  icon: Icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) => {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  const handleConfirm = async () => {
    setIsBusy(true);
    setError(null);
    try {
      await onConfirm();
      onClose();
    } catch (confirmError) {
      setError(confirmError);
      setIsBusy(false);
    }
  };

  // Closing during `onConfirm` would hide its error.
  const handleCancel = () => {
    if (!isBusy) {
      onClose();
    }
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={handleCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.container}
      >
        <View onAccessibilityEscape={handleCancel} style={styles.dialog}>
          <View style={[styles.icon, isDestructive && styles.destructiveIcon]}>
            <Icon
              color={isDestructive ? colors.danger : colors.accent}
              size={24}
            />
          </View>
          <AppText
            role="heading"
            aria-level={1}
            variant="title"
            style={styles.centered}
          >
            {title}
          </AppText>
          <AppText color={colors.secondaryText} style={styles.centered}>
            {message}
          </AppText>
          {children}
          <ErrorBanner error={error} />
          <ButtonRow>
            <Button
              label={cancelLabel}
              variant="outline"
              disabled={isBusy}
              onPress={onClose}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={handleConfirm}
            />
          </ButtonRow>
        </View>
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 60,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: 12,
    padding: 20,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  icon: {
    alignSelf: 'center',
    padding: 14,
    borderRadius: 26,
    backgroundColor: colors.accentTint,
  },
  destructiveIcon: { backgroundColor: tones.red.fill },
  centered: { textAlign: 'center' },
});

export default ConfirmDialog;
