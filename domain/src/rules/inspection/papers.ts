import { currentCertificates } from '../certificates/holdings.ts';
import { withoutValidMedical } from '../certificates/medical.ts';
import { musterStandings } from '../drills/attendance.ts';
import type { ScheduledTask } from '../maintenance/upkeep.ts';
import { isRestRecord } from '../rest/days.ts';
import { decidingVersions, readRiskAssessments } from '../risk/read.ts';
import type { Concern, Evidence, Scope } from './concern.ts';

/** Crew with no valid medical, or with no fire or abandon ship drill in the past month. */
export async function crewConcerns({ source, crew, drills, today }: Evidence): Promise<Concern[]> {
  const certificates = await currentCertificates(
    source,
    crew.map(({ id }) => id),
  );
  const unfit = withoutValidMedical(crew, certificates, today).map((gap): Concern => ({
    group: 'crew',
    level: 'red',
    code: 'noMedical',
    gap,
  }));

  const standings = musterStandings(drills, crew, today);
  const undrilled = crew.flatMap((member): Concern | [] => {
    const theirs = standings.filter(({ missed }) => missed.includes(member));
    if (theirs.length === 0) return [];
    const level = theirs.some(({ dueOnSailing }) => dueOnSailing) ? 'red' : 'amber';
    const musters = theirs.map(({ muster }) => muster);
    return { group: 'crew', level, code: 'noMuster', member, musters };
  });
  return [...unfit, ...undrilled];
}

const UNFINISHED = { group: 'unfinished', level: 'amber' } as const;

/** What raises no alert and still fails an inspection: an empty register, or an edit nobody signed. */
export async function quietGaps(
  { source, vessel }: Scope,
  tasks: ScheduledTask[],
): Promise<Concern[]> {
  const where = { vesselId: vessel.id };
  const [assessments, documents, safety, drills] = await Promise.all([
    readRiskAssessments(source, { where }, decidingVersions),
    source.find('documents', { where: { ...where, category: 'certificate' }, limit: 1 }),
    source.find('safetyItems', { where, limit: 1 }),
    source.find('drillTypes', { where, limit: 1 }),
  ]);
  const onceApproved = assessments.filter(({ lastApproved }) => lastApproved);
  const registers = [
    ['documents', documents],
    ['safety', safety],
    ['maintenance', tasks],
    ['drills', drills],
    ['risk', onceApproved],
  ] as const;
  return [
    ...onceApproved
      .filter(({ status }) => status === 'draft')
      .map((assessment): Concern => ({ ...UNFINISHED, code: 'riskEdited', assessment })),
    ...registers
      .filter(([, records]) => records.length === 0)
      .map(([area]): Concern => ({ ...UNFINISHED, code: 'nothingOnFile', area })),
  ];
}

/** The same for hours of rest, where nobody has recorded a day. */
export const noRestOnFile = ({ books, today }: Evidence): Concern[] =>
  books.some(({ rows }) => rows.some((row) => isRestRecord(row, today)))
    ? []
    : [{ ...UNFINISHED, code: 'nothingOnFile', area: 'rest' }];
