import Wrench from 'lucide-react-native/icons/wrench';
import { formatInstant } from '../../../../functions/domain/dates';
import { formatCount } from '../../../../functions/domain/text';
import PagedList from '../../../components/Ui/PagedList';
import Row from '../../../components/Ui/Row';
import Screen from '../../../components/Ui/Screen';
import {
  useBroadcastSource,
  useCompletedJobPages,
} from '../../../services/api/broadcastsApi';
import { useAccount } from '../../../context/AccountContext';
import { joinDetails } from '../../../utils/joinDetails';
import BroadcastBadge from './BroadcastBadge';
import PostThumbnail from './PostThumbnail';

const CompletedJobRow = ({ job, onPress }) => {
  const { timezone } = useAccount();
  const { data: source } = useBroadcastSource({ jobId: job.id });
  const { contact, broadcast, photos = [] } = source ?? {};
  return (
    <Row
      isCard
      title={job.title}
      subtitle={joinDetails(
        contact?.name,
        formatInstant(job.completedAt, timezone),
        formatCount(photos.length, 'photo'),
      )}
      leading={<PostThumbnail photos={photos} />}
      trailing={broadcast && <BroadcastBadge broadcast={broadcast} />}
      onPress={onPress}
    />
  );
};

const NewBroadcastScreen = ({ navigation }) => {
  const list = useCompletedJobPages();
  return (
    <Screen
      title="New broadcast"
      subtitle="Choose a completed job"
      isScrollable={false}
    >
      <PagedList
        list={list}
        renderRow={job => (
          <CompletedJobRow
            job={job}
            onPress={() =>
              navigation.replace('BroadcastEditor', { jobId: job.id })
            }
          />
        )}
        empty={{
          icon: Wrench,
          title: 'No completed jobs yet',
          message:
            "Mark a job complete, or add one that you're proud of from before.",
          action: {
            label: 'Add a past job',
            onPress: () => navigation.navigate('JobForm', { isPast: true }),
          },
        }}
      />
    </Screen>
  );
};

export default NewBroadcastScreen;
