import Award from 'lucide-react-native/icons/award';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { formatDate } from '../../../../functions/domain/dates';
import { QUALIFICATION_TYPE_LABELS } from '../../../../functions/domain/qualifications';
import AppText from '../../../components/Ui/AppText';
import Avatar from '../../../components/Ui/Avatar';
import Badge from '../../../components/Ui/Badge';
import IconButton from '../../../components/Ui/IconButton';
import PagedList from '../../../components/Ui/PagedList';
import Row from '../../../components/Ui/Row';
import Screen from '../../../components/Ui/Screen';
import { useToday } from '../../../hooks/useToday';
import { useQualificationPages } from '../../../services/api/qualificationsApi';
import { joinDetails } from '../../../utils/joinDetails';
import UploadNotice from '../Photos/UploadNotice';
import { describeQualificationStatus } from './describeQualificationStatus';

const TYPE_ICONS = {
  license: IdCard,
  insurance: ShieldCheck,
  certification: Award,
};

const QualificationRow = ({ qualification, today, onPress }) => {
  const { type, title, expiresOn } = qualification;
  const { label, tone } = describeQualificationStatus(qualification, today);
  return (
    <Row
      isCard
      leading={<Avatar icon={TYPE_ICONS[type]} />}
      title={title}
      subtitle={joinDetails(
        QUALIFICATION_TYPE_LABELS[type],
        expiresOn && `Until ${formatDate(expiresOn)}`,
      )}
      trailing={<Badge label={label} tone={tone} />}
      onPress={onPress}
    />
  );
};

const QualificationsScreen = ({ navigation }) => {
  const list = useQualificationPages();
  const today = useToday();
  const openForm = qualificationId =>
    navigation.navigate('QualificationForm', { qualificationId });

  return (
    <Screen
      title="Qualifications"
      isScrollable={false}
      headerAction={
        <IconButton
          label="Add qualification"
          icon={Plus}
          variant="primary"
          onPress={openForm}
        />
      }
    >
      <PagedList
        list={list}
        header={
          list.rows.length > 0 && (
            <>
              <AppText variant="secondary">
                Once verified, these show on your web page until they expire.
              </AppText>
              <UploadNotice mediaKeys={list.rows.map(row => row.documentKey)} />
            </>
          )
        }
        renderRow={qualification => (
          <QualificationRow
            qualification={qualification}
            today={today}
            onPress={() => openForm(qualification.id)}
          />
        )}
        empty={{
          icon: BadgeCheck,
          title: 'No qualifications yet',
          message:
            'Photograph your license, insurance or certificate. We check it and put a verified badge on your web page.',
          action: { label: 'Add your first qualification', onPress: openForm },
        }}
      />
    </Screen>
  );
};

export default QualificationsScreen;
