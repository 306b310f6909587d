import { useNavigation } from '@react-navigation/native';
import { listChosenPhotos } from '../../../../functions/domain/broadcasts/photos';
import { formatInstant } from '../../../../functions/domain/dates';
import AppText from '../../../components/Ui/AppText';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Row from '../../../components/Ui/Row';
import WrappingRow from '../../../components/Ui/WrappingRow';
import { useAccount } from '../../../context/AccountContext';
import { useBroadcastSource } from '../../../services/api/broadcastsApi';
import { joinDetails } from '../../../utils/joinDetails';
import BroadcastBadge from './BroadcastBadge';
import PostThumbnail from './PostThumbnail';

const BroadcastRow = ({ broadcast, isCard = false }) => {
  const navigation = useNavigation();
  const { timezone } = useAccount();
  const params = { jobId: broadcast.jobId, broadcastId: broadcast.id };
  const { data: source } = useBroadcastSource(params);
  const photos = listChosenPhotos(source?.photos ?? [], broadcast.photoIds);

  return (
    <Row
      title={broadcast.title}
      leading={<PostThumbnail photos={photos} />}
      isCard={isCard}
      hasChevron
      onPress={() => navigation.navigate('BroadcastEditor', params)}
    >
      <WrappingRow>
        <BroadcastBadge broadcast={broadcast} />
        <PendingBadge record={broadcast} />
        <AppText variant="secondary" numberOfLines={1}>
          {joinDetails(
            broadcast.areaLabel,
            formatInstant(broadcast.createdAt, timezone),
          )}
        </AppText>
      </WrappingRow>
    </Row>
  );
};

export default BroadcastRow;
