import { alphabetically } from '@sternlight/domain';
import { isValidElement, memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { makeStyles, makeVariants } from '../theme';
import { Icon } from './Icon';
import type { VirtualListProps } from './list/props';
import { VirtualList } from './list/VirtualList';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_HEIGHT = 56;

type SortKey = string | number | null;

export interface Column<Item> {
  title: string;
  /** A text, or an element such as a pill. */
  cell: (item: Item) => ReactNode;
  /** Makes the column sortable. Rows whose key is null come last. */
  sortBy?: (item: Item) => SortKey;
  /** In place of `sortBy`, for an order that is no single key, such as `byUrgency`. */
  compare?: (a: Item, b: Item) => number;
  /** Its share of the width. 1 unless given. */
  flex?: number;
}

type Direction = 'ascending' | 'descending';

function sorted<Item>(items: readonly Item[], column: Column<Item>, direction: Direction) {
  const { sortBy, compare } = column;
  const sign = direction === 'ascending' ? 1 : -1;
  if (compare) return [...items].sort((a, b) => sign * compare(a, b));
  return items
    .map((item) => ({ item, key: sortBy?.(item) ?? null }))
    .sort(({ key: a }, { key: b }) => {
      if (a === null || b === null) return Number(a === null) - Number(b === null);
      if (typeof a === 'number' && typeof b === 'number') return sign * (a - b);
      return sign * alphabetically(String(a), String(b));
    })
    .map(({ item }) => item);
}

interface TextCellProps {
  flex: number;
  first: boolean;
  children: ReactNode;
}

const TextCell = memo(function TextCell({ flex, first, children }: TextCellProps) {
  return (
    <Text variant={first ? 'label' : 'body'} numberOfLines={2} style={useCell(flex)}>
      {children}
    </Text>
  );
});

interface Props<Item> extends Omit<VirtualListProps<Item>, 'row' | 'rowHeight'> {
  columns: readonly Column<Item>[];
  onOpen?: (item: Item) => void;
}

/** A virtualised table for wide layouts. Rows keep the order given until a heading is pressed. */
export function Table<Item>({ items, columns, header, onOpen, ...list }: Props<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [order, setOrder] = useState<{ title: string; direction: Direction }>();
  const rows = useMemo(() => {
    const column = columns.find(({ title }) => title === order?.title);
    return column && order ? sorted(items, column, order.direction) : items;
  }, [items, columns, order]);

  const headings = columns.map(({ title, sortBy, compare, flex = 1 }) => {
    const direction = order?.title === title ? order.direction : undefined;
    const next = direction === 'ascending' ? 'descending' : 'ascending';
    const ink = direction ? 'accent' : 'muted';
    const words = (
      <Text
        variant="overline"
        tone={ink}
        numberOfLines={title.includes(' ') ? 2 : 1}
        style={styles.heading}
      >
        {title}
      </Text>
    );
    return (
      <View key={title} style={{ flex }}>
        {sortBy || compare ? (
          <Touchable
            aria-label={t(`table.${direction ?? 'sort'}`, { column: title })}
            onPress={() => setOrder({ title, direction: next })}
            style={styles.sorter}
          >
            {words}
            <Icon name={ARROWS[direction ?? 'unsorted']} size={12} tone={ink} />
          </Touchable>
        ) : (
          words
        )}
      </View>
    );
  });

  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => {
      const style = [styles.row, index === rows.length - 1 && styles.last];
      const cells = columns.map(({ title, cell, flex = 1 }, place) => {
        const content = cell(item);
        return isValidElement(content) ? (
          <View key={title} style={{ flex }}>
            {content}
          </View>
        ) : (
          <TextCell key={title} flex={flex} first={place === 0}>
            {content}
          </TextCell>
        );
      });
      if (!onOpen) return <View style={style}>{cells}</View>;
      return (
        <Touchable onPress={() => onOpen(item)} style={style}>
          {cells}
        </Touchable>
      );
    },
    [columns, rows.length, onOpen, styles],
  );

  return (
    <VirtualList
      {...list}
      items={rows}
      row={renderRow}
      rowHeight={ROW_HEIGHT}
      header={
        <>
          {header}
          {rows.length > 0 && <View style={[styles.row, styles.head]}>{headings}</View>}
        </>
      }
    />
  );
}

const ARROWS = {
  ascending: 'arrow-up',
  descending: 'arrow-down',
  unsorted: 'swap-vertical',
} as const;

const useCell = makeVariants((flex: number, { type: { label } }) => ({
  flex,
  minWidth: 0,
  fontSize: label.fontSize,
  lineHeight: label.lineHeight,
}));

const useStyles = makeStyles(({ colors, space, radius, target }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
  head: {
    minHeight: target,
    paddingVertical: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surfaceMuted,
  },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  heading: { flexShrink: 1 },
  sorter: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
