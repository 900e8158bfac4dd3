import type { RecordSource } from '../../records/query.ts';
import { plusDays, type CalendarDate } from '../calendar.ts';
import { ascending, groupBy } from '../collections.ts';
import { datesIn, monthOf } from './dates.ts';
import { isRestRecord, type StoredRestDay } from './days.ts';
import type { Berth } from './entry.ts';
import { contextOf } from './read.ts';

/** How far back a day left unrecorded is still asked for. */
const RECENT_DAYS = 30;

/**
 * Reads the records that may still need someone, earliest first: those of the last 30 days, and
 * older ones that are not approved. Approved history is read only where it lies next to those.
 */
export async function readOutstanding(
  source: RecordSource,
  today: CalendarDate,
  counts: (berth: Berth) => boolean,
) {
  const since = plusDays(today, -RECENT_DAYS);
  const earlier = { field: 'date', to: plusDays(since, -1) } as const;
  const records = (days: StoredRestDay[]) => days.filter((day) => isRestRecord(day, today));
  const [recent, old] = await Promise.all([
    source.find('restDays', { range: { field: 'date', from: since, to: today } }).then(records),
    source.find('restDays', { where: { approvalId: null }, range: earlier }).then(records),
  ]);
  const days = [...old, ...recent].filter(counts).sort((a, b) => ascending(a.date, b.date));
  const open = days.filter(({ approvalId }) => !approvalId);

  const around = await Promise.all(
    [...groupBy(open, ({ date }) => monthOf(date)).values()].map(async (month) => {
      const range = contextOf({ from: month[0].date, to: (month.at(-1) ?? month[0]).date });
      if (range.from >= since) return [];
      return source.find('restDays', {
        where: { memberId: [...new Set(month.map(({ memberId }) => memberId))] },
        range: range.to < since ? range : { ...range, ...earlier },
      });
    }),
  );
  const lines = groupBy([...records(around.flat()), ...recent], ({ memberId }) => memberId);
  const lineOf = (memberId: string): StoredRestDay[] => lines.get(memberId) ?? [];

  async function beganEarlier(memberId: string) {
    const query = { where: { memberId, planned: false }, range: earlier };
    const [any] = await source.find('restDays', { ...query, limit: 1 });
    if (!any || any.restCells) return !!any;
    return records(await source.find('restDays', query)).length > 0;
  }

  const past = datesIn({ from: since, to: plusDays(today, -1) });
  /** The recent dates, after a person's first, that they recorded on no vessel. */
  async function gapsOf(memberId: string): Promise<CalendarDate[]> {
    const recorded = new Set(lineOf(memberId).map(({ date }) => date));
    const [first = today] = [...recorded].sort();
    const fromStart = first <= since || (await beganEarlier(memberId));
    return past.filter((date) => !recorded.has(date) && (fromStart || date > first));
  }

  return { days, lineOf, gapsOf };
}
