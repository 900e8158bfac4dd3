import { alphabetically } from '@sternlight/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { Signal } from '../../utils/signal';
import { erasePin, keepPin, triesLeftOf } from '../sharing/pins';
import type { Identity } from './types';

/** A device belongs to one member, who needs no PIN, or is shared by members who each have one. */
const SOLE = 'sternlight.identity';
const SHARING = 'sternlight.sharers';

export interface Sharer extends Identity {
  /** They have used up their tries, and only a full sign-in lets them in again. */
  lockedOut: boolean;
}

const read = async <Value>(key: string) =>
  JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;

const sharing = async () => (await read<Identity[]>(SHARING)) ?? [];

export const countSharers = async () => (await sharing()).length;

export const sharersChanged = new Signal<undefined>();

async function keepSharing(identities: Identity[]): Promise<void> {
  await AsyncStorage.setItem(SHARING, JSON.stringify(identities));
  sharersChanged.send(undefined);
}

export const soleMember = async () => ((await sharing()).length > 0 ? null : read<Identity>(SOLE));

export const keepAsSole = (identity: Identity) =>
  AsyncStorage.setItem(SOLE, JSON.stringify(identity));

/** Hears of a sign-in or sign-out in another tab. A message could arrive before the stored value. */
export function watchOtherTabs(onChange: () => void): void {
  if (Platform.OS === 'web') addEventListener('storage', ({ key }) => key === SOLE && onChange());
}

/** By name. */
export async function listSharers(): Promise<Sharer[]> {
  const sharers = (await sharing())
    .sort((a, b) => alphabetically(a.member.displayName, b.member.displayName))
    .map(async (one) => ({ ...one, lockedOut: (await triesLeftOf(one.member.id)) === 0 }));
  return Promise.all(sharers);
}

/** Adds or updates one who shares the device. Without a `pin`, theirs stays as it is. */
export async function keepAsSharer({ member, serverUrl }: Identity, pin?: string): Promise<void> {
  if (pin) await keepPin(member.id, pin);
  const others = (await sharing()).filter((one) => one.member.id !== member.id);
  await keepSharing([...others, { member, serverUrl }]);
  await AsyncStorage.removeItem(SOLE);
}

export async function dropSharer(memberId: string): Promise<void> {
  const all = await sharing();
  const others = all.filter(({ member }) => member.id !== memberId);
  if (others.length === all.length) return;
  await keepSharing(others);
  await erasePin(memberId);
}

/** Leaves alone anyone else who has signed in since, as in another tab. */
export async function dropIdentity(memberId: string): Promise<void> {
  if ((await read<Identity>(SOLE))?.member.id === memberId) await AsyncStorage.removeItem(SOLE);
  await dropSharer(memberId);
}
