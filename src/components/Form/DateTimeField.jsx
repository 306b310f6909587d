import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDate, formatMinuteOfDay } from '../../../functions/domain/dates';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../hooks/useToday';
import { getFieldState } from './getFieldState';
import PickerBox from './PickerBox';

const DEFAULT_MINUTE_OF_DAY = 9 * 60;

/** The value is `YYYY-MM-DD` in `mode` date and minutes after midnight in `mode` time, or null. */
const DateTimeField = ({
  form,
  name,
  label,
  mode = 'date',
  isClearable = false,
  onChange,
  style,
  ...boxProps
}) => {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { value, error, setValue } = getFieldState(form, name);
  const changeValue = onChange ?? setValue;
  const isDate = mode === 'date';
  const formatValue = isDate ? formatDate : formatMinuteOfDay;

  return (
    <View style={style}>
      <PickerBox
        label={label}
        text={value === null ? '' : formatValue(value)}
        icon={isDate ? Calendar : Clock}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => changeValue(null) : undefined}
        {...boxProps}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={label}
          value={value ?? (isDate ? today : DEFAULT_MINUTE_OF_DAY)}
          onConfirm={chosenValue => {
            setIsOpen(false);
            changeValue(chosenValue);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};

export default DateTimeField;
