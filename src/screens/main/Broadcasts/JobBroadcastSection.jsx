import Card from '../../../components/Ui/Card';
import { useBroadcastSource } from '../../../services/api/broadcastsApi';
import { useIsFilled } from '../../../services/api/syncApi';
import BroadcastOffer from './BroadcastOffer';
import BroadcastRow from './BroadcastRow';
import PostLinkButtons from './PostLinkButtons';

/** The job's published post, or the offer of one once the job is completed and has a photo. */
const JobBroadcastSection = ({ job }) => {
  const { data: source } = useBroadcastSource({ jobId: job.id });
  const isFilled = useIsFilled();
  if (!source || !isFilled) {
    return null;
  }
  const { page, photos, broadcast } = source;
  if (broadcast?.published) {
    return (
      <Card title={page.published ? 'On your web page' : 'Broadcast'}>
        <BroadcastRow broadcast={broadcast} />
        {page.published && (
          <PostLinkButtons page={page} broadcast={broadcast} />
        )}
      </Card>
    );
  }
  return job.status === 'completed' && photos.length > 0 ? (
    <BroadcastOffer source={source} />
  ) : null;
};

export default JobBroadcastSection;
