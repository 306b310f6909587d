import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FIELD_LABELS,
  SELECTABLE_FIELD_LABELS,
} from '../../../../functions/domain/transfer/columns';
import Sheet from '../../../components/Modal/Sheet';
import AppText from '../../../components/Ui/AppText';
import Badge from '../../../components/Ui/Badge';
import Button from '../../../components/Ui/Button';
import Chips from '../../../components/Ui/Chips';
import Row from '../../../components/Ui/Row';
import { colors } from '../../../theme';

const FIELD_OPTIONS = Object.entries(SELECTABLE_FIELD_LABELS).map(
  ([value, label]) => ({ value, label }),
);

/** Lets the user correct the field of each column. `onClose` receives the columns. */
const ColumnsSheet = ({ initialColumns, onClose }) => {
  const [columns, setColumns] = useState(initialColumns);
  const [openColumn, setOpenColumn] = useState(null);
  const handleClose = () => onClose(columns);
  const handleSelect = field => {
    setColumns(
      columns.map(column =>
        column === openColumn ? { ...column, field } : column,
      ),
    );
    setOpenColumn(null);
  };

  return (
    <Sheet
      title="Columns"
      onClose={handleClose}
      footer={<Button label="Done" onPress={handleClose} />}
    >
      <AppText variant="secondary">
        Tap a column to change where it goes.
      </AppText>
      <View>
        {columns.map(column => (
          <View key={column.index} style={styles.column}>
            <Row
              hasChevron
              title={column.heading}
              subtitle={column.sample}
              trailing={
                <Badge
                  label={FIELD_LABELS[column.field]}
                  tone={column.field === 'extra' ? 'neutral' : 'blue'}
                />
              }
              onPress={() =>
                setOpenColumn(column === openColumn ? null : column)
              }
            />
            {column === openColumn && (
              <Chips
                label={`Where ${column.heading} goes`}
                options={FIELD_OPTIONS}
                value={column.field}
                onSelect={handleSelect}
              />
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  column: { borderTopWidth: 1, borderColor: colors.divider },
});

export default ColumnsSheet;
