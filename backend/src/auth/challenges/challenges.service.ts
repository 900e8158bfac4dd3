import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { MAIL_LINK_PATHS, MAILED_CODE_LENGTH, type MailedSecret } from '@sternlight/domain';
import { add } from 'date-fns/add';
import type { EntityManager } from 'typeorm';
import { ApiError } from '../../core/errors.ts';
import { SigningSecret } from '../../core/signing-secret.ts';
import { Site } from '../../core/site.ts';
import type { ChallengeEntity } from '../../database/entities/accounts.ts';
import { LimitsService } from '../../limits/limits.service.ts';
import { limitOn } from '../../limits/limits.ts';
import type { Letter } from '../../mail/letter.ts';
import { MailService } from '../../mail/mail.service.ts';
import { grouped, randomCode } from '../codes.ts';
import { ChallengesRepository } from './challenges.repository.ts';
import { challengeLetter, LIFETIME, type MailedPurpose, type Purpose } from './purposes.ts';

/** The links and codes by which a person proves that an address is theirs. */
@Injectable()
export class ChallengesService {
  constructor(
    private readonly challenges: ChallengesRepository,
    private readonly limits: LimitsService,
    private readonly mail: MailService,
    private readonly secret: SigningSecret,
    private readonly site: Site,
  ) {}

  async issue(purpose: Purpose, email: string) {
    const token = randomBytes(32).toString('base64url');
    const code = randomCode('0123456789', MAILED_CODE_LENGTH);
    await this.challenges.add({
      email,
      purpose,
      tokenHash: this.hash(token),
      codeHash: this.hash(code),
      expiresAt: add(new Date(), LIFETIME[purpose]),
    });
    return { token, code };
  }

  /** Mails a link and a code. With `instead` it mails that, after the very same work. */
  async send(purpose: MailedPurpose, email: string, ip: string, instead?: Letter): Promise<void> {
    if (!this.mail.isSetUp) throw new ApiError('mail_not_set_up');
    await this.limits.spend(limitOn.mails(purpose, email, ip));
    const { token, code } = await this.issue(purpose, email);
    const url = this.site.link(MAIL_LINK_PATHS[purpose], { token });
    await this.mail.send(email, instead ?? challengeLetter(purpose, url, grouped(code, ' ')));
  }

  find(purpose: Purpose, { token, email = '', code = '' }: MailedSecret, ip: string) {
    return this.limits.guess(limitOn.wrongGuesses(ip), () =>
      token
        ? this.challenges.findByToken(purpose, this.hash(token))
        : this.challenges.tryCode(purpose, email, this.hash(code)),
    );
  }

  /** The challenge that this link or code answers. `consume` it in the transaction it permits. */
  async answer(purpose: MailedPurpose, given: MailedSecret, ip: string): Promise<ChallengeEntity> {
    const challenge = await this.find(purpose, given, ip);
    if (!challenge) throw new ApiError('bad_code', { field: given.token ? 'token' : 'code' });
    return challenge;
  }

  async consume(transaction: EntityManager, challenge: ChallengeEntity): Promise<void> {
    const wasOpen = await this.challenges.within(transaction).consume(challenge);
    if (!wasOpen) throw new ApiError('bad_code');
  }

  private hash(text: string): string {
    return this.secret.digest('challenge', text);
  }
}
