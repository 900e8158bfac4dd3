import { crewOf } from '../access/may.ts';
import type { Member, RecordOf, Table } from '../records/registry.ts';
import { byId, groupBy } from '../rules/collections.ts';
import { assessRest } from '../rules/rest/assess.ts';
import { monthOf } from '../rules/rest/dates.ts';
import type { StoredRestDay } from '../rules/rest/days.ts';
import { restDayId, type Berth } from '../rules/rest/entry.ts';
import { sawEntry } from '../rules/rest/month.ts';
import { readOutstanding } from '../rules/rest/outstanding.ts';
import { readAmendments } from '../rules/rest/read.ts';
import type { Finding, Level, Surveyor } from './finding.ts';

/** Each kind of finding, with the table in which it is put right. */
const KINDS = {
  restBreach: { level: 'red', table: 'restDays' },
  restUnrecorded: { level: 'amber', table: 'restDays' },
  restUnapproved: { level: 'amber', table: 'restApprovals' },
  restAmended: { level: 'green', table: 'restAmendments' },
  awaitsSignature: { level: 'green', table: 'restSignatures' },
} as const satisfies Record<string, { level: Level; table: Table }>;

/** One finding for all of these days, which leads to the first. None if there are none. */
function findingOf(
  code: keyof typeof KINDS,
  member: Member,
  days: readonly { id: string; date: string }[],
  scope: Pick<Finding, 'vesselIds' | 'awaits'>,
): Finding[] {
  return days.slice(0, 1).map(({ id, date }) => ({
    ...KINDS[code],
    ...scope,
    reason: code === 'awaitsSignature' ? { code } : { code, count: days.length },
    id,
    date,
    memberId: member.id,
    title: member.displayName,
  }));
}

const berthKey = ({ memberId, vesselId }: Berth) => `${memberId}/${vesselId}`;

const isSigned = (days: StoredRestDay[], signatures: RecordOf<'restSignatures'>[] = []) =>
  signatures.some((signature) => days.every((day) => sawEntry(signature, day.date, day)));

export const surveyRest: Surveyor = async ({ source, vessels, members, today }) => {
  const inService = byId(vessels);
  const active = byId(members.filter((member) => member.active));
  const counts = ({ memberId, vesselId }: Berth) => active.has(memberId) && inService.has(vesselId);
  const isFinished = ({ date }: StoredRestDay) => monthOf(date) < monthOf(today);
  const byMonth = (days: StoredRestDay[]) =>
    groupBy(days.filter(isFinished), ({ date }) => monthOf(date));

  const { days, lineOf, gapsOf } = await readOutstanding(source, today, counts);
  const [signed, amendments] = await Promise.all([
    source.find('restSignatures', { where: { month: [...byMonth(days).keys()] } }),
    readAmendments(source, {}),
  ]);
  const daysAt = groupBy(days, berthKey);
  const signaturesAt = groupBy(signed, berthKey);
  const waitingAt = groupBy(
    amendments.filter(({ decision }) => !decision),
    berthKey,
  );

  function surveyBerth(key: string, { memberId, vesselId }: Berth): Finding[] {
    const [member, vessel] = [active.get(memberId), inService.get(vesselId)];
    if (!member || !vessel) return [];
    const masters = crewOf(vesselId, members).filter(({ role }) => role === 'master');
    const forMaster = { vesselIds: [vesselId], awaits: masters.map(({ id }) => id) };
    const forSeafarer = { vesselIds: [vesselId], awaits: [memberId] };

    const theirs = daysAt.get(key) ?? [];
    const open = theirs.filter(({ approvalId }) => !approvalId);
    const verdicts = open.length > 0 ? assessRest(lineOf(memberId), vessel) : [];
    const red = new Set(verdicts.filter(({ compliant }) => !compliant).map(({ date }) => date));
    const inBreach = open.filter(({ date }) => red.has(date));
    const unsigned = [...byMonth(theirs).values()].filter(
      (month) => member.vesselIds.includes(vesselId) && !isSigned(month, signaturesAt.get(key)),
    );
    return [
      findingOf('restBreach', member, inBreach, forMaster),
      findingOf('restAmended', member, waitingAt.get(key) ?? [], forMaster),
      ...[...byMonth(open).values()].map((month) =>
        findingOf('restUnapproved', member, month, forMaster),
      ),
      ...unsigned.map((month) => findingOf('awaitsSignature', member, month, forSeafarer)),
    ].flat();
  }

  async function surveyGaps(member: Member): Promise<Finding[]> {
    const vesselIds = member.vesselIds.filter((id) => inService.has(id));
    const [vesselId] = vesselIds;
    if (!vesselId) return [];
    const gaps = (await gapsOf(member.id)).map((date) => ({
      date,
      id: restDayId({ memberId: member.id, vesselId }, date),
    }));
    return findingOf('restUnrecorded', member, gaps, { vesselIds });
  }

  const berths = new Map<string, [Berth, ...Berth[]]>([...daysAt, ...waitingAt]);
  const gaps = await Promise.all([...active.values()].map(surveyGaps));
  return [...[...berths].map(([key, [berth]]) => surveyBerth(key, berth)), ...gaps].flat();
};
