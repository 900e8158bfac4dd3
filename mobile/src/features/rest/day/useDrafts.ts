import {
  BLANK_REST,
  enteringRest,
  restChanges,
  restDaysOf,
  type CalendarDate,
  type DateSpan,
  type RestBook,
  type RestDay,
  type RestEntry,
} from '@sternlight/domain';
import { useState } from 'react';
import { useDiscardGuard } from '../../../components';
import { queryClient } from '../../../hooks/queryClient';
import { save } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { painted, type Stroke } from './stroke';

type Change = Partial<RestEntry>;

interface Draft {
  /** What the change was made to. The day may have left the book's span by the time it is saved. */
  stored: RestDay['stored'];
  change: Change;
}

export type Drafts = ReturnType<typeof useDrafts>;

const paint = (stroke: Stroke) => (entry: RestEntry) => ({
  restCells: painted(entry.restCells, stroke),
});

/** A book's days with what has been marked and not yet saved. Moving to another day loses nothing. */
export function useDrafts(book: RestBook | undefined, date: CalendarDate) {
  const today = useToday();
  const [drafts, setDrafts] = useState<ReadonlyMap<CalendarDate, Draft>>(new Map());
  useDiscardGuard(drafts.size > 0);

  const revising = (revise: (entry: RestEntry) => Change) => (all: typeof drafts) => {
    const stored = book?.rows.find((row) => row.date === date && row.vesselId === book.vesselId);
    const before = stored ?? BLANK_REST;
    const entry = { ...before, ...all.get(date)?.change };
    const change = restChanges(before, { ...entry, ...revise(entry) });
    const next = new Map(all).set(date, { stored, change });
    if (Object.keys(change).length === 0) next.delete(date);
    return next;
  };

  async function saveAll() {
    if (!book) return;
    await save(
      ...[...drafts].flatMap(([day, { stored, change }]) =>
        enteringRest(book, { date: day, stored }, change, today),
      ),
    );
    // Until the saved days are read back, the drafts stand in for them.
    await queryClient.refetchQueries({ queryKey: ['rest'], type: 'active' });
    setDrafts((all) => new Map([...all].filter(([day, draft]) => drafts.get(day) !== draft)));
  }

  const daysWith = (all: typeof drafts, span?: DateSpan) => {
    const changes = new Map([...all].map(([day, { change }]) => [day, change]));
    return book ? restDaysOf({ ...book, span: span ?? book.span }, today, changes) : [];
  };
  return {
    days: daysWith(drafts),
    /** The day as it will be if the finger lifts now. */
    preview: (stroke: Stroke) =>
      daysWith(revising(paint(stroke))(drafts), { from: date, to: date })[0],
    unsaved: [...drafts.keys()],
    change: (change: Change) => setDrafts(revising(() => change)),
    onStroke: (stroke: Stroke) => setDrafts(revising(paint(stroke))),
    undo: () => setDrafts(new Map()),
    saveAll,
  };
}
