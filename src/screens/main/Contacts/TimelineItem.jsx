import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import Panel from '../../../components/Ui/Panel';
import InvoiceRow from '../Invoices/InvoiceRow';
import JobRow from '../Jobs/JobRow';
import NoteRow from '../Notes/NoteRow';
import QuoteRow from '../Quotes/QuoteRow';
import WebRequestRow from './WebRequestRow';

const PastJob = ({ job }) => {
  const navigation = useNavigation();
  const repeatJob = () =>
    navigation.navigate('JobForm', {
      contactId: job.contactId,
      repeatJobId: job.id,
    });
  return (
    <Panel
      link={{ label: 'Repeat this job', icon: Repeat, onPress: repeatJob }}
    >
      <JobRow job={job} />
    </Panel>
  );
};

const TimelineItem = ({ collection, record, isOtherVersion, onEditNote }) => {
  switch (collection) {
    case 'notes':
      return (
        <NoteRow
          note={record}
          isOtherVersion={isOtherVersion}
          onPress={() => onEditNote(record)}
        />
      );
    case 'jobs':
      return record.status === 'completed' ? (
        <PastJob job={record} />
      ) : (
        <JobRow job={record} isCard />
      );
    case 'quotes':
      return <QuoteRow quote={record} isCard />;
    case 'invoices':
      return <InvoiceRow invoice={record} isCard />;
    default:
      return <WebRequestRow request={record} />;
  }
};

export default memo(TimelineItem);
