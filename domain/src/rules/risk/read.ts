import type { Query, RecordSource } from '../../records/query.ts';
import type { RecordOf } from '../../records/registry.ts';
import { byId, groupBy } from '../collections.ts';
import {
  deriveAssessment,
  wasApproved,
  type RiskAssessment,
  type SignedVersion,
} from './assessment.ts';
import { signOffOf } from './signOff.ts';

type VersionReader = (source: RecordSource, assessmentIds: string[]) => Promise<SignedVersion[]>;

async function signedVersions(source: RecordSource, query: Query<RecordOf<'riskVersions'>>) {
  const versions = await source.find('riskVersions', query);
  const where = { versionId: versions.map(({ id }) => id) };
  const [signatures, sendBacks] = await Promise.all([
    source.find('riskSignatures', { where, orderBy: 'at' }),
    source.find('riskSendBacks', { where, orderBy: 'at' }),
  ]);
  const signed = groupBy(signatures, ({ versionId }) => versionId);
  const sentBack = groupBy(sendBacks, ({ versionId }) => versionId);
  return versions.map((version) => ({
    ...version,
    ...signOffOf(signed.get(version.id), sentBack.get(version.id)),
  }));
}

const everyVersion: VersionReader = (source, assessmentId) =>
  signedVersions(source, { where: { assessmentId } });

/** Enough for a status: earlier versions are read only where the latest is not approved. */
export const decidingVersions: VersionReader = async (source, assessmentId) => {
  const latest = await signedVersions(source, {
    where: { assessmentId, overtaken: false },
    greatest: { of: 'version', per: 'assessmentId' },
  });
  const unsettled = latest.flatMap((version) => (wasApproved(version) ? [] : version.assessmentId));
  return [...byId([...latest, ...(await everyVersion(source, unsettled))]).values()];
};

/** The assessments that `query` finds, each with its hazards, versions and signatures. */
export async function readRiskAssessments(
  source: RecordSource,
  query: Query<RecordOf<'riskAssessments'>>,
  readVersions = everyVersion,
): Promise<RiskAssessment[]> {
  const records = await source.find('riskAssessments', query);
  const ids = records.map(({ id }) => id);
  const [hazards, versions] = await Promise.all([
    source.find('hazards', { where: { assessmentId: ids } }),
    readVersions(source, ids),
  ]);
  const hazardsOf = groupBy(hazards, ({ assessmentId }) => assessmentId);
  const versionsOf = groupBy(versions, ({ assessmentId }) => assessmentId);
  return records.map((record) =>
    deriveAssessment(record, hazardsOf.get(record.id), versionsOf.get(record.id)),
  );
}
