import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { Cron } from '@nestjs/schedule';
import {
  byId,
  calendarDateOf,
  digestFor,
  fleetInService,
  groupBy,
  readOutlook,
  readReminderSettings,
  type CalendarDate,
  type Told,
} from '@sternlight/domain';
import { Site } from '../core/site.ts';
import type { Letter } from '../mail/letter.ts';
import { MailService } from '../mail/mail.service.ts';
import { LedgerService } from '../sync/ledger.service.ts';
import { digestLetter } from './digest-letter.ts';
import { DigestsRepository, type Recipient } from './digests.repository.ts';

const HOURLY_FROM_SIX = '0 6-23 * * *';

/** Mails each member, once a day at most, what in their charge has crossed a threshold. */
@Injectable()
export class DigestService implements BeforeApplicationShutdown {
  private readonly log = new Logger(DigestService.name);
  private round = Promise.resolve();
  private stopping = false;

  constructor(
    private readonly digests: DigestsRepository,
    private readonly ledger: LedgerService,
    private readonly mail: MailService,
    private readonly site: Site,
  ) {}

  @Cron(HOURLY_FROM_SIX, { name: 'digest', waitForCompletion: true })
  onTheHour(): Promise<void> {
    return (this.round = this.sendDue(calendarDateOf(new Date())));
  }

  /** A mail that is on its way is noted as sent before the database closes. */
  async beforeApplicationShutdown(): Promise<void> {
    this.stopping = true;
    await Promise.allSettled([this.round]);
  }

  async sendDue(today: CalendarDate): Promise<void> {
    if (!this.mail.isSetUp) return;
    const awaiting = await this.digests.awaiting(today);
    for (const [orgId, recipients] of groupBy(awaiting, ({ orgId }) => orgId)) {
      if (this.stopping) return;
      await this.sendWithin(orgId, recipients, today).catch((error) => this.log.error(error));
    }
  }

  private async sendWithin(orgId: string, recipients: Recipient[], today: CalendarDate) {
    const records = this.ledger.records(orgId);
    const outlook = await readOutlook(records, today);
    const { vessels, members: everyone } = await fleetInService(records);
    const members = byId(everyone);

    for (const recipient of recipients) {
      await letRequestsIn();
      if (this.stopping) return;
      const me = members.get(recipient.memberId);
      const { digest, leadDays } = await readReminderSettings(records, recipient.memberId);
      if (!me || !digest) continue;

      const { news, told } = digestFor({ me, members }, leadDays, outlook, recipient.told);
      if (news.length > 0) {
        const url = this.site.link('/alerts');
        const letter = digestLetter(news, { me, members, vessels, today, url });
        await this.deliver(recipient, letter, today, told);
      } else if (!isDeepStrictEqual(told, recipient.told)) {
        await this.digests.advance(recipient, { told });
      }
    }
  }

  /**
   * The day is claimed before the mail goes, so only one process sends it. The news counts as told
   * only afterwards, so a refusal or a crash leaves it for a later digest.
   */
  private async deliver(recipient: Recipient, letter: Letter, sentOn: CalendarDate, told: Told) {
    if (!(await this.digests.advance(recipient, { sentOn }))) return;
    const sent = await this.mail.trySend(recipient.email, letter);
    const outcome = sent ? { told } : { sentOn: recipient.sentOn };
    await this.digests.advance({ ...recipient, sentOn }, outcome);
  }
}
