import { Module } from '@nestjs/common';
import { DumpOutlet } from './dump-outlet.ts';
import { NightlyBackups } from './nightly.service.ts';

/** What a server with an embedded database does for its own backups. */
@Module({ providers: [DumpOutlet, NightlyBackups] })
export class BackupModule {}
