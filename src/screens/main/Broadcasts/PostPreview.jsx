import { StyleSheet, View } from 'react-native';
import { listChosenPhotos } from '../../../../functions/domain/broadcasts/photos';
import AppText from '../../../components/Ui/AppText';
import { useBroadcastSource } from '../../../services/api/broadcastsApi';
import { joinDetails } from '../../../utils/joinDetails';
import PostPhotos from './PostPhotos';

/** Shows all that is public of `post`: a broadcast, or the values of a new one. */
const PostPreview = ({ jobId, post }) => {
  const { data: source } = useBroadcastSource({ jobId });
  const details = joinDetails(post.service, post.areaLabel);
  return (
    <View style={styles.post}>
      <PostPhotos
        photos={listChosenPhotos(source?.photos ?? [], post.photoIds)}
      />
      <View>
        <AppText variant="rowTitle">{post.title}</AppText>
        {details ? <AppText variant="secondary">{details}</AppText> : null}
      </View>
      {post.body ? <AppText>{post.body}</AppText> : null}
    </View>
  );
};

const styles = StyleSheet.create({ post: { gap: 8 } });

export default PostPreview;
