import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import {
  getApproximatePosition,
  listMapAreas,
} from '../../../../functions/domain/broadcasts/grid';
import { getBroadcastValues } from '../../../../functions/domain/broadcasts/prefill';
import { createBroadcastSchema } from '../../../../functions/domain/broadcasts/schema';
import FormScreen from '../../../components/Form/FormScreen';
import TextField from '../../../components/Form/TextField';
import AreaMap from '../../../components/Ui/AreaMap';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import { useForm } from '../../../hooks/useForm';
import {
  usePublishBroadcast,
  useSaveBroadcastDraft,
} from '../../../services/api/broadcastsApi';
import { showToast } from '../../../utils/toast';
import ServiceField from '../Jobs/ServiceField';
import BroadcastBadge from './BroadcastBadge';
import BroadcastPhotosField from './BroadcastPhotosField';
import BroadcastRemovalButton from './BroadcastRemovalButton';
import PostLinkButtons from './PostLinkButtons';
import { describeHiddenPage, describePublishResult } from './publishText';

/** `source` is the data of `useBroadcastSource`. */
const BroadcastForm = ({ source }) => {
  const { page, job, contact, photos, broadcast } = source;
  const navigation = useNavigation();
  const saveDraft = useSaveBroadcastDraft(source);
  const publishBroadcast = usePublishBroadcast(source);
  const shouldPublishRef = useRef(false);
  const isPublished = Boolean(broadcast?.published);

  const form = useForm({
    draftKey: `broadcast:${job.id}`,
    initialValues: useMemo(() => getBroadcastValues(source), [source]),
    schema: useMemo(() => createBroadcastSchema(job, contact), [job, contact]),
    onSubmit: async values => {
      if (shouldPublishRef.current) {
        await publishBroadcast.mutateAsync(values);
        showToast(describePublishResult(source));
      } else {
        await saveDraft.mutateAsync(values);
        showToast('Draft saved');
      }
      // Uploads can be slow, and the Pro may have left the screen meanwhile.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  const submitForm = ({ shouldPublish }) => {
    shouldPublishRef.current = shouldPublish;
    form.submitForm();
  };

  return (
    <FormScreen
      form={form}
      title={broadcast ? 'Broadcast' : 'New broadcast'}
      headerAction={broadcast && <BroadcastBadge broadcast={broadcast} />}
      buttons={
        <ButtonRow>
          {!isPublished && (
            <Button
              label="Save draft"
              variant="outline"
              disabled={form.isSubmitting}
              onPress={() => submitForm({ shouldPublish: false })}
            />
          )}
          <Button
            label={isPublished ? 'Update post' : 'Publish'}
            disabled={form.isSubmitting}
            isBusy={publishBroadcast.isPending}
            onPress={() => submitForm({ shouldPublish: true })}
          />
        </ButtonRow>
      }
    >
      {!page.published && (
        <Banner tone="blue" text={describeHiddenPage(page)} />
      )}
      <Card>
        <BroadcastPhotosField form={form} job={job} photos={photos} />
      </Card>
      <Card>
        <TextField form={form} name="title" label="Title" isRequired />
        <TextField
          form={form}
          name="body"
          label="Description"
          kind="multiline"
          hint="What was wrong, and what you did. Leave out the customer's name and street."
        />
        <ServiceField form={form} />
      </Card>
      <Card>
        <TextField
          form={form}
          name="areaLabel"
          label="Area"
          kind="name"
          hint="The town or neighborhood."
        />
        {job.lat !== null && (
          <AreaMap
            areas={listMapAreas([getApproximatePosition(job)])}
            label={`${form.values.areaLabel || 'The area'}, to within about 1 km`}
          />
        )}
      </Card>
      {isPublished && page.published && (
        <PostLinkButtons page={page} broadcast={broadcast} />
      )}
      {broadcast && (
        <BroadcastRemovalButton
          broadcast={broadcast}
          onDelete={form.discardDraft}
        />
      )}
    </FormScreen>
  );
};

export default BroadcastForm;
