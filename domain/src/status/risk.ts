import { awaitedSigner, reviewVerdict } from '../rules/risk/assessment.ts';
import { decidingVersions, readRiskAssessments } from '../rules/risk/read.ts';
import { riskSigners } from '../rules/risk/signOff.ts';
import type { Surveyor, Verdict } from './finding.ts';

const AWAITING = {
  master: { level: 'amber', reason: { code: 'awaitsMaster' } },
  dpa: { level: 'amber', reason: { code: 'awaitsDpa' } },
} satisfies Record<string, Verdict>;

export const surveyRisk: Surveyor = async ({ source, vessels, members, today }) => {
  const where = { vesselId: vessels.map(({ id }) => id) };
  const assessments = await readRiskAssessments(source, { where }, decidingVersions);
  return assessments.flatMap((assessment) => {
    const review = reviewVerdict(assessment, today);
    const signer = awaitedSigner(assessment);
    if (!signer && review.level === 'green') return [];
    return {
      ...(signer && review.level !== 'red' ? AWAITING[signer] : review),
      table: 'riskAssessments',
      id: assessment.id,
      title: assessment.title,
      vesselIds: [assessment.vesselId],
      ...(signer && { awaits: riskSigners(signer, assessment, members).map(({ id }) => id) }),
    };
  });
};
