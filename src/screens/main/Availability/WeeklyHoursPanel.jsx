import { dequal } from 'dequal';
import {
  WEEKDAY_NAMES,
  WEEKDAYS_FROM_MONDAY,
} from '../../../../functions/domain/dates';
import Button from '../../../components/Ui/Button';
import Panel from '../../../components/Ui/Panel';
import DayHoursRow from './DayHoursRow';

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

const WeeklyHoursPanel = ({ form }) => {
  const { days } = form.values;
  const openWeekdays = WEEKDAYS_FROM_MONDAY.filter(
    weekday => !days[weekday].closed,
  );
  const [firstOpenWeekday] = openWeekdays;
  const firstOpenDay = days[firstOpenWeekday];
  const hasMixedHours = openWeekdays.some(
    weekday => !dequal(days[weekday], firstOpenDay),
  );

  const openWorkingDays = () =>
    form.setFieldValue(
      'days',
      days.map((day, weekday) => ({
        ...day,
        closed: !WORKING_WEEKDAYS.includes(weekday),
      })),
    );
  const copyFirstOpenDay = () =>
    form.setFieldValue(
      'days',
      days.map(day => (day.closed ? day : firstOpenDay)),
    );

  return (
    <Panel
      title="Weekly hours"
      accessory={
        !firstOpenDay && (
          <Button
            label="Open Mon–Fri"
            variant="tinted"
            onPress={openWorkingDays}
          />
        )
      }
    >
      {WEEKDAYS_FROM_MONDAY.map(weekday => (
        <DayHoursRow
          key={weekday}
          form={form}
          weekday={weekday}
          label={WEEKDAY_NAMES[weekday]}
        >
          {hasMixedHours && weekday === firstOpenWeekday && (
            <Button
              label="Copy to all open days"
              variant="link"
              onPress={copyFirstOpenDay}
            />
          )}
        </DayHoursRow>
      ))}
    </Panel>
  );
};

export default WeeklyHoursPanel;
