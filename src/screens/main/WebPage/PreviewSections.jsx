import { StyleSheet, View } from 'react-native';
import { listMapAreas } from '../../../../functions/domain/broadcasts/grid';
import { listServiceTowns } from '../../../../functions/domain/pageMetadata';
import { listTrades } from '../../../../functions/domain/trades';
import AppText from '../../../components/Ui/AppText';
import AreaMap from '../../../components/Ui/AreaMap';
import Card from '../../../components/Ui/Card';
import StarRating from '../../../components/Ui/StarRating';
import { joinDetails } from '../../../utils/joinDetails';
import PostPreview from '../Broadcasts/PostPreview';

const SHOWN_RECORD_COUNT = 3;
const MAPPED_POST_COUNT = 50;

const joinDistinct = texts => joinDetails(...new Set(texts));

const TextSection = ({ title, text }) =>
  text ? (
    <Card title={title}>
      <AppText>{text}</AppText>
    </Card>
  ) : null;

/** The rest of the public page, in its order. As there, an empty section is left out. */
const PreviewSections = ({ page, content }) => {
  const { posts, reviews, qualifications } = content;
  const mappedPosts = posts.slice(0, MAPPED_POST_COUNT);
  const services = [
    ...listTrades(page.trades).map(trade => trade.label),
    ...posts.map(post => post.service),
  ];

  return (
    <>
      {posts.length > 0 && (
        <Card title="Recent work">
          <AreaMap
            areas={listMapAreas(mappedPosts)}
            label={joinDistinct(mappedPosts.map(post => post.areaLabel))}
          />
          {posts.slice(0, SHOWN_RECORD_COUNT).map(post => (
            <PostPreview key={post.id} jobId={post.jobId} post={post} />
          ))}
        </Card>
      )}
      {reviews.length > 0 && (
        <Card title="Reviews">
          {reviews.slice(0, SHOWN_RECORD_COUNT).map(review => (
            <View key={review.id} style={styles.review}>
              <StarRating rating={review.rating} />
              {review.text ? (
                <AppText numberOfLines={6}>{review.text}</AppText>
              ) : null}
              <AppText variant="secondary">{review.displayName}</AppText>
            </View>
          ))}
        </Card>
      )}
      <TextSection title="Services" text={joinDistinct(services)} />
      <TextSection title="About" text={page.about} />
      <TextSection
        title="Qualifications"
        text={qualifications.map(({ title }) => title).join('\n')}
      />
      <TextSection
        title="Service area"
        text={joinDistinct(listServiceTowns(page))}
      />
    </>
  );
};

const styles = StyleSheet.create({ review: { gap: 4 } });

export default PreviewSections;
