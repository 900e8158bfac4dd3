import { SYNC_LIMITS, type Change, type PushReply, type PushRequest } from '@sternlight/domain';
import { failedWith, unreachable } from '../../api/errors';
import type { Operation } from '../../database/repositories/outbox';
import type { Ends } from './ends';

/** The part of the queue that one request carries. */
export interface Batch {
  operations: Operation[];
  changes: Change[];
}

/** Without a mark, the server took nothing. */
type Answer = Pick<PushReply, 'results'> & Partial<PushReply>;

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

/** About so many `characters` from the head of the queue, or from behind a batch. */
export async function makeBatch(
  { replica, transport }: Ends,
  characters: number,
  behind?: Batch,
): Promise<Batch | undefined> {
  let room = SYNC_LIMITS.changes;
  const oldest = await replica.outbox.next(characters, behind?.operations.at(-1));
  const operations = oldest.filter(({ edits }) => (room -= edits.length) >= 0);
  if (operations.length === 0) return undefined;
  const changes = operations.flatMap(changesOf);
  transport.prepare?.(changes);
  return { operations, changes };
}

/**
 * Gives nothing when the server refuses the batch as a whole, so that a smaller one is tried.
 * One operation that is refused alone is held, or it would block the queue for ever.
 */
export async function sendBatch(
  { transport, now }: Ends,
  { operations, changes }: Batch,
  { deviceId, mark, alias }: Pick<PushRequest, 'deviceId' | 'mark' | 'alias'>,
  signal?: AbortSignal,
): Promise<Answer | undefined> {
  const sentAt = now().toISOString();
  try {
    const request = { changes, deviceId, sentAt, mark: mark || undefined, alias };
    const reply: Partial<PushReply> = await transport.push(request, signal);
    if (operations.some(({ opId }, index) => reply.results?.[index]?.opId !== opId))
      throw unreachable();
    return reply as PushReply;
  } catch (error) {
    if (!failedWith(error, 'invalid', 'too_large')) throw error;
    if (operations.length > 1) return undefined;
    const problems = [{ field: '', message: error.message }];
    const held = { outcome: 'held', reason: 'invalid', problems, stamp: sentAt } as const;
    return { results: operations.map(({ opId }) => ({ opId, ...held })) };
  }
}

/** Stores the answers, and takes what was held off the screens. */
export async function settleBatch(ends: Ends, { operations }: Batch, { results, mark }: PushReply) {
  await ends.replica.outbox.settle(results, mark);
  const held = operations.filter((_, index) => results[index]?.outcome === 'held');
  ends.onChange(held.flatMap(({ edits }) => edits.map(({ table }) => table)));
}
