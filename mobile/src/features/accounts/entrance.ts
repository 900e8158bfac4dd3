import { StackActions } from '@react-navigation/native';
import type { Newcomer, Redemption, Session } from '@sternlight/domain';
import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { signInRoutes } from '../../api/signIn';
import { confirm, notify } from '../../components';
import { i18n } from '../../i18n';
import { serverAt } from '../../services/session/open';
import { endOnServer } from '../../services/session/signOut';
import { signIn, useSession } from '../../store/session';
import { navigationRef } from '../../utils/navigationRef';
import { confirmEmail } from './account';

const t = i18n.getFixedT(null, 'accounts');

function deviceName(): string {
  if (Platform.OS !== 'web') return modelName ?? t('devices.unnamed');
  return osName ? t('devices.browserOn', { system: osName }) : t('devices.browser');
}

/** The sign-in routes of the chosen server. */
export const entrance = () => signInRoutes(serverAt(useSession.getState().serverUrl), deviceName());

type Admission = Session & { reclaimed?: boolean };

interface Arrival {
  /** An address that has just been proven, and belongs to no organisation. */
  newcomer?: Newcomer & { reclaimed: boolean };
  /** The token of a confirmation link, which counts only once its account has signed in. */
  confirmation?: string;
  awaitingPin?: Admission;
}

/** What one sign-in screen hands to the next. It holds secrets, so it stays out of the URL. */
export const useArrival = create<Arrival>(() => ({}));

async function tellOfReclaiming(): Promise<void> {
  const wantsPassword = await confirm({
    title: t('reclaimed.title'),
    message: t('reclaimed.message'),
    confirmLabel: t('password.set'),
    cancelLabel: t('reclaimed.later'),
  });
  if (wantsPassword) navigationRef.navigate('ChangePassword');
}

export async function letIn(session: Admission, pin?: string): Promise<void> {
  const { confirmation } = useArrival.getState();
  useArrival.setState({}, true);
  await signIn(session, pin);
  if (session.reclaimed) void tellOfReclaiming();
  else if (confirmation) await confirmEmail({ token: confirmation }).catch(notify.error);
}

/** Lets in someone whom the server has given a session. On a shared device they first choose a PIN. */
export async function admit(session: Admission): Promise<void> {
  if (useSession.getState().sharers.length === 0) return letIn(session);
  useArrival.setState({ awaitingPin: session });
  // Back must not lead the next person to a form that still holds a password.
  navigationRef.dispatch(StackActions.popToTop());
  navigationRef.navigate('ArrivalPin');
}

/** Ends the session of someone who went back without choosing a PIN. */
export function turnAway(): void {
  const refreshToken = useArrival.getState().awaitingPin?.refreshToken;
  useArrival.setState({}, true);
  if (refreshToken) void endOnServer(useSession.getState().serverUrl, { refreshToken });
}

/** Goes on from a redeemed link or code: into the app, or to "create or join". */
export async function follow(redemption: Redemption): Promise<void> {
  if (!('next' in redemption)) return admit(redemption);
  useArrival.setState({ newcomer: redemption }, true);
  navigationRef.navigate('CreateOrJoin');
}
