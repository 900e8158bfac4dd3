import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { enterEdits, type Book, type Edit, type Entry, type Table } from '@sternlight/domain';
import { Any } from 'typeorm';
import { MemberEntity } from '../database/entities/fleet.ts';
import { UploadEntity, type DeviceEntity } from '../database/entities/sync.ts';
import { prepared } from '../database/prepared.ts';
import { LedgerRepository } from './ledger.repository.ts';
import { OperationsRepository } from './operations.repository.ts';

/** Once a statement has failed, all that follow it in the transaction fail too, and say nothing. */
function throwFirstFailure(outcomes: PromiseSettledResult<void>[]): void {
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

/** A ledger that is locked, and so may be written. */
export class BookRepository extends LedgerRepository implements Book {
  private readonly operations = new OperationsRepository(this.manager, this.orgId, this.now);

  /** Writes what the server itself decides, such as a new member, in the name of `memberId`. */
  enter(memberId: string, edits: Edit[]): Promise<void> {
    return enterEdits(this, memberId, randomUUID(), edits);
  }

  fetch(table: Table, field: string, values: string[]) {
    return this.records.matching(table, field, values);
  }

  results(memberId: string, opIds: string[]) {
    return this.operations.results(memberId, opIds);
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

  async keepMark(mark: string) {
    await prepared(
      this.manager,
      'INSERT INTO marks ("orgId", mark) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [this.orgId, mark],
    );
  }

  async write(entries: AsyncIterable<Entry> | Entry[]): Promise<void> {
    const joiners: string[] = [];
    const inserts: Promise<PromiseSettledResult<void>[]>[] = [];
    try {
      for await (const entry of entries) {
        joiners.push(...entry.joiners);
        inserts.push(Promise.allSettled(this.store(entry)));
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

  private store(entry: Entry): Promise<void>[] {
    const applied = entry.operations.filter((each) => each.outcome === 'applied');
    return [
      ...this.records.store(entry, () => ++this.head),
      ...this.operations.log(entry),
      this.history.add(applied, new Date(this.now).toISOString()),
    ];
  }
}
