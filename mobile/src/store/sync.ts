import { create } from 'zustand';
import { isComplete } from '../database/replica';
import type { MemberSession } from '../services/session/types';
import type { Link, Outcome } from '../services/sync/loop';

interface SyncStatus {
  link: Link;
  /** How the last round ended. It stands while the next is tried, so that banners do not flicker. */
  outcome: Outcome | null;
  /** When a push and a pull last both succeeded, by this device's clock. */
  syncedAt: string | null;
  /** False until a whole pull has finished. Until then nothing may be called green, or empty. */
  complete: boolean;
  /** Operations that the server has not had yet. */
  waiting: number;
  /** Operations that the server refused, which need attention. */
  held: number;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  link: { state: 'syncing' },
  outcome: null,
  syncedAt: null,
  complete: false,
  waiting: 0,
  held: 0,
}));

export const useDeactivated = () =>
  useSyncStatus(({ outcome }) => outcome?.state === 'deactivated');

/** Keeps the status true to a session until it ends. */
export async function followSync({ replica, changed, link, ended }: MemberSession): Promise<void> {
  async function recount() {
    const [position, counts] = await Promise.all([
      replica.inbox.position(),
      replica.outbox.counts(),
    ]);
    const complete = isComplete(position);
    if (!ended.aborted)
      useSyncStatus.setState({ ...counts, complete, syncedAt: position.syncedAt });
  }
  useSyncStatus.setState(useSyncStatus.getInitialState());
  link.listen((next) =>
    useSyncStatus.setState({ link: next, ...(next.state !== 'syncing' && { outcome: next }) }),
  );
  changed.listen(() => void recount());
  await recount();
}
