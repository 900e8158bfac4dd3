import { Module, type DynamicModule } from '@nestjs/common';
import type { DataSource } from 'typeorm';
import { AuthModule } from './auth/auth.module.ts';
import { BackupModule } from './backup/backup.module.ts';
import { CoreModule } from './core/core.module.ts';
import type { Settings } from './core/settings.ts';
import { DatabaseModule } from './database/database.module.ts';
import { DigestModule } from './digest/digest.module.ts';
import { FilesModule } from './files/files.module.ts';
import { MembersModule } from './members/members.module.ts';
import { SyncModule } from './sync/sync.module.ts';

@Module({ imports: [AuthModule, DigestModule, FilesModule, MembersModule, SyncModule] })
export class AppModule {
  static forRoot(settings: Settings, dataSource: DataSource): DynamicModule {
    return {
      module: AppModule,
      imports: [
        DatabaseModule.forRoot(settings, dataSource),
        CoreModule.forRoot(settings),
        ...(settings.DATABASE_URL ? [] : [BackupModule]),
      ],
    };
  }
}
