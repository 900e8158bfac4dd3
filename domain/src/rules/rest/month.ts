import type { Signature } from '../../records/signature.ts';
import type { CalendarDate } from '../calendar.ts';
import { ascending } from '../collections.ts';
import { restDaysOf, type RestApproval, type RestBook, type RestDay } from './days.ts';
import { BLANK_REST, sameEntry, unpackEntry, type RestEntry } from './entry.ts';

type Copy = Pick<RestApproval, 'days'>;

/** A signature on a month. It stands only while `changed` is empty. */
export interface MonthSigning {
  signature: Signature;
  /** The dates whose record is not what the signer saw. */
  changed: CalendarDate[];
}

export interface RestMonth {
  days: RestDay[];
  recorded: RestDay[];
  inBreach: RestDay[];
  unapproved: RestDay[];
  /** Plans whose day has come. */
  toConfirm: RestDay[];
  restHours: number;
  seafarer: MonthSigning | undefined;
  master: MonthSigning | undefined;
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

/** The totals and the sign-off of a book that spans one month. */
export function restMonthOf(book: RestBook, today: CalendarDate): RestMonth {
  const days = restDaysOf(book, today);
  const recorded = days.filter(({ state }) => state === 'recorded');
  const differs = (copy: Copy, day: RestDay) =>
    !sawEntry(copy, day.date, day.state === 'recorded' ? day : BLANK_REST);
  const datesWhere = (test: (day: RestDay) => boolean) => days.filter(test).map(({ date }) => date);
  const isOpen = (day: RestDay) => day.state === 'recorded' && !day.locked;

  return {
    days,
    recorded,
    inBreach: recorded.filter(({ compliant }) => !compliant),
    unapproved: days.filter(isOpen),
    toConfirm: days.filter(({ state, date }) => state === 'planned' && date <= today),
    restHours: recorded.reduce((hours, { verdict }) => hours + (verdict?.restHours ?? 0), 0),
    seafarer: bestOf(
      book.signatures.map((signature) => ({
        signature,
        changed: datesWhere((day) => differs(signature, day)),
      })),
    ),
    master: bestOf(
      book.approvals.flatMap(({ signature, ...copy }) =>
        signature
          ? { signature, changed: datesWhere((day) => isOpen(day) || differs(copy, day)) }
          : [],
      ),
    ),
  };
}
