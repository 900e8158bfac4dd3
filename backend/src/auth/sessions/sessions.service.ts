import { Injectable } from '@nestjs/common';
import type { Caller } from '../../core/caller.ts';
import { ApiError } from '../../core/errors.ts';
import { SessionsRepository } from './sessions.repository.ts';
import { TokensService } from './tokens.service.ts';

@Injectable()
export class SessionsService {
  constructor(
    private readonly sessions: SessionsRepository,
    private readonly tokens: TokensService,
  ) {}

  /** Looks the session up each time, so that one that was ended is refused at once. */
  async identify(accessToken: string): Promise<Caller> {
    const sessionId = this.tokens.sessionIdOf(accessToken);
    const session = sessionId && (await this.sessions.findLive(sessionId));
    if (!session) throw new ApiError('unauthenticated');
    const { accountId, memberId, orgId } = session;
    return { accountId, sessionId, memberId, orgId };
  }
}
