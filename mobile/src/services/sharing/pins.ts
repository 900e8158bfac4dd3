import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Platform } from 'react-native';
import { newId } from '../../utils/ids';
import { secureItem } from '../secureItem';

/** A browser has one cookie for one session, and no secure store for PINs. */
export const CAN_SHARE = Platform.OS !== 'web';

export const PIN_LENGTH = 6;
const PIN_TRIES = 5;

interface KeptPin {
  salt: string;
  hash: string;
  triesLeft: number;
}

export interface PinVerdict {
  right: boolean;
  triesLeft: number;
}

const itemOf = (memberId: string) => secureItem<KeptPin>(`pin.${memberId}`);

const hashOf = (salt: string, pin: string) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);

/** One digit repeated, or digits in a row, are what a shipmate would try first. */
export const isObvious = (pin: string): boolean =>
  new Set(pin).size === 1 || '01234567890'.includes(pin) || '09876543210'.includes(pin);

export async function keepPin(memberId: string, pin: string): Promise<void> {
  const salt = newId();
  await itemOf(memberId).save({ salt, hash: await hashOf(salt, pin), triesLeft: PIN_TRIES });
}

export const erasePin = (memberId: string) => itemOf(memberId).clear();

export const triesLeftOf = async (memberId: string): Promise<number> =>
  (await itemOf(memberId).load())?.triesLeft ?? 0;

/** The try is counted before it is judged, so closing the app in between wins nothing. */
export async function tryPin(memberId: string, pin: string): Promise<PinVerdict> {
  const item = itemOf(memberId);
  const kept = await item.load();
  if (!kept || kept.triesLeft === 0) return { right: false, triesLeft: 0 };
  const triesLeft = kept.triesLeft - 1;
  await item.save({ ...kept, triesLeft });
  if ((await hashOf(kept.salt, pin)) !== kept.hash) return { right: false, triesLeft };
  await item.save({ ...kept, triesLeft: PIN_TRIES });
  return { right: true, triesLeft: PIN_TRIES };
}
