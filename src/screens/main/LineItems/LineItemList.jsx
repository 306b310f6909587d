import ListIcon from 'lucide-react-native/icons/list';
import PagedList from '../../../components/Ui/PagedList';
import { useLineItemPages } from '../../../services/api/lineItemsApi';

/** The library items that match `query`, by name. */
const LineItemList = ({ query, renderRow, onAdd }) => {
  const list = useLineItemPages(query);
  return (
    <PagedList
      list={list}
      renderRow={renderRow}
      empty={{
        icon: ListIcon,
        title: query ? 'Nothing found' : 'No line items yet',
        message:
          'Save the work and parts you charge for often, then add them with one tap.',
        action: { label: 'Add a line item', onPress: onAdd },
      }}
    />
  );
};

export default LineItemList;
