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
import { Any } from 'typeorm';
import { MemberEntity } from '../database/entities/fleet.ts';
import { DeviceEntity, OperationEntity, UploadEntity } from '../database/entities/sync.ts';
import { LedgerRepository } from './ledger.repository.ts';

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
      where: { memberId, opId: Any(opIds) },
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

  async write({ records, operations, joiners }: Entry): Promise<void> {
    this.head = await this.records.renumber(joiners, await this.records.store(records, this.head));
    this.mark = randomBytes(9).toString('base64url');
    await this.log(operations);
    await this.manager.query(
      `WITH kept AS (INSERT INTO marks ("orgId", mark) VALUES ($1, $2))
       UPDATE ledgers SET mark = $2, head = $3, clock = $4 WHERE "orgId" = $1`,
      [this.orgId, this.mark, this.head, new Date(this.now)],
    );
  }

  /** An operation that is judged again, having been held, takes a new place in the log. */
  private async log(operations: LoggedOperation[]): Promise<void> {
    const rows = operations.map(
      ({ memberId, opId, stamp, outcome, reason, handedIn, changes, problems }) => {
        const effects = changes.filter((each) => 'scope' in each);
        return {
          memberId,
          opId,
          stamp,
          outcome,
          reason,
          handedIn,
          problems: problems && JSON.stringify(problems),
          recordIds: effects.map(({ id }) => id),
          vesselId: effects
            .map(({ table, id, scope }) => (table === 'vessels' ? id : scope.vesselId))
            .find(Boolean),
        };
      },
    );
    const judged = ['outcome', 'reason', 'problems', '"recordIds"', '"vesselId"', '"handedIn"'];
    // Sent as lines of their own, since quoting JSON inside JSON is slow at both ends.
    const lines = operations.map(({ changes }) => JSON.stringify(changes)).join('\n');
    const given = `"memberId", "opId", stamp, ${judged.join()}`;
    await this.manager.query(
      `INSERT INTO operations ("orgId", "receivedAt", changes, ${given})
       SELECT $1, $2, string_to_table, ${given}
       FROM ROWS FROM (json_populate_recordset(NULL::operations, $3), string_to_table($4, E'\\n'))
       ON CONFLICT ("memberId", "opId") DO UPDATE
       SET ${['arrival', 'changes', ...judged].map((column) => `${column} = excluded.${column}`).join()}`,
      [this.orgId, new Date(this.now), Buffer.from(JSON.stringify(rows)), Buffer.from(lines)],
    );
  }
}
