import { MUSTERS, type Muster } from '../../records/drills.ts';
import type { Member, RecordOf } from '../../records/registry.ts';
import { plusDays, plusMonths, type CalendarDate } from '../calendar.ts';
import { musterOf } from './presets.ts';
import type { DrillRecord, DrillType, HeldDrill } from './schedule.ts';

export type DrillSignature = RecordOf<'drillSignatures'>;

function absentFromAll(held: readonly HeldDrill[], crew: readonly Member[]): Member[] {
  const attended = new Set(held.flatMap(({ record }) => record.attendeeIds));
  return crew.filter(({ id }) => !attended.has(id));
}

/** The first day on which taking part in this drill still counts today. */
export const drillCountsFrom = (type: DrillType, today: CalendarDate): CalendarDate =>
  plusDays(today, -type.intervalDays);

/** The crew who have not taken part in this drill within its interval. */
export function whoMissedDrill(
  type: DrillType,
  held: readonly HeldDrill[],
  crew: readonly Member[],
  today: CalendarDate,
): Member[] {
  const from = drillCountsFrom(type, today);
  const counting = held.filter((drill) => drill.type.id === type.id && drill.date >= from);
  return absentFromAll(counting, crew);
}

/** The first day of the past month, as the 25% rule reads it. */
export const musterCountsFrom = (today: CalendarDate): CalendarDate => plusMonths(today, -1);

export interface MusterStanding {
  muster: Muster;
  /** The crew who took part in no such drill on this vessel in the past month. */
  missed: Member[];
  /** They are more than 25%, so the drills must be held within 24 h of sailing. */
  dueOnSailing: boolean;
}

/** SOLAS III/19.3.2, for one vessel's crew and the drills held aboard it. */
export function musterStandings(
  held: readonly HeldDrill[],
  crew: readonly Member[],
  today: CalendarDate,
): MusterStanding[] {
  const from = musterCountsFrom(today);
  return MUSTERS.map((muster) => {
    const counting = held.filter(({ type, date }) => date >= from && musterOf(type) === muster);
    const missed = absentFromAll(counting, crew);
    return { muster, missed, dueOnSailing: missed.length > crew.length / 4 };
  });
}

export const unsignedAttendees = (
  { id, attendeeIds }: DrillRecord,
  signatures: readonly DrillSignature[],
): string[] => {
  const own = signatures.filter(({ drillRecordId }) => drillRecordId === id);
  const signed = new Set(own.map(({ memberId }) => memberId));
  return attendeeIds.filter((memberId) => !signed.has(memberId));
};
