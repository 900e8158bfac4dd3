import { NIL, v5 as uuidFrom } from 'uuid';
import type { Problem } from '../../records/problem.ts';
import { ascending } from '../collections.ts';
import { highestResidual, riskBand, type RatedHazard } from './score.ts';

export const MOST_HAZARDS = 100;

export interface HazardContent extends RatedHazard {
  description: string;
  controls: string;
}

export interface ListedHazard extends HazardContent {
  id: string;
}

export const RISK_DETAILS = ['title', 'activity', 'reviewDue', 'justification'] as const;
export type RiskDetails = Record<(typeof RISK_DETAILS)[number], string>;

/** Everything that a signature covers. */
export interface RiskContent extends RiskDetails {
  hazards: ListedHazard[];
}

export function riskDetails({ title, activity, reviewDue, justification }: RiskDetails) {
  return { title, activity, reviewDue, justification };
}

export function hazardContent(hazard: HazardContent): HazardContent {
  const { description, likelihood, severity, controls, residualLikelihood, residualSeverity } =
    hazard;
  return { description, likelihood, severity, controls, residualLikelihood, residualSeverity };
}

/** An assessment and its hazards as they now read. */
export function workingCopy(
  assessment: RiskDetails,
  hazards: readonly (ListedHazard & { position: number })[],
): RiskContent {
  const ordered = [...hazards].sort((a, b) => a.position - b.position || ascending(a.id, b.id));
  return {
    ...riskDetails(assessment),
    hazards: ordered.map((hazard) => ({ id: hazard.id, ...hazardContent(hazard) })),
  };
}

const wording = (content: RiskContent) =>
  JSON.stringify([riskDetails(content), content.hazards.map(hazardContent)]);

export const readsTheSame = (a: RiskContent, b: RiskContent): boolean => wording(a) === wording(b);

/**
 * A version's id follows from all that it says. So a signature can point at no other text than its
 * signer had, and two people who submit the same draft make one version.
 */
export function versionIdOf(
  version: RiskContent & { assessmentId: string; followsId: string | null },
): string {
  const hazardIds = version.hazards.map(({ id }) => id);
  return uuidFrom(
    [version.assessmentId, version.followsId, hazardIds, wording(version)].join('/'),
    NIL,
  );
}

export const needsJustification = (hazards: readonly RatedHazard[]): boolean =>
  riskBand(highestResidual(hazards)) === 'high';

/** What keeps a draft from being submitted or signed. */
export function submissionProblems({ hazards, justification }: RiskContent): Problem[] {
  return [
    hazards.length === 0 && { field: 'hazards', message: 'Add at least one hazard.' },
    hazards.length > MOST_HAZARDS && {
      field: 'hazards',
      message: `Split this assessment: one takes at most ${MOST_HAZARDS} hazards.`,
    },
    needsJustification(hazards) &&
      justification === '' && {
        field: 'justification',
        message: 'A high residual risk needs further controls or a justification.',
      },
  ].filter((problem) => problem !== false);
}
