import { dropSharer, keepAsSharer, keepAsSole } from '../services/session/identities';
import { dismiss } from '../services/session/signOut';
import type { Identity } from '../services/session/types';
import { stopSyncingFor } from '../services/sharing/absent';
import { tryPin, type PinVerdict } from '../services/sharing/pins';
import { currentSession, handOver, inTurn, recountSharers } from './session';

/** The member at the device, as their record now stands. */
async function present(): Promise<Identity> {
  const { member, serverUrl, replica } = currentSession();
  const [record] = await replica.find('members', { where: { id: member.id } });
  return { member: { ...member, ...record }, serverUrl };
}

/** Gives the signed-in member a PIN. The first one makes this a shared device. */
export const choosePin = (pin: string) =>
  inTurn(async () => {
    await keepAsSharer(await present(), pin);
    await recountSharers();
  });

/** Gives the device back to its last member, who then needs no PIN. */
export const stopSharing = () =>
  inTurn(async () => {
    const identity = await present();
    await keepAsSole(identity);
    await dropSharer(identity.member.id);
    await recountSharers();
  });

/** Shows who shares the device, and nothing of their records. Nobody is signed out. */
export const lockDevice = () =>
  inTurn(() =>
    handOver(async () => {
      await keepAsSharer(await present());
      return null;
    }),
  );

export const checkPin = (memberId: string, pin: string): Promise<PinVerdict> =>
  inTurn(async () => {
    const verdict = await tryPin(memberId, pin);
    await recountSharers();
    return verdict;
  });

/** Opens the app as one who shares the device, if this is their PIN. */
export async function unlock(identity: Identity, pin: string): Promise<PinVerdict> {
  const verdict = await checkPin(identity.member.id, pin);
  if (verdict.right) await inTurn(() => handOver(() => Promise.resolve(identity)));
  return verdict;
}

/** Signs out a member who is not at the device. Their unsent work stays. */
export const removeSharer = (memberId: string) =>
  inTurn(async () => {
    const session = await stopSyncingFor(memberId);
    if (session) await dismiss(session);
    await recountSharers();
  });
