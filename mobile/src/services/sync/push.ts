import { SYNC_LIMITS, type Change, type PushReply, type PushRequest } from '@sternlight/domain';
import { failedWith, unreachable } from '../../api/errors';
import type { Operation } from '../../database/repositories/outbox';
import type { Ends } from './ends';

const changesOf = ({ opId, edits, madeAt, seenAt, stamp }: Operation): Change[] =>
  edits
    .filter(({ foreseen }) => !foreseen)
    .map(({ table, id, fields, create, deleted }) => ({
      opId,
      updatedAt: madeAt,
      seenAt: seenAt ?? undefined,
      stamp: stamp ?? undefined,
      table,
      id,
      fields,
      create,
      deleted: deleted || undefined,
    }));

interface Batch {
  operations: Operation[];
  changes: Change[];
}

/**
 * Gives nothing when the server refuses the batch as a whole, so that a smaller one is tried.
 * One operation that is refused alone is held, or it would block the queue for ever.
 */
async function send(
  { transport, now }: Ends,
  { operations, changes }: Batch,
  { deviceId, mark }: Required<Pick<PushRequest, 'deviceId' | 'mark'>>,
  signal?: AbortSignal,
): Promise<PushReply | undefined> {
  const sentAt = now().toISOString();
  try {
    const request = { changes, deviceId, sentAt, mark: mark || undefined };
    const reply: Partial<PushReply> = await transport.push(request, signal);
    if (operations.some(({ opId }, index) => reply.results?.[index]?.opId !== opId))
      throw unreachable();
    return reply as PushReply;
  } catch (error) {
    if (!failedWith(error, 'invalid', 'too_large')) throw error;
    if (operations.length > 1) return undefined;
    const problems = [{ field: '', message: error.message }];
    const held = { outcome: 'held', reason: 'invalid', problems, stamp: sentAt } as const;
    return { results: operations.map(({ opId }) => ({ opId, ...held })), mark };
  }
}

/** Sends the queue, in its order and a batch at a time, until it is empty. */
export async function pushQueue(ends: Ends, signal?: AbortSignal): Promise<void> {
  const { inbox, outbox } = ends.replica;
  let characters = ends.transport.batchCharacters;

  async function batchAfter(sent?: Batch): Promise<Batch | undefined> {
    let room = SYNC_LIMITS.changes;
    // The first is smaller, since nothing is under way while it is made.
    const oldest = await outbox.next(sent ? characters : characters / 3, sent?.operations.at(-1));
    const operations = oldest.filter(({ edits }) => (room -= edits.length) >= 0);
    if (operations.length === 0) return undefined;
    const changes = operations.flatMap(changesOf);
    ends.transport.prepare?.(changes);
    return { operations, changes };
  }
  async function settle({ operations }: Batch, { results, mark }: PushReply) {
    await outbox.settle(results, mark);
    const held = operations.filter((_, index) => results[index]?.outcome === 'held');
    ends.onChange(held.flatMap(({ edits }) => edits.map(({ table }) => table)));
  }

  for (let batch = await batchAfter(); batch; batch = await batchAfter()) {
    const position = await inbox.position();
    let settled = Promise.resolve();
    while (batch) {
      // While the server has this batch, the answer to the last is stored and the next is made.
      const sent: Batch = batch;
      const following = settled.then(() => batchAfter(sent));
      const sending = send(ends, sent, position, signal);
      await Promise.allSettled([following, sending]);
      const [next, reply] = [await following, await sending];
      if (!reply) {
        characters /= 2;
        break;
      }
      [batch, position.mark, settled] = [next, reply.mark, settle(sent, reply)];
    }
    await settled;
  }
}
