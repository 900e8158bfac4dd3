import type { RecordSource } from '../records/query.ts';
import type { Member, Vessel } from '../records/registry.ts';
import type { CalendarDate } from '../rules/calendar.ts';

export type Level = 'red' | 'amber' | 'green';

/** Why something has its colour. A negative `days` or `hours` lies in the past. */
export type Reason =
  | { code: 'due' | 'expiry' | 'service' | 'survey' | 'review'; days: number }
  | { code: 'dueHours'; hours: number }
  | { code: 'restBreach' | 'restUnapproved' | 'restUnrecorded' | 'restAmended'; count: number }
  | { code: 'noReading' | 'noStart' | 'fault' | 'highFault' }
  | { code: 'awaitsMaster' | 'awaitsDpa' | 'awaitsSignature' };

export interface Verdict {
  level: Level;
  reason: Reason;
}

/** Something that is overdue or due soon, or (green) merely waits for someone's signature. */
export interface Finding extends Verdict {
  /** What it is about: the table and id of a record. */
  table: string;
  id: string;
  title: string;
  /** The vessels it counts on. A certificate counts on each of its holder's. */
  vesselIds: readonly string[];
  /** The person it is about, for certificates and rest. */
  memberId?: string;
  /** The day it is about, where no single record is: the first of a run of rest days, say. */
  date?: CalendarDate;
  /** The members whose signature or approval it waits for. */
  awaits?: readonly string[];
}

/** What to look at: vessels in service, and all the organisation's members. */
export interface Survey {
  source: RecordSource;
  vessels: readonly Vessel[];
  members: readonly Member[];
  today: CalendarDate;
}

/** Lists one area's findings. It reads no more history than the verdicts depend on. */
export type Surveyor = (survey: Survey) => Promise<Finding[]>;

const SEVERITY: Record<Level, number> = { red: 0, amber: 1, green: 2 };
/** Puts engine hours on the scale of days, as the default warning windows do (25 h to 14 days). */
const DAYS_PER_HOUR = 14 / 25;

function daysLeft(reason: Reason): number {
  if ('days' in reason) return reason.days;
  return 'hours' in reason ? reason.hours * DAYS_PER_HOUR : 0;
}

/** Sorts red before amber before green, and within a colour whatever is nearest or furthest past. */
export const byUrgency = (a: Verdict, b: Verdict): number =>
  SEVERITY[a.level] - SEVERITY[b.level] || daysLeft(a.reason) - daysLeft(b.reason);

export interface Tally {
  red: number;
  amber: number;
  /** The worst among them; green when nothing is due. */
  level: Level;
}

export function tally(verdicts: readonly { level: Level }[]): Tally {
  const count = (wanted: Level) => verdicts.filter(({ level }) => level === wanted).length;
  const [red, amber] = [count('red'), count('amber')];
  return { red, amber, level: red > 0 ? 'red' : amber > 0 ? 'amber' : 'green' };
}
