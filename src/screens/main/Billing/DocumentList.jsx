import { useNavigation } from '@react-navigation/native';
import {
  DOCUMENT_KINDS,
  STATUS_BADGES,
} from '../../../../functions/domain/billing/documents';
import Chips from '../../../components/Ui/Chips';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';

const GROUP_LABELS = { all: 'All', unpaid: 'Unpaid' };

const getFilterLabel = status =>
  GROUP_LABELS[status] ?? STATUS_BADGES[status].label;

/** The list screen of quotes or invoices. Its filter sets the route's `status` param. */
const DocumentList = ({
  kind,
  statuses,
  status,
  list,
  renderRow,
  empty,
  headerAction,
}) => {
  const navigation = useNavigation();
  const emptyTitle =
    status === 'all'
      ? `No ${kind}s yet`
      : `No ${getFilterLabel(status).toLowerCase()} ${kind}s`;
  return (
    <Screen
      title={`${DOCUMENT_KINDS[kind].label}s`}
      isScrollable={false}
      headerAction={headerAction}
      toolbar={
        <Chips
          isScrollable
          label="Status"
          options={statuses.map(value => ({
            value,
            label: getFilterLabel(value),
          }))}
          value={status}
          onSelect={value => navigation.setParams({ status: value })}
        />
      }
    >
      <PagedList
        key={status}
        list={list}
        renderRow={renderRow}
        empty={{ ...empty, title: emptyTitle }}
      />
    </Screen>
  );
};

export default DocumentList;
