import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import { ContactsService } from './contacts.service.ts';
import { HandInsService } from './hand-ins.service.ts';
import { HistoryService } from './history.service.ts';
import { leanHeaders } from './lean-headers.ts';
import { LedgerService } from './ledger.service.ts';
import { NewsService } from './news.service.ts';
import { OversightController } from './oversight.controller.ts';
import { PagesService } from './pages.service.ts';
import { RecordTables } from './record-tables.ts';
import { SnapshotsService } from './snapshots.service.ts';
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
    PagesService,
    RecordTables,
    SnapshotsService,
    SyncService,
  ],
  exports: [LedgerService],
})
export class SyncModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(leanHeaders).forRoutes(SyncController);
  }
}
