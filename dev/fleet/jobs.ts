import type { DraftOf } from '@sternlight/domain';

export type Job = Omit<DraftOf<'maintenanceTasks'>, 'vesselId'>;

const job = (equipment: string, title: string, ...traits: Partial<Job>[]) =>
  Object.assign({ equipment, title }, ...traits) as Job;

const daily = { intervalDays: 1, warnDays: 0 };
const weekly = { intervalDays: 7, warnDays: 2 };
const months = (intervalMonths: number) => ({ intervalMonths });
const hours = (intervalHours: number) => ({ intervalHours });
const critical = { critical: true };

/** Every engine gets each of these. */
export const ENGINE_JOBS = [
  job('Lubrication', 'Change oil and filter', hours(250), months(12), {
    instructions:
      'Run to temperature and draw a sample for analysis before draining. Refill with 15W-40, run for five minutes and check the filter seal.',
  }),
  job('Fuel system', 'Replace primary and fine filters', hours(500), critical),
  job('Sea-water cooling', 'Inspect pump impeller', hours(300), months(6), critical),
  job('Sea-water cooling', 'Check pencil anodes', hours(150)),
  job('Air intake', 'Clean air filter', hours(400)),
  job('Cylinder head', 'Adjust tappets and test injectors', hours(2000)),
];

export const SHIP_JOBS = [
  job('Steering gear', 'Check rams and hydraulic oil', months(1), critical),
  job('Watermaker', 'Change 5 and 20 micron cartridges', months(2)),
  job('Engine room', 'Rounds: leaks, levels and bilges', daily),
  job('Fresh water', 'Test chlorine and pH', daily),
  job('Bilge system', 'Test high-level alarms', weekly, critical),
  job('Emergency fire pump', 'Run on two hoses', weekly, critical),
  job('Emergency batteries', 'Check voltage under load', weekly, critical),
  job('Navigation lights', 'Test main and standby lamps', weekly),
  job('Sea chests', 'Clean strainers', weekly),
  job('Air conditioning', 'Clean fan-coil filters', months(1)),
  job('Anchor windlass', 'Grease gypsy and check brake', months(1)),
  job('Tender', 'Flush outboard and check tubes', months(1)),
  job('Sewage plant', 'Backflush and dose', months(1)),
  job('Galley', 'Degrease extractor duct', months(3)),
  job('Fuel tanks', 'Trip quick-closing valves', months(3), critical),
  job('Watertight doors', 'Examine seals and dogs', months(3)),
  job('Sea cocks', 'Work each valve', months(3)),
  job('Passerelle', 'Grease pins and check hoses', months(6)),
  job('Shaft seals', 'Measure wear and check cooling flow', months(6)),
  job('Oily-water separator', 'Test the 15 ppm alarm', months(6)),
  job('Tender crane', 'Examine wire and load test', months(12)),
  job('Bow thruster', 'Change gear oil', months(12)),
  job('Switchboard', 'Test insulation resistance', months(12)),
  job('Hull', 'Antifoul and replace anodes', months(24)),
];

export const JOB_NOTES = [
  '',
  '',
  '',
  'All in order.',
  'Done alongside.',
  'No defects found.',
  'Spares reordered.',
];
