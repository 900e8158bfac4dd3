import type { RecordOf } from '../../records/registry.ts';
import type { Signature } from '../../records/signature.ts';
import { creating, editing, foreseeing, removing, type Edit } from '../../sync/edits.ts';
import type { CalendarDate } from '../calendar.ts';
import { byId } from '../collections.ts';
import { nextSigner, type RiskAssessment } from './assessment.ts';
import {
  hazardContent,
  riskDetails,
  versionIdOf,
  type HazardContent,
  type RiskContent,
  type RiskDetails,
} from './content.ts';

interface Submitter {
  memberId: string;
  at: string;
}

/** A new draft on a vessel: blank, from a starter, or copied from another assessment. */
export function draftingRisk(
  { id, vesselId }: { id: string; vesselId: string },
  content: RiskDetails & { hazards: readonly HazardContent[] },
  newId: () => string,
): Edit[] {
  return [
    creating('riskAssessments', id, { vesselId, ...riskDetails(content) }),
    ...content.hazards.map((hazard, position) =>
      creating('hazards', newId(), {
        assessmentId: id,
        vesselId,
        position,
        ...hazardContent(hazard),
      }),
    ),
  ];
}

/** Freezes the assessment as this device has it. The number shown is the server's to confirm. */
export function submittingRisk(seen: RiskAssessment, { memberId, at }: Submitter): [Edit, Edit] {
  const copy = {
    assessmentId: seen.id,
    vesselId: seen.vesselId,
    followsId: seen.latest?.id ?? null,
    ...riskDetails(seen),
    hazards: seen.hazards,
    authorId: memberId,
    version: (seen.versions[0]?.version ?? 0) + 1,
    submittedAt: at,
  };
  const whole = creating('riskVersions', versionIdOf(copy), copy);
  const { version, submittedAt, overtaken, ...sent } = whole.fields;
  return [
    { ...whole, fields: sent },
    foreseeing({ ...whole, fields: { version, submittedAt, overtaken } }),
  ];
}

/** Gives the signature that is next. A draft is submitted in the same step. */
export function signingRisk(
  seen: RiskAssessment,
  id: string,
  signature: Signature & Submitter,
): Edit[] {
  const signing = (versionId: string) =>
    creating('riskSignatures', id, {
      versionId,
      vesselId: seen.vesselId,
      role: nextSigner(seen),
      ...signature,
    });
  if (seen.status !== 'draft' && seen.latest) return [signing(seen.latest.id)];
  const submission = submittingRisk(seen, signature);
  return [...submission, signing(submission[0].id)];
}

/** A periodic review that changes nothing but the date of the next one. */
export const reviewingRisk = (
  seen: RiskAssessment,
  reviewDue: CalendarDate,
  by: Submitter,
): Edit[] => [
  editing('riskAssessments', seen, { reviewDue }),
  ...submittingRisk({ ...seen, reviewDue }, by),
];

/** Makes the working copy read as `version` again. */
export function revertingRisk(
  seen: RecordOf<'riskAssessments'>,
  hazards: readonly RecordOf<'hazards'>[],
  version: RiskContent,
  newId: () => string,
): Edit[] {
  const [live, wanted] = [byId(hazards), byId(version.hazards)];
  const place = { assessmentId: seen.id, vesselId: seen.vesselId };
  return [
    editing('riskAssessments', seen, riskDetails(version)),
    ...hazards.filter(({ id }) => !wanted.has(id)).map(({ id }) => removing('hazards', id)),
    ...version.hazards.map((hazard, position) => {
      const [record, values] = [live.get(hazard.id), { ...hazardContent(hazard), position }];
      return record
        ? editing('hazards', record, values)
        : creating('hazards', newId(), { ...place, ...values });
    }),
  ];
}
