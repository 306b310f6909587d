import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { groupBy } from '../../../../functions/domain/arrays';
import { MAX_ITEMS } from '../../../../functions/domain/limits';
import { searchTrades } from '../../../../functions/domain/trades';
import Sheet from '../../../components/Modal/Sheet';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import Card from '../../../components/Ui/Card';
import Chips from '../../../components/Ui/Chips';
import EmptyState from '../../../components/Ui/EmptyState';
import SearchBox from '../../../components/Ui/SearchBox';

const TradesSheet = ({ tradeIds, onChange, onClose }) => {
  const [query, setQuery] = useState('');
  const groups = [...groupBy(searchTrades(query), trade => trade.group)];
  const isFull = tradeIds.length >= MAX_ITEMS.trades;

  const toggleTrade = tradeId => {
    if (tradeIds.includes(tradeId)) {
      onChange(tradeIds.filter(id => id !== tradeId));
    } else if (!isFull) {
      onChange([...tradeIds, tradeId]);
    }
  };

  return (
    <Sheet
      title="Your trades"
      isScrollable={false}
      onClose={onClose}
      toolbar={<SearchBox value={query} onChangeText={setQuery} />}
      footer={
        <>
          <AppText role="status" variant="secondary">
            {isFull
              ? `You can choose ${MAX_ITEMS.trades}. Remove one to add another.`
              : `${tradeIds.length} chosen. Choose your main trade first.`}
          </AppText>
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.groups}
      >
        {groups.map(([group, trades]) => (
          <Card key={group} title={group}>
            <Chips
              label={group}
              options={trades.map(({ id, label }) => ({ value: id, label }))}
              value={tradeIds}
              onSelect={toggleTrade}
            />
          </Card>
        ))}
        {groups.length === 0 && (
          <EmptyState
            icon={SearchX}
            title="No such trade in the list"
            message="Choose the nearest one, and describe your work under About."
          />
        )}
      </ScrollView>
    </Sheet>
  );
};

const styles = StyleSheet.create({ groups: { gap: 12, padding: 12 } });

export default TradesSheet;
