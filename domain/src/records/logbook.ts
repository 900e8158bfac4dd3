import * as z from 'zod';
import * as field from './fields.ts';
import { defineKind } from './kind.ts';
import { meterHours } from './maintenance.ts';

/** The stages of a trip, in the order they are logged. */
export const TRIP_PHASES = ['pre_trip', 'transit', 'post_trip'] as const;
export type TripPhase = (typeof TRIP_PHASES)[number];

/** The things that an entry says, each of which can be corrected by itself. */
export const ENTRY_PARTS = [
  'phase',
  'time',
  'position',
  'course',
  'speed',
  'weather',
  'seaState',
  'hours',
  'notes',
] as const;
export type EntryPart = (typeof ENTRY_PARTS)[number];

/** The ship's clock, in minutes east of Greenwich. A record without one is shown in UTC. */
export const shipOffset = field.optional(field.whole(-12 * 60, 14 * 60));

const trips = defineKind({
  access: 'command',
  fields: {
    vesselId: field.id,
    from: field.line,
    to: field.line,
    personsAboard: field.optional(field.whole(1, 10_000)),
    startedAt: field.instant,
    utcOffset: shipOffset,
    status: field.choice(['open', 'closed']).default('open'),
    closedAt: field.optional(field.instant),
    closedBy: field.optional(field.id),
    /** Sent with a deletion: the entries that whoever deleted the trip could see in it. */
    seenEntryIds: field.optional(field.list(field.id, 20_000)),
  },
  groups: [
    ['startedAt', 'utcOffset'],
    ['status', 'closedAt', 'closedBy'],
  ],
  lookups: [
    ['vesselId', 'startedAt'],
    ['status', 'vesselId'],
  ],
});

const loggedHours = z.object({
  engine: field.label,
  hours: meterHours,
  meterReplaced: field.flag(),
});

const observations = {
  lat: field.optional(field.number(-90, 90)),
  lon: field.optional(field.number(-180, 180)),
  course: field.optional(field.number(0, 360)),
  speedKnots: field.optional(field.number(0, 100)),
  weather: field.line,
  seaState: field.optional(field.whole(0, 9)),
  /** Hours that name no engine. On a vessel with a single engine they are that engine's. */
  engineHours: field.optional(meterHours),
  /** The entry's own copy of its `engineHoursReadings`, which closing the trip freezes. */
  readings: field.list(loggedHours, 24).default([]),
  notes: field.paragraph,
};
const OBSERVATIONS = Object.keys(observations) as (keyof typeof observations)[];

const logEntries = defineKind({
  access: 'logEntry',
  fields: {
    tripId: field.id,
    vesselId: field.id,
    phase: field.choice([...TRIP_PHASES, 'addendum']),
    at: field.instant,
    utcOffset: shipOffset,
    ...observations,
    authorId: field.author,
    amendsId: field.optional(field.id),
    /** Set by the server on an addendum that it made of something received after closing. */
    afterClosing: field.optional(
      z.object({
        was: field.choice(['entry', 'edit', 'deletion']),
        receivedAt: field.instant,
        /** The phase that its author gave it. */
        phase: field.choice([...TRIP_PHASES, 'addendum']),
        /** What an edit changed. */
        parts: field.list(field.choice(ENTRY_PARTS), ENTRY_PARTS.length),
      }),
    ),
  },
  parent: { field: 'tripId', table: 'trips' },
  author: 'authorId',
  editable: ['phase', 'at', 'utcOffset', ...OBSERVATIONS],
  groups: [
    ['at', 'utcOffset'],
    ['lat', 'lon'],
    ['readings', 'engineHours'],
  ],
  lookups: [
    ['tripId', 'at'],
    ['vesselId', 'at'],
  ],
  check: (entry) => [
    (entry.lat === null) !== (entry.lon === null) && {
      field: entry.lat === null ? 'lat' : 'lon',
      message: 'Give both latitude and longitude, or neither.',
    },
    new Set(entry.readings.map(({ engine }) => engine)).size < entry.readings.length && {
      field: 'readings',
      message: 'Give one reading for each engine.',
    },
    entry.amendsId !== null &&
      entry.phase !== 'addendum' && {
        field: 'amendsId',
        message: 'Only an addendum amends an entry.',
      },
    entry.phase === 'addendum' &&
      !entry.afterClosing &&
      OBSERVATIONS.flatMap<unknown>((name) => entry[name] ?? []).every((each) => each === '') && {
        field: 'notes',
        message: 'Say what this corrects or adds.',
      },
  ],
});

export const logbookKinds = { trips, logEntries };
