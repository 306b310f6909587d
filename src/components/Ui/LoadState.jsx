import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getUserMessage } from '../../../functions/domain/errors';
import { colors } from '../../theme';
import EmptyState from './EmptyState';

/** Shows a spinner, or `error` with a retry button, or else `children`. */
const LoadState = ({ isLoading, error, onRetry, children }) => {
  if (error) {
    return (
      <EmptyState
        icon={CircleAlert}
        title="This didn't load"
        message={getUserMessage(error)}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return children;
};

const styles = StyleSheet.create({ spinner: { padding: 40 } });

export default LoadState;
