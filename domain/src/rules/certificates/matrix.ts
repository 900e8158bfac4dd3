import { ascending, groupBy } from '../collections.ts';
import { alphabetically } from '../text.ts';
import type { Certificate } from './holdings.ts';
import { bestMedical } from './medical.ts';
import { CERTIFICATE_PRESETS, certificateKey, certificatePresetOf } from './presets.ts';

/** One qualification across a crew. */
export interface MatrixColumn {
  title: string;
  short: string;
  type: Certificate['type'];
  /** Each holder's best certificate of this kind, by member id. */
  held: Map<string, Certificate | undefined>;
}

/** Soonest to expire first, and those that never do last. */
export const byExpiry = (a: Certificate, b: Certificate): number =>
  ascending(a.expiresAt ?? 'never', b.expiresAt ?? 'never');

const longestLasting = (certificates: Certificate[]) => certificates.sort(byExpiry).at(-1);

function heldAmong(certificates: readonly Certificate[], bestOf: typeof longestLasting) {
  const holders = groupBy(certificates, ({ memberId }) => memberId);
  return new Map([...holders].map(([memberId, theirs]) => [memberId, bestOf(theirs)]));
}

const namesOf = (title: string) => certificatePresetOf(title) ?? { title, short: title };

function placeOf({ title }: MatrixColumn): number {
  const place = CERTIFICATE_PRESETS.findIndex((preset) => preset.title === title);
  return place < 0 ? CERTIFICATE_PRESETS.length : place;
}

/** Sorts current certificates into one column for medicals, whatever their titles, and one per other title. */
export function certificateMatrix(certificates: readonly Certificate[]) {
  const others = certificates.filter(({ type }) => type !== 'medical');
  const kinds = groupBy(others, ({ title }) => certificateKey(namesOf(title).title));
  const columns = [...kinds.values()].map((alike): MatrixColumn => {
    const { title, short } = namesOf(alike[0].title);
    return { title, short, type: alike[0].type, held: heldAmong(alike, longestLasting) };
  });
  return {
    medicals: heldAmong(certificates, bestMedical),
    columns: columns.sort((a, b) => placeOf(a) - placeOf(b) || alphabetically(a.title, b.title)),
  };
}
