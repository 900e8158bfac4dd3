import type { CertificateType } from '../../records/certificates.ts';
import { fold } from '../text.ts';

export interface CertificatePreset {
  title: string;
  /** What crew call it, and what heads its column in the matrix. */
  short: string;
  type: CertificateType;
  /** How long it runs at most. Null for one that does not expire. */
  years: number | null;
}

/** Starting values. The dates printed on a certificate come first. */
export const CERTIFICATE_PRESETS: readonly CertificatePreset[] = [
  { title: 'Seafarer medical (ENG1)', short: 'ENG1', type: 'medical', years: 2 },
  { title: 'Personal survival techniques', short: 'PST', type: 'stcw', years: 5 },
  { title: 'Fire prevention and fire fighting', short: 'FPFF', type: 'stcw', years: 5 },
  { title: 'Elementary first aid', short: 'EFA', type: 'stcw', years: null },
  {
    title: 'Personal safety and social responsibilities',
    short: 'PSSR',
    type: 'stcw',
    years: null,
  },
  { title: 'Designated security duties', short: 'PDSD', type: 'stcw', years: null },
  { title: 'Survival craft and rescue boats', short: 'PSCRB', type: 'stcw', years: 5 },
  { title: 'Certificate of competency', short: 'CoC', type: 'licence', years: 5 },
  { title: 'GMDSS operator', short: 'GMDSS', type: 'licence', years: 5 },
  { title: 'Flag endorsement', short: 'Flag', type: 'licence', years: 5 },
];

/** A title without its case, accents, spaces and punctuation: "ENG 1" is "eng1". */
export const certificateKey = (title: string): string => fold(title).replace(/[\s\p{P}]/gu, '');

const PRESETS_BY_KEY = new Map(
  CERTIFICATE_PRESETS.flatMap((preset) =>
    [preset.title, preset.short, preset.title + preset.short].map(
      (name) => [certificateKey(name), preset] as const,
    ),
  ),
);

/** The preset that a title names in full, by its initials, or by both. */
export const certificatePresetOf = (title: string): CertificatePreset | undefined =>
  PRESETS_BY_KEY.get(certificateKey(title));
