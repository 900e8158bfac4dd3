import { createSecretKey, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService, type JwtModuleOptions } from '@nestjs/jwt';
import { SigningSecret } from '../../core/signing-secret.ts';

/** A refresh token names its session and its place in that session's line of tokens. */
export interface RefreshClaim {
  id: string;
  generation: number;
}

interface AccessClaim {
  sid: string;
  /** When it expires, in seconds. */
  exp: number;
}

const MOST_REMEMBERED = 10_000;

export const accessTokenOptions = (secret: SigningSecret): JwtModuleOptions => ({
  secret: createSecretKey(secret.digest('access token'), 'base64url'),
  signOptions: { algorithm: 'HS256', expiresIn: '15m' },
  verifyOptions: { algorithms: ['HS256'] },
});

/** Writes and reads a session's two tokens. Reading gives nothing for one that is not ours. */
@Injectable()
export class TokensService {
  /** A device presents the same token for 15 minutes, so its signature is checked once. */
  private readonly verified = new Map<string, AccessClaim>();

  constructor(
    private readonly jwt: JwtService,
    private readonly secret: SigningSecret,
  ) {}

  accessToken(sessionId: string): string {
    return this.jwt.sign({ sid: sessionId });
  }

  sessionIdOf(accessToken: string): string | undefined {
    const known = this.verified.get(accessToken);
    if (known && Date.now() < known.exp * 1000) return known.sid;
    try {
      const claim = this.jwt.verify<AccessClaim>(accessToken);
      if (this.verified.size >= MOST_REMEMBERED) this.verified.clear();
      this.verified.set(accessToken, claim);
      return claim.sid;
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
