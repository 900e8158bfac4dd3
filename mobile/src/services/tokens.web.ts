import { COOKIE_SESSION_HEADER } from '@sternlight/domain';
import type { CreateAxiosDefaults } from 'axios';
import type { Tokens, TokenVault } from '../api/client';

/** A browser has no secure store, so the refresh token lives in a cookie that scripts cannot read. */
export const SESSION_DEFAULTS: CreateAxiosDefaults = {
  withCredentials: true,
  headers: { [COOKIE_SESSION_HEADER.name]: COOKIE_SESSION_HEADER.value },
};

export const SESSION_IN_COOKIE = true;

const accessTokens = new Map<string, Tokens>();

export const vaultOf = (memberId: string): TokenVault => ({
  load: () => Promise.resolve(accessTokens.get(memberId) ?? null),
  save: (tokens) => Promise.resolve(void accessTokens.set(memberId, tokens)),
  clear: () => Promise.resolve(void accessTokens.delete(memberId)),
});
