import { QueryClient, type Query } from '@tanstack/react-query';

/** Queries read the device's own database, so they need no network and go stale only by a write. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** The tables that each query has read. */
export const tablesRead = new WeakMap<Query, Set<string>>();

/** Reads again whatever on screen drew on these tables, and forgets the rest of what did. */
export function refreshTables(tables: readonly string[]): void {
  const predicate = (query: Query) => tables.some((table) => tablesRead.get(query)?.has(table));
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // A read that is under way may have passed the change already.
  void queryClient
    .cancelQueries({ predicate })
    .then(() => queryClient.invalidateQueries({ predicate }));
}
