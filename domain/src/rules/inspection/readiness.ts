import { crewOf } from '../../access/may.ts';
import type { RecordSource } from '../../records/query.ts';
import { byUrgency } from '../../status/finding.ts';
import { AREAS, findingsIn, type AreaFinding } from '../../status/survey.ts';
import { daysBetween, plusMonths, type CalendarDate } from '../calendar.ts';
import { byId } from '../collections.ts';
import { readHeldDrills } from '../drills/schedule.ts';
import { findScheduledTasks } from '../maintenance/upkeep.ts';
import { monthOf, spanOfMonth, type DateSpan } from '../rest/dates.ts';
import { readRestBooks } from '../rest/read.ts';
import { CONCERN_GROUPS, type Concern, type Outlook, type Scope } from './concern.ts';
import { workDuringRest } from './duringRest.ts';
import { engineConcerns } from './engines.ts';
import { crewConcerns, noRestOnFile, quietGaps } from './papers.ts';
import { countApprovedBreaches, unrecordedAtSea, unsignedMonths } from './restRecords.ts';
import { readTripsDuring } from './trips.ts';

const CHECKED_MONTHS = 3;

/** The records that are checked against each other: this month's, and the three before. */
export const checkedSpan = (today: CalendarDate): DateSpan => ({
  from: spanOfMonth(monthOf(plusMonths(today, -CHECKED_MONTHS))).from,
  to: today,
});

/** What is red on a later day, with its days counted from today. Rest still to come is no gap. */
async function redBy(source: RecordSource, { vessel, today, until }: Outlook) {
  const areas = until > today ? AREAS.filter((area) => area !== 'rest') : [];
  const found = await Promise.all(areas.map((area) => findingsIn(area, source, until)));
  return found
    .flat()
    .flatMap(({ level, reason, ...finding }): AreaFinding | [] => {
      if (level !== 'red' || !('days' in reason) || !finding.vesselIds.includes(vessel.id)) {
        return [];
      }
      const days = reason.days + daysBetween(today, until);
      return { ...finding, level: 'amber', reason: { ...reason, days } };
    })
    .sort(byUrgency);
}

/** The checks of equipment and papers, which read little and in many steps. */
async function checkRegisters(scope: Scope) {
  const { source, vessel, today } = scope;
  const tasks = await findScheduledTasks(source, [vessel], today);
  const [engines, gaps] = await Promise.all([
    engineConcerns(scope, tasks),
    quietGaps(scope, tasks),
  ]);
  return { tasks, engines, gaps };
}

/** The checks of what the crew did, which read months of rest and log. */
async function checkCrew(scope: Scope) {
  const { source, vessel, span } = scope;
  const [members, books, drills, logs] = await Promise.all([
    source.find('members'),
    readRestBooks(source, vessel, span),
    readHeldDrills(source, [vessel.id], span.from),
    readTripsDuring(source, vessel, span),
  ]);
  const evidence = { ...scope, crew: crewOf(vessel.id, members), books, drills, logs };
  const [papers, unrecorded] = await Promise.all([
    crewConcerns(evidence),
    unrecordedAtSea(evidence),
  ]);
  return { evidence, papers, unrecorded };
}

/** Checks one vessel's records against each other, and its deadlines against a later day. */
export async function inspect(source: RecordSource, outlook: Outlook) {
  const scope = { ...outlook, source, span: checkedSpan(outlook.today) };
  const [{ evidence, papers, unrecorded }, { tasks, engines, gaps }, lapses] = await Promise.all([
    checkCrew(scope),
    checkRegisters(scope),
    redBy(source, outlook),
  ]);
  return {
    concerns: [
      workDuringRest(evidence),
      papers,
      engines,
      unrecorded,
      gaps,
      noRestOnFile(evidence),
      unsignedMonths(evidence),
    ].flat(),
    lapses,
    tasks: tasks.map(({ task }) => task),
    approvedBreaches: countApprovedBreaches(evidence),
  };
}

type Inspection = Awaited<ReturnType<typeof inspect>>;

/** Whether a check has said what a finding says, and more. */
function covers(concern: Concern, { id, memberId, date = '', area, reason }: AreaFinding): boolean {
  switch (concern.code) {
    case 'noMedical':
      return concern.gap.medical?.id === id;
    case 'hoursRunOut':
      return concern.scheduled.task.id === id && 'days' in reason;
    case 'monthUnsigned':
      return (
        area === 'rest' &&
        ['restUnapproved', 'awaitsSignature'].includes(reason.code) &&
        concern.member.id === memberId &&
        concern.month === monthOf(date)
      );
    case 'tripUnrecorded':
      return (
        reason.code === 'restUnrecorded' &&
        concern.member.id === memberId &&
        concern.dates.filter((atSea) => atSea >= date).length >= reason.count
      );
    default:
      return false;
  }
}

/** What is merely due soon is still in order, so it belongs to no group. */
function groupOf({ area, level, reason }: AreaFinding, critical = false) {
  if (area === 'rest') return 'rest';
  if (level === 'red') return critical ? 'critical' : 'overdue';
  return 'days' in reason || 'hours' in reason ? undefined : 'unfinished';
}

const rankOf = ({ group, level }: Concern) =>
  2 * CONCERN_GROUPS.indexOf(group) + Number(level !== 'red');

/** Sets an inspection beside the vessel's findings of today: each matter once, group by group. */
export function listConcerns(inspection: Inspection, findings: readonly AreaFinding[]): Concern[] {
  const { concerns, lapses } = inspection;
  const tasks = byId(inspection.tasks);
  const about = (finding: AreaFinding) =>
    ({ code: 'finding', finding, equipment: tasks.get(finding.id)?.equipment }) as const;
  const isNews = (finding: AreaFinding) => !concerns.some((concern) => covers(concern, finding));
  const red = new Set(findings.flatMap(({ id, level }) => (level === 'red' ? id : [])));

  const present = findings.filter(isNews).flatMap((finding): Concern | [] => {
    const group = groupOf(finding, tasks.get(finding.id)?.critical);
    const level = finding.level === 'red' ? 'red' : 'amber';
    return group ? { group, level, ...about({ ...finding, level }) } : [];
  });
  const coming = lapses
    .filter((finding) => !red.has(finding.id) && isNews(finding))
    .map((finding): Concern => ({ group: 'lapsing', level: 'amber', ...about(finding) }));
  return [...present, ...coming, ...concerns].sort((a, b) => rankOf(a) - rankOf(b));
}
