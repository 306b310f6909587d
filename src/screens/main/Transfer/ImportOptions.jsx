import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { formatCount } from '../../../../functions/domain/text';
import AppText from '../../../components/Ui/AppText';
import Avatar from '../../../components/Ui/Avatar';
import Chips from '../../../components/Ui/Chips';
import Row from '../../../components/Ui/Row';
import WrappingRow from '../../../components/Ui/WrappingRow';
import { joinDetails } from '../../../utils/joinDetails';
import ColumnsSheet from './ColumnsSheet';

const KIND_OPTIONS = [
  { value: 'customer', label: 'Customers' },
  { value: 'lead', label: 'Leads' },
];

const describeColumns = columns => {
  const extraCount = columns.filter(({ field }) => field === 'extra').length;
  return joinDetails(
    `${columns.length - extraCount} matched`,
    extraCount > 0 && `${formatCount(extraCount, 'goes', 'go')} into a note`,
  );
};

/** `kind` is null when the file itself says who is a lead and who a customer. */
const ImportOptions = ({ columns, kind, onChangeColumns, onChangeKind }) => {
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const handleCloseColumns = editedColumns => {
    setIsEditingColumns(false);
    onChangeColumns(editedColumns);
  };
  return (
    <>
      {columns && (
        <Row
          isCard
          hasChevron
          leading={<Avatar icon={Columns3} />}
          title="Columns"
          subtitle={describeColumns(columns)}
          onPress={() => setIsEditingColumns(true)}
        />
      )}
      {kind !== null && (
        <WrappingRow>
          <AppText variant="label">Add them as</AppText>
          <Chips
            label="Add them as"
            options={KIND_OPTIONS}
            value={kind}
            onSelect={onChangeKind}
          />
        </WrappingRow>
      )}
      {isEditingColumns && (
        <ColumnsSheet initialColumns={columns} onClose={handleCloseColumns} />
      )}
    </>
  );
};

export default ImportOptions;
