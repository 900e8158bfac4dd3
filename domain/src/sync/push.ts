import { v5 as uuidFrom } from 'uuid';
import * as field from '../records/fields.ts';
import { groupBy } from '../rules/collections.ts';
import { lookAhead } from './admit.ts';
import { applyOperation, impose } from './apply.ts';
import { checkMark, resultOf, type Book, type Entry, type LoggedOperation } from './book.ts';
import type { Edit } from './edits.ts';
import { Refusal } from './guard.ts';
import { stampOf } from './stamp.ts';
import { flatten, type Change, type PushReply, type PushRequest } from './wire.ts';
import { recordLoader, type Workspace } from './workspace.ts';

/** So many are judged at a time, while those before them are being stored. */
const OPERATIONS_PER_ENTRY = 256;

export interface StampedOperation {
  opId: string;
  changes: Change[];
  stamp: number;
  /** It is in the log already, as held. */
  again: boolean;
}

function entryOf(workspace: Workspace, operations: LoggedOperation[], again: string[] = []): Entry {
  const writes = workspace.writes();
  const edits = writes.filter(({ before }) => before);
  const replaced = new Set([...again, ...edits.map(({ after }) => after.id)]);
  const joiners = edits.flatMap(({ before, after }) => {
    if (!before || after.table !== 'members') return [];
    const [was, is] = [flatten<'members'>(before), flatten<'members'>(after)];
    const joined = !was.active || is.vesselIds.some((id) => !was.vesselIds.includes(id));
    return is.active && joined ? is.id : [];
  });
  return { records: writes.map(({ after }) => after), operations, replaced, joiners };
}

/** What the guards need to know that is not among the organisation's records. */
async function factsFor(book: Book, changes: Change[]) {
  const fileKeys = changes
    .filter(({ fields }) => fields.fileKey)
    .flatMap(({ fields }) => field.label.safeParse(fields.fileKey).data ?? []);
  const returning = changes
    .filter(({ fields }) => fields.active)
    .flatMap(({ id }) => field.id.safeParse(id).data ?? []);
  const uploaded = fileKeys.length > 0 ? await book.uploads(fileKeys) : [];
  return {
    now: new Date(book.now).toISOString(),
    uploads: new Map(uploaded.map((upload) => [upload.fileKey, upload])),
    engagedElsewhere: returning.length > 0 ? await book.engagedElsewhere(returning) : [],
  };
}

/** Applies or holds each of a member's operations in turn, and logs those whose verdict `isNews`. */
export async function judge(
  book: Book,
  { memberId, vouchedFor }: { memberId: string; vouchedFor?: boolean },
  operations: readonly StampedOperation[],
  isNews: (verdict: LoggedOperation) => boolean,
): Promise<LoggedOperation[]> {
  const all = operations.flatMap(({ changes }) => changes);
  const { now, uploads, engagedElsewhere } = await factsFor(book, all);
  const withRecords = recordLoader(book);
  await withRecords((workspace) => {
    workspace.get('members', memberId);
    for (const change of all) lookAhead(change, workspace);
  });

  function verdictOn(
    { opId, changes, stamp: time }: StampedOperation,
    workspace: Workspace,
  ): LoggedOperation {
    const stamp = new Date(time).toISOString();
    const given = { memberId, vouchedFor, time, stamp, now, uploads, engagedElsewhere };
    const handedIn = !workspace.get('members', memberId)?.fields.active;
    const done = applyOperation(opId, changes, given, workspace);
    if (!(done instanceof Refusal))
      return { opId, stamp, memberId, outcome: 'applied', changes: done, handedIn: false };
    const { reason, problems } = done;
    return { opId, stamp, memberId, outcome: 'held', reason, problems, changes, handedIn };
  }

  const verdicts: LoggedOperation[] = [];
  async function* entries() {
    for (let start = 0; start < operations.length; start += OPERATIONS_PER_ENTRY) {
      const some = operations.slice(start, start + OPERATIONS_PER_ENTRY);
      const again = some.filter(({ again }) => again).map(({ opId }) => opId);
      const entry = await withRecords((workspace) =>
        entryOf(
          workspace,
          some.map((each) => verdictOn(each, workspace)),
          again,
        ),
      );
      verdicts.push(...entry.operations);
      const news = entry.operations.filter(isNews);
      if (news.length > 0) yield { ...entry, operations: news };
    }
  }
  await book.write(entries());
  return verdicts;
}

/** Answers a push. An operation that is already known gets its first answer again. */
export async function receivePush(
  book: Book,
  memberId: string,
  { changes, deviceId, sentAt, mark }: PushRequest,
): Promise<PushReply> {
  await checkMark(book, mark);
  const sent = groupBy(changes, (each) => each.opId ?? uuidFrom(JSON.stringify(each), memberId));
  const [known, lastStamp] = await Promise.all([
    book.results(memberId, [...sent.keys()]),
    deviceId ? book.lastStamp(memberId, deviceId) : 0,
  ]);
  const results = new Map(known.map((result) => [result.opId, result]));

  let previous = lastStamp;
  const open = [...sent].flatMap(([opId, its]) => {
    const earlier = results.get(opId);
    if (earlier && earlier.reason !== 'missing') return [];
    const stamp = stampOf(earlier ? { ...its[0], ...earlier } : its[0], {
      now: book.now,
      sentAt,
      previous,
    });
    if (deviceId) previous = Math.max(previous, stamp);
    return { opId, changes: its, stamp, again: !!earlier };
  });

  const isNews = ({ opId, reason }: LoggedOperation) => reason !== 'missing' || !results.has(opId);
  const news = (await judge(book, { memberId }, open, isNews)).filter(isNews);
  if (deviceId && news.length > 0) await book.keepLastStamp(memberId, deviceId, previous);
  for (const each of news) results.set(each.opId, resultOf(each));
  return { results: [...sent.keys()].flatMap((opId) => results.get(opId) ?? []), mark: book.mark };
}

/** Writes what the server itself decides, such as a new member, as an operation of `memberId`. */
export async function enterEdits(book: Book, memberId: string, opId: string, edits: Edit[]) {
  const stamp = new Date(book.now).toISOString();
  const withRecords = recordLoader(book);
  await withRecords((workspace) => edits.map(({ table, id }) => workspace.get(table, id)));
  const entry = await withRecords((workspace) => {
    const changes = edits.flatMap((edit) =>
      impose(edit, { memberId, time: book.now, stamp }, workspace),
    );
    return entryOf(workspace, [
      { opId, outcome: 'applied', stamp, memberId, changes, handedIn: false },
    ]);
  });
  await book.write([entry]);
}
