import { Module } from '@nestjs/common';
import { ContactsService } from './contacts.service.ts';
import { HandInsService } from './hand-ins.service.ts';
import { HistoryService } from './history.service.ts';
import { LedgerService } from './ledger.service.ts';
import { NewsService } from './news.service.ts';
import { OversightController } from './oversight.controller.ts';
import { RecordTables } from './record-tables.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';

@Module({
  controllers: [OversightController, SyncController],
  providers: [
    ContactsService,
    HandInsService,
    HistoryService,
    LedgerService,
    NewsService,
    RecordTables,
    SyncService,
  ],
  exports: [LedgerService],
})
export class SyncModule {}
