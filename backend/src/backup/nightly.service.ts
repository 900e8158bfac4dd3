import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { calendarDateOf } from '@sternlight/domain';
import { subHours } from 'date-fns/subHours';
import { DataSource } from 'typeorm';
import { placesIn } from '../core/data-dir.ts';
import { InjectSettings, type Settings } from '../core/settings.ts';
import { AccountEntity } from '../database/entities/accounts.ts';
import { dumpDatabase } from './dump.ts';
import { partsOf } from './manifest.ts';
import { writeBackup } from './write.ts';

const DUE_AT_HOUR = 3;
const NIGHTLY_NAME = /^nightly-\d{4}-\d\d-\d\d$/;

const isFinished = (backup: string) => existsSync(partsOf(backup).manifest);

async function remove(backups: string[]): Promise<void> {
  for (const backup of backups) {
    await rm(partsOf(backup).manifest, { force: true });
    await rm(backup, { recursive: true });
  }
}

/** Backs an embedded server up once a day. */
@Injectable()
export class NightlyBackups {
  private readonly log = new Logger(NightlyBackups.name);

  constructor(
    private readonly database: DataSource,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  /** Looks every hour, so that a failure, or a night with the machine switched off, is made good. */
  @Cron(CronExpression.EVERY_HOUR, { name: 'backup', waitForCompletion: true })
  async run(): Promise<void> {
    if (this.settings.BACKUP_KEEP === 0) return;
    await this.makeIfDue().catch((error: unknown) =>
      this.log.error(`The nightly backup failed, and is tried again in an hour. ${String(error)}`),
    );
  }

  private async makeIfDue(): Promise<void> {
    // A server that has lost its data must not push out the backups that still have it.
    if (!(await this.database.manager.exists(AccountEntity))) return;

    const { DATA_DIR, BACKUP_KEEP, BACKUP_DIR = placesIn(DATA_DIR).backups } = this.settings;
    await mkdir(BACKUP_DIR, { recursive: true, mode: 0o700 });
    const names = (await readdir(BACKUP_DIR)).filter((name) => NIGHTLY_NAME.test(name));
    const found = names.sort().map((name) => join(BACKUP_DIR, name));
    const finished = found.filter(isFinished);
    const due = join(BACKUP_DIR, `nightly-${calendarDateOf(subHours(new Date(), DUE_AT_HOUR))}`);
    if (finished.includes(due)) return;

    await remove(found.filter((backup) => !finished.includes(backup)));
    const { missingFiles } = await writeBackup(due, {
      dump: dumpDatabase(this.database),
      dataDir: DATA_DIR,
      earlier: finished.at(-1),
    });
    await remove([...finished, due].slice(0, -BACKUP_KEEP));
    this.log.log(`Backed up to ${due}.`);
    if (missingFiles.length > 0) {
      this.log.error(`Files missing from DATA_DIR, and so from ${due}: ${missingFiles.length}.`);
    }
  }
}
