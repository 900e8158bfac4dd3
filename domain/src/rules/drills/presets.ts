import type { Muster } from '../../records/drills.ts';
import { fold } from '../text.ts';
import type { DrillType } from './schedule.ts';

export type DrillPreset = Pick<DrillType, 'name' | 'intervalDays' | 'muster' | 'source'>;

const preset = (
  name: string,
  intervalDays: number,
  source: string,
  muster: Muster | null = null,
): DrillPreset => ({ name, intervalDays, source, muster });

/** Starting values. The flag's rules and the ship's own plans come first. */
export const SOLAS_DRILLS: readonly DrillPreset[] = [
  preset('Fire', 30, 'SOLAS III/19.3.2', 'fire'),
  preset('Abandon ship', 30, 'SOLAS III/19.3.2', 'abandon_ship'),
  preset('Rescue boat launch', 30, 'SOLAS III/19.3.4.6'),
  preset('Enclosed space entry and rescue', 60, 'SOLAS III/19.3.3'),
  preset('Lifeboat launch', 90, 'SOLAS III/19.3.4.3'),
  preset('Emergency steering', 90, 'SOLAS V/26.4'),
  preset('Security', 90, 'ISPS B/13.6'),
  preset('Oil spill', 90, 'MARPOL; ISM 8.2'),
  preset('Man overboard', 90, 'ISM 8.2'),
];

/** "Abandon-ship drill" and "Abandon ship" are one drill, but "Fire pump test" is no fire drill. */
const plainName = (name: string) => fold(name).replace(/\bdrills?\b|[\s-]/g, '');

/** Which monthly muster a drill counts as: the one it was given, or else the one it is named for. */
export const musterOf = ({ muster, name }: Pick<DrillType, 'muster' | 'name'>): Muster | null =>
  muster ?? SOLAS_DRILLS.find((each) => plainName(each.name) === plainName(name))?.muster ?? null;

/** The drills of the SOLAS set that a vessel does not have yet. */
export const solasDrillsLacking = (types: readonly DrillType[]): DrillPreset[] =>
  SOLAS_DRILLS.filter(
    ({ name, muster }) =>
      !types.some((type) =>
        muster ? musterOf(type) === muster : plainName(type.name) === plainName(name),
      ),
  );
