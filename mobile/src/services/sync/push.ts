import { failedWith } from '../../api/errors';
import { makeBatch, sendBatch, settleBatch, type Batch } from './batch';
import type { Ends } from './ends';

/** A link that takes longer over one batch has no room for a second beside it. */
const QUICK_MS = 2000;

interface Flight {
  batch: Batch;
  alias?: string;
  answer: ReturnType<typeof sendBatch>;
}

/**
 * Sends the queue in batches until it is empty. On a quick link each sets out early, before the last
 * is answered. It then has that one's alias for its mark, so the server cannot take it out of order.
 */
export async function pushQueue(ends: Ends, signal?: AbortSignal): Promise<void> {
  let characters = ends.transport.batchCharacters;
  // The first is smaller, since nothing is under way while it is made.
  const makeFirst = () => makeBatch(ends, characters / 3);
  let first = await makeFirst();
  if (!first) return;

  const position = await ends.replica.inbox.position();
  const underWay: Promise<unknown>[] = [];
  let [isQuick, hasOvertaken] = [false, false];

  async function send(batch: Batch, alias?: string, behind?: string) {
    const leftAt = ends.now().getTime();
    try {
      const envelope = { deviceId: position.deviceId, mark: behind ?? position.mark, alias };
      const answer = await sendBatch(ends, batch, envelope, signal);
      if (!answer) characters /= 2;
      isQuick = !!answer && ends.now().getTime() - leftAt < QUICK_MS;
      return answer;
    } catch (error) {
      if (!behind || !failedWith(error, 'history_changed')) throw error;
      hasOvertaken = true;
      return undefined;
    }
  }

  function launch(batch: Batch, behind?: string): Flight {
    const alias = isQuick && !hasOvertaken ? ends.newId() : undefined;
    const answer = send(batch, alias, behind);
    underWay.push(Promise.allSettled([answer]));
    return { batch, alias, answer };
  }

  /** Makes the next batch while this one is out, and sends it before storing the answer. */
  async function follow({ batch, alias, answer }: Flight): Promise<Flight | undefined> {
    const next = await makeBatch(ends, characters, batch);
    const early = next && alias && !hasOvertaken ? launch(next, alias) : undefined;
    const { results, mark = position.mark } = (await answer) ?? {};
    if (!results) return undefined;
    position.mark = mark;
    const following = early ?? (next && launch(next));
    await settleBatch(ends, batch, { results, mark });
    return following;
  }

  for (; first; first = await makeFirst()) {
    try {
      let flight = await follow(launch(first));
      while (flight) flight = await follow(flight);
    } finally {
      await Promise.all(underWay.splice(0));
    }
  }
}
