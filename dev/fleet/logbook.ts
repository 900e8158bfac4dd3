import {
  creating,
  entryHoursFields,
  milesBetween,
  plusDays,
  plusHours,
  type CalendarDate,
  type DraftOf,
} from '@sternlight/domain';
import { cycle } from './cast.ts';
import { CRUISING_GROUNDS, DAYS_RUN, REMARKS, WEATHER, type Port } from './cruises.ts';
import type { SampleVessel, Seeder, Yard } from './yard.ts';

const TRIP_DAYS = 4;
const [SAILING_HOUR, ARRIVAL_HOUR] = [Math.min(...DAYS_RUN), Math.max(...DAYS_RUN)];
const DAILY_HOURS = ARRIVAL_HOUR - SAILING_HOUR;

interface Cruise {
  tripId: string;
  vessel: SampleVessel;
  from: Port;
  to: Port;
  firstDay: CalendarDate;
  utcOffset: number;
}

const timeOn = ({ firstDay, utcOffset }: Cruise, day: number, hour: number) =>
  plusHours(firstDay, 24 * day + hour - utcOffset / 60);

/** One after another, oldest first. The last began two days ago, and so is still under way. */
function cruisesOf(yard: Yard, vessel: SampleVessel): Cruise[] {
  const { ports, utcOffset } = cycle(CRUISING_GROUNDS, yard.vessels.indexOf(vessel));
  const count = Math.max(1, Math.floor(yard.days / TRIP_DAYS));
  return Array.from({ length: count }, (_, leg) => ({
    tripId: yard.newId(),
    vessel,
    from: cycle(ports, leg),
    to: cycle(ports, leg + 1),
    firstDay: plusDays(yard.today, (leg + 1 - count) * TRIP_DAYS - 2),
    utcOffset,
  }));
}

function wayOf({ from, to }: Cruise) {
  const easting = (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180);
  return {
    course: (Math.round((Math.atan2(easting, to.lat - from.lat) * 180) / Math.PI) + 360) % 360,
    speedKnots: Number((milesBetween(from, to) / (TRIP_DAYS * DAILY_HOURS)).toFixed(1)),
  };
}

function remarkAt(yard: Yard, hour: number, progress: number): string {
  if (hour === SAILING_HOUR) return progress === 0 ? REMARKS.sailing : REMARKS.weighing;
  if (hour === ARRIVAL_HOUR) return progress === 1 ? REMARKS.berthing : REMARKS.anchoring;
  return yard.chance(0.3) ? yard.pick(REMARKS.underWay) : '';
}

function entriesOn(yard: Yard, cruise: Cruise, day: number) {
  const { tripId, vessel, from, to, utcOffset } = cruise;
  const conditions = yard.pick(WEATHER);
  return DAYS_RUN.map((hour) => {
    const at = timeOn(cruise, day, hour);
    const progress = (day + (hour - SAILING_HOUR) / DAILY_HOURS) / TRIP_DAYS;
    const metersRead = progress === 0 || hour === ARRIVAL_HOUR || yard.chance(0.05);
    const readings = (metersRead ? vessel.engines : []).map((engine) => ({
      engine,
      hours: yard.hoursAt(vessel, engine, at),
      meterReplaced: false,
    }));
    const draft: DraftOf<'logEntries'> = {
      ...{ tripId, vesselId: vessel.id, at, utcOffset, ...conditions },
      phase: progress === 0 ? 'pre_trip' : progress === 1 ? 'post_trip' : 'transit',
      lat: Number((from.lat + progress * (to.lat - from.lat)).toFixed(5)),
      lon: Number((from.lon + progress * (to.lon - from.lon)).toFixed(5)),
      ...(hour > SAILING_HOUR && hour < ARRIVAL_HOUR && wayOf(cruise)),
      ...entryHoursFields(readings),
      notes: remarkAt(yard, hour, progress),
    };
    return { id: yard.newId(), draft, author: hour < 12 ? vessel.master : cycle(vessel.crew, 2) };
  });
}

function startTrip(yard: Yard, cruise: Cruise): void {
  const { tripId, vessel, from, to, utcOffset } = cruise;
  const startedAt = timeOn(cruise, 0, SAILING_HOUR);
  const personsAboard = vessel.crew.length + yard.between(0, 8);
  const trip = { vesselId: vessel.id, from: from.name, to: to.name, personsAboard, utcOffset };
  yard.act(vessel.master, [creating('trips', tripId, { ...trip, startedAt })], startedAt);
}

function closeTrip(yard: Yard, cruise: Cruise, amendsId: string | undefined): void {
  const { tripId, vessel, utcOffset } = cruise;
  const closedAt = timeOn(cruise, TRIP_DAYS - 1, ARRIVAL_HOUR + 0.25);
  const fields = { status: 'closed', closedAt };
  yard.act(
    vessel.master,
    [{ table: 'trips', id: tripId, fields, create: false, deleted: false }],
    closedAt,
  );
  if (!yard.chance(0.25)) return;

  const addendum = creating('logEntries', yard.newId(), {
    ...{ tripId, vesselId: vessel.id, utcOffset, amendsId },
    phase: 'addendum',
    at: timeOn(cruise, 0, SAILING_HOUR),
    notes: 'Left out at the time: everyone aboard had the safety briefing before sailing.',
  });
  yard.act(vessel.master, [addendum], plusHours(closedAt, 0.1));
}

export const seedLogbook: Seeder = async (yard) => {
  const now = new Date().toISOString();
  const logs = yard.vessels
    .flatMap((vessel) => cruisesOf(yard, vessel))
    .map((cruise) => ({
      cruise,
      entries: Array.from({ length: TRIP_DAYS }, (_, day) => entriesOn(yard, cruise, day))
        .flat()
        .filter(({ draft }) => draft.at <= now),
    }));

  for (const { cruise } of logs) startTrip(yard, cruise);
  await yard.flush();
  for (const { id, draft, author } of logs.flatMap(({ entries }) => entries)) {
    yard.act(author, [creating('logEntries', id, draft)], draft.at);
  }
  await yard.flush();
  for (const { cruise, entries } of logs) {
    if (entries.at(-1)?.draft.phase === 'post_trip') closeTrip(yard, cruise, entries[0]?.id);
  }
};
