import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useRef, useState } from 'react';
import {
  isBookingRequest,
  isOpenJob,
} from '../../../../functions/domain/jobs/status';
import IconButton from '../../../components/Ui/IconButton';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import Panel from '../../../components/Ui/Panel';
import Screen from '../../../components/Ui/Screen';
import { useJob } from '../../../services/api/jobsApi';
import BookingActions from '../Bookings/BookingActions';
import BookingDetailsCard from '../Bookings/BookingDetailsCard';
import JobBroadcastSection from '../Broadcasts/JobBroadcastSection';
import ContactRow from '../Contacts/ContactRow';
import JobBillingSection from '../Invoices/JobBillingSection';
import DeliveryStatus from '../Messages/DeliveryStatus';
import LatestNotes from '../Notes/LatestNotes';
import PinnedNotes from '../Notes/PinnedNotes';
import JobPhotosSection from '../Photos/JobPhotosSection';
import JobReviewSection from '../Reviews/JobReviewSection';
import CancelJobButton from './CancelJobButton';
import JobActions from './JobActions';
import JobLocationCard from './JobLocationCard';
import JobSummaryCard from './JobSummaryCard';

const JobDetailScreen = ({ navigation, route }) => {
  const { data: job } = useJob(route.params.jobId);
  const scrollRef = useRef(null);
  const [openingStatus] = useState(job?.status);

  // The new status, and the offer to post a completed job, are at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [job?.status]);

  if (!job) {
    return <MissingRecordScreen title="Job" />;
  }
  const isRequest = isBookingRequest(job);
  const isCompleted = job.status === 'completed';
  // On a small phone, Publish fits on screen only above the summary.
  const isJustCompleted = isCompleted && openingStatus !== 'completed';
  const openForm = () => navigation.navigate('JobForm', { jobId: job.id });

  return (
    <Screen
      title="Job"
      scrollRef={scrollRef}
      headerAction={
        <IconButton
          label="Edit job"
          icon={Pencil}
          variant="outline"
          onPress={openForm}
        />
      }
      footer={
        isRequest ? <BookingActions job={job} /> : <JobActions job={job} />
      }
    >
      {isJustCompleted && <JobBroadcastSection job={job} />}
      <JobSummaryCard job={job} onSchedule={openForm} />
      {isCompleted && <JobBillingSection job={job} />}
      {!isJustCompleted && <JobBroadcastSection job={job} />}
      <Panel>
        <ContactRow contactId={job.contactId} />
      </Panel>
      <PinnedNotes contactId={job.contactId} />
      <LatestNotes job={job} />
      <BookingDetailsCard job={job} />
      <DeliveryStatus recordId={job.id} />
      <JobLocationCard job={job} />
      <JobPhotosSection job={job} />
      {!isCompleted && <JobBillingSection job={job} />}
      <JobReviewSection job={job} />
      {isOpenJob(job) && !isRequest && <CancelJobButton job={job} />}
    </Screen>
  );
};

export default JobDetailScreen;
