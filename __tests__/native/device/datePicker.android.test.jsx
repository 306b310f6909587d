import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { renderAsync } from '@testing-library/react-native';
import DatePicker from '../../../src/services/device/DatePicker/DatePicker.jsx';

const PICKED_DATE = new Date(2027, 2, 19, 23, 30);

test.each([
  ['date', '2027-03-03', '2027-03-19'],
  ['time', 540, 1410],
])(
  'the %s dialog confirms the wall-clock value',
  async (mode, value, expected) => {
    const onConfirm = jest.fn();
    mockAndroidDialogDateChange(PICKED_DATE);

    await renderAsync(
      <DatePicker mode={mode} value={value} onConfirm={onConfirm} />,
    );

    expect(onConfirm).toHaveBeenCalledWith(expected);
  },
);

test('dismissing the dialog cancels', async () => {
  const onCancel = jest.fn();
  mockAndroidDialogDismissal();

  await renderAsync(<DatePicker mode="time" value={540} onCancel={onCancel} />);

  expect(onCancel).toHaveBeenCalledTimes(1);
});
