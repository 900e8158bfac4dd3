import { crewOf } from '../../access/may.ts';
import type { Query, RecordSource } from '../../records/query.ts';
import type { Member, RecordOf, Vessel } from '../../records/registry.ts';
import { plusDays } from '../calendar.ts';
import { ascending, groupBy } from '../collections.ts';
import { alphabetically } from '../text.ts';
import { REST_CONTEXT_DAYS } from './assess.ts';
import { datesIn, monthOf, type DateSpan } from './dates.ts';
import type { RestAmendment, RestApproval, RestBook, StoredRestDay } from './days.ts';
import { unpackEntry } from './entry.ts';

export type MemberRestBook = RestBook & { member: Member };

/** The dates that the verdicts of a span depend on, as a query's range. */
export const contextOf = ({ from, to }: DateSpan) => ({
  field: 'date' as const,
  from: plusDays(from, -REST_CONTEXT_DAYS.before),
  to: plusDays(to, REST_CONTEXT_DAYS.after),
});

/** Amendments, oldest first, each with the Master's decision if there is one. */
export async function readAmendments(
  source: RecordSource,
  query: Query<RecordOf<'restAmendments'>>,
): Promise<RestAmendment[]> {
  const amendments = await source.find('restAmendments', query);
  const decisions = groupBy(
    await source.find('restDecisions', { where: { amendmentId: amendments.map(({ id }) => id) } }),
    ({ amendmentId }) => amendmentId,
  );
  return amendments
    .map((amendment) => ({ ...amendment, decision: decisions.get(amendment.id)?.[0] }))
    .sort((a, b) => ascending(a.at, b.at));
}

/** Those who are not of a vessel's crew, but recorded a day aboard within the span. */
async function leaversOf(source: RecordSource, vesselId: string, span: DateSpan, others: Member[]) {
  const days = await source.find('restDays', {
    where: { vesselId, memberId: others.map(({ id }) => id) },
    range: { field: 'date', ...span },
  });
  const aboard = new Set(
    days.flatMap((day) => (day.restCells && !day.planned ? day.memberId : [])),
  );
  return others.filter(({ id }) => aboard.has(id));
}

/** One member, or else the vessel's crew and its leavers, with their days on every vessel. */
async function readPeople(
  source: RecordSource,
  vesselId: string,
  span: DateSpan,
  memberId?: string,
) {
  const daysOf = (people: Member[]) =>
    source.find('restDays', {
      where: { memberId: people.map(({ id }) => id) },
      range: contextOf(span),
    });
  const members = await source.find('members', memberId ? { where: { id: memberId } } : {});
  if (memberId) return { people: members, rows: perMember(await daysOf(members)) };

  const crew = crewOf(vesselId, members);
  const others = members.filter((member) => !crew.includes(member));
  const [days, leavers] = await Promise.all([
    daysOf(crew),
    leaversOf(source, vesselId, span, others),
  ]);
  return {
    people: [...crew, ...leavers].sort((a, b) => alphabetically(a.displayName, b.displayName)),
    rows: perMember(days.concat(await daysOf(leavers))),
  };
}

function perMember<Row extends { memberId: string }>(rows: Row[]) {
  const groups = groupBy(rows, ({ memberId }) => memberId);
  return ({ id }: Member): Row[] => groups.get(id) ?? [];
}

/** An edit still queued on a device never passes for what the Master approved. */
function asApproved(row: StoredRestDay, approvals: readonly RestApproval[]): StoredRestDay {
  const approval = approvals.find(({ id }) => id === row.approvalId);
  const seen = approval?.days.find(({ date }) => date === row.date);
  return seen ? { ...row, ...unpackEntry(seen), planned: false } : row;
}

/** The books of a vessel over some dates, by name: everyone's, or one member's. */
export async function readRestBooks(
  source: RecordSource,
  { id: vesselId, splitRule }: Pick<Vessel, 'id' | 'splitRule'>,
  span: DateSpan,
  memberId?: string,
): Promise<MemberRestBook[]> {
  const monthly = {
    where: { vesselId, month: [...new Set(datesIn(span).map(monthOf))], memberId },
  };
  const daily = { where: { vesselId, memberId }, range: { field: 'date' as const, ...span } };

  const [{ people, rows }, approvals, signatures, unlocks, amendments] = await Promise.all([
    readPeople(source, vesselId, span, memberId),
    source.find('restApprovals', monthly).then(perMember),
    source.find('restSignatures', monthly).then(perMember),
    source.find('restUnlocks', daily).then(perMember),
    readAmendments(source, daily).then(perMember),
  ]);
  return people.map((member) => ({
    member,
    memberId: member.id,
    vesselId,
    span,
    splitRule,
    rows: rows(member).map((row) => asApproved(row, approvals(member))),
    approvals: approvals(member),
    signatures: signatures(member),
    unlocks: unlocks(member),
    amendments: amendments(member),
  }));
}
