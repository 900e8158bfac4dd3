import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  enterEdits,
  type Book,
  type Edit,
  type Entry,
  type LoggedOperation,
  type OperationResult,
  type Problem,
  type Table,
} from '@sternlight/domain';
import { Any } from 'typeorm';
import { bulkInsert, properties } from '../database/bulk-insert.ts';
import { MemberEntity } from '../database/entities/fleet.ts';
import { OperationEntity, UploadEntity, type DeviceEntity } from '../database/entities/sync.ts';
import { byIndex, prepared } from '../database/prepared.ts';
import { LedgerRepository } from './ledger.repository.ts';

/** The log's columns that depend on how an operation was judged. */
const JUDGED = {
  ...properties('outcome', 'reason', 'problems', 'handedIn'),
  changes: ({ outcome, changes }: LoggedOperation) => (outcome === 'held' ? changes : null),
};

/** Once a statement has failed, all that follow it in the transaction fail too, and say nothing. */
function throwFirstFailure(outcomes: PromiseSettledResult<void>[]): void {
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

/** A ledger that is locked, and so may be written. */
export class BookRepository extends LedgerRepository implements Book {
  /** Writes what the server itself decides, such as a new member, in the name of `memberId`. */
  enter(memberId: string, edits: Edit[]): Promise<void> {
    return enterEdits(this, memberId, randomUUID(), edits);
  }

  fetch(table: Table, field: string, values: string[]) {
    return this.records.matching(table, field, values);
  }

  async results(memberId: string, opIds: string[]): Promise<OperationResult[]> {
    const known = await byIndex<(Omit<OperationEntity, 'stamp'> & { stamp: Date })[]>(
      this.manager,
      `SELECT "opId", outcome, reason, problems, stamp FROM operations
       WHERE "memberId" = $1 AND "opId" = ANY(ARRAY(SELECT json_array_elements_text($2)))`,
      [memberId, JSON.stringify(opIds)],
    );
    return known.map(({ opId, outcome, reason, problems, stamp }) => ({
      opId,
      outcome,
      ...(reason && problems && { reason, problems: JSON.parse(problems) as Problem[] }),
      stamp: stamp.toISOString(),
    }));
  }

  uploads(fileKeys: string[]) {
    return this.manager.findBy(UploadEntity, { orgId: this.orgId, fileKey: Any(fileKeys) });
  }

  async engagedElsewhere(memberIds: string[]) {
    const engaged = await this.manager
      .createQueryBuilder(MemberEntity, 'here')
      .innerJoin(MemberEntity, 'there', 'there.userId = here.userId AND there.active')
      .where({ orgId: this.orgId, id: Any(memberIds), active: false })
      .getMany();
    return engaged.map(({ id }) => id);
  }

  async lastStamp(memberId: string, deviceId: string) {
    const [device] = await prepared<DeviceEntity[]>(
      this.manager,
      'SELECT * FROM devices WHERE "memberId" = $1 AND "deviceId" = $2',
      [memberId, deviceId],
    );
    return device?.lastStamp.getTime() ?? 0;
  }

  async keepLastStamp(memberId: string, deviceId: string, stamp: number) {
    await prepared(
      this.manager,
      `INSERT INTO devices ("memberId", "deviceId", "lastStamp") VALUES ($1, $2, $3)
       ON CONFLICT ("memberId", "deviceId") DO UPDATE SET "lastStamp" = $3`,
      [memberId, deviceId, new Date(stamp)],
    );
  }

  async write(entries: AsyncIterable<Entry> | Entry[]): Promise<void> {
    const joiners: string[] = [];
    const inserts: Promise<PromiseSettledResult<void>[]>[] = [];
    try {
      for await (const entry of entries) {
        joiners.push(...entry.joiners);
        inserts.push(
          Promise.allSettled([...this.records.store(entry, () => ++this.head), ...this.log(entry)]),
        );
        // Lets its statements leave, so that the database works while the next entry is made.
        await setImmediate();
      }
    } finally {
      throwFirstFailure((await Promise.all(inserts)).flat());
    }
    if (inserts.length === 0) return;

    this.head = await this.records.renumber(joiners, this.head);
    this.mark = randomBytes(9).toString('base64url');
    await prepared(
      this.manager,
      `WITH kept AS (INSERT INTO marks ("orgId", mark) VALUES ($1, $2))
       UPDATE ledgers SET mark = $2, head = $3, clock = $4 WHERE "orgId" = $1`,
      [this.orgId, this.mark, this.head, new Date(this.now)],
    );
  }

  /** An operation that is judged again, having been held, takes a new place in the log. */
  private log({ operations, replaced }: Entry): Promise<void>[] {
    const receivedAt = new Date(this.now).toISOString();
    const applied = operations.filter((each) => each.outcome === 'applied');
    const answers = bulkInsert(
      this.manager,
      OperationEntity,
      operations,
      {
        ...JUDGED,
        orgId: () => this.orgId,
        receivedAt: () => receivedAt,
        ...properties('memberId', 'opId', 'stamp'),
      },
      operations.some(({ opId }) => replaced.has(opId))
        ? ['arrival', ...Object.keys(JUDGED)]
        : undefined,
    );
    return [answers, this.history.add(applied, receivedAt)];
  }
}
