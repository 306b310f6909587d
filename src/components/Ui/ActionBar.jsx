import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A row of equal tiles from `actions`, `[{label, icon, onPress}]`. The first is the main action. */
const ActionBar = ({ actions }) => (
  <View style={styles.bar}>
    {actions.map(({ label, icon: Icon, onPress }, index) => {
      const color = index === 0 ? colors.onAccent : colors.accent;
      return (
        <Touchable
          key={label}
          onPress={() => onPress()}
          style={[styles.tile, index === 0 && styles.mainTile]}
        >
          <Icon color={color} size={20} />
          <AppText variant="label" color={color} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: colors.accentTint,
  },
  mainTile: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
});

export default ActionBar;
