import { plusDays, type CalendarDate } from '../calendar.ts';
import { groupBy } from '../collections.ts';
import { datesIn, monthOf, spanOfMonth } from '../rest/dates.ts';
import { isRestRecord } from '../rest/days.ts';
import { signOffOf, standingSignature } from '../rest/month.ts';
import type { MemberRestBook } from '../rest/read.ts';
import type { Concern, Evidence } from './concern.ts';
import { shipDate } from './grid.ts';

/** The days that place a person aboard, earliest first: their rest, drills and log entries. */
async function tracesOf({ memberId, vesselId, rows }: MemberRestBook, evidence: Evidence) {
  const { source, span, today, drills, logs } = evidence;
  const earlier = await source.find('restDays', {
    where: { memberId, vesselId, planned: false },
    range: { field: 'date', to: span.from },
    limit: 1,
  });
  return [
    ...earlier,
    ...rows.filter((row) => row.vesselId === vesselId && isRestRecord(row, today)),
    ...drills.filter(({ record }) => record.attendeeIds.includes(memberId)),
    ...logs
      .flatMap(({ entries }) => entries.filter(({ authorId }) => authorId === memberId))
      .map(({ at, utcOffset }) => ({ date: shipDate(at, utcOffset) })),
  ]
    .map(({ date }) => date)
    .sort();
}

/**
 * For each person, the past days of trips that they recorded on no vessel. Nobody's joining date is
 * kept, so a trip that ended before their first trace aboard is not held against them.
 */
export async function unrecordedAtSea(evidence: Evidence): Promise<Concern[]> {
  const { books, logs, crew, span, today } = evidence;
  const past = datesIn({ from: span.from, to: plusDays(today, -1) });
  const daysAtSea = logs.flatMap(({ trip, from, to }) =>
    past.flatMap((date) => (from <= date && date <= to ? { date, to, trip } : [])),
  );

  async function gapsIn(book: MemberRestBook): Promise<Concern | []> {
    const { member, rows } = book;
    const recorded = new Set(
      rows.filter((row) => isRestRecord(row, today)).map(({ date }) => date),
    );
    const unrecorded = daysAtSea.filter(({ date }) => !recorded.has(date));
    if (unrecorded.length === 0) return [];

    const traces = await tracesOf(book, evidence);
    const joined = traces[0] ?? span.from;
    const left = crew.some(({ id }) => id === member.id) ? today : (traces.at(-1) ?? '');
    const [first, ...others] = unrecorded.filter(({ date, to }) => to >= joined && date <= left);
    if (!first) return [];
    const later = new Set(others.flatMap(({ date }) => (date === first.date ? [] : date)));
    const dates: [CalendarDate, ...CalendarDate[]] = [first.date, ...later];
    return { group: 'rest', level: 'red', code: 'tripUnrecorded', member, trip: first.trip, dates };
  }
  return (await Promise.all(books.map(gapsIn))).flat();
}

/** Finished months that lack a signature, or that have changed since it was given. */
export const unsignedMonths = ({ books, span, today }: Evidence): Concern[] =>
  books.flatMap((book) =>
    [...groupBy(book.rows, ({ date }) => monthOf(date))].flatMap(([month, rows]): Concern | [] => {
      if (month < monthOf(span.from) || month >= monthOf(today)) return [];
      const isOfMonth = (signed: { month: string }) => signed.month === month;
      const approvals = book.approvals.filter(isOfMonth);
      const signatures = book.signatures.filter(isOfMonth);
      const sheet = signOffOf(
        { ...book, rows, approvals, signatures, span: spanOfMonth(month) },
        today,
      );
      const [first, second] = (['seafarer', 'master'] as const).filter(
        (signer) => !standingSignature(sheet[signer]),
      );
      const anyRecord = rows.some(
        (row) => row.vesselId === book.vesselId && isRestRecord(row, today),
      );
      if (!first || !anyRecord) return [];
      const about = { member: book.member, month, by: second ? 'both' : first } as const;
      return { group: 'rest', level: 'amber', code: 'monthUnsigned', ...about };
    }),
  );

/** The days that the Master approved in breach. Nothing puts them right, but the sheets show them. */
export const countApprovedBreaches = ({ books }: Evidence): number =>
  books.flatMap(({ rows, approvals }) =>
    approvals.flatMap(({ id, days }) =>
      days.filter(
        ({ date, breaches }) =>
          breaches?.length && rows.some((row) => row.date === date && row.approvalId === id),
      ),
    ),
  ).length;
