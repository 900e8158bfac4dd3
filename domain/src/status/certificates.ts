import { expiringCertificates } from '../rules/certificates/holdings.ts';
import { expiryVerdict } from './deadline.ts';
import type { Surveyor } from './finding.ts';

export const surveyCertificates: Surveyor = async (survey) =>
  (await expiringCertificates(survey)).flatMap(({ id, title, expiresAt, memberId, vesselIds }) => {
    const verdict = expiryVerdict(expiresAt, survey.today);
    if (verdict.level === 'green') return [];
    return { ...verdict, table: 'certificates', id, title, memberId, vesselIds };
  });
