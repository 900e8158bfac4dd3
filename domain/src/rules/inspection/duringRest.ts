import { groupBy } from '../collections.ts';
import { writtenPhase, type LogEntry } from '../logbook/entries.ts';
import { adjoining, plusHours } from '../maintenance/readings.ts';
import { CELLS_PER_HOUR } from '../rest/cells.ts';
import { isRestRecord, type RestBook } from '../rest/days.ts';
import type { Concern, Evidence } from './concern.ts';
import { onGrid, type GridPlace } from './grid.ts';

const CONTRADICTION = { group: 'contradictions', level: 'red' } as const;

/** A date recorded on two vessels is rest only where both say so, and a plan says nothing. */
function restingIn({ rows }: RestBook, today: string) {
  const records = groupBy(
    rows.filter((row) => isRestRecord(row, today)),
    ({ date }) => date,
  );
  return ({ date, cell }: GridPlace) =>
    !!records.get(date)?.every(({ restCells }) => restCells?.[cell]);
}

/** An instant in each half-hour that a stretch of time touches. */
function instantsIn(start: string, minutes: number): string[] {
  const steps = Math.ceil((minutes / 60) * CELLS_PER_HOUR);
  return [
    ...Array.from({ length: steps }, (_, step) => plusHours(start, step / CELLS_PER_HOUR)),
    adjoining(plusHours(start, minutes / 60), -1),
  ];
}

/** A correction carries the time of the entry that it amends, when its author may have slept. */
const isFirstHand = (entry: LogEntry) =>
  writtenPhase(entry) !== 'addendum' && entry.amendsId === null;

/** Drills attended and log entries made while that person's record says they were resting. */
export function workDuringRest({ books, drills, logs, span, today }: Evidence): Concern[] {
  const written = groupBy(
    logs.flatMap(({ entries }) => entries.filter(isFirstHand)),
    ({ authorId }) => authorId,
  );
  return books.flatMap((book) => {
    const { member } = book;
    const wasResting = restingIn(book, today);

    const attended = drills.flatMap((drill): Concern | [] => {
      const { at, utcOffset, durationMin, attendeeIds } = drill.record;
      if (!attendeeIds.includes(member.id)) return [];
      const clash = instantsIn(at, durationMin)
        .map((instant) => onGrid(instant, utcOffset))
        .find(wasResting);
      if (!clash) return [];
      return { ...CONTRADICTION, code: 'drillDuringRest', member, drill, date: clash.date };
    });

    // An entry at the very minute that a watch ends is the last of that watch.
    const clashing = (written.get(member.id) ?? []).filter(({ at, utcOffset }) =>
      [adjoining(at, -1), at].every((instant) => wasResting(onGrid(instant, utcOffset))),
    );
    const logged = [...groupBy(clashing, ({ at, utcOffset }) => onGrid(at, utcOffset).date)]
      .filter(([date]) => date >= span.from)
      .map(([date, entries]): Concern => {
        return { ...CONTRADICTION, code: 'logDuringRest', member, entries, date };
      });
    return [...attended, ...logged];
  });
}
