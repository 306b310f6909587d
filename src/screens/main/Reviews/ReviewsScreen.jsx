import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { formatAverageRating } from '../../../../functions/domain/reviews';
import { formatCount } from '../../../../functions/domain/text';
import AppText from '../../../components/Ui/AppText';
import Card from '../../../components/Ui/Card';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';
import StarRating from '../../../components/Ui/StarRating';
import WrappingRow from '../../../components/Ui/WrappingRow';
import { useAccount } from '../../../context/AccountContext';
import { useJob } from '../../../services/api/jobsApi';
import {
  useReviewPages,
  useReviewSummary,
} from '../../../services/api/reviewsApi';
import { useIsFilled } from '../../../services/api/syncApi';
import ReviewCard from './ReviewCard';

const SummaryCard = () => {
  const { data: summary } = useReviewSummary();
  const { visibleCount, hiddenCount } = summary;
  return (
    <Card>
      {visibleCount > 0 && (
        <WrappingRow>
          <AppText variant="heading">{formatAverageRating(summary)}</AppText>
          <StarRating rating={Number(formatAverageRating(summary))} size={20} />
          <AppText variant="label">
            {formatCount(visibleCount, 'review')}
          </AppText>
        </WrappingRow>
      )}
      <AppText variant="secondary">
        {hiddenCount > 0
          ? `Your web page says that you have hidden ${formatCount(hiddenCount, 'review')}. Hidden reviews aren't in your average.`
          : "You can hide a review from your web page, but you can't edit it. The page says how many you have hidden."}
      </AppText>
    </Card>
  );
};

const ReviewRow = ({ review }) => {
  const navigation = useNavigation();
  const { data: job } = useJob(review.jobId);
  const openJob = () => navigation.navigate('JobDetail', { jobId: job.id });
  return <ReviewCard review={review} onOpenJob={job && openJob} />;
};

const renderReview = review => <ReviewRow review={review} />;

const ReviewsScreen = ({ navigation }) => {
  const { autoReviewRequest } = useAccount();
  const isFilled = useIsFilled();
  const list = useReviewPages();
  const nextStep = autoReviewRequest
    ? {
        message:
          'Mark a job complete, and we ask the customer for a review two hours later.',
        action: {
          label: 'Open calendar',
          onPress: () => navigation.popTo('Tabs', { screen: 'Calendar' }),
        },
      }
    : {
        message: 'Turn on review requests, and we ask after each finished job.',
        action: {
          label: 'Open Settings',
          onPress: () => navigation.navigate('Settings'),
        },
      };

  return (
    <Screen title="Reviews" isScrollable={false}>
      <PagedList
        list={list}
        header={isFilled && list.rows.length > 0 && <SummaryCard />}
        renderRow={renderReview}
        empty={{ icon: Star, title: 'No reviews yet', ...nextStep }}
      />
    </Screen>
  );
};

export default ReviewsScreen;
