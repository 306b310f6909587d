import { useMemo } from 'react';
import {
  convertTimeToRange,
  moveStart,
} from '../../../../functions/domain/jobs/form';
import DateTimeField from '../../../components/Form/DateTimeField';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import { useAccount } from '../../../context/AccountContext';
import OverlapWarning from './OverlapWarning';

const JobTimeFields = ({ form, jobId, isOptional, warnsOfOverlap }) => {
  const { timezone } = useAccount();
  const { time } = form.values;
  const hasDate = time.startDate !== null;
  const range = useMemo(
    () => convertTimeToRange(time, timezone),
    [time, timezone],
  );
  const changeStart = change =>
    form.setFieldValue('time', moveStart(time, change));
  const startDateField = (
    <DateTimeField
      form={form}
      name="time.startDate"
      label="Start date"
      placeholder="Needs scheduling"
      onChange={startDate => changeStart({ startDate })}
    />
  );

  return (
    <Card title="When">
      {hasDate ? (
        <>
          <ButtonRow>
            {startDateField}
            <DateTimeField
              form={form}
              name="time.startMin"
              label="Start time"
              mode="time"
              onChange={startMin => changeStart({ startMin })}
            />
          </ButtonRow>
          <ButtonRow>
            <DateTimeField form={form} name="time.endDate" label="End date" />
            <DateTimeField
              form={form}
              name="time.endMin"
              label="End time"
              mode="time"
            />
          </ButtonRow>
          {warnsOfOverlap && <OverlapWarning jobId={jobId} {...range} />}
          {isOptional && (
            <Button
              label="Schedule later"
              variant="tinted"
              onPress={() => changeStart({ startDate: null })}
            />
          )}
        </>
      ) : (
        startDateField
      )}
    </Card>
  );
};

export default JobTimeFields;
