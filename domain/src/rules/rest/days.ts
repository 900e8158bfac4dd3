import type { RecordOf } from '../../records/registry.ts';
import type { CalendarDate } from '../calendar.ts';
import { byId } from '../collections.ts';
import { assessRest, type RestVerdict } from './assess.ts';
import { REST_BREACH_CODES, type RestBreachCode, type SplitRule } from './breaches.ts';
import { datesIn, type DateSpan } from './dates.ts';
import { BLANK_REST, isLeave, type Berth, type RestEntry } from './entry.ts';

export type StoredRestDay = RecordOf<'restDays'>;
export type RestApproval = RecordOf<'restApprovals'>;
export type RestAmendment = RecordOf<'restAmendments'> & { decision?: RecordOf<'restDecisions'> };

/** All that is stored of one person's rest on one vessel over some dates. */
export interface RestBook extends Berth {
  span: DateSpan;
  splitRule: SplitRule;
  /** Their days on every vessel, with those around the span that its verdicts depend on. */
  rows: readonly StoredRestDay[];
  approvals: readonly RestApproval[];
  signatures: readonly RecordOf<'restSignatures'>[];
  unlocks: readonly RecordOf<'restUnlocks'>[];
  amendments: readonly RestAmendment[];
}

/** One date of a book, with all that is derived for it. */
export interface RestDay extends RestEntry {
  date: CalendarDate;
  stored: StoredRestDay | undefined;
  state: 'unrecorded' | 'planned' | 'recorded';
  /** The date is recorded on another vessel, instead or as well. */
  elsewhere: boolean;
  /** A record is judged among records alone, and a plan as if every plan came true. */
  verdict: RestVerdict | undefined;
  /** Those found now and those that the Master saw: no later change hides a breach. */
  breaches: RestBreachCode[];
  compliant: boolean;
  locked: boolean;
  approvedBy: string | null;
  approvedAt: string | null;
  /** The amendments that wait for the Master, oldest first. */
  waiting: RestAmendment[];
}

/** Changes that are not saved yet, by date. */
export type RestDrafts = ReadonlyMap<CalendarDate, Partial<RestEntry>>;

type Dated = Pick<StoredRestDay, 'date' | 'restCells' | 'planned'>;

/** A plan is no record, even once its day has passed. */
export const isRestRecord = (day: Dated, today: CalendarDate): boolean =>
  day.restCells !== null && !day.planned && day.date <= today;

/** The fields that a change writes. Hours entered ahead of their day are a plan. */
export const fieldsOfChange = (
  change: Partial<RestEntry>,
  date: CalendarDate,
  today: CalendarDate,
) => ({
  ...change,
  ...(change.restCells !== undefined && { planned: change.restCells !== null && date > today }),
});

export const byDate = <Day extends { date: CalendarDate }>(days: readonly Day[]) =>
  new Map(days.map((day) => [day.date, day]));

/** Each date of a book as it stands, or as it would with `drafts` saved. */
export function restDaysOf(book: RestBook, today: CalendarDate, drafts?: RestDrafts): RestDay[] {
  const isRecord = (day: Dated) => isRestRecord(day, today);
  const stored = byDate(book.rows.filter(({ vesselId }) => vesselId === book.vesselId));
  const away = book.rows.filter((row) => row.vesselId !== book.vesselId);
  const here = new Map<CalendarDate, RestEntry & Dated>(stored);
  drafts?.forEach((change, date) => {
    const before = stored.get(date) ?? { ...BLANK_REST, date, planned: false };
    here.set(date, { ...before, ...fieldsOfChange(change, date, today) });
  });

  const line = [...here.values(), ...away];
  const anyPlan = line.some((day) => day.restCells && !isRecord(day));
  const verdicts = {
    recorded: byDate(assessRest(line.filter(isRecord), book)),
    planned: anyPlan ? byDate(assessRest(line, book)) : undefined,
    unrecorded: undefined,
  };
  const recordedAway = byDate(away.filter(isRecord));
  const approvals = byId(book.approvals);

  return datesIn(book.span).map((date) => {
    const entry = here.get(date);
    const state = !entry?.restCells ? 'unrecorded' : isRecord(entry) ? 'recorded' : 'planned';
    const verdict = verdicts[state]?.get(date);
    const approvalId = stored.get(date)?.approvalId;
    const approval = approvalId ? approvals.get(approvalId) : undefined;
    const redrawn = drafts?.get(date)?.restCells !== undefined;
    const seen = redrawn ? undefined : approval?.days.find((day) => day.date === date);
    const breaches = REST_BREACH_CODES.filter(
      (code) => verdict?.breaches.includes(code) || seen?.breaches?.includes(code),
    );
    return {
      date,
      restCells: entry?.restCells ?? null,
      leave: !!entry && isLeave(entry),
      comment: entry?.comment ?? '',
      stored: stored.get(date),
      state,
      elsewhere: recordedAway.has(date),
      verdict,
      breaches,
      compliant: breaches.length === 0,
      locked: !!approvalId,
      approvedBy: approval?.authorId ?? null,
      approvedAt: approval?.at ?? null,
      waiting: book.amendments.filter((each) => each.date === date && !each.decision),
    };
  });
}

/** The first plan, from today on, that would be in breach. */
export const breachAhead = (days: readonly RestDay[], today: CalendarDate): RestDay | undefined =>
  days.find(({ state, date, compliant }) => state === 'planned' && date >= today && !compliant);
