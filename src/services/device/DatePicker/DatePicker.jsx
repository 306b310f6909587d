import { Platform } from 'react-native';
import AndroidDatePicker from './AndroidDatePicker';
import IosDatePicker from './IosDatePicker';
import { convertDateToValue, convertValueToDate } from './pickerValue';

const PlatformDatePicker = Platform.select({
  android: AndroidDatePicker,
  ios: IosDatePicker,
});

/** Open while mounted. See pickerValue.js for the format of `value`. */
const DatePicker = ({ mode, title, value, onConfirm, onCancel }) => (
  <PlatformDatePicker
    mode={mode}
    title={title}
    initialDate={convertValueToDate(mode, value)}
    onConfirm={date => onConfirm(convertDateToValue(mode, date))}
    onCancel={onCancel}
  />
);

export default DatePicker;
