import { Injectable } from '@nestjs/common';
import {
  readPage,
  receivePush,
  SyncStopped,
  type Page,
  type PullRequest,
  type PushReply,
  type PushRequest,
} from '@sternlight/domain';
import type { Caller } from '../core/caller.ts';
import { ApiError } from '../core/errors.ts';
import { ContactsService } from './contacts.service.ts';
import { LedgerService } from './ledger.service.ts';
import { NewsService } from './news.service.ts';
import { SnapshotsService } from './snapshots.service.ts';

function inCatalogue(error: unknown): never {
  throw error instanceof SyncStopped ? new ApiError(error.code) : error;
}

@Injectable()
export class SyncService {
  constructor(
    private readonly ledger: LedgerService,
    private readonly snapshots: SnapshotsService,
    private readonly news: NewsService,
    private readonly contacts: ContactsService,
  ) {}

  push({ orgId, memberId }: Caller, request: PushRequest): Promise<PushReply> {
    return this.ledger
      .transact(orgId, (book) => receivePush(book, memberId, request))
      .catch(inCatalogue);
  }

  /** With `wait`, answers as soon as there is something this member may read. No connection is held meanwhile. */
  async pull(caller: Caller, request: PullRequest, hungUp: AbortSignal): Promise<Page<string>> {
    await this.contacts.note(caller.memberId);
    let patient = !!request.wait;
    let wake: () => void = () => undefined;
    const giveUp = () => {
      patient = false;
      wake();
    };
    const timer = setTimeout(giveUp, (request.wait ?? 0) * 1000);
    hungUp.addEventListener('abort', giveUp);
    const unwatch = this.news.watch(caller.orgId, () => wake());

    try {
      for (let { since, mark } = request; ;) {
        // Armed before reading, so that a write which commits during the read is not slept through.
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const page = await this.page(caller, { since, mark }, patient);
        const hasNews = page.records.length > 0 || page.more || page.reset;
        if (hasNews || !patient || this.news.closed) return page;
        await woken;
        if (hungUp.aborted || this.news.closed) return page;
        ({ cursor: since, mark } = page);
      }
    } finally {
      clearTimeout(timer);
      unwatch();
    }
  }

  /** A device that has just caught up, and asks again in order to wait, costs no reading. */
  private async page({ orgId, memberId }: Caller, request: PullRequest, patient: boolean) {
    const caughtUp = this.news.keptUntilNews(orgId);
    const known = patient && caughtUp.get([memberId, request.since, request.mark].join());
    if (known) return known;

    const page = await this.snapshots
      .read(orgId, (snapshot) => readPage(snapshot, memberId, request))
      .catch(inCatalogue);
    const place = [memberId, page.cursor, page.mark].join();
    if (!page.more) caughtUp.set(place, { ...page, records: [], reset: false });
    return page;
  }
}
