import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { FileStore } from './file-store.ts';
import { FilesController } from './files.controller.ts';
import { FilesService } from './files.service.ts';
import { UploadsRepository } from './uploads.repository.ts';

@Module({
  imports: [AuthModule, SyncModule],
  controllers: [FilesController],
  providers: [FilesService, FileStore, UploadsRepository],
})
export class FilesModule {}
