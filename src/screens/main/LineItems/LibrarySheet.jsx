import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  changeItemQuantity,
  getItemQuantity,
} from '../../../../functions/domain/billing/lines';
import Sheet from '../../../components/Modal/Sheet';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import IconButton from '../../../components/Ui/IconButton';
import LineItemList from './LineItemList';
import LineItemRow from './LineItemRow';
import LineItemToolbar from './LineItemToolbar';
import NewLineItemForm from './NewLineItemForm';

/** Each tap on an item adds one of it to `lines`, and the sheet stays open for the next. */
const LibrarySheet = ({ lines, onChange, onClose }) => {
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = () => setIsAdding(true);
  const changeQuantity = (item, delta) =>
    onChange(changeItemQuantity(lines, item, delta));

  const renderRow = item => {
    const qty = getItemQuantity(lines, item);
    return (
      <LineItemRow
        item={item}
        onPress={() => changeQuantity(item, 1)}
        action={
          <>
            {qty > 0 && (
              <>
                <IconButton
                  label={`Remove one ${item.name}`}
                  icon={Minus}
                  variant="tinted"
                  onPress={() => changeQuantity(item, -1)}
                />
                <AppText variant="section" aria-live="polite">
                  {qty}
                </AppText>
              </>
            )}
            <IconButton
              label={`Add one ${item.name}`}
              icon={Plus}
              variant={qty > 0 ? 'primary' : 'tinted'}
              onPress={() => changeQuantity(item, 1)}
            />
          </>
        }
      />
    );
  };

  const handleCreate = item => {
    changeQuantity(item, 1);
    setIsAdding(false);
  };

  // Both branches return a Sheet, so the one modal stays open between them.
  if (isAdding) {
    return (
      <Sheet title="New line item" onClose={() => setIsAdding(false)}>
        <NewLineItemForm query={query} onCreate={handleCreate} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Line-item library"
      isScrollable={false}
      onClose={onClose}
      toolbar={
        <LineItemToolbar
          query={query}
          onChangeQuery={setQuery}
          onAdd={startAdding}
        />
      }
      footer={<Button label="Done" onPress={onClose} />}
    >
      <LineItemList query={query} renderRow={renderRow} onAdd={startAdding} />
    </Sheet>
  );
};

export default LibrarySheet;
