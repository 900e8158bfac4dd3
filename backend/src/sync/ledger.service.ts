import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { LedgerEntity } from '../database/entities/sync.ts';
import { prepared } from '../database/prepared.ts';
import { BookRepository } from './book.repository.ts';
import { LedgerRepository } from './ledger.repository.ts';
import { NewsService } from './news.service.ts';
import { RecordTables } from './record-tables.ts';
import { RecordsRepository } from './records.repository.ts';

/** The one way to an organisation's synced records. */
@Injectable()
export class LedgerService {
  constructor(
    private readonly database: DataSource,
    private readonly tables: RecordTables,
    private readonly news: NewsService,
  ) {}

  records(orgId: string, manager: EntityManager = this.database.manager): RecordsRepository {
    return new RecordsRepository(manager, this.tables, orgId);
  }

  /** Reads from one snapshot, without holding up writers. */
  read<Result>(
    orgId: string,
    work: (ledger: LedgerRepository) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction('REPEATABLE READ', async (manager) => {
      const [ledger] = await prepared<[LedgerEntity]>(
        manager,
        'SELECT * FROM ledgers WHERE "orgId" = $1',
        [orgId],
      );
      return work(new LedgerRepository(manager, this.records(orgId, manager), ledger));
    });
  }

  /** Writes under the organisation's lock, and wakes waiting pulls once that has committed. */
  async transact<Result>(
    orgId: string,
    work: (book: BookRepository) => Promise<Result>,
  ): Promise<Result> {
    const { result, wrote } = await this.database.transaction(async (manager) => {
      const [ledger] = await prepared<[LedgerEntity]>(
        manager,
        `INSERT INTO ledgers ("orgId", head, clock, mark) VALUES ($1, 0, 'epoch', '')
           ON CONFLICT ("orgId") DO UPDATE SET head = ledgers.head RETURNING *`,
        [orgId],
      );
      const book = new BookRepository(manager, this.records(orgId, manager), ledger);
      const result = await work(book);
      const wrote = book.head > Number(ledger.head);
      if (wrote) await this.news.announce(manager, orgId);
      return { result, wrote };
    });
    if (wrote) this.news.wake(orgId);
    return result;
  }
}
