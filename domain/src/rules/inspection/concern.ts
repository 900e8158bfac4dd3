import type { RecordSource } from '../../records/query.ts';
import type { Muster } from '../../records/drills.ts';
import type { Member, Vessel } from '../../records/registry.ts';
import type { Area, AreaFinding } from '../../status/survey.ts';
import type { CalendarDate } from '../calendar.ts';
import type { MedicalGap } from '../certificates/medical.ts';
import type { HeldDrill } from '../drills/schedule.ts';
import type { LogEntry } from '../logbook/entries.ts';
import type { Trip } from '../logbook/trip.ts';
import type { Engine } from '../maintenance/engines.ts';
import type { EngineHoursReading } from '../maintenance/readings.ts';
import type { ScheduledTask } from '../maintenance/upkeep.ts';
import type { DateSpan } from '../rest/dates.ts';
import type { MemberRestBook } from '../rest/read.ts';
import type { RiskAssessment } from '../risk/assessment.ts';
import type { DatedTrip } from './trips.ts';

/** Something that an inspector would find. A `finding` is one that the dashboard shows too. */
type Flaw =
  | { code: 'finding'; finding: AreaFinding; equipment?: string }
  | { code: 'hoursRunOut'; scheduled: ScheduledTask; date: CalendarDate }
  | { code: 'noMedical'; gap: MedicalGap }
  | { code: 'noMuster'; member: Member; musters: Muster[] }
  | { code: 'drillDuringRest'; member: Member; drill: HeldDrill; date: CalendarDate }
  | { code: 'logDuringRest'; member: Member; entries: LogEntry[]; date: CalendarDate }
  | { code: 'fastMeter'; engine: Engine; earlier: EngineHoursReading; later: EngineHoursReading }
  | { code: 'tripUnrecorded'; member: Member; trip: Trip; dates: [CalendarDate, ...CalendarDate[]] }
  | { code: 'monthUnsigned'; member: Member; month: string; by: 'seafarer' | 'master' | 'both' }
  | { code: 'riskEdited'; assessment: RiskAssessment }
  | { code: 'nothingOnFile'; area: Exclude<Area, 'certificates'> };

/** In the order they are listed. */
export const CONCERN_GROUPS = [
  'lapsing',
  'critical',
  'overdue',
  'crew',
  'contradictions',
  'rest',
  'unfinished',
] as const;

export type Concern = Flaw & { group: (typeof CONCERN_GROUPS)[number]; level: 'red' | 'amber' };

export interface Outlook {
  vessel: Vessel;
  today: CalendarDate;
  /** The day to look ahead to. Deadlines are judged on it; what people did is judged today. */
  until: CalendarDate;
}

/** What is checked, and where its records are read. */
export interface Scope extends Outlook {
  source: RecordSource;
  span: DateSpan;
}

/** The records of the checked span that several checks share. */
export interface Evidence extends Scope {
  crew: Member[];
  books: MemberRestBook[];
  drills: HeldDrill[];
  logs: DatedTrip[];
}
