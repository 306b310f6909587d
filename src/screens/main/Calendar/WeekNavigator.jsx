import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  DAYS_PER_WEEK,
  formatDate,
} from '../../../../functions/domain/dates';
import Button from '../../../components/Ui/Button';
import IconButton from '../../../components/Ui/IconButton';
import { useServices } from '../../../context/ServicesContext';

const WeekNavigator = ({ date, today, onChange }) => {
  const { DatePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const month = formatDate(date, 'LLL yyyy');

  return (
    <View style={styles.row}>
      <Button
        label={month}
        aria-label={`${month}, go to date`}
        icon={CalendarSearch}
        variant="link"
        onPress={() => setIsPicking(true)}
        style={styles.month}
      />
      {date !== today && (
        <Button label="Today" variant="link" onPress={() => onChange(today)} />
      )}
      <IconButton
        label="Previous week"
        icon={ChevronLeft}
        onPress={() => onChange(addDays(date, -DAYS_PER_WEEK))}
      />
      <IconButton
        label="Next week"
        icon={ChevronRight}
        onPress={() => onChange(addDays(date, DAYS_PER_WEEK))}
      />
      {isPicking && (
        <DatePicker
          mode="date"
          title="Go to date"
          value={date}
          onConfirm={pickedDate => {
            setIsPicking(false);
            onChange(pickedDate);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flexShrink: 1, marginRight: 'auto' },
});

export default WeekNavigator;
