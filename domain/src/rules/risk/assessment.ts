import type { RecordOf } from '../../records/registry.ts';
import type { RiskSigner } from '../../records/risk.ts';
import { deadlineVerdict } from '../../status/deadline.ts';
import type { Verdict } from '../../status/finding.ts';
import { plusMonths, type CalendarDate } from '../calendar.ts';
import { ascending } from '../collections.ts';
import { readsTheSame, workingCopy, type RiskContent } from './content.ts';
import { signOffOf, type RiskSignOff } from './signOff.ts';

const REVIEW_WARNING_DAYS = 30;
const USUAL_REVIEW_MONTHS = 12;

export type RiskStatus = 'draft' | 'awaiting_master' | 'awaiting_dpa' | 'approved' | 'superseded';

/** One text of an assessment and how far it has come: a frozen version, or the working copy. */
export interface RiskEdition extends RiskContent, RiskSignOff {
  vesselId: string;
  status: RiskStatus;
  /** A draft has the number that it will be submitted under. */
  version: number;
}

export type SignedVersion = RecordOf<'riskVersions'> & RiskSignOff;
export type RiskVersion = SignedVersion & RiskEdition;

/** The working copy, with all that follows from its versions. */
export interface RiskAssessment extends RecordOf<'riskAssessments'>, RiskEdition {
  /** Highest number first. */
  versions: RiskVersion[];
  /** The version that the working copy still equals or, for a draft, has moved on from. */
  latest: RiskVersion | null;
  lastApproved: RiskVersion | null;
}

const progressOf = ({ masterSign, dpaSign }: RiskSignOff): RiskStatus =>
  !masterSign ? 'awaiting_master' : dpaSign ? 'approved' : 'awaiting_dpa';

/** On a device, a number that the server has yet to confirm may equal one that it has given. */
const newestFirst = (a: SignedVersion, b: SignedVersion) =>
  b.version - a.version || ascending(b.updatedAt, a.updatedAt);

export function deriveAssessment(
  record: RecordOf<'riskAssessments'>,
  hazards: readonly RecordOf<'hazards'>[] = [],
  frozen: readonly SignedVersion[] = [],
): RiskAssessment {
  const content = workingCopy(record, hazards);
  const ordered = [...frozen].sort(newestFirst);
  const latestId = ordered.find(({ overtaken }) => !overtaken)?.id;
  const stands = (version: SignedVersion) =>
    version.id === latestId &&
    !record.deleted &&
    version.sendBacks.length === 0 &&
    readsTheSame(version, content);

  const versions = ordered.map((version): RiskVersion => ({
    ...version,
    status: stands(version) ? progressOf(version) : 'superseded',
  }));
  const draft = {
    ...signOffOf(),
    status: 'draft',
    version: (ordered[0]?.version ?? 0) + 1,
  } as const;
  const { status, version, masterSign, dpaSign, sendBacks } =
    versions.find((each) => each.status !== 'superseded') ?? draft;
  return {
    ...record,
    ...content,
    status,
    version,
    masterSign,
    dpaSign,
    sendBacks,
    versions,
    latest: versions.find(({ id }) => id === latestId) ?? null,
    lastApproved: versions.find(wasApproved) ?? null,
  };
}

/** Whether a version is, or once was, the approved one. */
export const wasApproved = (version: SignedVersion): boolean =>
  !version.overtaken && progressOf(version) === 'approved';

/** Whose signature a submitted version waits for. */
export function awaitedSigner({ status }: Pick<RiskEdition, 'status'>): RiskSigner | undefined {
  if (status === 'awaiting_master') return 'master';
  return status === 'awaiting_dpa' ? 'dpa' : undefined;
}

/** Who signs next. The Master may sign a draft, and so submit it. */
export const nextSigner = (edition: RiskEdition): RiskSigner => awaitedSigner(edition) ?? 'master';

/** A new review date counts only once it is approved. */
export const bindingReviewDate = (assessment: RiskAssessment): CalendarDate =>
  (assessment.lastApproved ?? assessment).reviewDue;

export const reviewVerdict = (assessment: RiskAssessment, today: CalendarDate): Verdict =>
  deadlineVerdict('review', bindingReviewDate(assessment), today, REVIEW_WARNING_DAYS);

export const usualReviewDate = (today: CalendarDate): CalendarDate =>
  plusMonths(today, USUAL_REVIEW_MONTHS);
