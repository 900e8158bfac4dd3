import { useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import type { VirtualListProps } from './props';
import { useDrawDistance } from './useDrawDistance';

const COLUMN = { display: 'flex', flexDirection: 'column' } as const;
const SCROLLER = {
  ...COLUMN,
  flex: 'auto',
  overflow: 'hidden auto',
  willChange: 'scroll-position',
};
/** When a row above the window turns out taller than was guessed, the virtualizer holds the place. */
const BODY = { flexShrink: 0, boxSizing: 'border-box', overflowAnchor: 'none' } as const;

interface RowProps<Item> extends Pick<VirtualListProps<Item>, 'row'> {
  item: Item;
  index: number;
}

const Row = memo(function Row({ row, ...place }: RowProps<unknown>) {
  return row(place);
}) as <Item>(props: RowProps<Item>) => ReactElement;

interface RowsProps<Item> extends Pick<
  VirtualListProps<Item>,
  'items' | 'keyOf' | 'row' | 'rowHeight'
> {
  scroller: RefObject<HTMLDivElement | null>;
}

function Rows<Item>({ items, keyOf, row, rowHeight, scroller }: RowsProps<Item>) {
  const body = useRef<HTMLDivElement>(null);
  const [top, setTop] = useState<number>();
  const drawDistance = useDrawDistance(items);

  // New items often come with a new header, and the observer would tell of that a frame late.
  useLayoutEffect(() => {
    const measure = () => setTop(body.current?.offsetTop);
    const observer = new ResizeObserver(measure);
    const header = body.current?.previousElementSibling;
    if (header) observer.observe(header);
    measure();
    return () => observer.disconnect();
  }, [items]);

  // eslint-disable-next-line react-hooks/incompatible-library -- the app is built without React Compiler
  const virtualizer = useVirtualizer({
    enabled: top !== undefined,
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index: number) => keyOf(items[index] as Item), [items, keyOf]),
    estimateSize: () => rowHeight,
    scrollMargin: top,
    overscan: Math.ceil(drawDistance / rowHeight),
  });
  const drawn = virtualizer.getVirtualItems();
  const paddingTop = drawn[0] && drawn[0].start - virtualizer.options.scrollMargin;

  // The rows stand in the page's flow, and padding takes the place of those above them.
  return (
    <div ref={body} style={{ ...BODY, height: virtualizer.getTotalSize(), paddingTop }}>
      {drawn.map(({ key, index }) => (
        <div key={key} ref={virtualizer.measureElement} data-index={index} style={COLUMN}>
          <Row row={row} item={items[index] as Item} index={index} />
        </div>
      ))}
    </div>
  );
}

/**
 * FlashList finds how many rows fit by drawing and measuring two at a time, which is slow in a
 * browser, and its reused rows stand in the page out of order, for Tab and screen readers.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  const { items, keyOf, row, rowHeight, header, empty, contentContainerStyle } = props;
  const scroller = useRef<HTMLDivElement>(null);
  return (
    // A `ScrollView` would replace the element's `scrollTo`, by which the virtualizer holds its place.
    <div ref={scroller} style={SCROLLER}>
      <View style={contentContainerStyle}>
        <View>{header}</View>
        {items.length > 0 ? <Rows {...{ items, keyOf, row, rowHeight, scroller }} /> : empty}
      </View>
    </div>
  );
}
