import { Injectable } from '@nestjs/common';
import type { Snapshot } from '@sternlight/domain';
import { LedgerService } from './ledger.service.ts';
import type { RecordText } from './scan.ts';

interface Reader {
  read(snapshot: Snapshot<RecordText>): Promise<void>;
  fail(error: unknown): void;
}

function remembered<Args extends unknown[], Answer>(ask: (...args: Args) => Answer) {
  const answers = new Map<string, Answer>();
  return (...args: Args): Answer => {
    const answer = answers.get(args.join()) ?? ask(...args);
    answers.set(args.join(), answer);
    return answer;
  };
}

/** The same snapshot, asking the database each question once. */
function shared(snapshot: Snapshot<RecordText>): Snapshot<RecordText> {
  const { head, mark, now } = snapshot;
  const membersById = remembered(() => snapshot.membersById());
  const scan = remembered((after: number, upTo: number) =>
    snapshot.scan(after, upTo, () => undefined),
  );
  return {
    ...{ head, mark, now, membersById },
    member: async (id) => (await membersById()).get(id),
    knowsMark: remembered((given) => snapshot.knowsMark(given)),
    scan: (after, upTo) => scan(after, upTo),
  };
}

/** One write wakes every waiting pull of its organisation. This lets them share one transaction. */
@Injectable()
export class SnapshotsService {
  private readonly gathering = new Map<string, Reader[]>();

  constructor(private readonly ledger: LedgerService) {}

  read<Result>(
    orgId: string,
    work: (snapshot: Snapshot<RecordText>) => Promise<Result>,
  ): Promise<Result> {
    return new Promise((resolve, fail) => {
      const reader: Reader = { read: (snapshot) => work(snapshot).then(resolve, fail), fail };
      if (this.gathering.get(orgId)?.push(reader)) return;
      this.gathering.set(orgId, [reader]);
      setImmediate(() => void this.serve(orgId));
    });
  }

  /** Nobody joins once the snapshot is taken, or they could miss a write made before they asked. */
  private async serve(orgId: string): Promise<void> {
    const readers = this.gathering.get(orgId) ?? [];
    this.gathering.delete(orgId);
    try {
      await this.ledger.read(orgId, async (ledger) => {
        const snapshot = readers.length > 1 ? shared(ledger) : ledger;
        for (const reader of readers) await reader.read(snapshot);
      });
    } catch (error) {
      for (const reader of readers) reader.fail(error);
    }
  }
}
