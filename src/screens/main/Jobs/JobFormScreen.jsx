import { useEffect, useMemo, useRef } from 'react';
import { suggestTitle } from '../../../../functions/domain/contacts/capture';
import { addDays } from '../../../../functions/domain/dates';
import {
  EMPTY_LOCATION,
  buildDefaultTime,
  convertJobToValues,
  createJobSchema,
  getLocation,
  isTypedLocation,
} from '../../../../functions/domain/jobs/form';
import {
  isBookingRequest,
  isOpenJob,
} from '../../../../functions/domain/jobs/status';
import FormScreen from '../../../components/Form/FormScreen';
import TextField from '../../../components/Form/TextField';
import Card from '../../../components/Ui/Card';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import { useAccount } from '../../../context/AccountContext';
import { useForm } from '../../../hooks/useForm';
import { useToday } from '../../../hooks/useToday';
import { useContact } from '../../../services/api/contactsApi';
import {
  useCreateJob,
  useJob,
  useSuggestedTime,
  useUpdateJob,
} from '../../../services/api/jobsApi';
import { showToast } from '../../../utils/toast';
import ContactPickerField from '../Contacts/ContactPickerField';
import JobLocationFields from './JobLocationFields';
import JobTimeFields from './JobTimeFields';
import ServiceField from './ServiceField';

const useJobSchema = isPast => {
  const { timezone } = useAccount();
  return useMemo(
    () => createJobSchema({ timezone, isPast }),
    [timezone, isPast],
  );
};

/** Fills in the address of a newly chosen `contact`, unless the Pro has typed one. */
const useContactAddress = ({ setFieldValue }, contact) => {
  const previousContactRef = useRef(contact);
  useEffect(() => {
    const previousContact = previousContactRef.current;
    previousContactRef.current = contact;
    if (!contact || contact.id === previousContact?.id) {
      return;
    }
    setFieldValue('location', location =>
      isTypedLocation(location, previousContact)
        ? location
        : getLocation(contact),
    );
  }, [contact, setFieldValue]);
};

const WorkFields = ({ form }) => (
  <>
    <TextField
      form={form}
      name="title"
      label="Title"
      placeholder="What is the work?"
      isRequired
    />
    <ServiceField form={form} />
  </>
);

const NewJobForm = ({
  navigation,
  contactId = null,
  date,
  isPast = false,
  repeatJobId,
}) => {
  const today = useToday();
  const createJob = useCreateJob();
  const { data: repeatedJob } = useJob(repeatJobId);
  const { data: initialContact } = useContact(contactId);
  const { data: suggestedTime } = useSuggestedTime(date ?? today);
  const form = useForm({
    draftKey: `job:${isPast ? 'past' : 'new'}:${repeatJobId ?? contactId}`,
    initialValues: {
      contactId: repeatedJob?.contactId ?? contactId,
      title: repeatedJob?.title ?? (isPast ? '' : suggestTitle(initialContact)),
      service: repeatedJob?.service ?? '',
      location: getLocation(repeatedJob ?? initialContact ?? EMPTY_LOCATION),
      time: isPast
        ? buildDefaultTime(date ?? addDays(today, -1))
        : suggestedTime,
    },
    schema: useJobSchema(isPast),
    onSubmit: async values => {
      const jobId = await createJob.mutateAsync({ values, isPast });
      if (repeatJobId) {
        navigation.replace('JobDetail', { jobId });
      } else {
        navigation.goBack();
      }
      showToast('Job saved');
    },
  });
  const { data: contact } = useContact(form.values.contactId);
  useContactAddress(form, contact);

  return (
    <FormScreen
      form={form}
      title={isPast ? 'Log a past job' : 'New job'}
      subtitle={isPast ? 'Nothing is sent to the customer' : undefined}
    >
      <Card>
        <ContactPickerField
          form={form}
          name="contactId"
          label="Customer"
          isFixed={Boolean(repeatJobId ?? contactId)}
        />
        <WorkFields form={form} />
      </Card>
      <JobTimeFields
        form={form}
        isOptional={!isPast}
        warnsOfOverlap={!isPast}
      />
      <JobLocationFields form={form} contact={contact} />
    </FormScreen>
  );
};

const EditJobForm = ({ navigation, job }) => {
  const { timezone } = useAccount();
  const updateJob = useUpdateJob(job);
  const { data: contact } = useContact(job.contactId);
  const form = useForm({
    draftKey: `job:${job.id}`,
    initialValues: useMemo(
      () => convertJobToValues(job, timezone),
      [job, timezone],
    ),
    schema: useJobSchema(false),
    onSubmit: async (values, baseValues) => {
      await updateJob.mutateAsync({ values, baseValues });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title="Edit job" subtitle={contact?.name}>
      <JobTimeFields
        form={form}
        jobId={job.id}
        isOptional={
          job.start === null || (isOpenJob(job) && !isBookingRequest(job))
        }
        warnsOfOverlap={isOpenJob(job)}
      />
      <Card title="What">
        <WorkFields form={form} />
      </Card>
      <JobLocationFields form={form} contact={contact} />
    </FormScreen>
  );
};

const JobFormScreen = ({ navigation, route: { params = {} } }) => {
  const { data: job } = useJob(params.jobId);
  if (!params.jobId) {
    return <NewJobForm navigation={navigation} {...params} />;
  }
  return job ? (
    <EditJobForm navigation={navigation} job={job} />
  ) : (
    <MissingRecordScreen title="Edit job" />
  );
};

export default JobFormScreen;
