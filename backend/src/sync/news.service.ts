import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import type { Page } from '@sternlight/domain';
import { Client } from 'pg';
import type { EntityManager } from 'typeorm';
import { InjectSettings, type Settings } from '../core/settings.ts';
import { LINK_OPTIONS, RUNNING_SERVER } from '../database/database.ts';
import type { RecordText } from './scan.ts';

const CHANNEL = 'sternlight_news';
const RECONNECT_MS = 1000;

/** Tells waiting pulls, in this process and in others on the same database, that there is news. */
@Injectable()
export class NewsService implements OnModuleInit, OnModuleDestroy {
  private readonly organisations = new EventEmitter().setMaxListeners(0);
  private readonly stopping = new AbortController();
  private readonly kept = new Map<string, Map<string, Page<RecordText>>>();
  private readonly process: string = randomUUID();
  private listening?: Promise<void>;

  constructor(@InjectSettings() private readonly settings: Settings) {}

  /** True once the server is stopping, when nothing should wait any longer. */
  get closed(): boolean {
    return this.stopping.signal.aborted;
  }

  onModuleInit(): void {
    if (this.settings.DATABASE_URL) this.listening = this.listen(this.settings.DATABASE_URL);
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    this.wakeAll();
    await this.listening;
  }

  /** Returns the function that stops watching. */
  watch(orgId: string, onNews: () => void): () => void {
    this.organisations.on(orgId, onNews);
    return () => this.organisations.off(orgId, onNews);
  }

  /** A place for answers that hold until the next write. Ask for it before reading them. */
  keptUntilNews(orgId: string): Map<string, Page<RecordText>> {
    const answers = this.kept.get(orgId) ?? new Map<string, Page<RecordText>>();
    this.kept.set(orgId, answers);
    return answers;
  }

  /** Call inside the writing transaction: other processes hear of it when that commits. */
  async announce(transaction: EntityManager, orgId: string): Promise<void> {
    if (this.listening)
      await transaction.query(`SELECT pg_notify('${CHANNEL}', $1)`, [`${orgId} ${this.process}`]);
  }

  wake(orgId: string): void {
    this.kept.delete(orgId);
    this.organisations.emit(orgId);
  }

  private wakeAll(): void {
    this.kept.clear();
    for (const orgId of this.organisations.eventNames()) this.organisations.emit(orgId);
  }

  private async listen(url: string): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      const client = new Client({
        connectionString: url,
        application_name: RUNNING_SERVER,
        ...LINK_OPTIONS,
      });
      client.on('notification', ({ payload = '' }) => {
        const [orgId = '', sender] = payload.split(' ');
        if (sender !== this.process) this.wake(orgId);
      });
      client.on('error', () => undefined);
      try {
        await client.connect();
        await client.query(`LISTEN ${CHANNEL}`);
        // News may have been missed while there was no connection.
        this.wakeAll();
        await once(client, 'end', { signal });
      } catch {
        await sleep(RECONNECT_MS, undefined, { signal }).catch(() => undefined);
      } finally {
        await client.end();
      }
    }
  }
}
