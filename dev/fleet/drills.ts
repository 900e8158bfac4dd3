import { creating, plusDays, plusHours, SOLAS_DRILLS, type DrillPreset } from '@sternlight/domain';
import { cycle } from './cast.ts';
import { CRUISING_GROUNDS } from './cruises.ts';
import { signatureOf } from './handwriting.ts';
import type { SampleVessel, Seeder, Yard } from './yard.ts';

/** The sample vessels carry no lifeboats, so they leave that drill out. */
const SCENARIOS: Record<string, string[]> = {
  Fire: [
    'Fryer fire in the galley, one casualty.',
    'Smoke in the laundry.',
    'Fuel fire in the engine room.',
  ],
  'Abandon ship': [
    'Flooding after a collision; muster at the liferafts.',
    'Port liferaft unusable.',
  ],
  'Rescue boat launch': ['Launched, run in the water and recovered.'],
  'Enclosed space entry and rescue': [
    'Casualty in the chain locker.',
    'Casualty in a fresh-water tank.',
  ],
  'Emergency steering': ['Bridge control lost; steered from the steering flat.'],
  Security: ['Suspect package on the aft deck.', 'Search for a stowaway.'],
  'Oil spill': ['Overflow while bunkering.'],
  'Man overboard': ['Dummy lost from the swim platform under way.'],
};

const LESSONS = [
  '',
  'All mustered within 3 minutes.',
  'One radio had a flat battery, now replaced.',
  'Debriefed in the crew mess. Duties were well understood.',
];

/** How many days ago a drill was last held, which gives the vessel its colour. */
function lastHeld(yard: Yard, { condition }: SampleVessel, { name, intervalDays }: DrillPreset) {
  if (condition === 'red' && name === 'Emergency steering') return intervalDays + 4;
  if (condition !== 'green' && name === 'Fire') return intervalDays - 3;
  return name === 'Abandon ship' ? 2 : yard.between(3, intervalDays - 12);
}

function schedule(yard: Yard, vessel: SampleVessel, preset: DrillPreset, scenarios: string[]) {
  const [drillTypeId, vesselId] = [yard.newId(), vessel.id];
  const { utcOffset } = cycle(CRUISING_GROUNDS, yard.vessels.indexOf(vessel));
  const latest = lastHeld(yard, vessel, preset);
  const count = Math.max(1, Math.ceil((yard.days - latest) / preset.intervalDays));
  const dayOf = (turn: number) =>
    plusDays(yard.today, (turn + 1 - count) * preset.intervalDays - latest);
  const type = creating('drillTypes', drillTypeId, { ...preset, vesselId, nextDueAt: dayOf(0) });
  yard.act(vessel.master, [type], plusHours(dayOf(0), 0));

  return Array.from({ length: count }, (_, turn) => {
    const [drillRecordId, at] = [yard.newId(), plusHours(dayOf(turn), 10.5 - utcOffset / 60)];
    const oneAway = vessel.condition !== 'green' && vessel.crew.length > 4 && yard.chance(0.3);
    const attendees = oneAway ? vessel.crew.slice(0, -1) : vessel.crew;
    const record = creating('drillRecords', drillRecordId, {
      ...{ drillTypeId, vesselId, at, utcOffset },
      durationMin: 5 * yard.between(4, 11),
      attendeeIds: attendees.map(({ id }) => id),
      scenario: yard.pick(scenarios),
      notes: yard.pick(LESSONS),
    });
    const endedAt = plusHours(at, 1);
    yard.act(vessel.master, [record], endedAt);

    // The newest drill still waits for most of its signatures.
    const isNewest = preset.muster === 'abandon_ship' && turn === count - 1;
    return { drillRecordId, vesselId, endedAt, signers: isNewest ? [vessel.master] : attendees };
  });
}

export const seedDrills: Seeder = async (yard) => {
  const held = yard.vessels.flatMap((vessel) =>
    SOLAS_DRILLS.flatMap((preset) => {
      const scenarios = SCENARIOS[preset.name];
      return scenarios ? schedule(yard, vessel, preset, scenarios) : [];
    }),
  );
  await yard.flush();

  for (const { signers, endedAt: at, ...place } of held) {
    for (const person of signers) {
      const signature = yard.chance(0.3)
        ? signatureOf(person, at)
        : { name: person.displayName, at };
      yard.act(person, [creating('drillSignatures', yard.newId(), { ...place, ...signature })], at);
    }
  }
};
