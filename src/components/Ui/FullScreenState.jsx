import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import LoadState from './LoadState';

/** A spinner or `error`, for when no navigator can be shown. */
const FullScreenState = ({ error, onRetry }) => (
  <View style={styles.container}>
    <LoadState isLoading error={error} onRetry={onRetry} />
  </View>
);

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
});

export default FullScreenState;
