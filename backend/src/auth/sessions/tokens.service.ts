import { createSecretKey, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService, type JwtModuleOptions } from '@nestjs/jwt';
import { SigningSecret } from '../../core/signing-secret.ts';

/** A refresh token names its session and its place in that session's line of tokens. */
export interface RefreshClaim {
  id: string;
  generation: number;
}

export const accessTokenOptions = (secret: SigningSecret): JwtModuleOptions => ({
  secret: createSecretKey(secret.digest('access token'), 'base64url'),
  signOptions: { algorithm: 'HS256', expiresIn: '15m' },
  verifyOptions: { algorithms: ['HS256'] },
});

/** Writes and reads a session's two tokens. Reading gives nothing for one that is not ours. */
@Injectable()
export class TokensService {
  constructor(
    private readonly jwt: JwtService,
    private readonly secret: SigningSecret,
  ) {}

  accessToken(sessionId: string): string {
    return this.jwt.sign({ sid: sessionId });
  }

  sessionIdOf(accessToken: string): string | undefined {
    try {
      return this.jwt.verify<{ sid: string }>(accessToken).sid;
    } catch {
      return undefined;
    }
  }

  /** Derived, not stored, which is how a retry gets the very same successor. */
  refreshToken({ id, generation }: RefreshClaim): string {
    const claim = `${id}.${generation}`;
    return `${claim}.${this.secret.digest('refresh token', claim)}`;
  }

  claimOf(refreshToken: string): RefreshClaim | undefined {
    const [id = '', generation] = refreshToken.split('.');
    const claim = { id, generation: Number(generation) };
    const given = Buffer.from(refreshToken);
    const genuine = Buffer.from(this.refreshToken(claim));
    return given.length === genuine.length && timingSafeEqual(given, genuine) ? claim : undefined;
  }
}
