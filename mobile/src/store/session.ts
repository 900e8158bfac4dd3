import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session } from '@sternlight/domain';
import { create } from 'zustand';
import { DEFAULT_SERVER_URL } from '../config/server';
import { queryClient, refreshTables } from '../hooks/queryClient';
import { openSession } from '../services/session/open';
import { endOnServer, settleSignOut } from '../services/session/signOut';
import type { Identity, MemberSession } from '../services/session/types';
import { joinTabs } from '../services/tabs';
import { vaultOf } from '../services/tokens';
import { followSync } from './sync';

const IDENTITY = 'sternlight.identity';
const SERVER_URL = 'sternlight.server';

interface SessionState {
  /** `failed` means that the device's database would not open. Nothing is deleted to recover. */
  status: 'starting' | 'signedOut' | 'signedIn' | 'failed';
  /** The latest session. It outlives sign-out, so that screens on their way out can still draw. */
  session: MemberSession | null;
  /** The server to sign in to. */
  serverUrl: string;
  /** The server ended the last session, where the person did not. */
  endedByServer: boolean;
}

export const useSession = create<SessionState>(() => ({
  status: 'starting',
  session: null,
  serverUrl: DEFAULT_SERVER_URL,
  endedByServer: false,
}));

/** The signed-in member's session, for code that only runs while there is one. */
export function currentSession(): MemberSession {
  const { session } = useSession.getState();
  if (!session) throw new Error('Nobody is signed in.');
  return session;
}

const tabs = joinTabs<'changed'>(
  'session',
  new AbortController().signal,
  () => void resumeSession(),
);

async function enter(identity: Identity): Promise<void> {
  const session = await openSession(identity, () => {
    if (!session.ended.aborted) void signOut({ endedByServer: true });
  });
  queryClient.clear();
  session.changed.listen(refreshTables);
  session.link.listen(({ state }) => {
    if (state === 'deactivated') void session.forget();
  });
  await followSync(session);
  useSession.setState({ status: 'signedIn', session, endedByServer: false });
}

/** Takes up whoever is signed in on this device, at start and whenever that changes. */
export async function resumeSession(): Promise<void> {
  try {
    const { status, session } = useSession.getState();
    if (status === 'signedIn') useSession.setState({ status: 'starting' });
    await session?.close();
    const serverUrl = (await AsyncStorage.getItem(SERVER_URL)) ?? DEFAULT_SERVER_URL;
    const identity = await AsyncStorage.getItem(IDENTITY);
    useSession.setState({ serverUrl });
    if (identity) return await enter(JSON.parse(identity) as Identity);
    useSession.setState({ status: 'signedOut' });
    void settleSignOut();
  } catch (error) {
    console.error(error);
    useSession.setState({ status: 'failed' });
  }
}

export async function setServerUrl(serverUrl: string): Promise<void> {
  await AsyncStorage.setItem(SERVER_URL, serverUrl);
  useSession.setState({ serverUrl });
}

/** Starts on the session that an account route has just given. */
export async function signIn({ member, accessToken, refreshToken }: Session): Promise<void> {
  const identity: Identity = { member, serverUrl: useSession.getState().serverUrl };
  await settleSignOut({ superseded: true });
  await vaultOf(member.id).save({ accessToken, refreshToken });
  await AsyncStorage.setItem(IDENTITY, JSON.stringify(identity));
  tabs.tellOthers('changed');
  await resumeSession();
}

/** Works offline. Unsent work stays, to be sent when the same member signs in again. */
export async function signOut({ endedByServer = false } = {}): Promise<void> {
  const session = currentSession();
  await session.close();
  useSession.setState({ status: 'starting' });
  try {
    await AsyncStorage.removeItem(IDENTITY);
    tabs.tellOthers('changed');
    await endOnServer(session);
    await session.forget();
  } finally {
    queryClient.clear();
    useSession.setState({ status: 'signedOut', endedByServer });
  }
}
