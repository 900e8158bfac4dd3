import type { AxiosInstance } from 'axios';
import { syncTransport, type SyncTransport } from '../../api/sync';
import { pause } from '../../utils/pause';
import { filesCompanion } from '../files/companion';
import { remindersCompanion } from '../notifier/companion';
import { openSession } from '../session/open';
import type { Identity, MemberSession } from '../session/types';

const ASK_EVERY_MS = 5 * 60_000;

/** A phone opens only a few connections to one server, so the absent may not each hold one open. */
function unhurried(api: AxiosInstance): SyncTransport {
  const transport = syncTransport(api);
  return {
    ...transport,
    async pull({ wait, ...request }, signal) {
      if (wait && signal) await pause(ASK_EVERY_MS, signal);
      return transport.pull(request, signal);
    },
  };
}

const running = new Map<string, MemberSession>();

/** Gives the session that it closed, if one was running. */
export async function stopSyncingFor(memberId: string): Promise<MemberSession | undefined> {
  const session = running.get(memberId);
  running.delete(memberId);
  await session?.close();
  return session;
}

/**
 * Syncs for exactly these members of a shared device while they are not at it, each under their
 * own token. `onOver` is told of one who has nothing more to send or to receive.
 */
export async function syncForAbsent(
  absent: readonly Identity[],
  onOver: (session: MemberSession) => void,
): Promise<void> {
  const gone = [...running.keys()].filter((id) => !absent.some(({ member }) => member.id === id));
  await Promise.all(gone.map(stopSyncingFor));

  for (const identity of absent.filter(({ member }) => !running.has(member.id))) {
    const session: MemberSession = await openSession(identity, () => onOver(session), {
      transportOf: unhurried,
      beside: [filesCompanion, remindersCompanion],
    });
    running.set(identity.member.id, session);
    session.link.listen(({ state }) => {
      if (state !== 'deactivated') return;
      void session.replica.outbox.counts().then(({ waiting }) => waiting === 0 && onOver(session));
    });
  }
}
