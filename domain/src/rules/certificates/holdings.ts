import type { RecordSource } from '../../records/query.ts';
import type { Member, RecordOf } from '../../records/registry.ts';
import type { Survey } from '../../status/finding.ts';
import type { CalendarDate } from '../calendar.ts';
import { byId } from '../collections.ts';

export type Certificate = RecordOf<'certificates'>;

/** A certificate that has not been renewed, with those it took the place of, newest first. */
export interface Holding {
  certificate: Certificate;
  earlier: Certificate[];
}

/**
 * What these members hold now. Deleting a renewal brings back the certificate before it, while a
 * deleted one in the middle of a line of renewals still links its neighbours.
 */
export async function findHoldings(
  source: RecordSource,
  memberIds: readonly string[],
): Promise<Holding[]> {
  const all = await source.find('certificates', {
    withDeleted: true,
    where: { memberId: memberIds },
  });
  const known = byId(all);
  const before = ({ renewsId }: Certificate) => (renewsId ? known.get(renewsId) : undefined);
  function lineBehind(certificate: Certificate, passed = new Set<Certificate>()) {
    for (let one = before(certificate); one && !passed.has(one); one = before(one)) passed.add(one);
    return passed;
  }

  const live = all.filter(({ deleted }) => !deleted);
  const renewed = new Set<Certificate>();
  for (const certificate of live) lineBehind(certificate, renewed);
  return live
    .filter((certificate) => !renewed.has(certificate))
    .map((certificate) => ({
      certificate,
      earlier: [...lineBehind(certificate)].filter(({ deleted }) => !deleted),
    }));
}

/** These members' certificates, without the renewed ones. */
export const currentCertificates = async (source: RecordSource, memberIds: readonly string[]) =>
  (await findHoldings(source, memberIds)).map(({ certificate }) => certificate);

export interface ExpiringCertificate extends Certificate {
  expiresAt: CalendarDate;
  holder: Member;
  /** The holder's vessels in service. Someone ashore may have none. */
  vesselIds: string[];
}

/** The certificates whose expiry counts, and so is reminded of: not renewed, and of active members. */
export async function expiringCertificates({
  source,
  vessels,
  members,
}: Omit<Survey, 'today'>): Promise<ExpiringCertificate[]> {
  const holders = byId(members.filter(({ active }) => active));
  const inService = byId(vessels);
  return (await currentCertificates(source, [...holders.keys()])).flatMap((certificate) => {
    const { expiresAt, memberId } = certificate;
    const holder = holders.get(memberId);
    if (!expiresAt || !holder) return [];
    const vesselIds = holder.vesselIds.filter((id) => inService.has(id));
    return { ...certificate, expiresAt, holder, vesselIds };
  });
}
