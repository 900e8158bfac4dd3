import { fold } from '../text.ts';

export interface SafetyPreset {
  name: string;
  category: string;
  serviceMonths: number | null;
  /** How long a new one, or its battery, usually lasts. The date on its label comes first. */
  lifeYears?: number;
}

/** Starting values. The flag's rules and the maker's instructions come first. */
export const SAFETY_PRESETS: readonly SafetyPreset[] = [
  { name: 'Liferaft', category: 'Life-saving', serviceMonths: 12 },
  { name: 'Fire extinguisher', category: 'Fire-fighting', serviceMonths: 12 },
  { name: 'Inflatable lifejacket', category: 'Life-saving', serviceMonths: 12 },
  { name: 'EPIRB', category: 'Distress signals', serviceMonths: 12, lifeYears: 5 },
  { name: 'Pyrotechnics', category: 'Distress signals', serviceMonths: null, lifeYears: 3 },
  { name: 'Hydrostatic release', category: 'Life-saving', serviceMonths: null, lifeYears: 2 },
  { name: 'SART', category: 'Distress signals', serviceMonths: 12 },
  { name: 'EEBD', category: 'Fire-fighting', serviceMonths: 12 },
  { name: 'Immersion suit', category: 'Life-saving', serviceMonths: 36 },
  { name: 'Medical stores', category: 'Medical', serviceMonths: 12 },
];

/** The preset that an item is named after: "EPIRB 2" is an EPIRB. */
export const safetyPresetOf = (name: string): SafetyPreset | undefined =>
  SAFETY_PRESETS.find((preset) => `${fold(name)} `.startsWith(`${fold(preset.name)} `));
