import { alphabetically, searchable } from '@sternlight/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { Card } from '../Card';
import { Chips } from '../Chips';
import { Select } from '../form/Select';
import { SearchBox } from '../SearchBox';
import { Row, Stack } from './Stack';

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
  /** A second filter beside the search box, by a text that items share, such as their location. */
  facet?: { label: string; allLabel: string; textOf: (item: Item) => string | string[] };
}

/** The search box and filter chips of a list, and the items that they leave. */
export function useNarrowing<Item>(
  items: readonly Item[] | undefined,
  { search, filters = [], firstFilter, facet }: Narrowing<Item>,
) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string>();
  const [picked, setPicked] = useState('');

  const facetOf = facet?.textOf;
  const facets = useMemo(() => {
    const texts = new Set(facetOf && items?.flatMap(facetOf));
    return [...texts].filter(Boolean).sort(alphabetically);
  }, [items, facetOf]);
  const wanted = facets.includes(picked) ? picked : '';

  const first = firstFilter ?? { label: t('all'), test: undefined };
  const { label, test } = filters.find((filter) => filter.label === chosen) ?? first;
  const textOf = search?.textOf;
  const find = useMemo(() => searchable(items ?? [], textOf ?? (() => '')), [items, textOf]);
  const settledQuery = useDeferredValue(query);
  const shown = useMemo(() => {
    const matches = find(settledQuery);
    const isWanted = (item: Item) => [facetOf?.(item)].flat().includes(wanted);
    const found = wanted ? matches.filter(isWanted) : matches;
    return test ? found.filter(test) : found;
  }, [find, settledQuery, test, facetOf, wanted]);

  const Holder = wide ? Card : Stack;
  const controls = (search !== undefined || filters.length > 0) && (
    <Holder style={wide && styles.bar}>
      {search && (
        <Row gap="sm" style={wide && styles.search}>
          <Stack grow>
            <SearchBox value={query} onChange={setQuery} placeholder={search.placeholder} />
          </Stack>
          {facet && facets.length > 1 && (
            <Stack grow>
              <Select
                label={facet.label}
                options={['', ...facets].map((value) => ({
                  value,
                  label: value || facet.allLabel,
                }))}
                value={wanted}
                onChange={setPicked}
              />
            </Stack>
          )}
        </Row>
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
    setPicked('');
  };
  const narrowed = settledQuery !== '' || label !== first.label || wanted !== '';
  return { shown, controls, widen, narrowed };
}

const useStyles = makeStyles(({ space }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: space.md },
  search: { flexGrow: 1, flexBasis: 280 },
}));
