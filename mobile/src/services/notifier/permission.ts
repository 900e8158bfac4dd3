import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MemberSession } from '../session/types';
import { notifier } from './device';

/** The name under which a change of the device's permission, date or time zone is announced. */
export const DEVICE_STATE = 'deviceState';

const ASKED = 'sternlight.askedToNotify';

export async function askToNotify(session: MemberSession): Promise<void> {
  await AsyncStorage.setItem(ASKED, 'true');
  await notifier.askPermission();
  session.announce([DEVICE_STATE]);
}

/** The app asks by itself once. After that, only a button does. */
export async function offerToNotify(session: MemberSession): Promise<void> {
  if (!(await AsyncStorage.getItem(ASKED))) await askToNotify(session);
}
