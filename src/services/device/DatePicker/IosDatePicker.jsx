import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { colors } from '../../../theme';
import PickerDialog from './PickerDialog';

const IosDatePicker = ({ mode, title, initialDate, onConfirm, onCancel }) => {
  const [date, setDate] = useState(initialDate);

  return (
    <PickerDialog
      title={title}
      onDone={() => onConfirm(date)}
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
