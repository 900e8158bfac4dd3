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

/** The vessel's crew, and whoever has left it but recorded a day aboard within the span. */
async function peopleOf(source: RecordSource, vesselId: string, span: DateSpan) {
  const members = await source.find('members');
  const ids = new Set(crewOf(vesselId, members).map(({ id }) => id));
  const others = members.flatMap(({ id }) => (ids.has(id) ? [] : id));
  const days = await source.find('restDays', {
    where: { vesselId, memberId: others },
    range: { field: 'date', ...span },
  });
  for (const day of days) if (day.restCells && !day.planned) ids.add(day.memberId);
  return members
    .filter(({ id }) => ids.has(id))
    .sort((a, b) => alphabetically(a.displayName, b.displayName));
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
  const people = await (memberId
    ? source.find('members', { where: { id: memberId } })
    : peopleOf(source, vesselId, span));
  const monthly = {
    where: { vesselId, month: [...new Set(datesIn(span).map(monthOf))], memberId },
  };
  const daily = { where: { vesselId, memberId }, range: { field: 'date' as const, ...span } };
  const theirs = { memberId: people.map(({ id }) => id) };

  const [rows, approvals, signatures, unlocks, amendments] = await Promise.all([
    source.find('restDays', { where: theirs, range: contextOf(span) }).then(perMember),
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
