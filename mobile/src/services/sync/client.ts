import {
  kindOf,
  SYNC_LIMITS,
  type Change,
  type Edit,
  type PullReply,
  type PullRequest,
  type PushReply,
} from '@sternlight/domain';
import { failedWith, unreachable } from '../../api/errors';
import type { SyncTransport } from '../../api/sync';
import type { Replica } from '../../database/replica';
import type { Operation } from '../../database/repositories/outbox';
import { Signal } from '../../utils/signal';

export interface Device {
  now: () => Date;
  newId: () => string;
}

export interface SyncOptions {
  /** Seconds for the server to hold the pull open when there is no news. */
  wait?: number;
  signal?: AbortSignal;
  /** Called as each page arrives, with how far along the pull is while more is to come. */
  onPage?: (progress: number | undefined) => void;
}

/** Small enough to cross a poor link before it drops, and to pass a proxy's usual 1 MB limit. */
const BATCH_CHARACTERS = 250_000;
/** Gzip shrinks everyday changes about eight times. This leaves room for less regular ones. */
const LEAST_COMPRESSION = 3;
/** A character takes up to three bytes, and the envelope takes the rest. */
const OPERATION_CHARACTERS = SYNC_LIMITS.bytes / 4;

const changesOf = (
  { opId, edits, madeAt, seenAt, stamp }: Operation,
  updatedBy: string,
): Change[] =>
  edits
    .filter(({ foreseen }) => !foreseen)
    .map((edit) => ({
      opId,
      updatedBy,
      updatedAt: madeAt,
      seenAt: seenAt ?? undefined,
      stamp: stamp ?? undefined,
      ...edit,
    }));

const tablesOf = (items: readonly { table: string }[]) => [
  ...new Set(items.map(({ table }) => table)),
];

/** Keeps one member's replica and the server in step. It has no timers, and runs anywhere. */
export class SyncClient {
  /** Names the tables whose shown records may have changed. */
  readonly changed = new Signal<readonly string[]>();

  constructor(
    readonly replica: Replica,
    private readonly transport: SyncTransport,
    private readonly device: Device,
  ) {}

  /** Saves what a person did as one operation. It shows at once, and is sent when it can be. */
  save(edits: readonly Edit[]): Promise<void> {
    return this.saveEach([edits]);
  }

  /** Saves several operations at once. The server applies or holds each by itself. */
  async saveEach(actions: readonly (readonly Edit[])[]): Promise<void> {
    const operations = actions
      .map((edits) => this.prepared(edits))
      .filter((edits) => edits.some(({ foreseen }) => !foreseen))
      .map((edits) => ({ opId: this.device.newId(), edits }));
    if (operations.length === 0) return;
    await this.replica.outbox.add(operations, this.device.now().toISOString());
    this.changed.send(tablesOf(operations.flatMap(({ edits }) => edits)));
  }

  private prepared(edits: readonly Edit[]): Edit[] {
    const signed = edits
      .filter((edit) => edit.deleted || Object.keys(edit.fields).length > 0)
      .map((edit) => {
        const { author } = kindOf(edit.table);
        if (!edit.create || !author) return edit;
        return { ...edit, fields: { ...edit.fields, [author]: this.replica.memberId } };
      });
    if (
      signed.length > SYNC_LIMITS.changes ||
      JSON.stringify(signed).length > OPERATION_CHARACTERS
    ) {
      throw new Error('That is too much to save at once. Save it in smaller parts.');
    }
    return signed;
  }

  /** Pushes until the queue is empty, then pulls, even if the push failed. Rejects if either did. */
  async sync(options: SyncOptions = {}): Promise<void> {
    const again = () => this.sync({ ...options, wait: undefined });
    let arrived: boolean;
    try {
      const [push] = await Promise.allSettled([this.push(options.signal)]);
      if (push.status === 'rejected' && failedWith(push.reason, 'history_changed'))
        throw push.reason;
      arrived = await this.pull(options, push.status === 'fulfilled');
      if (push.status === 'rejected') throw push.reason;
    } catch (error) {
      if (!failedWith(error, 'history_changed')) throw error;
      await this.replica.inbox.rewind();
      return again();
    }
    if (arrived && (await this.replica.outbox.next(1)).length > 0) return again();
  }

