import { kindOf, SYNC_LIMITS, type Edit } from '@sternlight/domain';
import { parse as bytesOf, v7 as timeOrdered } from 'uuid';
import { failedWith } from '../../api/errors';
import type { SyncTransport } from '../../api/sync';
import type { Replica } from '../../database/replica';
import { Signal } from '../../utils/signal';
import type { Ends } from './ends';
import { pullPages, type SyncOptions } from './pull';
import { pushQueue } from './push';

export interface Device {
  now: () => Date;
  newId: () => string;
}

/** A character takes up to three bytes, and the envelope takes the rest. */
const OPERATION_CHARACTERS = SYNC_LIMITS.bytes / 4;

/** Keeps one member's replica and the server in step. It has no timers, and runs anywhere. */
export class SyncClient {
  /** Names the tables whose shown records may have changed. */
  readonly changed = new Signal<readonly string[]>();
  private readonly ends: Ends;

  constructor(
    readonly replica: Replica,
    transport: SyncTransport,
    private readonly device: Device,
  ) {
    this.ends = {
      replica,
      transport,
      now: () => device.now(),
      newId: () => device.newId(),
      onChange: (tables) => this.changed.send([...new Set(tables)]),
    };
  }

  /** Saves what a person did as one operation. It shows at once, and is sent when it can be. */
  save(edits: readonly Edit[]): Promise<void> {
    return this.saveEach([edits]);
  }

  /** Saves several operations at once. The server applies or holds each by itself. */
  async saveEach(actions: readonly (readonly Edit[])[]): Promise<void> {
    const operations = actions
      .map((edits) => this.prepared(edits))
      .filter((edits) => edits.some(({ foreseen }) => !foreseen))
      .map((edits) => ({ opId: this.newOpId(), edits }));
    if (operations.length === 0) return;
    await this.replica.outbox.add(operations, this.device.now().toISOString());
    this.ends.onChange(operations.flatMap(({ edits }) => edits.map(({ table }) => table)));
  }

  /** Ids in the order of time lie together in an index, and compress better than random ones. */
  private newOpId(): string {
    return timeOrdered({
      msecs: this.device.now().getTime(),
      random: bytesOf(this.device.newId()),
    });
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
  push(signal?: AbortSignal): Promise<void> {
    return pushQueue(this.ends, signal);
  }

  /** Says whether any record arrived. */
  private async pull(options: SyncOptions, pushed: boolean): Promise<boolean> {
    const { inbox, outbox } = this.replica;
    // An operation that is sent and not yet confirmed should not stay on top for a whole wait.
    const wait = pushed && !(await outbox.awaitsConfirmation()) ? options.wait : undefined;
    const { arrived, serverTime } = await pullPages(this.ends, { ...options, wait });
    const syncedAt = pushed ? this.device.now().toISOString() : null;
    this.changed.send(await inbox.finish(serverTime, syncedAt));
    return arrived;
  }
}
