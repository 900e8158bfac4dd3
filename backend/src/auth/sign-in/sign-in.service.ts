import { Injectable } from '@nestjs/common';
import type {
  LogInRequest,
  RedeemMagicLinkRequest,
  Redemption,
  ResetPasswordRequest,
  Session,
} from '@sternlight/domain';
import { DataSource } from 'typeorm';
import { ApiError } from '../../core/errors.ts';
import { Site } from '../../core/site.ts';
import type { ChallengeEntity } from '../../database/entities/accounts.ts';
import { AccountsRepository } from '../accounts/accounts.repository.ts';
import { MembershipsRepository } from '../accounts/memberships.repository.ts';
import { PasswordsService } from '../accounts/passwords.service.ts';
import { ChallengesService } from '../challenges/challenges.service.ts';
import { noAccountLetter } from '../challenges/purposes.ts';
import { SessionsRepository } from '../sessions/sessions.repository.ts';
import { SessionsService } from '../sessions/sessions.service.ts';

/** The ways into an account. None tells a stranger whether an address has one. */
@Injectable()
export class SignInService {
  constructor(
    private readonly database: DataSource,
    private readonly accounts: AccountsRepository,
    private readonly memberships: MembershipsRepository,
    private readonly sessionRows: SessionsRepository,
    private readonly sessions: SessionsService,
    private readonly challenges: ChallengesService,
    private readonly passwords: PasswordsService,
    private readonly site: Site,
  ) {}

  async withPassword({ email, password, deviceName }: LogInRequest, ip: string): Promise<Session> {
    const checked = await this.accounts.find(email);
    const matches = await this.passwords.matches(checked ?? { email }, password, ip);
    if (!checked || !matches) throw new ApiError('wrong_credentials');

    return this.database.transaction(async (transaction) => {
      const account = await this.accounts.within(transaction).lockUnchanged(checked);
      if (!account) throw new ApiError('wrong_credentials');
      const member = await this.memberships.within(transaction).findActive(account.id);
      if (!member) throw new ApiError('deactivated');
      return this.sessions.open(transaction, member, deviceName);
    });
  }

  sendMagicLink(email: string, ip: string): Promise<void> {
    return this.challenges.send('signIn', email, ip);
  }

  async redeemMagicLink(request: RedeemMagicLinkRequest, ip: string): Promise<Redemption> {
    return this.redeem(await this.challenges.answer('signIn', request, ip), request.deviceName);
  }

  /** An unknown address gets a mail too, so that the reply is the same even when mail is down. */
  async sendReset(email: string, ip: string): Promise<void> {
    const account = await this.accounts.find(email);
    const instead = account ? undefined : noAccountLetter(this.site.link('/'));
    await this.challenges.send('reset', email, ip, instead);
  }

  async resetPassword(request: ResetPasswordRequest, ip: string): Promise<Redemption> {
    const challenge = await this.challenges.answer('reset', request, ip);
    return this.redeem(challenge, request.deviceName, await this.passwords.hash(request.password));
  }

  /** At the first proof of an address, whoever registered it loses their password and sessions. */
  private async redeem(
    challenge: ChallengeEntity,
    deviceName?: string,
    newPasswordHash?: string,
  ): Promise<Redemption> {
    const { email } = challenge;
    const { session, reclaimed } = await this.database.transaction(async (transaction) => {
      await this.challenges.consume(transaction, challenge);
      const accounts = this.accounts.within(transaction);
      const account = await accounts.lock(email);
      if (!account) return { session: null, reclaimed: false };

      const reclaimed = account.confirmedAt === null;
      if (reclaimed || newPasswordHash) {
        await accounts.confirm(account.id);
        await accounts.setPasswordHash(account.id, newPasswordHash ?? null);
        await this.sessionRows.within(transaction).endAll(account.id);
      }
      const member = await this.memberships.within(transaction).findActive(account.id);
      const session = member && (await this.sessions.open(transaction, member, deviceName));
      return { session, reclaimed };
    });
    if (session) return { ...session, reclaimed };

    const { token } = await this.challenges.issue('newcomer', email);
    return { next: 'create_or_join', email, proof: token, reclaimed };
  }
}
