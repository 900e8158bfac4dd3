import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session } from '@sternlight/domain';
import { create } from 'zustand';
import { DEFAULT_SERVER_URL } from '../config/server';
import { queryClient, refreshTables } from '../hooks/queryClient';
import {
  keepAsSharer,
  keepAsSole,
  listSharers,
  soleMember,
  watchOtherTabs,
  type Sharer,
} from '../services/session/identities';
import { openSession } from '../services/session/open';
import { dismiss, revokeTokens, settleSignOut, waiveSignOut } from '../services/session/signOut';
import type { Identity, MemberSession } from '../services/session/types';
import { stopSyncingFor, syncForAbsent } from '../services/sharing/absent';
import { SESSION_IN_COOKIE, vaultOf } from '../services/tokens';
import { navigationRef } from '../utils/navigationRef';
import { inTurns } from '../utils/turns';
import { followSync } from './sync';

const SERVER_URL = 'sternlight.server';

interface SessionState {
  /**
   * A locked shared device is `signedOut`. `failed` means that the device's storage would not open,
   * and nothing is deleted to recover.
   */
  status: 'starting' | 'signedOut' | 'signedIn' | 'failed';
  /** The latest session. It outlives sign-out, so that screens on their way out can still draw. */
  session: MemberSession | null;
  /** The server to sign in to. */
  serverUrl: string;
  /** The last session ended without the person asking for that. */
  endedByServer: boolean;
  /** Those who share this device by PIN, whoever is at it included. Empty if it is not shared. */
  sharers: Sharer[];
}

export const useSession = create<SessionState>(() => ({
  status: 'starting',
  session: null,
  serverUrl: DEFAULT_SERVER_URL,
  endedByServer: false,
  sharers: [],
}));

/** The signed-in member's session, for code that only runs while there is one. */
export function currentSession(): MemberSession {
  const { session } = useSession.getState();
  if (!session) throw new Error('Nobody is signed in.');
  return session;
}

watchOtherTabs(() => void resumeSession());

/** Changes to who is on the device come from taps, tabs and the server, and must not overlap. */
export const inTurn = inTurns();

export const recountSharers = async () => useSession.setState({ sharers: await listSharers() });

/** Acts on the server's word about a session, unless that session has been closed meanwhile. */
const whileOpen = (session: MemberSession, act: () => Promise<void>) =>
  void inTurn(async () => session.ended.aborted || act()).catch(console.error);

async function leave(session: MemberSession, endedByServer: boolean): Promise<null> {
  await dismiss(session);
  useSession.setState({ endedByServer });
  return null;
}

/** The record on screen is about to go, and the first screen says why. */
function goHomeIfDeactivated({ link }: MemberSession): void {
  const stop = link.listen(({ state }) => {
    if (state !== 'deactivated' || !navigationRef.isReady()) return;
    stop();
    navigationRef.resetRoot({ routes: [{ name: 'SignedIn' }] });
  });
}

/** Says whether they are in. A phone restored from a backup has the member but not their tokens. */
async function enter(identity: Identity): Promise<boolean> {
  const hasTokens = SESSION_IN_COOKIE || !!(await vaultOf(identity.member.id).load());
  const session: MemberSession = await openSession(identity, () =>
    whileOpen(session, () => handOver(() => leave(session, true))),
  );
  if (!hasTokens) return leave(session, true).then(() => false);
  session.changed.listen(refreshTables);
  goHomeIfDeactivated(session);
  await followSync(session);
  useSession.setState({ status: 'signedIn', session, endedByServer: false });
  return true;
}

/** Closes the present session, and opens that of whomever `next` gives. Call it `inTurn`. */
export async function handOver(next: () => Promise<Identity | null>): Promise<void> {
  try {
    const { status, session } = useSession.getState();
    if (status === 'signedIn') useSession.setState({ status: 'starting' });
    await session?.close();
    const identity = await next();
    await recountSharers();
    await syncForAbsent(
      useSession.getState().sharers.filter(({ member }) => member.id !== identity?.member.id),
      (absent) => whileOpen(absent, () => dismiss(absent).then(recountSharers)),
    );
    queryClient.clear();
    if (identity && (await enter(identity))) return;
    useSession.setState({ status: 'signedOut' });
    void settleSignOut();
  } catch (error) {
    console.error(error);
    useSession.setState({ status: 'failed' });
  }
}

/** Takes up whoever is signed in, at start and when another tab changes that. A shared device locks. */
export const resumeSession = (): Promise<void> =>
  inTurn(() =>
    handOver(async () => {
      const serverUrl = (await AsyncStorage.getItem(SERVER_URL)) ?? DEFAULT_SERVER_URL;
      useSession.setState({ serverUrl });
      return soleMember();
    }),
  );

export async function setServerUrl(serverUrl: string): Promise<void> {
  await AsyncStorage.setItem(SERVER_URL, serverUrl);
  useSession.setState({ serverUrl });
}

/** Starts on the session that an account route has just given. On a shared device it takes a `pin`. */
export const signIn = ({ member, accessToken, refreshToken }: Session, pin?: string) =>
  inTurn(() =>
    handOver(async () => {
      const { serverUrl, session: previous } = useSession.getState();
      const identity = { member, serverUrl };
      const sole = await soleMember();
      if (previous && sole && sole.member.id !== member.id) await leave(previous, false);
      await stopSyncingFor(member.id);
      await revokeTokens(serverUrl, member.id);
      await waiveSignOut();
      await vaultOf(member.id).save({ accessToken, refreshToken });
      await (pin ? keepAsSharer(identity, pin) : keepAsSole(identity));
      return identity;
    }),
  );

/** Works offline. Unsent work stays, to be sent when the same member signs in again. */
export function signOut(): Promise<void> {
  const session = currentSession();
  return inTurn(() => handOver(() => leave(session, false)));
}
