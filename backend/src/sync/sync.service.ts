import { Injectable } from '@nestjs/common';
import {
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
import { PagesService } from './pages.service.ts';
import type { RecordText } from './scan.ts';

function inCatalogue(error: unknown): never {
  throw error instanceof SyncStopped ? new ApiError(error.code) : error;
}

@Injectable()
export class SyncService {
  constructor(
    private readonly ledger: LedgerService,
    private readonly pages: PagesService,
    private readonly news: NewsService,
    private readonly contacts: ContactsService,
  ) {}

  push({ orgId, memberId }: Caller, request: PushRequest): Promise<PushReply> {
    return this.ledger
      .transact(orgId, (book) => receivePush(book, memberId, request))
      .catch(inCatalogue);
  }

  /** With `wait`, answers as soon as there is something this member may read. No connection is held meanwhile. */
  async pull(caller: Caller, request: PullRequest, hungUp: AbortSignal): Promise<Page<RecordText>> {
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
        const page = await this.pages.read(caller, { since, mark }, patient).catch(inCatalogue);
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
}
