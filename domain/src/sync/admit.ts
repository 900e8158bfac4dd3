import sameValue from 'fast-deep-equal';
import { may, type Target } from '../access/may.ts';
import type { Viewer } from '../access/policies.ts';
import * as field from '../records/fields.ts';
import { isTable, kindOf, type AnyKind, type Fields, type Table } from '../records/registry.ts';
import type { StoredRecord } from './book.ts';
import type { Edit } from './edits.ts';
import { refuse } from './guard.ts';
import type { Change } from './wire.ts';
import type { Workspace } from './workspace.ts';

/** Every record has these, and the server alone sets them. */
const SERVER_SET = ['id', 'orgId', 'updatedAt', 'updatedBy', 'deleted'];

const SCOPES = [
  { name: 'vesselId', table: 'vessels' },
  { name: 'memberId', table: 'members' },
] as const;

const forbid = () => refuse('not_permitted', 'Your role does not allow this change.');

function writableFields(kind: AnyKind, sent: Fields): Fields {
  const fields: Fields = {};
  const { shape } = kind.schema;
  for (const name in sent) {
    if (Object.hasOwn(shape, name)) {
      if (name !== kind.author) fields[name] = sent[name];
    } else if (!SERVER_SET.includes(name) && !kind.computed?.includes(name)) {
      refuse('invalid', 'The server does not know this field.', name);
    }
  }
  return fields;
}

/** A change that does not say whether it creates does so if it places or completes a record. */
const looksNew = (kind: AnyKind, fields: Fields) =>
  kind.anchors.some((name) => name in fields) ||
  (kind.schema.safeParse(fields).error?.issues ?? []).every(
    ({ path }) => String(path[0]) in fields,
  );

/** Completes a new record with its author, and with the scope of its parent. */
export function placed(edit: Edit, memberId: string, workspace: Workspace): Edit {
  const { parent, author, access, schema } = kindOf(edit.table);
  if (!parent && !author) return edit;
  const fields = Object.assign({}, edit.fields);
  if (author) fields[author] = memberId;
  // Where the kind lets its parent be left out, a record without one names its own scope.
  if (!parent || schema.shape[parent.field]?.safeParse(fields[parent.field]).data === null) {
    return { ...edit, fields };
  }

  const table = parent.table ?? fields.parentTable;
  const parentId = field.id.safeParse(fields[parent.field]).data;
  if (typeof table !== 'string' || !isTable(table) || !parentId) {
    refuse('invalid', 'Say which record this belongs to.', parent.field);
  }
  const owner =
    workspace.get(table, parentId) ??
    refuse('missing', 'The record this belongs to has not reached the server.', parent.field);

  for (const { name } of SCOPES) {
    if (!(name in schema.shape) || !(name in owner.fields || access === 'parent')) continue;
    const inherited = owner.fields[name] ?? null;
    if ((fields[name] ?? inherited) !== inherited) forbid();
    fields[name] = inherited;
  }
  return { ...edit, fields };
}

function admitCreation(edit: Edit, viewer: Viewer, workspace: Workspace): Edit {
  const creation = placed(edit, viewer.me.id, workspace);
  if (!may(viewer, 'create', edit.table, creation.fields)) forbid();
  if (edit.deleted && !may(viewer, 'remove', edit.table, creation.fields)) forbid();
  return creation;
}

function admitEdit(edit: Edit, stored: StoredRecord, viewer: Viewer): Edit {
  const kind = kindOf(edit.table);
  const target = { ...stored.fields, id: stored.id } as Target;
  const tidied = kind.schema.safeParse({ ...stored.fields, ...edit.fields }).data ?? edit.fields;
  const changed = Object.keys(edit.fields).filter(
    (name) => !sameValue(stored.fields[name], tidied[name]),
  );
  if (!may(viewer, 'edit', edit.table, target, changed)) forbid();
  if (edit.deleted && !may(viewer, 'remove', edit.table, target)) forbid();

  const isFree = (name: string) => kind.editable.includes(name);
  const fixed = changed.find((name) => !isFree(name));
  if (fixed) refuse('not_permitted', 'This cannot be changed once it is recorded.', fixed);
  const free = Object.entries(edit.fields).filter(([name]) => isFree(name));
  return { ...edit, fields: Object.fromEntries(free) };
}

/** Asks for the records that admitting a change will read, at a small part of the cost of judging it. */
export function lookAhead({ table, id, fields }: Change, workspace: Workspace): void {
  if (!isTable(table)) return;
  const { parent } = kindOf(table);
  const place = workspace.get(table, id)?.fields ?? fields;
  const askFor = (owners: Table, ownerId: unknown) =>
    typeof ownerId === 'string' && workspace.get(owners, ownerId);
  for (const scope of SCOPES) askFor(scope.table, place[scope.name]);
  if (parent?.table) askFor(parent.table as Table, place[parent.field]);
}

/** Turns a change as it was sent into the edit that its sender may make, judged by the stored record. */
export function admit(change: Change, viewer: Viewer, workspace: Workspace): Edit {
  const { table, id, deleted = false } = change;
  if (!isTable(table)) refuse('invalid', 'The server does not know this kind of record.', 'table');
  if (!field.id.safeParse(id).success) refuse('invalid', 'An id is a UUID in lower case.', 'id');

  const kind = kindOf(table);
  const fields = writableFields(kind, change.fields);
  const stored = workspace.get(table, id);
  const create = change.create ?? (!stored && looksNew(kind, fields));
  const edit = { table, id, fields, create, deleted };
  if (stored) return admitEdit(edit, stored, viewer);
  if (!create) refuse('missing', 'The record has not reached the server.');
  return admitCreation(edit, viewer, workspace);
}

/** Checks that a new, valid record lies somewhere that exists, and has the id derived from there. */
export function checkPlace({ table, id, fields }: StoredRecord, workspace: Workspace): void {
  for (const scope of SCOPES) {
    const value = fields[scope.name];
    if (typeof value === 'string' && !workspace.get(scope.table, value)) {
      refuse('missing', 'The vessel or person has not reached the server.', scope.name);
    }
  }
  if ((kindOf(table).derivedId?.(fields) ?? id) !== id) {
    refuse('invalid', 'The id does not match the record.', 'id');
  }
}
