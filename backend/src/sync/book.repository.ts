import { randomBytes, randomUUID } from 'node:crypto';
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
import { Any, Raw } from 'typeorm';
import { bulkInsert } from '../database/bulk-insert.ts';
import { MemberEntity } from '../database/entities/fleet.ts';
import { DeviceEntity, OperationEntity, UploadEntity } from '../database/entities/sync.ts';
import { LedgerRepository } from './ledger.repository.ts';

const effectsOf = ({ changes }: LoggedOperation) => changes.filter((each) => 'scope' in each);

/** The log's columns that depend on how an operation was judged. */
const JUDGED: Record<string, (operation: LoggedOperation) => unknown> = {
  outcome: ({ outcome }) => outcome,
  reason: ({ reason }) => reason,
  problems: ({ problems }) => problems,
  handedIn: ({ handedIn }) => handedIn,
  changes: ({ changes }) => changes,
  recordIds: (operation) => effectsOf(operation).map(({ id }) => id),
  vesselId: (operation) =>
    effectsOf(operation)
      .map(({ table, id, scope }) => (table === 'vessels' ? id : scope.vesselId))
      .find(Boolean),
};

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
    const known = await this.manager.find(OperationEntity, {
      select: {
        memberId: true,
        opId: true,
        outcome: true,
        reason: true,
        problems: true,
        stamp: true,
      },
      // Told how many there are, the planner would sooner read the whole log than use its index.
      where: {
        memberId,
        opId: Raw((opId) => `${opId} = ANY(ARRAY(SELECT unnest(CAST(:opIds AS text[]))))`, {
          opIds,
        }),
      },
    });
    return known.map(({ opId, outcome, reason, problems, stamp }) => ({
      opId,
      outcome,
      ...(reason && problems && { reason, problems: JSON.parse(problems) as Problem[] }),
      stamp,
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
    const device = await this.manager.findOneBy(DeviceEntity, { memberId, deviceId });
    return device?.lastStamp.getTime() ?? 0;
  }

  async keepLastStamp(memberId: string, deviceId: string, stamp: number) {
    const device = { memberId, deviceId, lastStamp: new Date(stamp) };
    await this.manager.upsert(DeviceEntity, device, ['memberId', 'deviceId']);
  }

  async write(entry: Entry): Promise<void> {
    const stored = await this.records.store(entry, this.head);
    this.head = await this.records.renumber(entry.joiners, stored);
    this.mark = randomBytes(9).toString('base64url');
    await this.log(entry);
    await this.manager.query(
      `WITH kept AS (INSERT INTO marks ("orgId", mark) VALUES ($1, $2))
       UPDATE ledgers SET mark = $2, head = $3, clock = $4 WHERE "orgId" = $1`,
      [this.orgId, this.mark, this.head, new Date(this.now)],
    );
  }

  /** An operation that is judged again, having been held, takes a new place in the log. */
  private log({ operations, replaced }: Entry): Promise<void> {
    const receivedAt = new Date(this.now).toISOString();
    return bulkInsert(
      this.manager,
      this.manager.dataSource.getMetadata(OperationEntity),
      operations,
      {
        ...JUDGED,
        orgId: () => this.orgId,
        receivedAt: () => receivedAt,
        memberId: ({ memberId }) => memberId,
        opId: ({ opId }) => opId,
        stamp: ({ stamp }) => stamp,
      },
      operations.some(({ opId }) => replaced.has(opId))
        ? ['arrival', ...Object.keys(JUDGED)]
        : undefined,
    );
  }
}
