import { Injectable } from '@nestjs/common';
import { readPage, type Page, type PullRequest } from '@sternlight/domain';
import type { Caller } from '../core/caller.ts';
import { NewsService } from './news.service.ts';
import type { RecordText } from './scan.ts';
import { SnapshotsService } from './snapshots.service.ts';

/** How many pages that nobody has asked for yet are kept, and for how long. */
const AHEAD = { pages: 4, ms: 5000 };

const placeOf = (memberId: string, { since, mark }: PullRequest) => [memberId, since, mark].join();
const following = ({ cursor, mark }: Page<RecordText>): PullRequest => ({ since: cursor, mark });

/** Reads the pages of pulls, or knows them already. */
@Injectable()
export class PagesService {
  private readonly ahead = new Map<string, Promise<Page<RecordText> | undefined>>();

  constructor(
    private readonly snapshots: SnapshotsService,
    private readonly news: NewsService,
  ) {}

  /** A device that has just caught up, and asks again in order to wait, costs no reading. */
  async read({ orgId, memberId }: Caller, request: PullRequest, patient: boolean) {
    const place = placeOf(memberId, request);
    const caughtUp = this.news.keptUntilNews(orgId);
    const known = patient && caughtUp.get(place);
    if (known) return known;

    const early = await this.ahead.get(place);
    this.ahead.delete(place);
    // Any write moves the mark, so one to the records or to the member's rights voids that page.
    const page = await this.snapshots.read(orgId, async (snapshot) =>
      early?.mark === snapshot.mark ? early : readPage(snapshot, memberId, request),
    );
    if (page.more) this.readAhead(orgId, memberId, following(page));
    else caughtUp.set(placeOf(memberId, following(page)), { ...page, records: [], reset: false });
    return page;
  }

  /** Reads a page while the one before it is sent and stored. */
  private readAhead(orgId: string, memberId: string, request: PullRequest): void {
    const place = placeOf(memberId, request);
    if (this.ahead.has(place) || this.ahead.size >= AHEAD.pages || this.news.closed) return;
    const next = this.snapshots.read(orgId, (snapshot) => readPage(snapshot, memberId, request));
    // A failure is met again, and answered, when the device asks.
    this.ahead.set(
      place,
      next.catch(() => undefined),
    );
    setTimeout(() => this.ahead.delete(place), AHEAD.ms).unref();
  }
}
