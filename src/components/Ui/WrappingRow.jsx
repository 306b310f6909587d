import { StyleSheet, View } from 'react-native';

/** Text and badges on one line, wrapping when they don't fit. */
const WrappingRow = ({ children }) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
});

export default WrappingRow;
