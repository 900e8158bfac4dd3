import { readRiskAssessments, type RiskAssessment } from '@sternlight/domain';
import { useLocal, type LocalSource } from '../../hooks/useRecords';

/** A deleted assessment stays readable if any version of it was submitted. */
async function readable(source: LocalSource, where: { id: string } | { vesselId: string }) {
  const found = await readRiskAssessments(source, { where, withDeleted: true });
  return found.filter(({ deleted, latest }) => !deleted || latest);
}

export const useAssessments = (vesselId: string): RiskAssessment[] | undefined =>
  useLocal(['risk', 'vessel', vesselId], (source) => readable(source, { vesselId }));

/** Undefined while it is read, and null when there is none. */
export const useAssessment = (id: string): RiskAssessment | null | undefined =>
  useLocal(['risk', 'one', id], async (source) => (await readable(source, { id }))[0] ?? null);
