import type { Newcomer, Redemption, Session } from '@sternlight/domain';
import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { signInRoutes } from '../../api/signIn';
import { i18n } from '../../i18n';
import { serverAt } from '../../services/session/open';
import { signIn, useSession } from '../../store/session';
import { navigationRef } from '../../utils/navigationRef';

const t = i18n.getFixedT(null, 'accounts', 'devices');

function deviceName(): string {
  if (Platform.OS !== 'web') return modelName ?? t('unnamed');
  return osName ? t('browserOn', { system: osName }) : t('browser');
}

/** The sign-in routes of the chosen server. */
export const entrance = () => signInRoutes(serverAt(useSession.getState().serverUrl), deviceName());

interface Arrival {
  /** An address that has just been proven, and belongs to no organisation. */
  newcomer?: Newcomer & { reclaimed: boolean };
}

/** What one sign-in screen hands to the next. It holds secrets, so it stays out of the URL. */
export const useArrival = create<Arrival>(() => ({}));

/** Lets in someone whom the server has given a session. */
export async function admit(session: Session): Promise<void> {
  await signIn(session);
  useArrival.setState({}, true);
}

/** Goes on from a redeemed link or code: into the app, or to "create or join". */
export async function follow(redemption: Redemption): Promise<void> {
  if (!('next' in redemption)) return admit(redemption);
  useArrival.setState({ newcomer: redemption }, true);
  navigationRef.navigate('CreateOrJoin');
}
