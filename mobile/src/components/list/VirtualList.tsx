import { FlashList } from '@shopify/flash-list';
import type { VirtualListProps } from './props';

/** A scrolling list that draws only the rows in and near its window. */
export function VirtualList<Item>({
  items,
  keyOf,
  row,
  header,
  empty,
  ...list
}: VirtualListProps<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={row}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={list.contentContainerStyle}
      refreshControl={list.refreshControl}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
