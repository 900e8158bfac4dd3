import {
  assessRest,
  daysBetween,
  plusDays,
  plusMonths,
  REST_BREACH_CODES,
  type CalendarDate,
  type RestBreachCode,
  type RestVerdict,
} from '@sternlight/domain';
import { inOneLine } from '../../../utils/inOneLine';
import type { RestSheetInput, SheetApproval, SheetPerson } from './input';
import { letterOf, t } from './words';

/** All that the sheet says of one date. */
export interface SheetLine {
  date: CalendarDate;
  /** Null unless the day is recorded on this vessel. */
  verdict: RestVerdict | null;
  /** Those found now and those that the Master saw: no later change hides a breach. */
  breaches: RestBreachCode[];
  leave: boolean;
  approval: SheetApproval | null;
  remarks: string;
}

/** What the Master saw, where that is not what the sheet's own reading finds now. */
function asApproved(approval: SheetApproval, verdict: RestVerdict, input: RestSheetInput) {
  const seen = approval.breaches.map(letterOf).sort().join(' ');
  const found = verdict.breaches.map(letterOf).join(' ');
  if (seen === found && approval.splitRule === input.splitRule) return null;
  return t('day.approvedAs', {
    letters: seen || t('day.noBreach'),
    reading: t(`reading.${approval.splitRule}`),
  });
}

/** One line for each date of the month. Days still to come stay blank. */
export function linesOf(person: SheetPerson, input: RestSheetInput): SheetLine[] {
  const { days, elsewhere = [] } = person;
  const { month, splitRule, today } = input;
  const records = [...days, ...elsewhere].filter(({ date }) => date <= today);
  const verdicts = new Map(assessRest(records, { splitRule }).map((each) => [each.date, each]));
  const here = new Map(days.map((day) => [day.date, day]));
  const away = new Set(elsewhere.filter(({ restCells }) => restCells).map(({ date }) => date));
  const first = `${month}-01`;

  return Array.from({ length: daysBetween(first, plusMonths(first, 1)) }, (_, index) => {
    const date = plusDays(first, index);
    const day = here.get(date);
    const verdict = verdicts.get(date);
    if (!day?.restCells || !verdict) {
      const why = t(away.has(date) ? 'day.elsewhere' : 'day.unrecorded');
      const remarks = date > today ? '' : inOneLine(why, day?.comment);
      return { date, verdict: null, breaches: [], leave: false, approval: null, remarks };
    }

    const { leave = false, approval = null } = day;
    return {
      date,
      verdict,
      breaches: REST_BREACH_CODES.filter(
        (code) => verdict.breaches.includes(code) || approval?.breaches.includes(code),
      ),
      leave,
      approval,
      remarks: inOneLine(
        leave && t('day.leave'),
        away.has(date) && t('day.alsoElsewhere'),
        day.amendmentWaiting && t('day.amendment'),
        day.comment,
        approval && asApproved(approval, verdict, input),
      ),
    };
  });
}
