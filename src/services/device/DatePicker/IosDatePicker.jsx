import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { colors } from '../../../theme';
import PickerDialog from './PickerDialog';

// Confirms only after the dialog is dismissed: `onConfirm` may close the sheet beneath,
// and iOS leaves a modal on screen if it is dismissed while presenting another.
const IosDatePicker = ({ mode, title, initialDate, onConfirm, onCancel }) => {
  const [date, setDate] = useState(initialDate);
  const [isDone, setIsDone] = useState(false);

  return (
    <PickerDialog
      title={title}
      visible={!isDone}
      onDone={() => setIsDone(true)}
      onDismiss={isDone ? () => onConfirm(date) : undefined}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        accentColor={colors.accent}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </PickerDialog>
  );
};

export default IosDatePicker;
