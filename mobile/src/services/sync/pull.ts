import type { PullReply, PullRequest } from '@sternlight/domain';
import { unreachable } from '../../api/errors';
import type { Ends } from './ends';

export interface SyncOptions {
  /** Seconds for the server to hold the pull open when there is no news. */
  wait?: number;
  signal?: AbortSignal;
  /** Called as each page arrives, with how far along the pull is while more is to come. */
  onPage?: (progress: number | undefined) => void;
}

/** Stores every page above the cursor. Gives the last one's time, and whether any record arrived. */
export async function pullPages(
  { replica: { inbox }, transport, onChange }: Ends,
  { wait, signal, onPage }: SyncOptions,
) {
  async function fetch(request: PullRequest): Promise<PullReply> {
    const page = await transport.pull({ ...request, mark: request.mark || undefined }, signal);
    if (!Array.isArray(page.records) || typeof page.cursor !== 'string') throw unreachable();
    return page;
  }

  const { cursor, mark } = await inbox.position();
  let [since, page] = [cursor, await fetch({ since: cursor, mark, wait })];
  let [arrived, stored] = [false, Promise.resolve()];
  try {
    // While one page is stored, the next crosses the network and is made ready.
    for (;;) {
      const [{ records }, previous] = [page, stored];
      onPage?.(page.progress);
      arrived ||= records.length > 0;
      stored = inbox.store(page, since, previous).then(() => {
        if (records.length > 0) onChange(records);
      });
      if (!page.more) return { arrived, serverTime: page.serverTime };

      // A failure to store is thrown below, whenever it happens.
      stored.catch(() => undefined);
      await previous;
      since = page.cursor;
      page = await fetch({ since, mark: page.mark });
    }
  } finally {
    await stored;
  }
}
