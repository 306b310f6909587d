import {
  availabilitySchema,
  convertRowsToValues,
} from '../../../../functions/domain/availability';
import { DAYS_PER_WEEK } from '../../../../functions/domain/dates';
import FormScreen from '../../../components/Form/FormScreen';
import TextField from '../../../components/Form/TextField';
import Banner from '../../../components/Ui/Banner';
import Card from '../../../components/Ui/Card';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import { useAccount } from '../../../context/AccountContext';
import { useForm } from '../../../hooks/useForm';
import {
  useAvailability,
  useSaveAvailability,
} from '../../../services/api/availabilityApi';
import { showToast } from '../../../utils/toast';
import { formatTimezone } from '../Settings/timezones';
import WeeklyHoursPanel from './WeeklyHoursPanel';

const AvailabilityForm = ({ navigation, rows }) => {
  const { timezone } = useAccount();
  const saveAvailability = useSaveAvailability();
  const form = useForm({
    draftKey: 'availability',
    initialValues: convertRowsToValues(rows),
    schema: availabilitySchema,
    onSubmit: async (values, baseValues) => {
      await saveAvailability.mutateAsync({ values, baseValues });
      navigation.goBack();
      showToast('Availability saved');
    },
  });

  return (
    <FormScreen
      form={form}
      title="Availability"
      subtitle={`Time zone: ${formatTimezone(timezone)}`}
    >
      <Banner
        tone="blue"
        text="Your published web page shows these hours, and customers can ask for any free slot in them."
      />
      <WeeklyHoursPanel form={form} />
      <Card title="Booking slots">
        <TextField
          form={form}
          name="slotMin"
          label="Slot length"
          kind="integer"
          hint="Minutes that one booking takes, from 30 to 240."
        />
        <TextField
          form={form}
          name="bufferMin"
          label="Buffer"
          kind="integer"
          hint="Minutes kept free before and after each job, for driving."
        />
      </Card>
    </FormScreen>
  );
};

const AvailabilityScreen = ({ navigation }) => {
  const { data: rows } = useAvailability();
  return rows.length === DAYS_PER_WEEK ? (
    <AvailabilityForm navigation={navigation} rows={rows} />
  ) : (
    <MissingRecordScreen title="Availability" />
  );
};

export default AvailabilityScreen;
