import Trash2 from 'lucide-react-native/icons/trash-2';
import {
  QUALIFICATION_TYPE_LABELS,
  getQualificationDetails,
  qualificationSchema,
} from '../../../../functions/domain/qualifications';
import ChoiceField from '../../../components/Form/ChoiceField';
import DateTimeField from '../../../components/Form/DateTimeField';
import FormScreen from '../../../components/Form/FormScreen';
import TextField from '../../../components/Form/TextField';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import Banner from '../../../components/Ui/Banner';
import Card from '../../../components/Ui/Card';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import { useForm } from '../../../hooks/useForm';
import { useToday } from '../../../hooks/useToday';
import {
  useDeleteQualification,
  useQualification,
  useSaveQualification,
} from '../../../services/api/qualificationsApi';
import PhotoField from '../Photos/PhotoField';
import { describeQualificationStatus } from './describeQualificationStatus';

const TYPE_OPTIONS = Object.entries(QUALIFICATION_TYPE_LABELS).map(
  ([value, label]) => ({ value, label }),
);

const DeleteButton = ({ qualification, onDeleted }) => {
  const deleteQualification = useDeleteQualification(qualification);
  return (
    <ConfirmButton
      label="Delete qualification"
      icon={Trash2}
      variant="dangerTinted"
      title="Delete this qualification?"
      message="Its document is deleted too, and it won't show on your web page."
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => deleteQualification().then(onDeleted)}
    />
  );
};

const QualificationForm = ({ qualification, onDone }) => {
  const today = useToday();
  const saveQualification = useSaveQualification(qualification);
  const form = useForm({
    draftKey: `qualification:${qualification?.id ?? 'new'}`,
    initialValues: getQualificationDetails(
      qualification ?? qualificationSchema.getDefault(),
    ),
    schema: qualificationSchema,
    onSubmit: async (values, baseValues) => {
      await saveQualification(values, baseValues);
      onDone();
    },
  });
  const status =
    qualification && describeQualificationStatus(qualification, today);

  return (
    <FormScreen
      form={form}
      title={qualification ? 'Qualification' : 'New qualification'}
    >
      {status && <Banner tone={status.tone} text={status.notice} />}
      <Card>
        <ChoiceField
          form={form}
          name="type"
          label="Type"
          options={TYPE_OPTIONS}
        />
        <TextField
          form={form}
          name="title"
          label="Title"
          hint="Shown on your web page, like “Master Plumber”."
          isRequired
        />
        <DateTimeField
          form={form}
          name="expiresOn"
          label="Expires on"
          placeholder="Doesn't expire"
          isClearable
        />
      </Card>
      <Card>
        <PhotoField
          form={form}
          name="documentKey"
          label="Document photo"
          purpose="qualification"
          hint="Only you and Curbcard support see this. Check that the name, number and dates can be read."
          isRequired
        />
      </Card>
      {qualification && (
        <DeleteButton qualification={qualification} onDeleted={onDone} />
      )}
    </FormScreen>
  );
};

const QualificationFormScreen = ({ navigation, route }) => {
  const qualificationId = route.params?.qualificationId ?? null;
  const { data: qualification } = useQualification(qualificationId);
  return qualificationId && !qualification ? (
    <MissingRecordScreen title="Qualification" />
  ) : (
    <QualificationForm
      qualification={qualification}
      onDone={() => navigation.goBack()}
    />
  );
};

export default QualificationFormScreen;
