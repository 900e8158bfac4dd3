import { NavigationRouteContext } from '@react-navigation/native';
import type { Edit, Query, RecordOf, RecordSource, Table } from '@sternlight/domain';
import {
  hashKey,
  keepPreviousData,
  queryOptions,
  useQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { use } from 'react';
import { currentSession } from '../store/session';
import { amongAnswers } from './answersTogether';
import { queryClient, readAhead, tablesRead } from './queryClient';

export interface LocalSource extends RecordSource {
  /** Names something else that the answer depends on, as `session.announce` names it. */
  dependOn(table: string): void;
}

/** A question to the member's records. It is asked again when any table that it read changes. */
export const localQuery = <Answer>(
  queryKey: QueryKey,
  ask: (source: LocalSource) => Promise<Answer>,
) =>
  queryOptions({
    queryKey,
    throwOnError: true,
    queryFn({ client, signal }) {
      const { reads } = currentSession();
      const tables = new Set<string>();
      const query = client.getQueryCache().get(hashKey(queryKey));
      if (query) tablesRead.set(query, tables);
      const answer = ask({
        dependOn: (table) => tables.add(table),
        find(table, question) {
          tables.add(table);
          return signal.aborted
            ? Promise.reject(new Error('Asked again.'))
            : reads.find(table, question);
        },
      });
      return amongAnswers(answer);
    },
  });

/** A query's `meta`, by which the screen in front has its answers read before any other's. */
export const useAsker = () => ({ screen: use(NavigationRouteContext)?.key });

interface Asking {
  enabled?: boolean;
  /** When `key` changes, the last answer stands until the next has been read. */
  keepLast?: boolean;
}

/** The answer, or undefined while it is first read. `key` must hold all that `ask` closes over. */
export const useLocal = <Answer>(
  key: QueryKey,
  ask: (source: LocalSource) => Promise<Answer>,
  { enabled, keepLast }: Asking = {},
) =>
  useQuery({
    ...localQuery(key, ask),
    meta: useAsker(),
    enabled,
    placeholderData: keepLast ? keepPreviousData : undefined,
  }).data;

/** Asks ahead of the `useLocal` that will want the answer. */
export const askEarly = (key: QueryKey, ask: (source: LocalSource) => Promise<unknown>) =>
  queryClient.prefetchQuery(localQuery(key, ask));

export const useRecords = <T extends Table>(table: T, query?: Query<RecordOf<T>>) =>
  useLocal(['records', table, query], (source) => source.find(table, query));

/** Undefined while it is read. Null when it is deleted or not on this device, or `id` is missing. */
export function useRecord<T extends Table>(
  table: T,
  id: string | null | undefined,
): RecordOf<T> | null | undefined {
  const where = { id } as Query<RecordOf<T>>['where'];
  const found = useLocal(['record', table, id], (source) => source.find(table, { where }), {
    enabled: !!id,
  });
  return id ? found && (found[0] ?? null) : null;
}

/** Saves what a person did as one operation, on this device first. */
export const save = (...edits: Edit[]): Promise<void> =>
  currentSession().save(edits).then(readAhead);
