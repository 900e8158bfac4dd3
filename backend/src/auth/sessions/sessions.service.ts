import { Injectable } from '@nestjs/common';
import {
  sessionReply,
  type RefreshRequest,
  type Session,
  type SignedInDevice,
} from '@sternlight/domain';
import type { EntityManager } from 'typeorm';
import type { Caller } from '../../core/caller.ts';
import { ApiError } from '../../core/errors.ts';
import type { MemberEntity } from '../../database/entities/fleet.ts';
import { MembershipsRepository } from '../accounts/memberships.repository.ts';
import { SessionsRepository } from './sessions.repository.ts';
import { TokensService, type RefreshClaim } from './tokens.service.ts';

@Injectable()
export class SessionsService {
  constructor(
    private readonly sessions: SessionsRepository,
    private readonly memberships: MembershipsRepository,
    private readonly tokens: TokensService,
  ) {}

  /** Call it with the account locked, so that a change of password cannot miss the new session. */
  async open(transaction: EntityManager, member: MemberEntity, deviceName?: string) {
    const session = await this.sessions.within(transaction).add({
      accountId: member.userId,
      orgId: member.orgId,
      memberId: member.id,
      deviceName: deviceName || null,
    });
    return this.reply(session, member);
  }

  /** Looks the session up each time, so that one that was ended is refused at once. */
  async identify(accessToken: string): Promise<Caller> {
    const sessionId = this.tokens.sessionIdOf(accessToken);
    const session = sessionId && (await this.sessions.findLive(sessionId));
    if (!session) throw new ApiError('unauthenticated');
    const { accountId, memberId, orgId } = session;
    return { accountId, sessionId, memberId, orgId };
  }

  /**
   * Replies get lost at sea, so a token keeps giving its one successor until that is used.
   * After that only a copy can present it, and the session ends.
   */
  async refresh(request: RefreshRequest): Promise<Session> {
    const presented = await this.presented(request);
    if (!presented) throw new ApiError('session_ended');
    const { id } = presented.session;
    const generation = presented.generation + 1;

    if (!(await this.sessions.advance(id, generation))) {
      await this.sessions.end({ id });
      throw new ApiError('session_ended');
    }
    return this.reply({ id, generation }, await this.memberships.get(presented.session));
  }

  /** Resolves to whether there was such a session to end. */
  async signOut(request: RefreshRequest): Promise<boolean> {
    const presented = await this.presented(request);
    return !!presented && this.sessions.end({ id: presented.session.id });
  }

  /** Ends a session whose token a browser is about to lose to another's, since it could not later. */
  async supersede(refreshToken: string | undefined, by: string): Promise<void> {
    const old = this.tokens.claimOf(refreshToken ?? '');
    if (old && old.id !== this.tokens.claimOf(by)?.id) await this.sessions.end({ id: old.id });
  }

  async list(caller: Caller): Promise<SignedInDevice[]> {
    await this.memberships.requireActive(caller);
    const sessions = await this.sessions.listLive(caller.accountId);
    return sessions.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
      id,
      deviceName,
      createdAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt.toISOString(),
      current: id === caller.sessionId,
    }));
  }

  async end(caller: Caller, id: string): Promise<void> {
    await this.memberships.requireActive(caller);
    const ended = await this.sessions.end({ id, accountId: caller.accountId });
    if (!ended) throw new ApiError('not_found');
  }

  private async presented({ refreshToken = '', memberId }: RefreshRequest) {
    const claim = this.tokens.claimOf(refreshToken);
    const session = claim && (await this.sessions.findLive(claim.id));
    if (!session || (memberId && memberId !== session.memberId)) return undefined;
    return { session, generation: claim.generation };
  }

  /** Parsing leaves out the columns that only sync needs. */
  private reply(claim: RefreshClaim, member: MemberEntity): Session {
    return sessionReply.parse({
      accessToken: this.tokens.accessToken(claim.id),
      refreshToken: this.tokens.refreshToken(claim),
      member,
    });
  }
}
