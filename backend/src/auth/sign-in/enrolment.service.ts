import { randomUUID } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import {
  creating,
  type DraftOf,
  type Edit,
  type Session,
  type SignUpRequest,
} from '@sternlight/domain';
import type { EntityManager } from 'typeorm';
import { ApiError } from '../../core/errors.ts';
import { MailService } from '../../mail/mail.service.ts';
import { LedgerService } from '../../sync/ledger.service.ts';
import { AccountsRepository } from '../accounts/accounts.repository.ts';
import { MembershipsRepository } from '../accounts/memberships.repository.ts';
import { PasswordsService } from '../accounts/passwords.service.ts';
import { ChallengesService } from '../challenges/challenges.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';

type Applicant = Omit<SignUpRequest, 'organisationName'>;

/** The place in an organisation that someone is about to take. */
interface Berth {
  orgId: string;
  standing: Omit<DraftOf<'members'>, 'userId' | 'displayName'>;
  /** Records that are created together with the member. */
  founding?: Edit[];
  /** They came by a mailed code. */
  addressProven?: boolean;
  /** Runs first in the transaction, and throws if the place has gone. */
  claim?: (transaction: EntityManager) => Promise<void>;
}

const notThatAccountsPassword = () =>
  new ApiError('wrong_credentials', {
    field: 'password',
    message: 'This address already has an account. Enter its password, or reset it first.',
  });

/** Makes someone a member, of a new organisation or of one that invited them. */
@Injectable()
export class EnrolmentService {
  private readonly log = new Logger(EnrolmentService.name);

  constructor(
    private readonly ledger: LedgerService,
    private readonly accounts: AccountsRepository,
    private readonly memberships: MembershipsRepository,
    private readonly sessions: SessionsService,
    private readonly challenges: ChallengesService,
    private readonly passwords: PasswordsService,
    private readonly mail: MailService,
  ) {}

  async signUp({ organisationName: name, ...applicant }: SignUpRequest, ip: string) {
    const account = await this.accounts.find(applicant.email);
    if (account && (await this.memberships.findActive(account.id))) {
      throw new ApiError('email_taken', { field: 'email' });
    }
    const orgId = randomUUID();
    const createdAt = new Date().toISOString();
    const founding = [creating('organisations', orgId, { name, createdAt })];
    return this.enrol(applicant, { orgId, standing: { role: 'fleet_manager' }, founding }, ip);
  }

  async enrol(applicant: Applicant, berth: Berth, ip: string): Promise<Session> {
    const { email, displayName, deviceName } = applicant;
    const { orgId, standing, founding = [] } = berth;
    const credentials = await this.credentialsOf(applicant, ip);
    const proof = await this.proofOf(applicant, ip);
    const proven = !!proof || berth.addressProven;
    const memberId = randomUUID();

    const { account, session } = await this.ledger.transact(orgId, async (book) => {
      const accounts = this.accounts.within(book.manager);
      const memberships = this.memberships.within(book.manager);
      await berth.claim?.(book.manager);
      if (proof) await this.challenges.consume(book.manager, proof);

      await accounts.add(credentials);
      const account = await accounts.lockUnchanged(credentials);
      if (!account) throw new ApiError('email_taken', { field: 'email' });
      if (await memberships.findActive(account.id)) throw new ApiError('already_member');
      if (proven) await accounts.confirm(account.id);

      const fields = { ...standing, userId: account.id, displayName };
      await book.enter(memberId, [...founding, creating('members', memberId, fields)]);
      const member = await memberships.get({ orgId, memberId });
      return { account, session: await this.sessions.open(book.manager, member, deviceName) };
    });

    if (!proven && !account.confirmedAt) this.askToConfirm(email, ip);
    return session;
  }

  /** An account that exists is entered with its own password, and keeps it. */
  private async credentialsOf({ email, password }: Applicant, ip: string) {
    const account = await this.accounts.find(email);
    if (!account) return { email, passwordHash: await this.passwords.hash(password) };
    if (!(await this.passwords.matches(account, password, ip))) throw notThatAccountsPassword();
    return account;
  }

  /** A proof that has lapsed stops nobody: they get a confirmation mail like anyone else. */
  private async proofOf({ email, proof: token }: Applicant, ip: string) {
    const proof = token ? await this.challenges.find('newcomer', { token }, ip) : null;
    return proof?.email === email ? proof : null;
  }

  /** Not waited for, so that slow or dead mail never holds up a sign-up. */
  private askToConfirm(email: string, ip: string): void {
    if (!this.mail.isSetUp) return;
    this.challenges
      .send('confirm', email, ip)
      .catch((error) => this.log.warn(`A confirmation was not mailed. ${String(error)}`));
  }
}
