import { byId, type Horizon, type Snapshot, type Viewer } from '@sternlight/domain';
import type { EntityManager } from 'typeorm';
import { ApiError } from '../core/errors.ts';
import type { LedgerEntity } from '../database/entities/sync.ts';
import { HistoryRepository } from './history.repository.ts';
import type { RecordsRepository } from './records.repository.ts';
import type { RecordText } from './scan.ts';

/**
 * One organisation's records and history, as one transaction sees them. What every push or pull
 * asks is plain SQL, since building a query takes TypeORM longer than the database takes to run it.
 */
export class LedgerRepository implements Snapshot<RecordText> {
  readonly orgId: string;
  readonly now: number;
  readonly history: HistoryRepository;
  head: number;
  mark: string;

  constructor(
    readonly manager: EntityManager,
    readonly records: RecordsRepository,
    ledger: LedgerEntity,
  ) {
    this.orgId = ledger.orgId;
    this.now = Math.max(Date.now(), ledger.clock.getTime());
    this.history = new HistoryRepository(manager, this.orgId);
    this.head = Number(ledger.head);
    this.mark = ledger.mark;
  }

  async knowsMark(mark: string) {
    const found = await this.manager.query<unknown[]>(
      'SELECT FROM marks WHERE "orgId" = $1 AND mark = $2',
      [this.orgId, mark],
    );
    return found.length > 0;
  }

  async member(id: string) {
    return (await this.records.find('members', { where: { id } }))[0];
  }

  members() {
    return this.records.find('members');
  }

  async membersById() {
    return byId(await this.members());
  }

  /** The caller as the permission table sees them. Refuses one who has been deactivated. */
  async viewer(memberId: string): Promise<Viewer> {
    const members = await this.membersById();
    const me = members.get(memberId);
    if (!me?.active) throw new ApiError('deactivated');
    return { me, members };
  }

  scan(after: number, upTo: number, horizon: () => Horizon | undefined) {
    return this.records.scan(after, upTo, horizon());
  }
}
