import { failedWith } from '../../api/errors';
import type { KeptFile } from '../../database/repositories/files';
import { backoffMs } from '../../utils/backoff';
import { describeError } from '../../utils/format';
import type { MemberSession } from '../session/types';
import { filesOf, KEPT_FILES } from './kept';

/**
 * Moves files one at a time until the session ends. A file that has failed goes behind the others,
 * and is tried again after a growing wait, or as soon as the link is back.
 */
export async function runLane<File extends KeptFile>(
  session: MemberSession,
  next: () => Promise<File | undefined>,
  move: (file: File) => Promise<void>,
): Promise<void> {
  let wake = () => {};
  let backoff: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let wasOffline = false;

  const tryAgain = () => {
    clearTimeout(backoff);
    backoff = undefined;
    wake();
  };
  session.ended.addEventListener('abort', tryAgain);
  session.changed.listen((tables) => tables.includes(KEPT_FILES) && wake());
  session.link.listen(({ state }) => {
    if (state === 'syncing' || (state === 'synced' && wasOffline)) tryAgain();
    if (state !== 'syncing') wasOffline = state !== 'synced';
  });

  async function attempt(file: File) {
    try {
      await move(file);
    } catch (error) {
      const affected = failedWith(error, 'unreachable') ? undefined : [file.id];
      await filesOf(session).failed(file.state, describeError(error), affected);
      throw error;
    }
  }

  while (!session.ended.aborted) {
    const woken = new Promise<void>((resolve) => (wake = resolve));
    try {
      const file = await next();
      if (file && (file.failures === 0 || backoff === undefined)) {
        await attempt(file);
        failures = 0;
        continue;
      }
    } catch {
      clearTimeout(backoff);
      backoff = setTimeout(tryAgain, backoffMs(++failures));
    }
    await woken;
  }
  clearTimeout(backoff);
}
