import sameValue from 'fast-deep-equal';
import { v5 as uuidFrom } from 'uuid';
import type { Target } from '../access/may.ts';
import type { Viewer } from '../access/policies.ts';
import type { Fields, RecordOf, Table } from '../records/registry.ts';
import { admit, checkPlace, placed } from './admit.ts';
import type { StoredRecord, Upload } from './book.ts';
import { removing, type Edit } from './edits.ts';
import { Refusal, refuse, type Guard } from './guard.ts';
import { guards } from './guards/index.ts';
import { signs } from './handIn.ts';
import type { Effect } from './history.ts';
import { merge, type Hand } from './merge.ts';
import { flatten, type Change } from './wire.ts';
import type { Workspace } from './workspace.ts';

export interface Circumstances extends Hand {
  now: string;
  uploads: ReadonlyMap<string, Upload>;
  engagedElsewhere: readonly string[];
  /** A fleet manager has accepted this work of a member who has since been deactivated. */
  vouchedFor?: boolean;
}

function merged(edit: Edit, hand: Hand, workspace: Workspace) {
  const before = workspace.get(edit.table, edit.id);
  const after = merge(before, edit, hand);
  if (!before) checkPlace(after, workspace);
  return { before, after };
}

function effectOf(edit: Edit, before: StoredRecord | undefined, after: StoredRecord): Effect {
  const { vesselId, memberId, parentTable } = after.fields as Target;
  const effect: Effect = {
    table: edit.table,
    id: edit.id,
    fields: {},
    create: !before,
    deleted: edit.deleted && after.deleted,
    scope: { vesselId, memberId, parentTable },
  };
  const was: Fields = {};
  for (const name in edit.fields) {
    if (!(name in after.fields)) continue;
    const [sent, kept] = [edit.fields[name], after.fields[name]];
    const isLost = before && sameValue(before.fields[name], kept) && !sameValue(sent, kept);
    effect.fields[name] = isLost ? sent : kept;
    if (isLost) (effect.lost ??= []).push(name);
    if (before) was[name] = before.fields[name];
  }
  return before ? { ...effect, was } : effect;
}

/** Makes an edit on the server's own authority: validated, but neither authorised nor guarded. */
export function impose(edit: Edit, hand: Hand, workspace: Workspace): Effect[] {
  const exists = !!workspace.get(edit.table, edit.id);
  if (!exists && edit.deleted) return [];
  const complete = exists ? edit : placed(edit, hand.memberId, workspace);
  const { before, after } = merged(complete, { ...hand, overriding: true }, workspace);
  if (after === before) return [];
  workspace.put(after);
  return [effectOf(complete, before, after)];
}

/** A stored record never changes, and most of a push reads the same member, vessel and parent. */
const flattened = new WeakMap<StoredRecord, unknown>();

function readable<T extends Table>(record: StoredRecord | undefined): RecordOf<T> | undefined {
  if (record && !flattened.has(record)) flattened.set(record, flatten(record));
  return record && (flattened.get(record) as RecordOf<T>);
}

function viewerOf({ memberId, vouchedFor }: Circumstances, workspace: Workspace): Viewer {
  const members = { get: (id: string) => readable<'members'>(workspace.get('members', id)) };
  const me = members.get(memberId);
  if (!me || !(me.active || vouchedFor)) {
    refuse('not_permitted', 'Your access has ended. A fleet manager can still accept this work.');
  }
  return { me: me.active ? me : { ...me, active: true }, members };
}

function applyChange(
  change: Change,
  opId: string,
  given: Circumstances,
  workspace: Workspace,
): Effect[] {
  const viewer = viewerOf(given, workspace);
  if (given.vouchedFor && signs(change)) {
    refuse('not_permitted', 'A signature or approval cannot be accepted on someone’s behalf.');
  }
  const edit = admit(change, viewer, workspace);
  const { before, after } = merged(edit, given, workspace);
  if (after === before) return [effectOf(edit, before, before)];

  const consequences: (Edit & Pick<Hand, 'keepStamps'>)[] = [];
  const guard = guards[after.table] as Guard<Table> | undefined;
  const verdict = guard?.(
    { before: readable(before), after: flatten(after) },
    {
      viewer,
      now: given.now,
      stamp: given.stamp,
      get: (table, id) => readable(workspace.get(table, id)),
      where: <T extends Table>(table: T, field: string, value: string) =>
        workspace.where(table, field, value).map(flatten<T>),
      upload: (fileKey) => given.uploads.get(fileKey),
      engagedElsewhere: given.engagedElsewhere,
      idFor: (purpose) => uuidFrom([opId, change.id, purpose].join('/'), viewer.me.id),
      put: (table, id, fields, manner) =>
        consequences.push({ table, id, fields, create: false, deleted: false, ...manner }),
      remove: (table, id) => consequences.push(removing(table, id)),
    },
  );
  const standing = verdict === 'instead' ? before : after;
  if (standing === after) workspace.put(after);
  const effect = standing && effectOf(edit, before, standing);
  // After a restore all is received anew, so a replayed change would seem to have seen none of it.
  if (effect && before && !change.stamp) effect.seenAt = change.seenAt;
  const effects = effect ? [effect] : [];
  for (const { keepStamps, ...each } of consequences) {
    effects.push(...impose(each, { ...given, keepStamps }, workspace));
  }
  return effects;
}

/** Applies all of an operation's changes and gives their effects, or applies none and says why. */
export function applyOperation(
  opId: string,
  changes: readonly Change[],
  given: Circumstances,
  workspace: Workspace,
): Effect[] | Refusal {
  const effects: Effect[] = [];
  let refusal: Refusal | undefined;
  // Going on after a refusal lets the loader learn of every record the operation needs at once.
  for (const change of changes) {
    try {
      effects.push(...applyChange(change, opId, given, workspace));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal ??= error;
    }
  }
  if (refusal) workspace.rollback();
  else workspace.commit();
  return refusal ?? effects;
}
