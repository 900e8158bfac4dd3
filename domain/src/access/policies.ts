import { isAshore, type Role } from './roles.ts';

/** As much of a member as the permission table looks at. */
export interface Person {
  id: string;
  role: Role;
  vesselIds: readonly string[];
  canLog: boolean;
  active: boolean;
}

/** Who is asking, and the members of their organisation by id. */
export interface Viewer {
  me: Person;
  members: { get(id: string): Person | undefined };
}

/** As much of a record as the permission table looks at. */
export interface Subject {
  vesselId?: string | null;
  /** Whose personal record it is. */
  memberId?: string | null;
  authorId?: string;
  /** Set on an engine reading that was typed on a log entry. */
  logEntryId?: string | null;
}

type Grant<Seen = Subject> = (viewer: Viewer, subject: Seen) => boolean;
/** Reading depends on a record's scope alone, which never changes: a pull relies on that. */
type ScopeGrant = Grant<Pick<Subject, 'vesselId' | 'memberId'>>;

export interface Policy {
  read: ScopeGrant;
  write: Grant;
  /** Where creating, removing or changing one field takes other rights than `write`. */
  create?: Grant;
  remove?: Grant;
  fields?: Record<string, Grant>;
}

const anyOf =
  (...grants: Grant[]): Grant =>
  (viewer, subject) =>
    grants.some((grant) => grant(viewer, subject));

const allOf =
  (...grants: Grant[]): Grant =>
  (viewer, subject) =>
    grants.every((grant) => grant(viewer, subject));

const role =
  (wanted: Role): Grant =>
  ({ me }) =>
    me.role === wanted;

const everyone: Grant = () => true;
const nobody: Grant = () => false;
const manager = role('fleet_manager');
const ashore: Grant = ({ me }) => isAshore(me.role);
const aboard: Grant = ({ me }, { vesselId }) => !!vesselId && me.vesselIds.includes(vesselId);
const fleetWide: Grant = (_, { vesselId }) => !vesselId;
const owner: Grant = ({ me }, { memberId }) => memberId === me.id;
const author: Grant = ({ me }, { authorId }) => authorId === me.id;
const fromLogEntry: Grant = (_, { logEntryId }) => !!logEntryId;

const inReach = anyOf(ashore, aboard);
const master = allOf(role('master'), aboard);
const inCommand = anyOf(ashore, master);
const maintains = anyOf(inCommand, allOf(role('engineer'), aboard));
const keepsLog = allOf(aboard, ({ me }) => me.canLog);

/** The Master of any vessel that the record's owner now serves on. */
const ownersMaster = allOf(role('master'), ({ me, members }, { memberId }) => {
  const holder = memberId ? members.get(memberId) : undefined;
  return !!holder?.active && holder.vesselIds.some((id) => me.vesselIds.includes(id));
});
const seesCertificates = anyOf(owner, ashore, ownersMaster);
const seesRest = anyOf(seesCertificates, master);

/** The permission table. Buttons, push, pull and downloads all ask it, through `may`. */
export const policies = {
  organisation: { read: everyone, write: manager, create: nobody },
  vessel: {
    read: inReach,
    write: anyOf(manager, master),
    create: manager,
    remove: manager,
    fields: { archived: manager },
  },
  upkeep: { read: inReach, write: maintains },
  meterReading: {
    read: inReach,
    write: anyOf(maintains, allOf(keepsLog, fromLogEntry, author)),
  },
  logEntry: { read: inReach, write: anyOf(inCommand, allOf(keepsLog, author)) },
  /** Trips, drills and risk drafts. */
  command: { read: inReach, write: inCommand },
  document: { read: anyOf(inReach, fleetWide), write: inCommand },
  riskSignature: { read: inReach, write: anyOf(master, role('dpa')) },
  drillSignature: { read: inReach, write: allOf(owner, inReach) },
  certificate: { read: seesCertificates, write: seesCertificates },
  restDay: { read: seesRest, write: anyOf(allOf(owner, inReach), master) },
  restApproval: { read: seesRest, write: master },
  restSignature: { read: seesRest, write: owner },
  /** A member's own preferences. */
  private: { read: owner, write: owner },
} satisfies Record<string, Policy>;

export type PolicyName = keyof typeof policies;
