import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * A row of a Panel or, with `isCard`, of a list. `leading` and `trailing` are part of the
 * pressable area; `action` is a separate control beside it. `children` go under the text.
 */
const Row = ({
  title,
  subtitle,
  leading,
  trailing,
  action,
  hasChevron = false,
  isCard = false,
  onPress,
  children,
}) => {
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.row, isCard && styles.card]}>
      <Body style={styles.body} onPress={onPress && (() => onPress())}>
        {leading}
        <View style={styles.text}>
          {title ? (
            <AppText variant="rowTitle" numberOfLines={2}>
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={onPress && 2}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {hasChevron && <ChevronRight color={colors.secondaryText} size={18} />}
      </Body>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  card: {
    backgroundColor: colors.card,
    borderRadius: 10,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  trailing: { alignItems: 'flex-end', gap: 4 },
});

export default Row;
