import { useState } from 'react';
import { addDays, formatDate } from '../../../../functions/domain/dates';
import Chips from '../../../components/Ui/Chips';
import { useServices } from '../../../context/ServicesContext';
import { useToday } from '../../../hooks/useToday';

const SHORTCUTS = [
  { label: 'Tomorrow', days: 1 },
  { label: '3 days', days: 3 },
  { label: 'Next week', days: 7 },
];
const CUSTOM_DATE = 'custom';

export const formatFollowUp = date => formatDate(date, 'ccc, LLL d');

/** `value` is a date or null. */
const FollowUpChoices = ({ value, onChange }) => {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = [
    ...SHORTCUTS.map(({ label, days }) => ({
      label,
      value: addDays(today, days),
    })),
    { label: 'None', value: null },
  ];
  const isCustom = options.every(option => option.value !== value);

  return (
    <>
      <Chips
        label="Follow-up"
        options={[
          ...options,
          {
            label: isCustom ? formatFollowUp(value) : 'Pick a date',
            value: CUSTOM_DATE,
          },
        ]}
        value={isCustom ? CUSTOM_DATE : value}
        onSelect={choice =>
          choice === CUSTOM_DATE ? setIsPickerOpen(true) : onChange(choice)
        }
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title="Follow-up date"
          value={value ?? today}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default FollowUpChoices;
