import type { Member } from '../../records/registry.ts';
import type { CalendarDate } from '../calendar.ts';
import { ascending, groupBy } from '../collections.ts';
import type { Certificate } from './holdings.ts';

/** Every medical has an expiry date, so one entered without it ranks last and proves nothing. */
export const bestMedical = (certificates: readonly Certificate[]): Certificate | undefined =>
  certificates
    .filter(({ type }) => type === 'medical')
    .sort((a, b) => ascending(b.expiresAt ?? '', a.expiresAt ?? ''))[0];

export interface MedicalGap {
  member: Member;
  /** Their best medical, which is expired or undated. Undefined if they have none on file. */
  medical: Certificate | undefined;
}

export function medicalGapCause({ medical }: MedicalGap) {
  if (!medical) return 'none';
  return medical.expiresAt ? 'expired' : 'undated';
}

/** Who among `crew` has no medical that is valid on `date`, judged by their current certificates. */
export function withoutValidMedical(
  crew: readonly Member[],
  certificates: readonly Certificate[],
  date: CalendarDate,
): MedicalGap[] {
  const held = groupBy(certificates, ({ memberId }) => memberId);
  return crew
    .map((member) => ({ member, medical: bestMedical(held.get(member.id) ?? []) }))
    .filter(({ medical }) => (medical?.expiresAt ?? '') < date);
}
