import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import { afterDrawing } from '../utils/afterDrawing';
import { navigationRef } from '../utils/navigationRef';
import { pause } from '../utils/pause';
import { amongAnswers, PATIENCE_MS, tellAll, tellTogether } from './answersTogether';

/** Queries read the device's own database, so they need no network and go stale only by a write. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

notifyManager.setScheduler(tellTogether);

/** The tables that each query has read. */
export const tablesRead = new WeakMap<Query, Set<string>>();

/** Of those that are out of date, reads again the ones that a screen uses, and forgets the rest. */
async function readAgain(queries: readonly Query[]): Promise<void> {
  const predicate = (query: Query) => query.state.isInvalidated && queries.includes(query);
  await queryClient.refetchQueries({ predicate, type: 'active' }, { cancelRefetch: false });
  queryClient.removeQueries({ predicate, type: 'inactive' });
}

const askedBy =
  (screen: string | undefined) =>
  ({ observers }: Query) =>
    observers.some(({ options }) => !!screen && options.meta?.screen === screen);

/** The screen beneath a form that is saving. */
let nextInFront: string | undefined;

/**
 * Runs a form's saving, at the end of which the form gives way to `screen`. That screen hears its
 * new answers just then, so that it is laid out once.
 */
export async function givingWayTo(screen: string | undefined, saving: () => unknown) {
  nextInFront = screen;
  try {
    return await amongAnswers(Promise.resolve(saving()));
  } finally {
    nextInFront = undefined;
    tellAll();
  }
}

/** Gives the screen beneath a saved form a moment to read again, so that it returns up to date. */
export async function readAhead(): Promise<void> {
  if (!nextInFront) return;
  const queries = queryClient.getQueryCache().findAll({ predicate: askedBy(nextInFront) });
  await Promise.race([readAgain(queries), pause(PATIENCE_MS)]);
}

async function readFrontFirst(queries: readonly Query[]): Promise<void> {
  // By then a screen whose record was just deleted has given way to the one behind it.
  await pause(0);
  const front = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined;
  await readAgain(queries.filter(askedBy(nextInFront ?? front)));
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
