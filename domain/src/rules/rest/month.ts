import type { Signature } from '../../records/signature.ts';
import type { CalendarDate } from '../calendar.ts';
import { ascending } from '../collections.ts';
import {
  byDate,
  isRestRecord,
  restDaysOf,
  type RestApproval,
  type RestBook,
  type RestDay,
} from './days.ts';
import { BLANK_REST, sameEntry, unpackEntry, type RestEntry } from './entry.ts';

type Copy = Pick<RestApproval, 'days'>;

/** A signature on a month. It stands only while `changed` is empty. */
export interface MonthSigning {
  signature: Signature;
  /** The dates whose record is not what the signer saw. */
  changed: CalendarDate[];
}

export interface MonthSignOff {
  seafarer: MonthSigning | undefined;
  master: MonthSigning | undefined;
}

export interface RestMonth extends MonthSignOff {
  days: RestDay[];
  recorded: RestDay[];
  inBreach: RestDay[];
  unapproved: RestDay[];
  /** Plans whose day has come. */
  toConfirm: RestDay[];
  restHours: number;
}

/** Whether a signer saw just this on that date. */
export const sawEntry = ({ days }: Copy, date: CalendarDate, entry: RestEntry): boolean =>
  sameEntry(unpackEntry(days.find((day) => day.date === date) ?? {}), entry);

export const standingSignature = (signing: MonthSigning | undefined): Signature | null =>
  signing?.changed.length === 0 ? signing.signature : null;

/** The latest that still stands, or else the latest. */
function bestOf(signings: MonthSigning[]): MonthSigning | undefined {
  signings.sort((a, b) => ascending(b.signature.at, a.signature.at));
  return signings.find(standingSignature) ?? signings[0];
}

/** Who has signed a book that spans one month. It judges no day, so it is quick over many books. */
export function signOffOf(book: RestBook, today: CalendarDate): MonthSignOff {
  const { from, to } = book.span;
  const isInSpan = ({ date }: { date: CalendarDate }) => from <= date && date <= to;
  const records = byDate(
    book.rows.filter(
      (row) => row.vesselId === book.vesselId && isInSpan(row) && isRestRecord(row, today),
    ),
  );
  const differs = (copy: Copy, date: CalendarDate) =>
    !sawEntry(copy, date, records.get(date) ?? BLANK_REST);
  const isOpen = (date: CalendarDate) => records.has(date) && !records.get(date)?.approvalId;
  /** A date that is in neither the copy nor the records is blank in both. */
  const datesOf = ({ days }: Copy) =>
    [...new Set([...records.keys(), ...days.filter(isInSpan).map(({ date }) => date)])].sort();

  return {
    seafarer: bestOf(
      book.signatures.map((signature) => ({
        signature,
        changed: datesOf(signature).filter((date) => differs(signature, date)),
      })),
    ),
    master: bestOf(
      book.approvals.flatMap(({ signature, ...copy }) =>
        signature
          ? {
              signature,
              changed: datesOf(copy).filter((date) => isOpen(date) || differs(copy, date)),
            }
          : [],
      ),
    ),
  };
}

/** The totals and the sign-off of a book that spans one month. */
export function restMonthOf(book: RestBook, today: CalendarDate): RestMonth {
  const days = restDaysOf(book, today);
  const recorded = days.filter(({ state }) => state === 'recorded');
  return {
    days,
    recorded,
    inBreach: recorded.filter(({ compliant }) => !compliant),
    unapproved: recorded.filter(({ locked }) => !locked),
    toConfirm: days.filter(({ state, date }) => state === 'planned' && date <= today),
    restHours: recorded.reduce((hours, { verdict }) => hours + (verdict?.restHours ?? 0), 0),
    ...signOffOf(book, today),
  };
}
