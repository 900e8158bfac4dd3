import type { CreateAxiosDefaults } from 'axios';
import * as SecureStore from 'expo-secure-store';
import type { Tokens, TokenVault } from '../api/client';

/** Readable while the phone is locked, so that a sync can finish, and never part of a backup. */
export const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** What every request needs for this platform's way of keeping a session. */
export const SESSION_DEFAULTS: CreateAxiosDefaults = {};

export function vaultOf(memberId: string): TokenVault {
  const key = `tokens.${memberId}`;
  return {
    load: async () =>
      JSON.parse((await SecureStore.getItemAsync(key, KEYCHAIN)) ?? 'null') as Tokens | null,
    save: (tokens) => SecureStore.setItemAsync(key, JSON.stringify(tokens), KEYCHAIN),
    clear: () => SecureStore.deleteItemAsync(key, KEYCHAIN),
  };
}
