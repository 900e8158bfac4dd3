import { Module } from '@nestjs/common';
import { LedgerService } from './ledger.service.ts';
import { NewsService } from './news.service.ts';
import { RecordTables } from './record-tables.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';

@Module({
  controllers: [SyncController],
  providers: [LedgerService, NewsService, RecordTables, SyncService],
  exports: [LedgerService],
})
export class SyncModule {}
