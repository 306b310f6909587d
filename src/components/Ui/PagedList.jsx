import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import EmptyState from './EmptyState';
import LoadState from './LoadState';

// FlashList's default on phones. Explicit, because `undefined` does not restore it after an override.
const DRAW_DISTANCE = 250;
// By default the first screenful is rendered and measured two rows at a time.
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

const getRowId = row => row.id;

const Separator = () => <View style={styles.separator} />;

/**
 * `list` is the result of `useRecordPages`, or just `{rows}`. `empty` is the props
 * of the EmptyState. Use it in a Screen with `isScrollable={false}`.
 */
const PagedList = ({ list, renderRow, empty, header, ...flashListProps }) => {
  const { rows, isLoading, error, hasMore, loadMore, retry } = list;
  return (
    <FlashList
      data={rows}
      keyExtractor={getRowId}
      renderItem={({ item }) => renderRow(item)}
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        <LoadState
          isLoading={isLoading || hasMore}
          error={error}
          onRetry={retry}
        >
          {rows.length === 0 && empty ? <EmptyState {...empty} /> : null}
        </LoadState>
      }
      onEndReached={hasMore ? loadMore : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...flashListProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: 12 },
  header: { gap: 12, paddingBottom: 12 },
  separator: { height: 8 },
});

export default PagedList;
