import type { CreateAxiosDefaults } from 'axios';
import type { Tokens, TokenVault } from '../api/client';
import { secureItem } from './secureItem';

/** What every request needs for this platform's way of keeping a session. */
export const SESSION_DEFAULTS: CreateAxiosDefaults = {};

export const SESSION_IN_COOKIE = false;

export const vaultOf = (memberId: string): TokenVault => secureItem<Tokens>(`tokens.${memberId}`);
