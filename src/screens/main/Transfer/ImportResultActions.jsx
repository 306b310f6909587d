import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import UndoImportDialog from './UndoImportDialog';

const ImportResultActions = ({ importId }) => {
  const navigation = useNavigation();
  const [isUndoing, setIsUndoing] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          label="Undo import"
          variant="outline"
          onPress={() => setIsUndoing(true)}
        />
        <Button
          label="See contacts"
          onPress={() => navigation.popTo('Tabs', { screen: 'Contacts' })}
        />
      </ButtonRow>
      {isUndoing && (
        <UndoImportDialog
          importId={importId}
          onUndone={() => navigation.replace('ImportDetail', { importId })}
          onClose={() => setIsUndoing(false)}
        />
      )}
    </>
  );
};

export default ImportResultActions;
