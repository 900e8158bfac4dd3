import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import { afterDrawing } from '../utils/afterDrawing';
import { navigationRef } from '../utils/navigationRef';

/** Queries read the device's own database, so they need no network and go stale only by a write. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

const untold: (() => void)[] = [];

// Answers that arrive within one frame draw their screen once, and not once each.
notifyManager.setScheduler((tell) => {
  untold.push(tell);
  if (untold.length === 1) requestAnimationFrame(() => untold.splice(0).forEach((each) => each()));
});

/** The tables that each query has read. */
export const tablesRead = new WeakMap<Query, Set<string>>();

/** Of those that are out of date, reads again the ones that a screen uses, and forgets the rest. */
async function readAgain(queries: readonly Query[]): Promise<void> {
  const predicate = (query: Query) => query.state.isInvalidated && queries.includes(query);
  await queryClient.refetchQueries({ predicate, type: 'active' }, { cancelRefetch: false });
  queryClient.removeQueries({ predicate, type: 'inactive' });
}

async function readFrontFirst(queries: readonly Query[]): Promise<void> {
  // By then a form that has just saved has given way to the screen behind it.
  await new Promise((resolve) => setTimeout(resolve));
  const front = navigationRef.isReady() && navigationRef.getCurrentRoute()?.key;
  const isInFront = ({ observers }: Query) =>
    observers.some(({ options }) => options.meta?.screen === front);
  await readAgain(queries.filter(isInFront));
  await afterDrawing();
  await readAgain(queries);
}

/** Brings up to date whatever drew on these tables: the screen in front, and then those behind it. */
export function refreshTables(tables: readonly string[]): void {
  const predicate = (query: Query) => tables.some((table) => tablesRead.get(query)?.has(table));
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // A read that is under way may have passed the change already.
  void queryClient.cancelQueries({ predicate });
  void queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  const outdated = queryClient.getQueryCache().findAll({ predicate });
  if (outdated.length > 0) void readFrontFirst(outdated);
}
