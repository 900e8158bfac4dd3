import type { Outcome } from '../services/sync/loop';
import { currentSession } from '../store/session';

/** Starts a round of sync and gives how it ended, for "Sync now" and pull to refresh. */
export function syncNow(): Promise<Outcome> {
  const session = currentSession();
  return new Promise((resolve) => {
    let begun = false;
    const stop = session.link.listen((link) => {
      if (link.state === 'syncing') begun = true;
      else if (begun) {
        stop();
        resolve(link);
      }
    });
    session.syncNow();
  });
}