  /** The first half of a round: sends the queue until it is empty. */
  async push(signal?: AbortSignal): Promise<void> {
    let characters = BATCH_CHARACTERS * (this.transport.compressesPushes ? LEAST_COMPRESSION : 1);
    for (;;) {
      let room = SYNC_LIMITS.changes;
      const oldest = await this.replica.outbox.next(characters);
      const batch = oldest.filter(({ edits }) => (room -= edits.length) >= 0);
      if (batch.length === 0) return;

      const reply = await this.send(batch, signal);
      if (!reply) {
        characters /= 2;
        continue;
      }
      await this.replica.outbox.settle(reply.results, reply.mark);
      const held = batch.filter((_, index) => reply.results[index]?.outcome === 'held');
      this.changed.send(tablesOf(held.flatMap(({ edits }) => edits)));
    }
  }

  /**
   * Gives nothing when the server refuses the batch as a whole, so that a smaller one is tried.
   * One operation that is refused alone is held, or it would block the queue for ever.
   */
  private async send(batch: Operation[], signal?: AbortSignal): Promise<PushReply | undefined> {
    const { deviceId, mark } = await this.replica.inbox.position();
    const changes = batch.flatMap((operation) => changesOf(operation, this.replica.memberId));
    const sentAt = this.device.now().toISOString();
    try {
      const request = { changes, deviceId, sentAt, mark: mark || undefined };
      const reply: Partial<PushReply> = await this.transport.push(request, signal);
      if (batch.some(({ opId }, index) => reply.results?.[index]?.opId !== opId))
        throw unreachable();
      return reply as PushReply;
    } catch (error) {
      if (!failedWith(error, 'invalid', 'too_large')) throw error;
      if (batch.length > 1) return undefined;
      const problems = [{ field: '', message: error.message }];
      const held = { outcome: 'held', reason: 'invalid', problems, stamp: sentAt } as const;
      return { results: batch.map(({ opId }) => ({ opId, ...held })), mark };
    }
  }

  /** Says whether any record arrived. */
  private async pull({ wait, signal, onPage }: SyncOptions, pushed: boolean): Promise<boolean> {
    const { inbox } = this.replica;
    const { cursor, mark } = await inbox.position();
    // An operation that is sent and not yet confirmed should not stay on top for a whole wait.
    const patient = pushed && !(await this.replica.outbox.awaitsConfirmation());
    let since = cursor;
    let page = await this.fetch({ since, mark, wait: patient ? wait : undefined }, signal);
    let arrived = false;

    for (;;) {
      onPage?.(page.progress);
      // The next page crosses the network while this one is stored.
      const [stored, next] = await Promise.allSettled([
        inbox.store(page, since),
        page.more ? this.fetch({ since: page.cursor, mark: page.mark }, signal) : undefined,
      ]);
      if (stored.status === 'rejected') throw stored.reason;
      if (page.records.length > 0) {
        arrived = true;
        this.changed.send(tablesOf(page.records));
      }
      if (next.status === 'rejected') throw next.reason;
      if (!next.value) break;
      [since, page] = [page.cursor, next.value];
    }

    const syncedAt = pushed ? this.device.now().toISOString() : null;
    this.changed.send(await inbox.finish(page.serverTime, syncedAt));
    return arrived;
  }

  private async fetch(request: PullRequest, signal?: AbortSignal): Promise<PullReply> {
    const page = await this.transport.pull({ ...request, mark: request.mark || undefined }, signal);
    if (!Array.isArray(page.records) || typeof page.cursor !== 'string') throw unreachable();
    return page;
  }
}
