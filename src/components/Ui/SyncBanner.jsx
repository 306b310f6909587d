import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../functions/domain/text';
import { useRetryUploads, useUploadCount } from '../../services/api/mediaApi';
import { useSyncStatus } from '../../services/api/syncApi';
import Banner from './Banner';

const SyncBanner = () => {
  const navigation = useNavigation();
  const route = useRoute();
  const { isOffline, isStorageFull, pendingCount, parkedCount } =
    useSyncStatus();
  const failedUploadCount = useUploadCount('failed');
  const retryUploads = useRetryUploads();

  if (parkedCount > 0 && route.name !== 'NeedsAttention') {
    return (
      <Banner
        tone="red"
        text={`Needs attention: ${formatCount(parkedCount, 'change')} didn't sync`}
        action={{
          label: 'Review',
          onPress: () => navigation.navigate('NeedsAttention'),
        }}
        style={styles.banner}
      />
    );
  }
  if (isStorageFull) {
    return (
      <Banner
        tone="red"
        text="Your phone's storage is full. Free up some space to keep syncing."
        style={styles.banner}
      />
    );
  }
  if (isOffline) {
    const detail =
      pendingCount > 0
        ? `${formatCount(pendingCount, 'change')} will sync when you're connected.`
        : 'Your work is saved on this phone.';
    return <Banner text={`Offline. ${detail}`} style={styles.banner} />;
  }
  if (failedUploadCount > 0) {
    return (
      <Banner
        tone="red"
        text={`${formatCount(failedUploadCount, 'photo')} didn't upload`}
        action={{ label: 'Retry', onPress: retryUploads }}
        style={styles.banner}
      />
    );
  }
  return null;
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: 12, marginTop: 8 },
});

export default SyncBanner;
