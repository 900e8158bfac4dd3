import { Injectable } from '@nestjs/common';
import type { AccountSummary, ChangePasswordRequest, MailedSecret } from '@sternlight/domain';
import { DataSource } from 'typeorm';
import type { Caller } from '../../core/caller.ts';
import { ApiError } from '../../core/errors.ts';
import { MailService } from '../../mail/mail.service.ts';
import { ChallengesService } from '../challenges/challenges.service.ts';
import { SessionsRepository } from '../sessions/sessions.repository.ts';
import { AccountsRepository } from './accounts.repository.ts';
import { MembershipsRepository } from './memberships.repository.ts';
import { PasswordsService } from './passwords.service.ts';

const notCurrentPassword = () =>
  new ApiError('invalid', {
    field: 'currentPassword',
    message: 'This is not your current password.',
  });

/** What a signed-in person does to their own account. */
@Injectable()
export class AccountService {
  constructor(
    private readonly database: DataSource,
    private readonly accounts: AccountsRepository,
    private readonly memberships: MembershipsRepository,
    private readonly sessions: SessionsRepository,
    private readonly challenges: ChallengesService,
    private readonly passwords: PasswordsService,
    private readonly mail: MailService,
  ) {}

  async summary(caller: Caller): Promise<AccountSummary> {
    const { email, confirmedAt, passwordHash } = await this.accountOf(caller);
    return {
      email,
      confirmed: confirmedAt !== null,
      hasPassword: passwordHash !== null,
      mailAvailable: this.mail.isSetUp,
    };
  }

  async changePassword(caller: Caller, request: ChangePasswordRequest, ip: string): Promise<void> {
    const account = await this.accountOf(caller);
    const { currentPassword = '', newPassword } = request;
    if (account.passwordHash && !(await this.passwords.matches(account, currentPassword, ip))) {
      throw notCurrentPassword();
    }
    const passwordHash = await this.passwords.hash(newPassword);

    await this.database.transaction(async (transaction) => {
      const accounts = this.accounts.within(transaction);
      const sessions = this.sessions.within(transaction);
      // The address's owner may have reclaimed the account since this request came in.
      if (!(await accounts.lockUnchanged(account))) throw notCurrentPassword();
      if (!(await sessions.findLive(caller.sessionId))) throw new ApiError('unauthenticated');
      await accounts.setPasswordHash(account.id, passwordHash);
      await sessions.endAll(account.id, { except: caller.sessionId });
    });
  }

  async resendConfirmation(caller: Caller, ip: string): Promise<void> {
    const { email, confirmedAt } = await this.accountOf(caller);
    if (!confirmedAt) await this.challenges.send('confirm', email, ip);
  }

  /**
   * Takes a session as well as the mail. Otherwise the owner of an address, by opening a mail they
   * never asked for, would vouch for the password of whoever registered it.
   */
  async confirmEmail(caller: Caller, given: MailedSecret, ip: string): Promise<void> {
    const account = await this.accountOf(caller);
    const challenge = await this.challenges.answer('confirm', given, ip);
    if (challenge.email !== account.email) {
      throw new ApiError('bad_code', { message: 'Sign in with the address this was sent to.' });
    }
    await this.database.transaction(async (transaction) => {
      await this.challenges.consume(transaction, challenge);
      await this.accounts.within(transaction).confirm(account.id);
    });
  }

  private async accountOf(caller: Caller) {
    await this.memberships.requireActive(caller);
    return this.accounts.get(caller.accountId);
  }
}
