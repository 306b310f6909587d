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

/** Edits the `lines` of `form`, whose draft is stored under `draftKey`. */
const LinesField = ({ form, draftKey, taxRatePct }) => {
  const { value: lines, error, setValue } = getFieldState(form, 'lines');
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const [editedIndex, setEditedIndex] = useState(null);
  const [linesBeforeRemoval, setLinesBeforeRemoval] = useState(null);

  const openLibrary = () => {
    Keyboard.dismiss();
    setIsLibraryOpen(true);
  };
  const changeLines = changedLines => {
    setValue(changedLines);
    setEditedIndex(null);
    setLinesBeforeRemoval(null);
  };
  const removeEditedLine = () => {
    changeLines(lines.filter((line, index) => index !== editedIndex));
    setLinesBeforeRemoval(lines);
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
          {linesBeforeRemoval && (
            <Banner
              tone="neutral"
              text="Line removed"
              action={{
                label: 'Undo',
                onPress: () => changeLines(linesBeforeRemoval),
              }}
            />
          )}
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
          onChange={changeLines}
          onClose={() => setIsLibraryOpen(false)}
        />
      )}
      {editedIndex !== null && (
        <LineSheet
          line={lines[editedIndex]}
          draftKey={`${draftKey}:line`}
          onSave={line => changeLines(setLine(lines, editedIndex, line))}
          onRemove={removeEditedLine}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ actions: { gap: 8, paddingVertical: 12 } });

export default LinesField;
