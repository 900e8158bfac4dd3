export * from './actions.ts';
export {
  awaitedSigner,
  bindingReviewDate,
  nextSigner,
  reviewVerdict,
  usualReviewDate,
  wasApproved,
  type RiskAssessment,
  type RiskEdition,
  type RiskStatus,
  type RiskVersion,
} from './assessment.ts';
export * from './changes.ts';
export {
  MOST_HAZARDS,
  needsJustification,
  submissionProblems,
  versionIdOf,
  type HazardContent,
  type ListedHazard,
  type RiskContent,
} from './content.ts';
export { readRiskAssessments } from './read.ts';
export * from './score.ts';
export { riskSigners, signingObstacle, signsAs } from './signOff.ts';
