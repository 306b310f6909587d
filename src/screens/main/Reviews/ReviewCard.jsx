import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { formatInstant } from '../../../../functions/domain/dates';
import AppText from '../../../components/Ui/AppText';
import Badge from '../../../components/Ui/Badge';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import StarRating from '../../../components/Ui/StarRating';
import WrappingRow from '../../../components/Ui/WrappingRow';
import { useAccount } from '../../../context/AccountContext';
import { useSetReviewHidden } from '../../../services/api/reviewsApi';
import { showErrorToast, showToast } from '../../../utils/toast';

const ReviewCard = ({ review, title, onOpenJob }) => {
  const { timezone } = useAccount();
  const { mutateAsync, isPending, variables } = useSetReviewHidden();
  const { id, displayName, hidden } = review;
  const toggleLabel = hidden ? 'Unhide' : 'Hide';

  const toggleHidden = async () => {
    try {
      await mutateAsync({ reviewId: id, hidden: !hidden });
      showToast(hidden ? 'Back on your web page' : 'Taken off your web page');
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <Card title={title}>
      <View style={styles.heading}>
        <AppText variant="rowTitle">{displayName}</AppText>
        <WrappingRow>
          <StarRating rating={review.rating} />
          <AppText variant="secondary">
            {formatInstant(review.createdAt, timezone)}
          </AppText>
          {hidden && <Badge label="Hidden" />}
        </WrappingRow>
      </View>
      {review.text ? <AppText selectable>{review.text}</AppText> : null}
      <ButtonRow>
        {onOpenJob ? (
          <Button label="View job" variant="tinted" onPress={onOpenJob} />
        ) : null}
        <Button
          label={toggleLabel}
          aria-label={`${toggleLabel} the review by ${displayName}`}
          icon={hidden ? Eye : EyeOff}
          variant="tinted"
          // A list recycles this card for other reviews.
          isBusy={isPending && variables.reviewId === id}
          onPress={toggleHidden}
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({ heading: { gap: 4 } });

export default ReviewCard;
