import { isTable, kindOf, type Table } from '../records/registry.ts';
import { policies, type Person, type Policy, type Subject, type Viewer } from './policies.ts';
import { isAshore } from './roles.ts';

export type Action = 'read' | 'create' | 'edit' | 'remove';

/** A whole record, or the part that says where it lies, such as `{ vesselId }` for an Add button. */
export interface Target extends Subject {
  id?: string;
  parentTable?: string | null;
}

function policyOf(table: Table, { parentTable }: Target): Policy | undefined {
  const { access } = kindOf(table);
  if (access !== 'parent') return policies[access];
  return parentTable && isTable(parentTable) ? policyOf(parentTable, {}) : undefined;
}

/**
 * Whether the viewer may do this to a record.
 * For an edit, `fields` names what changes, since a few fields take rights of their own.
 */
export function may(
  viewer: Viewer,
  action: Action,
  table: Table,
  target: Target = {},
  fields: readonly string[] = [],
): boolean {
  const policy = policyOf(table, target);
  if (!policy || !viewer.me.active) return false;
  const subject = {
    vesselId: table === 'vessels' ? target.id : target.vesselId,
    memberId: target.memberId,
    authorId: action === 'create' ? viewer.me.id : target.authorId,
    logEntryId: target.logEntryId,
  } satisfies Record<keyof Subject, unknown>;

  switch (action) {
    case 'read':
      return policy.read(viewer, subject);
    case 'create':
      return (policy.create ?? policy.write)(viewer, subject);
    case 'edit':
      return (
        policy.write(viewer, subject) &&
        fields.every((field) => policy.fields?.[field]?.(viewer, subject) ?? true)
      );
    case 'remove':
      return kindOf(table).removable !== false && (policy.remove ?? policy.write)(viewer, subject);
  }
}

/** Sums up a member's role and reach. When it changes, their device must pull from the start. */
export const reachOf = ({ role, vesselIds }: Person): string =>
  isAshore(role) ? role : [role, ...[...vesselIds].sort()].join();

/** Of the records that have a vessel or an owner, a seafarer may read only some of these ones'. */
export interface Horizon {
  vesselIds: readonly string[];
  memberIds: readonly string[];
}

/** Lets storage pass over most of a large fleet's records. It grants nothing: `may` still decides. */
export const horizonOf = (viewer: Viewer, everyone: Iterable<string>): Horizon | undefined =>
  isAshore(viewer.me.role)
    ? undefined
    : {
        vesselIds: viewer.me.vesselIds,
        memberIds: [...everyone].filter((memberId) =>
          may(viewer, 'read', 'restDays', { memberId }),
        ),
      };

/** A vessel's crew: the active members assigned to it, whatever their role. */
export const crewOf = <P extends Person>(vesselId: string, members: readonly P[]): P[] =>
  members.filter((member) => member.active && member.vesselIds.includes(vesselId));
