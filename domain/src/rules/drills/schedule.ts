import type { RecordSource } from '../../records/query.ts';
import type { RecordOf } from '../../records/registry.ts';
import { deadlineVerdict } from '../../status/deadline.ts';
import type { Verdict } from '../../status/finding.ts';
import { plusDays, type CalendarDate } from '../calendar.ts';
import { byId } from '../collections.ts';
import { anywhereOn, plusHours } from '../maintenance/readings.ts';

export type DrillType = RecordOf<'drillTypes'>;
export type DrillRecord = RecordOf<'drillRecords'>;

const WARNING_DAYS = 7;

/** When to suggest a drill that has never been held: soon enough to show amber until it is. */
export const firstDrillDate = (today: CalendarDate): CalendarDate => plusDays(today, WARNING_DAYS);

/** The day a drill was held by the ship's clock, wherever it is read. */
export const drillDate = ({ at, utcOffset }: DrillRecord): CalendarDate =>
  plusHours(at, (utcOffset ?? 0) / 60).slice(0, 10);

export interface ScheduledDrill extends Verdict {
  type: DrillType;
  last: DrillRecord | undefined;
  nextDueAt: CalendarDate;
}

/** When each of these vessels' drills is due. It reads only the latest record of each. */
export async function readDrillSchedule(
  source: RecordSource,
  vesselIds: readonly string[],
  today: CalendarDate,
): Promise<ScheduledDrill[]> {
  const types = await source.find('drillTypes', { where: { vesselId: vesselIds } });
  const records = await source.find('drillRecords', {
    where: { drillTypeId: types.map(({ id }) => id) },
    greatest: { of: 'at', per: 'drillTypeId' },
  });
  const latest = new Map(records.map((record) => [record.drillTypeId, record]));
  return types.map((type) => {
    const last = latest.get(type.id);
    const nextDueAt = last ? plusDays(drillDate(last), type.intervalDays) : type.nextDueAt;
    return { type, last, nextDueAt, ...deadlineVerdict('due', nextDueAt, today, WARNING_DAYS) };
  });
}

export interface HeldDrill {
  /** It may since have been taken off the schedule. */
  type: DrillType;
  record: DrillRecord;
  date: CalendarDate;
}

/** The drills held on these vessels from one day to another, oldest first. Both days count. */
export async function readHeldDrills(
  source: RecordSource,
  vesselIds: readonly string[],
  from?: CalendarDate,
  to?: CalendarDate,
): Promise<HeldDrill[]> {
  const where = { vesselId: vesselIds };
  const range = {
    field: 'at',
    from: from && anywhereOn(from).from,
    to: to && anywhereOn(to).to,
  } as const;
  const [types, records] = await Promise.all([
    source.find('drillTypes', { where, withDeleted: true }).then(byId),
    source.find('drillRecords', { where, range, orderBy: 'at' }),
  ]);
  return records.flatMap((record) => {
    const [type, date] = [types.get(record.drillTypeId), drillDate(record)];
    return type && date >= (from ?? date) && date <= (to ?? date) ? { type, record, date } : [];
  });
}
