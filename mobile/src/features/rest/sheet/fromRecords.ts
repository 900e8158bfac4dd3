import {
  byId,
  isRestRecord,
  readRestBooks,
  restMonthOf,
  spanOfMonth,
  standingSignature,
  type CalendarDate,
  type Member,
  type MemberRestBook,
  type RecordSource,
  type RestDay,
  type Vessel,
} from '@sternlight/domain';
import type { Report } from '../../../services/reports';
import { flagName } from '../../fleet/flags';
import type { SheetApproval, SheetPerson } from './input';
import { restSheet } from './restSheet';

interface Wanted {
  vessel: Vessel;
  /** `YYYY-MM` */
  month: string;
  today: CalendarDate;
  /** Without it, the crew and whoever else recorded a day aboard that month. */
  memberId?: string;
}

function personOf(
  book: MemberRestBook,
  members: ReadonlyMap<string, Member>,
  today: CalendarDate,
): SheetPerson {
  const { days, seafarer, master } = restMonthOf(book, today);
  const records = book.rows.filter((row) => isRestRecord(row, today));
  const around = records.filter(
    ({ vesselId, date }) =>
      vesselId === book.vesselId && (date < book.span.from || date > book.span.to),
  );

  function approvalOf({ date, stored }: RestDay): SheetApproval | undefined {
    const approval = book.approvals.find(({ id }) => id === stored?.approvalId);
    return (
      approval && {
        by: members.get(approval.authorId)?.displayName ?? '',
        at: approval.at,
        splitRule: approval.splitRule,
        breaches: approval.days.find((day) => day.date === date)?.breaches ?? [],
      }
    );
  }

  return {
    name: book.member.displayName,
    rank: book.member.rank,
    watchkeeper: book.member.watchkeeper,
    days: [
      ...around,
      ...days.map((day) => ({
        ...day,
        restCells: day.state === 'recorded' ? day.restCells : null,
        approval: approvalOf(day),
        amendmentWaiting: day.waiting.length > 0,
      })),
    ],
    elsewhere: records.filter(({ vesselId }) => vesselId !== book.vesselId),
    seafarerSignature: standingSignature(seafarer),
    masterSignature: standingSignature(master),
  };
}

/** The sheets of a vessel's month, from its records. */
export async function restReport(source: RecordSource, wanted: Wanted): Promise<Report> {
  const { vessel, month, today, memberId } = wanted;
  const [books, members] = await Promise.all([
    readRestBooks(source, vessel, spanOfMonth(month), memberId),
    source.find('members').then(byId),
  ]);
  return restSheet({
    vessel: { ...vessel, flag: flagName(vessel.flag) },
    month,
    law: vessel.governingLaw,
    splitRule: vessel.splitRule,
    today,
    people: books.map((book) => personOf(book, members, today)),
  });
}
