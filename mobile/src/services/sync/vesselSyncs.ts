import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAshore, type VesselContact } from '@sternlight/domain';
import type { Companion, MemberSession } from '../session/types';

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

/** For shore staff, asks after each round of sync when each vessel was last heard from. */
export const vesselSyncsCompanion: Companion = {
  run(session) {
    session.link.listen(({ state }) => {
      // After a failure the older answer stands, which can only make a vessel look more silent.
      if (state === 'synced') refresh(session).catch(() => undefined);
    });
    return Promise.resolve();
  },
  forget: (session) => AsyncStorage.removeItem(keyOf(session)),
};
