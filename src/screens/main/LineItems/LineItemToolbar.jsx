import Plus from 'lucide-react-native/icons/plus';
import IconButton from '../../../components/Ui/IconButton';
import SearchBox from '../../../components/Ui/SearchBox';

const LineItemToolbar = ({ query, onChangeQuery, onAdd }) => (
  <SearchBox
    value={query}
    onChangeText={onChangeQuery}
    action={
      <IconButton
        label="New line item"
        icon={Plus}
        variant="primary"
        onPress={onAdd}
      />
    }
  />
);

export default LineItemToolbar;
