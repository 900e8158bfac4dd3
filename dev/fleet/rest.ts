import {
  approvingRest,
  assessRest,
  CELLS_PER_HOUR,
  creating,
  datesIn,
  groupBy,
  monthOf,
  plusDays,
  restCellsOf,
  restCellsOfPattern,
  restDayId,
  signingRest,
  spanOfMonth,
  type CalendarDate,
  type Edit,
  type RestEntry,
  type RestPattern,
} from '@sternlight/domain';
import { signatureOf } from './handwriting.ts';
import type { SamplePerson, SampleVessel, Seeder, Yard } from './yard.ts';

type Day = RestEntry & { date: CalendarDate };

/** The watches of the Master and the bosun, by their place in the crew. Both span the drill hour. */
const WATCHES: Partial<Record<number, { pattern: RestPattern; mostOvertime: number }>> = {
  0: { pattern: 'watch_8_12', mostOvertime: 5 },
  3: { pattern: 'watch_6_12', mostOvertime: 1 },
};
const [ENGINEER, MATE] = [1, 2];
const PLANNED_DAYS = 3;
const LONG_DAYS = [
  'Late arrival, then bunkering.',
  'Guests ashore until late; tender runs.',
  'Dragged anchor in a squall and re-anchored.',
];

const resting = (...hours: [from: number, to: number][]) =>
  restCellsOf(
    hours.map(([from, to]) => ({ start: from * CELLS_PER_HOUR, end: to * CELLS_PER_HOUR })),
  );

const LONG_DAY = resting([0, 5], [22.5, 24]);

/** The instant of an hour on a date, or now if that is still to come. */
const instantOf = (date: CalendarDate, hour: number) =>
  new Date(Math.min(Date.parse(date) + hour * 3_600_000, Date.now())).toISOString();

/** A watch that may run over, or day work with its own start, lunch and end. */
function usualHours(yard: Yard, place: number): boolean[] {
  const watch = WATCHES[place];
  if (watch) {
    const cells = restCellsOfPattern(watch.pattern);
    const relieved = cells.indexOf(true, cells.indexOf(false));
    return cells.fill(false, relieved, relieved + yard.between(0, watch.mostOvertime));
  }
  const lunch = yard.between(24, 25) / 2;
  return resting([0, yard.between(14, 17) / 2], [lunch, lunch + 1], [yard.between(34, 39) / 2, 24]);
}

function daysOf(yard: Yard, vessel: SampleVessel, place: number): Day[] {
  const { today } = yard;
  const dates = datesIn({ from: plusDays(today, -yard.days), to: plusDays(today, -1) });
  const troubled = vessel.condition === 'red' && place === ENGINEER ? dates.at(-2) : undefined;
  const forgotten = vessel.condition === 'amber' && place === MATE ? dates.at(-4) : undefined;
  // A long day also charges the next, and both must lie in a month that is approved.
  const settled = plusDays(spanOfMonth(monthOf(today)).from, -3);

  return dates.flatMap((date) => {
    const day = { date, leave: false, comment: '' };
    if (date === forgotten) return [];
    return date === troubled || (date < settled && yard.chance(0.012))
      ? { ...day, restCells: LONG_DAY, comment: yard.pick(LONG_DAYS) }
      : { ...day, restCells: usualHours(yard, place) };
  });
}

/** Records and signs a person's months. Gives what the Master then has to approve, and when. */
function keepRecord(yard: Yard, vessel: SampleVessel, person: SamplePerson, place: number) {
  const berth = { memberId: person.id, vesselId: vessel.id };
  const reading = { ...berth, splitRule: 'strict' as const };
  const entering = (day: Pick<Day, 'date' | 'restCells'> & { planned?: boolean }) =>
    creating('restDays', restDayId(berth, day.date), { ...berth, ...day });

  const days = daysOf(yard, vessel, place);
  const verdicts = assessRest(days, reading);
  const judged = days.map((day, index) => ({ ...day, breaches: verdicts[index]?.breaches ?? [] }));
  const approvals: [Edit[], string][] = [];

  for (const [month, ofMonth] of groupBy(judged, ({ date }) => monthOf(date))) {
    const { to } = spanOfMonth(month);
    yard.act(person, ofMonth.map(entering), instantOf(to, 23));
    if (to >= yard.today) continue;
    const [signed, at] = [instantOf(to, 33), instantOf(to, 40)];
    const signature = signatureOf(vessel.master, at);
    yard.act(
      person,
      [signingRest(reading, ofMonth, yard.newId(), signatureOf(person, signed))],
      signed,
    );
    approvals.push([approvingRest(reading, ofMonth, { id: yard.newId(), at, signature }), at]);
  }

  if (place === MATE) {
    const ahead = datesIn({
      from: plusDays(yard.today, 1),
      to: plusDays(yard.today, PLANNED_DAYS),
    });
    yard.act(
      person,
      ahead.map((date) => entering({ date, restCells: usualHours(yard, place), planned: true })),
    );
  }
  return approvals;
}

export const seedRest: Seeder = async (yard) => {
  for (const vessel of yard.vessels) {
    const watchkeepers = vessel.crew.filter((_, place) => WATCHES[place]);
    yard.act(
      yard.manager,
      watchkeepers.map(({ id }) => {
        return {
          table: 'members',
          id,
          fields: { watchkeeper: true },
          create: false,
          deleted: false,
        };
      }),
    );
    const approvals = vessel.crew.flatMap((person, place) =>
      keepRecord(yard, vessel, person, place),
    );
    await yard.flush();
    for (const [edits, at] of approvals) yard.act(vessel.master, edits, at);
  }
};
