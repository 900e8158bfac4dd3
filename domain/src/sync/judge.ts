import * as field from '../records/fields.ts';
import { lookAhead } from './admit.ts';
import { applyOperation, impose } from './apply.ts';
import { resultOf, type Book, type Entry, type LoggedOperation } from './book.ts';
import type { Edit } from './edits.ts';
import { Refusal } from './guard.ts';
import { flatten, type Change, type OperationResult } from './wire.ts';
import { recordLoader, type Workspace } from './workspace.ts';

/** So many operations are stored while as many more are judged. */
const PER_ENTRY = 128;
/** The first are fewer, since nothing is being stored meanwhile. */
const FIRST_ENTRY = 48;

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

/** Applies or holds each operation in turn, and logs those whose result `isNews`. */
type Judge = (
  operations: readonly StampedOperation[],
  isNews: (result: OperationResult) => boolean,
) => Promise<OperationResult[]>;

/** Loads what it takes to judge a member's operations, given `all` of their changes. */
export async function judgeOf(
  book: Book,
  { memberId, vouchedFor }: { memberId: string; vouchedFor?: boolean },
  all: Change[],
): Promise<Judge> {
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

  return async (operations, isNews) => {
    const results: OperationResult[] = [];
    async function* entries() {
      for (
        let start = 0, end = FIRST_ENTRY;
        start < operations.length;
        start = end, end += PER_ENTRY
      ) {
        const some = operations.slice(start, end);
        const again = some.filter(({ again }) => again).map(({ opId }) => opId);
        const entry = await withRecords((workspace) =>
          entryOf(
            workspace,
            some.map((each) => verdictOn(each, workspace)),
            again,
          ),
        );
        results.push(...entry.operations.map(resultOf));
        const news = entry.operations.filter(isNews);
        if (news.length > 0) yield { ...entry, operations: news };
      }
    }
    await book.write(entries());
    return results;
  };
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
