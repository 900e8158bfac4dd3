import type { PullReply, PullRequest } from '@sternlight/domain';
import { unreachable } from '../../api/errors';
import type { ReadyPage } from '../../database/repositories/inbox';
import type { Ends } from './ends';

export interface SyncOptions {
  /** Seconds for the server to hold the pull open when there is no news. */
  wait?: number;
  signal?: AbortSignal;
  /** Called as each page arrives, with how far along the pull is while more is to come. */
  onPage?: (progress: number | undefined) => void;
}

/**
 * Ids are random, so each commit rewrites much of their index, and costs more the more is stored.
 * Deep into a pull, pages that have to wait therefore share one. Screens wait for each commit.
 */
const pagesPerCommit = (pagesSoFar: number) => Math.min(Math.ceil(pagesSoFar / 6), 4);

/** Stores every page above the cursor. Gives the last one's time, and whether any record arrived. */
export async function pullPages(
  { replica, transport, onChange }: Ends,
  { wait, signal, onPage }: SyncOptions,
) {
  const { inbox } = replica;
  async function fetch(request: PullRequest): Promise<PullReply> {
    const page = await transport.pull({ ...request, mark: request.mark || undefined }, signal);
    if (!Array.isArray(page.records) || typeof page.cursor !== 'string') throw unreachable();
    return page;
  }

  const { cursor, mark } = await inbox.position();
  let [since, page] = [cursor, await fetch({ since: cursor, mark, wait })];
  let [arrived, previous, stored] = [false, Promise.resolve(), Promise.resolve()];
  const waiting: ReadyPage[] = [];
  async function storeWaiting() {
    const pages = waiting.splice(0);
    await inbox.store(pages);
    if (waiting.length > 0) await replica.lull();
    const tables = pages.flatMap(({ tables }) => tables);
    if (tables.length > 0) onChange(tables);
  }
  try {
    // While some pages are stored, the next cross the network and are made ready.
    for (let count = 1; ; count++) {
      onPage?.(page.progress);
      arrived ||= page.records.length > 0;
      if (waiting.push(inbox.ready(page, since)) === 1)
        [previous, stored] = [stored, stored.then(storeWaiting)];
      if (!page.more) return { arrived, serverTime: page.serverTime };

      // A failure to store is thrown below, whenever it happens.
      stored.catch(() => undefined);
      if (waiting.length >= pagesPerCommit(count)) await previous;
      since = page.cursor;
      page = await fetch({ since, mark: page.mark });
    }
  } finally {
    await stored;
  }
}
