import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RefreshRequest } from '@sternlight/domain';
import { SESSION_IN_COOKIE, vaultOf } from '../tokens';
import { dropIdentity } from './identities';
import { serverAt } from './open';
import type { MemberSession } from './types';

/** Holds whose cookie has outlived a sign-out. Only the server can end that. */
const OWED = 'sternlight.signOutOwed';

interface Owed {
  serverUrl: string;
  memberId: string;
}

/** Ends a session on its server, and says whether the server heard. */
export const endOnServer = (serverUrl: string, session: RefreshRequest): Promise<boolean> =>
  serverAt(serverUrl)
    .post('/auth/logout', session)
    .then(
      () => true,
      () => false,
    );

/** For when a new session has taken the cookie, which ends the old one. */
export const waiveSignOut = () => AsyncStorage.removeItem(OWED);

const settleAgain = () => void settleSignOut();

/** Ends a browser's signed-out session, now or as soon as the network is back. */
export async function settleSignOut(): Promise<void> {
  const owed = await AsyncStorage.getItem(OWED);
  if (!owed) return;
  const { serverUrl, memberId } = JSON.parse(owed) as Owed;
  addEventListener('online', settleAgain, { once: true });
  if (await endOnServer(serverUrl, { memberId })) await waiveSignOut();
}

/** Destroys the member's tokens, and tells the server without waiting for it. */
export async function revokeTokens(serverUrl: string, memberId: string): Promise<void> {
  const vault = vaultOf(memberId);
  const refreshToken = (await vault.load())?.refreshToken;
  await vault.clear();
  if (refreshToken) void endOnServer(serverUrl, { refreshToken });
}

/** Takes a member off this device, offline too: their PIN, tokens and records, but no unsent work. */
export async function dismiss(session: MemberSession): Promise<void> {
  const { serverUrl, member } = session;
  await session.close();
  await dropIdentity(member.id);
  await revokeTokens(serverUrl, member.id);
  const owed: Owed = { serverUrl, memberId: member.id };
  if (SESSION_IN_COOKIE) await AsyncStorage.setItem(OWED, JSON.stringify(owed));
  await session.forget();
}
