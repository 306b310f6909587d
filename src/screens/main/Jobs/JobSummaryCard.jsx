import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { isOpenJob } from '../../../../functions/domain/jobs/status';
import AppText from '../../../components/Ui/AppText';
import Badge from '../../../components/Ui/Badge';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import PendingBadge from '../../../components/Ui/PendingBadge';
import WrappingRow from '../../../components/Ui/WrappingRow';
import NoteSheet from '../Notes/NoteSheet';
import JobStatusBadge from './JobStatusBadge';
import OverlapWarning from './OverlapWarning';
import { useJobTimeText } from './useJobTimeText';

const JobSummaryCard = ({ job, onSchedule }) => {
  const timeText = useJobTimeText(job);
  const [isAddingNote, setIsAddingNote] = useState(false);
  const isOpen = isOpenJob(job);
  const hasDate = job.start !== null;

  return (
    <Card>
      <AppText selectable variant="title">
        {job.title}
      </AppText>
      <WrappingRow>
        <JobStatusBadge job={job} />
        {job.source === 'web_booking' && (
          <Badge label="Booked online" tone="blue" />
        )}
        <PendingBadge record={job} />
        {job.service ? (
          <AppText variant="secondary">{job.service}</AppText>
        ) : null}
      </WrappingRow>
      <AppText variant="rowTitle">{timeText}</AppText>
      {isOpen && hasDate && (
        <OverlapWarning jobId={job.id} start={job.start} end={job.end} />
      )}
      <ButtonRow>
        {isOpen && (
          <Button
            label={hasDate ? 'Move' : 'Schedule'}
            icon={CalendarClock}
            variant="tinted"
            onPress={onSchedule}
          />
        )}
        <Button
          label="Add note"
          icon={StickyNote}
          variant="tinted"
          onPress={() => setIsAddingNote(true)}
        />
      </ButtonRow>
      {isAddingNote && (
        <NoteSheet
          contactId={job.contactId}
          onClose={() => setIsAddingNote(false)}
        />
      )}
    </Card>
  );
};

export default JobSummaryCard;
