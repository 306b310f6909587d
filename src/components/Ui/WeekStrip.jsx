import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../functions/domain/dates';
import { formatCount } from '../../../functions/domain/text';
import { colors } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.3;

const DayCell = ({ date, jobCount, isSelected, isToday, onPress }) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    aria-label={`${formatDate(date, 'cccc, LLLL d')}, ${formatCount(jobCount, 'job')}`}
    onPress={onPress}
    style={[
      styles.cell,
      isToday && styles.today,
      isSelected && styles.selected,
    ]}
  >
    <AppText
      variant="badge"
      color={isSelected ? colors.onAccent : colors.secondaryText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatDate(date, 'ccc')}
    </AppText>
    <AppText
      variant="section"
      color={isSelected ? colors.onAccent : colors.text}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatDate(date, 'd')}
    </AppText>
    <View style={styles.dots}>
      {Array.from({ length: Math.min(jobCount, MAX_DOT_COUNT) }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, isSelected && styles.selectedDot]}
        />
      ))}
    </View>
  </Touchable>
);

/** Seven `days`, `[{date, jobs}]`, with a dot for each job. `value` is the selected date or null. */
const WeekStrip = ({ days, today, value, onSelect }) => (
  <View role="radiogroup" aria-label="Days" style={styles.strip}>
    {days.map(({ date, jobs }) => (
      <DayCell
        key={date}
        date={date}
        jobCount={jobs.length}
        isSelected={date === value}
        isToday={date === today}
        onPress={() => onSelect(date)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  // The negative margin fits seven 44-point targets in a toolbar 320 points wide.
  strip: { flexDirection: 'row', marginHorizontal: -6 },
  cell: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: 10 },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
  dots: { flexDirection: 'row', gap: 3, height: 5 },
  dot: { width: 5, borderRadius: 3, backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onAccent },
});

export default WeekStrip;
