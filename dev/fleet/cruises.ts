import type { Position } from '@sternlight/domain';

export interface Port extends Position {
  name: string;
}

const port = (name: string, lat: number, lon: number): Port => ({ name, lat, lon });
const outAndBack = (...ports: Port[]) => [...ports, ...ports.slice(1, -1).reverse()];

/** Where the sample vessels cruise. The last crosses the Greenwich meridian. */
export const CRUISING_GROUNDS = [
  {
    utcOffset: 60,
    ports: outAndBack(
      port('Barcelona', 41.36, 2.19),
      port('Marseille', 43.28, 5.33),
      port('Portofino', 44.29, 9.22),
      port('Porto Cervo', 41.14, 9.55),
    ),
  },
  {
    utcOffset: 120,
    ports: outAndBack(
      port('Corfu', 39.63, 19.93),
      port('Pylos', 36.91, 21.68),
      port('Chania', 35.53, 24.02),
      port('Kos', 36.9, 27.3),
    ),
  },
  {
    utcOffset: 0,
    ports: outAndBack(
      port('Lerwick', 60.14, -1.13),
      port('Aberdeen', 57.14, -2.04),
      port('Scarborough', 54.28, -0.37),
      port('Den Helder', 52.97, 4.76),
    ),
  },
];

/** The entries of a day's run, by the hour of the ship's clock. */
export const DAYS_RUN = [8, 9, 10, 11.75, 13.5, 14.5, 15.5, 16.5];

export const WEATHER = [
  { weather: 'Clear, light airs', seaState: 1 },
  { weather: 'Clear, NW 3', seaState: 2 },
  { weather: 'Partly cloudy, W 4', seaState: 3 },
  { weather: 'Overcast, SW 4', seaState: 3 },
  { weather: 'Showers, SW 5', seaState: 4 },
];

export const REMARKS = {
  sailing: 'Steering, whistle and navigation lights tested. Passage plan briefed.',
  weighing: 'Anchor aweigh.',
  anchoring: 'Anchored for the night, 4 shackles. Anchor watch set.',
  berthing: 'All fast. Finished with engines, shore power connected.',
  underWay: [
    'Engine room round, all in order.',
    'Altered to starboard for a fishing vessel.',
    'Position checked by radar range and bearing.',
    'Forecast received, no warnings in force.',
    'Deck round, tender lashings checked.',
  ],
};
