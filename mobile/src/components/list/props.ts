import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface VirtualListProps<Item> extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'refreshControl'
> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** While it stays the same function, only the rows whose item has changed are drawn again. */
  row: (place: { item: Item; index: number }) => ReactElement;
  /** Roughly, as a first guess at how many rows are in view. */
  rowHeight: number;
  /** Scrolls with the rows, above them. */
  header?: ReactElement | null;
  /** In place of the rows when there are none. */
  empty: ReactElement;
}
