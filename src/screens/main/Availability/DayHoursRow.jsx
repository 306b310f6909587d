import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_DAY } from '../../../../functions/domain/dates';
import DateTimeField from '../../../components/Form/DateTimeField';
import ButtonRow from '../../../components/Ui/ButtonRow';
import SwitchRow from '../../../components/Ui/SwitchRow';

/** The switch and hours of `form.values.days[weekday]`. `children` go beneath them. */
const DayHoursRow = ({ form, weekday, label, children }) => {
  const name = `days.${weekday}`;
  const { closed } = form.values.days[weekday];
  // The picker returns 0 for midnight, which as a closing time is the end of the day.
  const setClosingTime = minuteOfDay =>
    form.setFieldValue(`${name}.endMin`, minuteOfDay || MINUTES_PER_DAY);

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <SwitchRow
        label={label}
        hint={closed ? 'Closed' : undefined}
        value={!closed}
        onChange={isOpen => form.setFieldValue(`${name}.closed`, !isOpen)}
      />
      {!closed && (
        <ButtonRow>
          <DateTimeField
            form={form}
            name={`${name}.startMin`}
            label="From"
            mode="time"
            style={styles.field}
          />
          <DateTimeField
            form={form}
            name={`${name}.endMin`}
            label="Until"
            mode="time"
            onChange={setClosingTime}
            style={styles.field}
          />
        </ButtonRow>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  field: { paddingBottom: 8 },
});

export default DayHoursRow;
