import type { HazardContent } from '@sternlight/domain';
import { i18n } from '../../i18n';
import type { riskStarters } from '../../i18n/en';

export type StarterName = keyof typeof riskStarters.drafts;
type Rating = [likelihood: number, severity: number];
type Line = [hazard: keyof typeof riskStarters.hazards, before: Rating, after: Rating];

const LINES: Record<StarterName, Line[]> = {
  aloft: [
    ['fall', [4, 5], [1, 5]],
    ['droppedTool', [3, 4], [1, 4]],
    ['aerials', [3, 4], [1, 4]],
    ['motion', [3, 3], [2, 2]],
  ],
  overSide: [
    ['drowning', [4, 5], [2, 3]],
    ['gearFailure', [3, 5], [1, 4]],
    ['propulsion', [2, 5], [1, 5]],
    ['chemicals', [3, 3], [2, 2]],
  ],
  enclosedSpace: [
    ['atmosphere', [4, 5], [2, 5]],
    ['rescue', [3, 5], [1, 5]],
    ['inflow', [2, 5], [1, 5]],
    ['footing', [4, 3], [2, 2]],
  ],
  hotWork: [
    ['fire', [4, 5], [2, 4]],
    ['explosion', [3, 5], [1, 5]],
    ['burns', [4, 3], [2, 2]],
    ['fumes', [3, 3], [1, 3]],
  ],
  bunkering: [
    ['overflow', [3, 4], [2, 2]],
    ['hose', [3, 4], [2, 3]],
    ['ignition', [2, 5], [1, 5]],
    ['fuelContact', [3, 2], [2, 1]],
  ],
  tender: [
    ['lift', [3, 5], [1, 4]],
    ['boarding', [4, 3], [2, 3]],
    ['collision', [3, 5], [2, 4]],
    ['overboard', [3, 5], [1, 4]],
  ],
  mooring: [
    ['snapBack', [3, 5], [2, 4]],
    ['winch', [3, 4], [1, 4]],
    ['quay', [3, 5], [1, 5]],
    ['orders', [3, 3], [1, 3]],
  ],
};

export const STARTER_NAMES = Object.keys(LINES) as StarterName[];

/** A draft for a common job aboard, to be checked against the vessel before it is signed. */
export function starterDraft(name: StarterName) {
  const t = i18n.getFixedT(null, 'riskStarters');
  return {
    title: t(`drafts.${name}.title`),
    activity: t(`drafts.${name}.activity`),
    hazards: LINES[name].map(
      ([
        hazard,
        [likelihood, severity],
        [residualLikelihood, residualSeverity],
      ]): HazardContent => ({
        description: t(`hazards.${hazard}.description`),
        controls: t(`hazards.${hazard}.controls`),
        likelihood,
        severity,
        residualLikelihood,
        residualSeverity,
      }),
    ),
  };
}
