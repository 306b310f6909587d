import { useState } from 'react';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Screen from '../../../components/Ui/Screen';
import LineItemList from './LineItemList';
import LineItemRow from './LineItemRow';
import LineItemSheet from './LineItemSheet';
import LineItemToolbar from './LineItemToolbar';

const LineItemsScreen = () => {
  const [query, setQuery] = useState('');
  const [sheetProps, setSheetProps] = useState(null);
  const startAdding = () => setSheetProps({ newName: query.trim() });

  return (
    <Screen
      title="Line items"
      isScrollable={false}
      toolbar={
        <LineItemToolbar
          query={query}
          onChangeQuery={setQuery}
          onAdd={startAdding}
        />
      }
    >
      <LineItemList
        query={query}
        onAdd={startAdding}
        renderRow={item => (
          <LineItemRow
            item={item}
            trailing={<PendingBadge record={item} />}
            hasChevron
            onPress={() => setSheetProps({ item })}
          />
        )}
      />
      {sheetProps && (
        <LineItemSheet {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </Screen>
  );
};

export default LineItemsScreen;
