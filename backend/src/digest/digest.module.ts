import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { DigestService } from './digest.service.ts';
import { DigestsRepository } from './digests.repository.ts';

@Module({ imports: [MailModule, SyncModule], providers: [DigestService, DigestsRepository] })
export class DigestModule {}
