import { useRef } from 'react';
import { formatInstant, MINUTE_MS } from '../../../functions/domain/dates.js';
import PickerDialog from '../../../src/services/device/DatePicker/PickerDialog.jsx';
import { fonts } from '../../../src/theme/index.js';

const INPUT_STYLE = {
  width: 260,
  padding: 12,
  fontFamily: fonts.regular,
  fontSize: 16,
};

const formatInputValue = (mode, value) =>
  mode === 'time' ? formatInstant(value * MINUTE_MS, 'utc', 'HH:mm') : value;

const DatePicker = ({ mode, title, value, onConfirm, onCancel }) => {
  const inputRef = useRef(null);

  const handleDone = () => {
    const input = inputRef.current;
    if (input.reportValidity()) {
      onConfirm(
        mode === 'time' ? input.valueAsNumber / MINUTE_MS : input.value,
      );
    }
  };

  return (
    <PickerDialog title={title} onDone={handleDone} onCancel={onCancel}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={formatInputValue(mode, value)}
        style={INPUT_STYLE}
      />
    </PickerDialog>
  );
};

export default DatePicker;
