import {
  alphabetically,
  awaitedSigner,
  reviewVerdict,
  signingObstacle,
  type CalendarDate,
  type Person,
  type RiskAssessment,
  type Verdict,
} from '@sternlight/domain';
import { i18n } from '../../i18n';
import { stageOf, type Stage } from './words';

type Group = 'yours' | 'overdue' | Stage;

const GROUPS: Group[] = [
  'yours',
  'overdue',
  'awaiting_master',
  'awaiting_dpa',
  'sentBack',
  'draft',
  'approved',
  'withdrawn',
];

export interface ListedAssessment extends RiskAssessment {
  group: Group;
  /** Set when its review is overdue or near. */
  review: Verdict | undefined;
}

export const groupTitle = ({ group }: ListedAssessment): string =>
  group === 'yours' || group === 'overdue'
    ? i18n.t(`risk:list.${group}`)
    : i18n.t(`risk:status.${group}`);

export const byGroup = (a: ListedAssessment, b: ListedAssessment): number =>
  GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group);

/** By status, after those that wait for this person's signature and those overdue for review. */
export function listAssessments(
  assessments: readonly RiskAssessment[],
  me: Person,
  today: CalendarDate,
): ListedAssessment[] {
  const listed = assessments.map((assessment): ListedAssessment => {
    const verdict = reviewVerdict(assessment, today);
    const review = assessment.deleted || verdict.level === 'green' ? undefined : verdict;
    const signer = awaitedSigner(assessment);
    const yours = signer && !signingObstacle(me, signer, assessment);
    const group = yours ? 'yours' : review?.level === 'red' ? 'overdue' : stageOf(assessment);
    return { ...assessment, group, review };
  });
  return listed.sort((a, b) => byGroup(a, b) || alphabetically(a.title, b.title));
}
