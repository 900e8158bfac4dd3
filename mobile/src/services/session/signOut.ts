import AsyncStorage from '@react-native-async-storage/async-storage';
import { vaultOf } from '../tokens';
import { serverAt } from './open';
import type { Identity } from './types';

/** Holds a server's address while its cookie outlives a sign-out, since only it can end that. */
const OWED = 'sternlight.signOutOwed';

const tell = (serverUrl: string, refreshToken?: string) =>
  serverAt(serverUrl)
    .post('/auth/logout', { refreshToken })
    .then(
      () => true,
      () => false,
    );

/** Ends a browser's session that was left while offline, unless a new one has taken its cookie. */
export async function settleSignOut({ superseded = false } = {}): Promise<void> {
  const serverUrl = await AsyncStorage.getItem(OWED);
  if (serverUrl && (superseded || (await tell(serverUrl)))) await AsyncStorage.removeItem(OWED);
}

/** Destroys the member's tokens, and tells the server without waiting for it. */
export async function endOnServer({ member, serverUrl }: Identity): Promise<void> {
  const vault = vaultOf(member.id);
  const refreshToken = (await vault.load())?.refreshToken;
  await vault.clear();
  if (refreshToken) return void tell(serverUrl, refreshToken);
  await AsyncStorage.setItem(OWED, serverUrl);
  void settleSignOut();
}
