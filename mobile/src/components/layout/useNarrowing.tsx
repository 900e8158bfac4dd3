import { searchable } from '@sternlight/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { Card } from '../Card';
import { Chips } from '../Chips';
import { SearchBox } from '../SearchBox';
import { Stack } from './Stack';

export interface Filter<Item> {
  label: string;
  test: (item: Item) => boolean;
}

export interface Narrowing<Item> {
  search?: { placeholder: string; textOf: (item: Item) => string };
  /** Chips, after one for "All". */
  filters?: readonly Filter<Item>[];
  /** In place of "All", for a list that starts without some of its items, such as archived ones. */
  firstFilter?: Filter<Item>;
}

/** The search box and filter chips of a list, and the items that they leave. */
export function useNarrowing<Item>(
  items: readonly Item[] | undefined,
  { search, filters = [], firstFilter }: Narrowing<Item>,
) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string>();

  const first = firstFilter ?? { label: t('all'), test: undefined };
  const { label, test } = filters.find((filter) => filter.label === chosen) ?? first;
  const textOf = search?.textOf;
  const find = useMemo(() => searchable(items ?? [], textOf ?? (() => '')), [items, textOf]);
  const settledQuery = useDeferredValue(query);
  const shown = useMemo(() => {
    const found = find(settledQuery);
    return test ? found.filter(test) : found;
  }, [find, settledQuery, test]);

  const Holder = wide ? Card : Stack;
  const controls = (search !== undefined || filters.length > 0) && (
    <Holder style={wide && styles.bar}>
      {search && (
        <View style={wide && styles.search}>
          <SearchBox value={query} onChange={setQuery} placeholder={search.placeholder} />
        </View>
      )}
      {filters.length > 0 && (
        <Chips
          label={t('search.filter')}
          options={[first, ...filters].map(({ label }) => ({ label, value: label }))}
          value={label}
          onChange={setChosen}
          scroll={!wide}
        />
      )}
    </Holder>
  );

  const widen = () => {
    setQuery('');
    setChosen(undefined);
  };
  return { shown, controls, widen, narrowed: settledQuery !== '' || label !== first.label };
}

const useStyles = makeStyles(({ space }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: space.md },
  search: { flexGrow: 1, flexBasis: 280 },
}));
