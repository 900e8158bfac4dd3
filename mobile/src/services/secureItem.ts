import * as SecureStore from 'expo-secure-store';

/** Readable while the phone is locked, so that a sync can finish, and never part of a backup. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** One value in the phone's secure store. A browser has none. */
export const secureItem = <Value>(key: string) => ({
  load: async () =>
    JSON.parse((await SecureStore.getItemAsync(key, KEYCHAIN)) ?? 'null') as Value | null,
  save: (value: Value) => SecureStore.setItemAsync(key, JSON.stringify(value), KEYCHAIN),
  clear: () => SecureStore.deleteItemAsync(key, KEYCHAIN),
});
