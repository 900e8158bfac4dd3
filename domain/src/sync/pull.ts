import { v5 as uuidFrom } from 'uuid';
import { horizonOf, may, reachOf, type Horizon, type Target } from '../access/may.ts';
import type { Person } from '../access/policies.ts';
import type { Table } from '../records/registry.ts';
import { checkMark, SyncStopped, type History } from './book.ts';
import type { PullReply, PullRequest } from './wire.ts';

/** A stored record in whatever form it will be sent, with what the read rule needs to know of it. */
export interface Numbered<Payload> extends Target {
  table: Table;
  payload: Payload;
}

/** One organisation's storage on the server, as of one moment. */
export interface Snapshot<Payload> extends History {
  /** The highest number given to a record. */
  head: number;
  member(id: string): Promise<Person | undefined>;
  membersById(): Promise<ReadonlyMap<string, Person>>;
  /** The records numbered above `after` and up to `upTo`, in order. It may omit any beyond the horizon. */
  scan(
    after: number,
    upTo: number,
    horizon: () => Horizon | undefined,
  ): Promise<Numbered<Payload>[]>;
}

export type Page<Payload> = Omit<PullReply, 'records'> & { records: Payload[] };

const PAGE_SIZE = 4000;
/** How many pages' worth to look through for a member who may read few of them. */
const SCANS_PER_PAGE = 8;

/** Each member's latest. Every write has every waiting device of its organisation ask again. */
const digests = new Map<string, { reach: string; digest: string }>();

function digestOf(member: Person): string {
  const [reach, known] = [reachOf(member), digests.get(member.id)];
  if (known?.reach === reach) return known.digest;
  const digest = uuidFrom(reach, member.id).slice(-12);
  digests.set(member.id, { reach, digest });
  return digest;
}

/** The next page of records that a member may read. A cursor is `<number>.<digest of their reach>`. */
export async function readPage<Payload>(
  snapshot: Snapshot<Payload>,
  memberId: string,
  { since = '', mark }: PullRequest,
  size = PAGE_SIZE,
): Promise<Page<Payload>> {
  // Before any refusal, so that a deactivated member's device still replays to a restored server.
  await checkMark(snapshot, mark);
  const me = await snapshot.member(memberId);
  if (!me?.active) throw new SyncStopped('deactivated');

  const { head } = snapshot;
  const reach = digestOf(me);
  const [, number, digest] = /^(\d+)\.(\w+)$/.exec(since) ?? [];
  const resumes = digest === reach && Number(number) <= head;
  let position = resumes ? Number(number) : 0;

  const records: Payload[] = [];
  const viewer = {
    me,
    members: position < head ? await snapshot.membersById() : new Map<string, Person>(),
  };
  let known: Horizon | undefined;
  const horizon = () => (known ??= horizonOf(viewer, viewer.members.keys()));
  const end = Math.min(head, position + size * SCANS_PER_PAGE);
  while (position < end && records.length < size / 2) {
    const upTo = Math.min(end, position + size);
    for (const row of await snapshot.scan(position, upTo, horizon)) {
      if (may(viewer, 'read', row.table, row)) records.push(row.payload);
    }
    position = upTo;
  }

  const more = position < head;
  return {
    records,
    cursor: `${position}.${reach}`,
    more,
    ...(more && { progress: position / head }),
    reset: !resumes && since !== '' && since !== '0',
    serverTime: new Date(snapshot.now).toISOString(),
    mark: snapshot.mark,
  };
}
