import {
  CERTIFICATE_PRESETS,
  creating,
  plusDays,
  plusMonths,
  type CertificatePreset,
  type CertificateType,
  type Level,
} from '@sternlight/domain';
import { uploadPaper } from './documents.ts';
import type { SamplePerson, Seeder, Yard } from './yard.ts';

const BASIC = ['ENG1', 'PST', 'FPFF', 'EFA', 'PSSR'];
const OFFICER = [...BASIC, 'PDSD', 'PSCRB', 'CoC', 'Flag'];

const ISSUERS: Record<CertificateType, string> = {
  medical: 'Dr A. Ferrer, Palma',
  stcw: 'Solent Maritime College',
  licence: 'Maritime and Coastguard Agency',
  other: '',
};

/** Days left on a certificate, by its holder's place in the crew list. Null is one not on file. */
const DAYS_LEFT: Record<Level, Record<string, number | null>> = {
  red: { '2 ENG1': 24, '3 FPFF': -9, '6 ENG1': null },
  amber: { '1 PST': 67 },
  green: {},
};

function qualificationsOf({ role, rank }: SamplePerson): string[] {
  if (role === 'engineer') return OFFICER;
  return role === 'master' || rank.endsWith('Officer') ? [...OFFICER, 'GMDSS'] : BASIC;
}

async function file(
  yard: Yard,
  person: SamplePerson,
  preset: CertificatePreset,
  daysLeft?: number,
) {
  const { title, type, short, years } = preset;
  const months = (years ?? 5) * 12;
  const end = plusDays(yard.today, daysLeft ?? yard.between(120, months * 28));
  const ending = (id: string, date: string, renewsId: string | null) =>
    creating('certificates', id, {
      ...{ memberId: person.id, title, type, renewsId },
      number: `${short.toUpperCase()}-${yard.between(10_000, 99_999)}`,
      issuer: ISSUERS[type],
      issuedAt: plusMonths(plusDays(date, 1), -months),
      expiresAt: years ? date : null,
    });

  const [earlierId, id] = [yard.newId(), yard.newId()];
  const filedAt = `${plusDays(yard.today, -30)}T10:00:00.000Z`;
  if (type !== 'medical') return yard.act(person, [ending(id, end, null)], filedAt);
  const scan = await uploadPaper(person, title);
  const edits = [
    ending(earlierId, plusMonths(end, -months), null),
    ending(id, end, earlierId),
    creating('attachments', yard.newId(), { ...scan, parentTable: 'certificates', parentId: id }),
  ];
  yard.act(person, edits, filedAt);
}

export const seedCertificates: Seeder = async (yard) => {
  for (const { crew, condition } of yard.vessels) {
    for (const [place, person] of crew.entries()) {
      const held = qualificationsOf(person);
      for (const preset of CERTIFICATE_PRESETS.filter(({ short }) => held.includes(short))) {
        const daysLeft = DAYS_LEFT[condition][`${place} ${preset.short}`];
        if (daysLeft !== null) await file(yard, person, preset, daysLeft);
      }
    }
  }
};
