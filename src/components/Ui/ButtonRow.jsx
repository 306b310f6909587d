import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays buttons out at equal widths, wrapping when each would be under `minWidth`. */
const ButtonRow = ({ minWidth = 110, children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map(child => (
      <View key={child.key} style={[styles.cell, { flexBasis: minWidth }]}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, alignSelf: 'stretch' },
  cell: { flexGrow: 1 },
});

export default ButtonRow;
