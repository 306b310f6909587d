import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import { useBroadcastSource } from '../../../services/api/broadcastsApi';
import { useIsFilled } from '../../../services/api/syncApi';
import BroadcastForm from './BroadcastForm';

/** `route.params` is `{jobId, broadcastId?}`. */
const BroadcastEditorScreen = ({ route }) => {
  const { data: source } = useBroadcastSource(route.params);
  // Until the first download ends, the job's photos or its existing broadcast may be missing.
  const isFilled = useIsFilled();
  return source && isFilled ? (
    <BroadcastForm source={source} />
  ) : (
    <MissingRecordScreen title="Broadcast" />
  );
};

export default BroadcastEditorScreen;
