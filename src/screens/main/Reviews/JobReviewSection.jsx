import {
  getReviewRequestId,
  shouldRequestReview,
} from '../../../../functions/domain/reviews';
import { useAccount } from '../../../context/AccountContext';
import { useLatestMessage } from '../../../services/api/messagesApi';
import { useJobReview } from '../../../services/api/reviewsApi';
import DeliveryStatus from '../Messages/DeliveryStatus';
import ReviewCard from './ReviewCard';

/** The job's review, or else the state of its review request. */
const JobReviewSection = ({ job }) => {
  const account = useAccount();
  const requestId = getReviewRequestId(job.id);
  const { data: review } = useJobReview(job.id);
  const message = useLatestMessage(requestId);

  if (review) {
    return <ReviewCard review={review} title="Review" />;
  }
  // The server cancels such a message when it becomes due.
  if (message?.status === 'queued' && !shouldRequestReview(account, job)) {
    return null;
  }
  return (
    <DeliveryStatus
      recordId={requestId}
      title="Review request"
      failureHint="To ask again, reopen the job and mark it complete."
    />
  );
};

export default JobReviewSection;
