import {
  ENTRY_PARTS,
  formatDate,
  formatPosition,
  namedHours,
  positionOf,
  tripTotals,
  writtenPhase,
  type EntryPart,
  type LogEntry,
  type Trip,
  type TripLog,
  type Vessel,
} from '@sternlight/domain';
import { i18n } from '../../i18n';
import { formatDateTime, formatHours, formatNumber, wallClock } from '../../utils/format';

export const t = i18n.getFixedT(null, 'logbook');

export type NameOf = (memberId: string) => string;

/** `2 Jul 2026 00:30 UTC+2`: by the ship's clock, wherever it is read. */
export const shipTime = (instant: string, { utcOffset }: { utcOffset: number | null }): string =>
  formatDateTime(instant, utcOffset ?? 0);

export const tripDate = ({ startedAt, utcOffset }: Trip): string =>
  formatDate(wallClock(startedAt, utcOffset ?? 0).date);

export function tripName(trip: Trip): string {
  const { from, to } = trip;
  if (from && to) return t('trip.route', { from, to });
  if (from) return t('trip.fromOnly', { from });
  return to ? t('trip.toOnly', { to }) : t('trip.unnamed', { date: tripDate(trip) });
}

export const describeClosing = (trip: Trip, nameOf: NameOf): string | null =>
  trip.closedAt &&
  t('trip.closedBy', {
    when: shipTime(trip.closedAt, trip),
    name: nameOf(trip.closedBy ?? trip.updatedBy),
  });

/** `2 d 3 h 10 min` */
function formatDuration(total: number): string {
  const units = [
    ['days', Math.floor(total / (24 * 60))],
    ['hours', Math.floor(total / 60) % 24],
    ['minutes', total % 60],
  ] as const;
  const said = units.flatMap(([unit, value]) => (value > 0 ? t(`unit.${unit}`, { value }) : []));
  return said.join(' ') || t('unit.minutes', { value: 0 });
}

const listHours = (engines: { engine: string; hours: number; meterReplaced?: boolean }[]) =>
  engines
    .map(({ engine, meterReplaced, ...reading }) => {
      const hours = `${engine} ${formatHours(reading.hours)}`.trim();
      return meterReplaced ? t('newMeter', { hours }) : hours;
    })
    .join('\n');

/** A trip's totals in words. One that its entries cannot give is empty. */
export function describeTotals(log: TripLog, now: string) {
  const { minutes, miles, hoursRun } = tripTotals(log, now);
  return {
    duration: formatDuration(minutes),
    distance: miles === null ? '' : t('unit.miles', { value: miles.toFixed(1) }),
    hoursRun: listHours(hoursRun),
  };
}

export const seaStateNames = (): string[] =>
  t('seaStates', { returnObjects: true }).map((name, state) => `${name} (${state})`);

/** Each thing that an entry says, in words. What it leaves out is empty. */
export function describeEntry(vessel: Vessel, entry: LogEntry): Record<EntryPart, string> {
  const { course, speedKnots, seaState, weather, notes } = entry;
  const position = positionOf(entry);
  return {
    phase: t(`phase.${writtenPhase(entry)}`),
    time: shipTime(entry.at, entry),
    position: position ? formatPosition(position) : '',
    course: course === null ? '' : `${String(Math.round(course)).padStart(3, '0')}°`,
    speed: speedKnots === null ? '' : `${formatNumber(speedKnots)} ${t('unit.knots')}`,
    weather,
    seaState: seaState === null ? '' : (seaStateNames()[seaState] ?? ''),
    hours: listHours(namedHours(vessel, entry)),
    notes,
  };
}

/** What an addendum says of the entry it amends, a line for each thing. */
export function describeAddendum(vessel: Vessel, addendum: LogEntry): string[] {
  const late = addendum.afterClosing;
  if (late?.was === 'deletion') return [t('addendum.withdrawn')];
  const says = describeEntry(vessel, addendum);
  const labelled = (part: EntryPart) =>
    `${t(`part.${part}`)}: ${says[part].replaceAll('\n', ', ') || t('addendum.cleared')}`;
  if (late) return late.parts.map(labelled);
  const figures = ENTRY_PARTS.filter((part) => !['phase', 'time', 'notes'].includes(part));
  return [says.notes, ...figures.filter((part) => says[part]).map(labelled)].filter(Boolean);
}

export const describeLateness = ({ afterClosing }: LogEntry): string | null =>
  afterClosing && t(`addendum.${afterClosing.was}`);

export const describeWriting = (addendum: LogEntry, nameOf: NameOf): string =>
  t('addendum.written', {
    when: shipTime(addendum.updatedAt, addendum),
    name: nameOf(addendum.authorId),
  });
