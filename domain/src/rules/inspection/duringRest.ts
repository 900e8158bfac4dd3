import { groupBy } from '../collections.ts';
import type { HeldDrill } from '../drills/schedule.ts';
import { writtenPhase, type LogEntry } from '../logbook/entries.ts';
import { CELLS_PER_DAY } from '../rest/cells.ts';
import { isRestRecord, type RestBook } from '../rest/days.ts';
import { midnightOf } from '../rest/line.ts';
import type { Concern, Evidence } from './concern.ts';
import { cellAt, cellBefore, dateOfCell, onLine, shipDate } from './grid.ts';

const CONTRADICTION = { group: 'contradictions', level: 'red' } as const;

/** A date recorded on two vessels is rest only where both say so, and a plan says nothing. */
function restingIn({ rows }: RestBook, today: string) {
  const records = groupBy(
    rows.filter((row) => isRestRecord(row, today)),
    ({ date }) => midnightOf(date),
  );
  return (cell: number) => {
    const inDay = cell % CELLS_PER_DAY;
    return !!records.get(cell - inDay)?.every(({ restCells }) => restCells?.[inDay]);
  };
}

/** Each half-hour that a drill touches. */
function cellsOf({ record: { at, utcOffset, durationMin } }: HeldDrill): number[] {
  const first = cellAt(onLine(at, utcOffset));
  const last = cellBefore(onLine(at, utcOffset, durationMin));
  return Array.from({ length: last - first + 1 }, (_, step) => first + step);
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
      if (!drill.record.attendeeIds.includes(member.id)) return [];
      const clash = cellsOf(drill).find(wasResting);
      if (clash === undefined) return [];
      return { ...CONTRADICTION, code: 'drillDuringRest', member, drill, date: dateOfCell(clash) };
    });

    // An entry at the very minute that a watch ends is the last of that watch.
    const clashing = (written.get(member.id) ?? []).filter(({ at, utcOffset }) => {
      const place = onLine(at, utcOffset);
      return wasResting(cellBefore(place)) && wasResting(cellAt(place));
    });
    const logged = [...groupBy(clashing, ({ at, utcOffset }) => shipDate(at, utcOffset))]
      .filter(([date]) => date >= span.from)
      .map(([date, entries]): Concern => {
        return { ...CONTRADICTION, code: 'logDuringRest', member, entries, date };
      });
    return [...attended, ...logged];
  });
}
