import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { setLine } from '../../../../functions/domain/billing/lines';
import { getFieldState } from '../../../components/Form/getFieldState';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Panel from '../../../components/Ui/Panel';
import LibrarySheet from '../LineItems/LibrarySheet';
import LineRow from './LineRow';
import LineSheet from './LineSheet';

/** Edits the `lines` of `form`. */
const LinesField = ({ form, taxRatePct }) => {
  const { value: lines, error, setValue } = getFieldState(form, 'lines');
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const [editedIndex, setEditedIndex] = useState(null);

  const openLibrary = () => {
    Keyboard.dismiss();
    setIsLibraryOpen(true);
  };
  const finishEditing = changedLines => {
    setValue(changedLines);
    setEditedIndex(null);
  };

  return (
    <>
      <Panel title="Lines">
        {lines.map((line, index) => (
          <LineRow
            key={index}
            line={line}
            taxRatePct={taxRatePct}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        <View style={styles.actions}>
          {error ? <Banner tone="red" text={error} /> : null}
          <ButtonRow minWidth={150}>
            <Button
              label="From library"
              icon={ListPlus}
              variant="dashed"
              onPress={openLibrary}
            />
            <Button
              label="Custom line"
              icon={Plus}
              variant="dashed"
              onPress={() => setEditedIndex(lines.length)}
            />
          </ButtonRow>
        </View>
      </Panel>
      {isLibraryOpen && (
        <LibrarySheet
          lines={lines}
          onChange={setValue}
          onClose={() => setIsLibraryOpen(false)}
        />
      )}
      {editedIndex !== null && (
        <LineSheet
          line={lines[editedIndex]}
          onSave={line => finishEditing(setLine(lines, editedIndex, line))}
          onRemove={() =>
            finishEditing(lines.filter((line, index) => index !== editedIndex))
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ actions: { gap: 8, paddingVertical: 12 } });

export default LinesField;
