import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useIsFilled } from '../../services/api/syncApi';
import EmptyState from './EmptyState';
import LoadState from './LoadState';
import Screen from './Screen';

/** Replaces a detail screen whose record is deleted or not downloaded yet. */
const MissingRecordScreen = ({ title }) => {
  const navigation = useNavigation();
  const isFilled = useIsFilled();
  return (
    <Screen title={title}>
      <LoadState isLoading={!isFilled}>
        <EmptyState
          icon={SearchX}
          title="No longer here"
          message="It was deleted or merged, perhaps on another device."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </LoadState>
    </Screen>
  );
};

export default MissingRecordScreen;
