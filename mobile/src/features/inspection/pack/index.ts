import { byId, type RecordSource } from '@sternlight/domain';
import { PACK_PARTS, type PackPart } from '@sternlight/domain/inspection';
import { joinReports, type Report } from '../../../services/reports';
import type { Binder, PackRequest, PartMaker } from './binder';
import { crewCertificates, vesselCertificates } from './certificates';
import { cover } from './cover';
import { drills } from './drills';
import { log } from './log';
import { maintenance } from './maintenance';
import { rest } from './rest';
import { risk } from './risk';
import { safety } from './safety';

const MAKERS: Record<PackPart, PartMaker> = {
  vesselCertificates,
  crewCertificates,
  safety,
  maintenance,
  drills,
  risk,
  rest,
  log,
};

/** A vessel's records for a period as one report, behind a cover and its contents. */
export async function inspectionPack(source: RecordSource, request: PackRequest): Promise<Report> {
  const members = await source.find('members');
  const known = byId(members);
  const nameOf = (memberId: string) => known.get(memberId)?.displayName ?? '';
  const binder: Binder = { ...request, source, members, nameOf };

  const wanted = PACK_PARTS.filter((part) => request.parts.includes(part));
  const leftOut = PACK_PARTS.filter((part) => !wanted.includes(part));
  const reports = await Promise.all(wanted.map((part) => MAKERS[part](binder)));
  return joinReports(await cover(binder, leftOut), reports.flat());
}
