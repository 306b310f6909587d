import { Platform } from 'react-native';
import AndroidDatePicker from './AndroidDatePicker';
import IosDatePicker from './IosDatePicker';
import { convertDateToValue, convertValueToDate } from './pickerValue';

const PlatformDatePicker = Platform.select({
  android: AndroidDatePicker,
  ios: IosDatePicker,
});

/** Open while mounted. A null `value` starts at the current date or time. */
const DatePicker = ({ mode, title, value = null, onConfirm, onCancel }) => (
  <PlatformDatePicker
    mode={mode}
    title={title}
    initialDate={value === null ? new Date() : convertValueToDate(mode, value)}
    onConfirm={date => onConfirm(convertDateToValue(mode, date))}
    onCancel={onCancel}
  />
);

export default DatePicker;
