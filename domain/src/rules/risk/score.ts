/** Likelihood and severity each run from 1 to 5. */
export const RISK_SCALE = [1, 2, 3, 4, 5] as const;

export type RiskBand = 'low' | 'medium' | 'high';

export interface RiskRating {
  likelihood: number;
  severity: number;
}

export interface RatedHazard extends RiskRating {
  residualLikelihood: number;
  residualSeverity: number;
}

export const riskScore = ({ likelihood, severity }: RiskRating): number => likelihood * severity;

/** 1 to 6 is low, 8 to 12 medium, and 15 to 25 high. */
export const riskBand = (score: number): RiskBand =>
  score <= 6 ? 'low' : score <= 12 ? 'medium' : 'high';

/** A hazard's rating with its controls in place. */
export const residualRating = (hazard: RatedHazard): RiskRating => ({
  likelihood: hazard.residualLikelihood,
  severity: hazard.residualSeverity,
});

/** The worst score that the controls leave. 0 when there are no hazards. */
export const highestResidual = (hazards: readonly RatedHazard[]): number =>
  hazards.reduce((worst, hazard) => Math.max(worst, riskScore(residualRating(hazard))), 0);
