import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { getBroadcastValues } from '../../../../functions/domain/broadcasts/prefill';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import { usePublishBroadcast } from '../../../services/api/broadcastsApi';
import { showErrorToast, showToast } from '../../../utils/toast';
import PostPreview from './PostPreview';
import { describeHiddenPage, describePublishResult } from './publishText';

/** The job's draft, or a prefilled post, ready to publish with one tap. */
const BroadcastOffer = ({ source }) => {
  const { page, job } = source;
  const navigation = useNavigation();
  const publishBroadcast = usePublishBroadcast(source);
  const values = useMemo(() => getBroadcastValues(source), [source]);

  const handlePublish = () =>
    publishBroadcast
      .mutateAsync(values)
      .then(() => showToast(describePublishResult(source)), showErrorToast);

  return (
    <Card title="Put this job on your web page">
      <PostPreview jobId={job.id} post={values} />
      {!page.published && (
        <Banner tone="blue" text={describeHiddenPage(page)} />
      )}
      <ButtonRow>
        <Button
          label="Edit post"
          variant="outline"
          disabled={publishBroadcast.isPending}
          onPress={() =>
            navigation.navigate('BroadcastEditor', { jobId: job.id })
          }
        />
        <Button
          label="Publish"
          isBusy={publishBroadcast.isPending}
          onPress={handlePublish}
        />
      </ButtonRow>
    </Card>
  );
};

export default BroadcastOffer;
