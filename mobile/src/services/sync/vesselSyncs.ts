import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAshore, isTable, type VesselContact } from '@sternlight/domain';
import type { Companion, MemberSession } from '../session/types';
import { VESSEL_SYNCS_MINUTES } from './pace';

/** The name under which a change to the kept answer is announced. */
export const VESSEL_SYNCS = 'vesselSyncs';

const keyOf = ({ member }: MemberSession) => `sternlight.vesselSyncs.${member.id}`;

/** The server's last answer, or null if it has given none. */
export const keptVesselSyncs = async (session: MemberSession) =>
  JSON.parse((await AsyncStorage.getItem(keyOf(session))) ?? 'null') as VesselContact[] | null;

async function refresh(session: MemberSession): Promise<void> {
  const [me] = await session.replica.find('members', { where: { id: session.member.id } });
  if (!me || !isAshore(me.role)) return;
  const { data } = await session.api.get<VesselContact[]>('/sync/vessels', {
    signal: session.ended,
  });
  await AsyncStorage.setItem(keyOf(session), JSON.stringify(data));
  session.announce([VESSEL_SYNCS]);
}

/**
 * For shore staff, asks when each vessel was last heard from: after a round of sync that was asked
 * for or brought records, and now and then while nothing happens.
 */
export const vesselSyncsCompanion: Companion = {
  run(session) {
    let dueAt = 0;
    session.changed.listen((tables) => {
      if (tables.some(isTable)) dueAt = 0;
    });
    session.link.listen(({ state }) => {
      if (state !== 'synced') dueAt = 0;
      if (state !== 'synced' || performance.now() < dueAt) return;
      dueAt = performance.now() + VESSEL_SYNCS_MINUTES * 60_000;
      // After a failure the older answer stands, which can only make a vessel look more silent.
      refresh(session).catch(() => (dueAt = 0));
    });
    return Promise.resolve();
  },
  forget: (session) => AsyncStorage.removeItem(keyOf(session)),
};
