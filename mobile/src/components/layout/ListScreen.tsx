import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSteady } from '../../hooks/useSteady';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import type { Action, Maybe } from '../action';
import { Blank, LoadFailure, type BlankProps } from '../Blank';
import { VirtualList } from '../list/VirtualList';
import { RecordCard, type RecordCardProps } from '../RecordCard';
import { RecordsSkeleton } from '../RecordsSkeleton';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { Table, type Column } from '../Table';
import { Screen, type ScreenProps } from './Screen';
import type { ScreenAction } from './TitleBar';
import { useColumn } from './useColumn';
import { useDownloading } from './useDownloading';
import { useNarrowing, type Narrowing } from './useNarrowing';
import { useRefresh } from './useRefresh';
import { useRoomy } from './useRoomy';

const CARD_HEIGHT = { usual: 140, tall: 240 };

interface Props<Item>
  extends Omit<ScreenProps, 'scroll' | 'scrollRef' | 'children'>, Narrowing<Item> {
  /** In the order to show them. Undefined while they load. */
  items: readonly Item[] | undefined;
  error?: unknown;
  keyOf: (item: Item) => string;
  /**
   * What an item's `RecordCard` shows, or an element to draw in its place. While it stays the same
   * function, only the rows whose item has changed are drawn again.
   */
  card: (item: Item) => RecordCardProps | ReactElement;
  /** Says that a phone has room for only two or three of the cards. */
  tall?: boolean;
  /** Given these, a tablet or desk shows a table in place of the cards. */
  columns?: readonly Column<Item>[];
  /** Puts a heading over each run of cards for which it gives the same text. */
  groupOf?: (item: Item) => string;
  onOpen?: (item: Item) => void;
  /** Above the search box. It scrolls with the list. */
  header?: ReactNode;
  /** The header says when the device's download is unfinished, so the list need not. */
  tellsOfSync?: boolean;
  empty: BlankProps;
  /** Offered under the text of an empty list, and in the title bar of any other. */
  add?: Maybe<Action>;
  /** A way to add many at once, offered beside `add`. */
  addMany?: Maybe<ScreenAction>;
}

/** A virtualised list with its search, filters, and loading, failed, empty and no-match states. */
export function ListScreen<Item>(props: Props<Item>) {
  const { error, keyOf, card, columns, groupOf, header, empty, onRefresh } = props;
  const open = useSteady(props.onOpen);
  const onOpen = props.onOpen && open;
  const { t } = useTranslation();
  const roomy = useRoomy();
  const items = useDownloading() && props.items?.length === 0 ? undefined : props.items;
  const column = useColumn(props.narrow);
  const refreshControl = useRefresh(onRefresh);
  const styles = useStyles();
  const { shown, controls, narrowed, widen } = useNarrowing(items, props);

  const add = props.add && ({ icon: 'add', variant: 'primary', ...props.add } as const);
  const hasItems = items !== undefined && items.length > 0;
  const isEmpty = items !== undefined && shown.length === 0 && !(hasItems && narrowed);

  const nothing = () => {
    if (error) return <LoadFailure error={error} onRetry={onRefresh} />;
    if (!items) return props.tellsOfSync ? <Skeleton /> : <RecordsSkeleton />;
    if (isEmpty) return <Blank action={add} otherAction={props.addMany} {...empty} />;
    return (
      <Blank
        icon="search"
        tone="neutral"
        title={t('search.noMatch')}
        message={t('search.noMatchHint')}
        action={{ label: t('search.showAll'), variant: 'secondary', onPress: widen }}
      />
    );
  };

  const grouped = groupOf && shown;
  // Every row is drawn again when this changes, so typing in the search box must not change it.
  const renderCard = useCallback(
    ({ item, index }: { item: Item; index: number }) => {
      const content = card(item);
      const before = grouped?.[index - 1];
      const group = groupOf?.(item);
      const opensGroup = before === undefined || groupOf?.(before) !== group;
      return (
        <View style={styles.item}>
          {!!group && opensGroup && <Section title={group} />}
          {'title' in content ? (
            <RecordCard onPress={onOpen && (() => onOpen(item))} {...content} />
          ) : (
            content
          )}
        </View>
      );
    },
    [card, grouped, groupOf, onOpen, styles],
  );

  const top =
    header || (hasItems && controls) ? (
      <View style={styles.top}>
        {header}
        {hasItems && controls}
      </View>
    ) : null;
  // A list that failed to refresh may show a wrong status, so the failure takes its place.
  const rows = error ? [] : shown;
  const list = {
    items: rows,
    keyOf,
    header: top,
    empty: nothing(),
    refreshControl,
    contentContainerStyle: [column, styles.content],
  };

  return (
    <Screen
      {...props}
      scroll={false}
      actions={[...(isEmpty ? [] : [add, props.addMany]), ...(props.actions ?? [])]}
    >
      {roomy && columns ? (
        <Table {...list} columns={columns} onOpen={onOpen} />
      ) : (
        <VirtualList
          {...list}
          row={renderCard}
          rowHeight={CARD_HEIGHT[props.tall ? 'tall' : 'usual']}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { paddingTop: space.lg, paddingBottom: space.xxl },
  top: { gap: space.lg, paddingBottom: space.lg },
  item: { gap: space.md, paddingBottom: space.md },
}));
