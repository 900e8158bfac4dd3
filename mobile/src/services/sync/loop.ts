import { failedWith } from '../../api/errors';
import { backoffMs } from '../../utils/backoff';
import { pause } from '../../utils/pause';
import type { SyncClient } from './client';
import { WAIT_SECONDS } from './pace';

export type Outcome =
  { state: 'synced' | 'offline' | 'deactivated' } | { state: 'failing'; message: string };

export type Link = Outcome | { state: 'syncing'; progress?: number };

function linkAfter(error: unknown): Outcome {
  if (failedWith(error, 'unreachable')) return { state: 'offline' };
  if (failedWith(error, 'deactivated')) return { state: 'deactivated' };
  return { state: 'failing', message: error instanceof Error ? error.message : String(error) };
}

/** Syncs for as long as it runs: at once when woken, else by waiting on the server for news. */
export class SyncLoop {
  private round = new AbortController();
  private idle = false;
  private woken = true;

  constructor(
    private readonly client: SyncClient,
    private readonly report: (link: Link) => void,
  ) {}

  /** Asks for a round soon. A transfer that is under way is left to finish. */
  wake(): void {
    this.woken = true;
    if (this.idle) this.round.abort();
  }

  /** Gives up on whatever is under way, as when the network has changed beneath it. */
  restart(): void {
    this.woken = true;
    this.round.abort();
  }

  async run(stop: AbortSignal): Promise<void> {
    stop.addEventListener('abort', () => this.round.abort());
    let failures = 0;

    while (!stop.aborted) {
      const { signal } = (this.round = new AbortController());
      this.idle = !this.woken && failures === 0;
      if (this.woken) this.report({ state: 'syncing' });
      this.woken = false;
      try {
        await this.client.sync({
          signal,
          wait: this.idle ? WAIT_SECONDS : undefined,
          onPage: (progress) => {
            this.idle = false;
            if (progress !== undefined) this.report({ state: 'syncing', progress });
          },
        });
        failures = 0;
        this.report({ state: 'synced' });
      } catch (error) {
        if (signal.aborted) continue;
        this.report(linkAfter(error));
        this.idle = true;
        if (!this.woken) await pause(backoffMs(++failures), signal);
      }
    }
  }
}
