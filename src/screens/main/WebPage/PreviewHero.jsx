import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { MEDIA_VARIANTS } from '../../../../functions/domain/media';
import { buildHeadline } from '../../../../functions/domain/pageMetadata';
import { formatPhone } from '../../../../functions/domain/phones';
import { QUALIFICATION_TYPE_LABELS } from '../../../../functions/domain/qualifications';
import { formatAverageRating } from '../../../../functions/domain/reviews';
import { formatCount } from '../../../../functions/domain/text';
import AppText from '../../../components/Ui/AppText';
import Badge from '../../../components/Ui/Badge';
import Button from '../../../components/Ui/Button';
import Card from '../../../components/Ui/Card';
import MediaImage from '../../../components/Ui/MediaImage';
import StarRating from '../../../components/Ui/StarRating';
import WrappingRow from '../../../components/Ui/WrappingRow';
import { useAccount } from '../../../context/AccountContext';
import { useReviewSummary } from '../../../services/api/reviewsApi';
import { joinDetails } from '../../../utils/joinDetails';
import { showToast } from '../../../utils/toast';
import PageMasthead from './PageMasthead';

const RatingLine = () => {
  const { data: summary } = useReviewSummary();
  if (summary.visibleCount === 0) {
    return null;
  }
  const average = formatAverageRating(summary);
  return (
    <WrappingRow>
      <StarRating rating={Number(average)} />
      <AppText variant="label">
        {joinDetails(
          average,
          formatCount(summary.visibleCount, 'review'),
          summary.hiddenCount > 0 && `${summary.hiddenCount} hidden`,
        )}
      </AppText>
    </WrappingRow>
  );
};

/** The first screen of the public page. */
const PreviewHero = ({ page, content }) => {
  const { businessName } = useAccount();
  const verifiedTypes = [
    ...new Set(content.qualifications.map(({ type }) => type)),
  ];

  return (
    <Card style={styles.card}>
      <View>
        <PageMasthead page={page} />
        {page.coverKey ? (
          <MediaImage
            mediaKey={page.coverKey}
            label="Cover"
            isFullSize
            style={styles.cover}
          />
        ) : null}
      </View>
      <AppText variant="heading">{buildHeadline(page) || businessName}</AppText>
      <RatingLine />
      {verifiedTypes.length > 0 && (
        <WrappingRow>
          {verifiedTypes.map(type => (
            <Badge
              key={type}
              label={`${QUALIFICATION_TYPE_LABELS[type]} verified`}
              tone="green"
            />
          ))}
        </WrappingRow>
      )}
      {page.phone ? (
        <Button
          label={`Call ${formatPhone(page.phone)}`}
          icon={Phone}
          onPress={() => showToast('On your page, this calls you')}
        />
      ) : null}
      <Button
        label="Request a quote"
        variant={page.phone ? 'outline' : 'primary'}
        onPress={() => showToast('On your page, this sends you a new lead')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  cover: { aspectRatio: MEDIA_VARIANTS.cover.aspectRatio },
});

export default PreviewHero;
