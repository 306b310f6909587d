import Calendar from 'lucide-react-native/icons/calendar';
import { memo, useState } from 'react';
import PickerBox from '../../../components/Form/PickerBox';
import Sheet from '../../../components/Modal/Sheet';
import AppText from '../../../components/Ui/AppText';
import Banner from '../../../components/Ui/Banner';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import Chips from '../../../components/Ui/Chips';
import {
  useRecordStageEvent,
  useSetFollowUp,
  useSetStage,
  useUndoStage,
} from '../../../services/api/contactsApi';
import { showErrorToast, showToast } from '../../../utils/toast';
import FollowUpChoices, { formatFollowUp } from './FollowUpChoices';
import { STAGE_BADGES, STAGE_OPTIONS } from './stageDisplay';
import { useCallBackReason } from './useCallBackReason';

/** What the contact needs, their stage and their follow-up. */
const LeadCard = ({ contact }) => {
  const [openSheet, setOpenSheet] = useState(null);
  const { mutateAsync: recordStageEvent } = useRecordStageEvent();
  const { mutateAsync: setStage } = useSetStage();
  const { mutateAsync: setFollowUp } = useSetFollowUp();
  const { mutateAsync: undoStage } = useUndoStage();
  const getReason = useCallBackReason();
  const reason = getReason(contact);
  const closeSheet = () => setOpenSheet(null);

  const reportSave = async (savePromise, successText) => {
    try {
      await savePromise;
      showToast(successText, {
        label: 'Undo',
        onPress: () => undoStage(contact).catch(showErrorToast),
      });
    } catch (error) {
      showErrorToast(error);
    }
    closeSheet();
  };
  const handleDone = () =>
    reportSave(
      recordStageEvent({ contact, event: 'contacted' }),
      'Taken off Call back',
    );
  const handleStage = stage =>
    reportSave(
      setStage({ contact, stage }),
      `Marked ${STAGE_BADGES[stage].label}`,
    );
  const handleFollowUp = followUpOn =>
    reportSave(
      setFollowUp({ contact, followUpOn }),
      followUpOn ? 'Follow-up set' : 'Follow-up removed',
    );

  return (
    <Card>
      {reason && (
        <Banner
          text={reason}
          action={{ label: 'Mark done', onPress: handleDone }}
        />
      )}
      {contact.need ? (
        <AppText selectable variant="label">
          {contact.need}
        </AppText>
      ) : null}
      <ButtonRow minWidth={125}>
        <PickerBox
          label="Stage"
          text={STAGE_BADGES[contact.stage]?.label}
          placeholder="None"
          onPress={() => setOpenSheet('stage')}
        />
        <PickerBox
          label="Follow-up"
          icon={Calendar}
          text={contact.followUpOn && formatFollowUp(contact.followUpOn)}
          placeholder="None"
          onPress={() => setOpenSheet('followUp')}
        />
      </ButtonRow>
      {openSheet === 'stage' && (
        <Sheet title="Stage" onClose={closeSheet}>
          <AppText variant="secondary">
            The stage also moves on its own when you call, quote or win the job.
          </AppText>
          <Chips
            label="Stage"
            options={STAGE_OPTIONS}
            value={contact.stage}
            onSelect={handleStage}
          />
        </Sheet>
      )}
      {openSheet === 'followUp' && (
        <Sheet title="Follow-up" onClose={closeSheet}>
          <AppText variant="secondary">
            They'll show under Call back on that day.
          </AppText>
          <FollowUpChoices
            value={contact.followUpOn}
            onChange={handleFollowUp}
          />
        </Sheet>
      )}
    </Card>
  );
};

export default memo(LeadCard);
