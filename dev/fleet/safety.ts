import {
  creating,
  plusDays,
  plusMonths,
  safetyPresetOf,
  type DraftOf,
  type Level,
} from '@sternlight/domain';
import { cycle } from './cast.ts';
import type { SampleVessel, Seeder, Yard } from './yard.ts';

const GEAR: [name: string, location: string][] = [
  ['Liferaft', 'Sun deck, port'],
  ['Pyrotechnics', 'Bridge'],
  ['Fire extinguisher', 'Engine room'],
  ['Liferaft', 'Sun deck, starboard'],
  ['Hydrostatic release', 'Sun deck, port'],
  ['Hydrostatic release', 'Sun deck, starboard'],
  ['EPIRB', 'Bridge'],
  ['SART', 'Bridge'],
  ['Fire extinguisher', 'Galley'],
  ['Fire extinguisher', 'Crew mess'],
  ['EEBD', 'Engine room'],
  ['Inflatable lifejacket', 'Tender garage'],
  ['Immersion suit', 'Crew mess'],
  ['Medical stores', 'Bridge'],
];
const PROVIDERS = ['Palma Safety Services', 'Antibes Survie', 'Valletta Marine Safety'];

/** Days until the liferaft's service and the flares' expiry, which head the list above. */
const DAYS_LEFT: Record<Level, number[]> = { red: [21, -6], amber: [120, 48], green: [] };

const MENDED: [equipment: string, description: string, resolution: string][] = [
  ['Anchor windlass', 'Clutch slips under load.', 'Cleaned the cones and reset the clutch.'],
  ['Bilge alarm', 'Forward float switch sticks.', 'Fitted a new switch and tested the alarm.'],
  ['Passerelle', 'Hydraulic ram weeps at the seal.', 'Fitted a seal kit and topped up the oil.'],
  ['Stern light', 'Flickers in a seaway.', 'Remade the corroded deck plug.'],
];
const DAYS_BETWEEN_FAULTS = 20;

const morningOf = (date: string) => `${date}T09:30:00.000Z`;

function addItem(yard: Yard, vessel: SampleVessel, place: number): string {
  const [name, location] = cycle(GEAR, place);
  const { category, serviceMonths, lifeYears } = safetyPresetOf(name) ?? {};
  const [itemId, vesselId, provider] = [yard.newId(), vessel.id, yard.pick(PROVIDERS)];
  const due = (within: number) =>
    plusDays(yard.today, DAYS_LEFT[vessel.condition][place] ?? yard.between(120, within));

  const services = [];
  let doneAt = serviceMonths ? plusMonths(due(340), -serviceMonths) : null;
  while (doneAt && serviceMonths && doneAt > plusDays(yard.today, -yard.days - 365)) {
    const notes = 'Passed. Certificate filed on the bridge.';
    services.push(
      creating('safetyServices', yard.newId(), { itemId, vesselId, doneAt, provider, notes }),
    );
    doneAt = plusMonths(doneAt, -serviceMonths);
  }
  const item = creating('safetyItems', itemId, {
    ...{ vesselId, name, location, category, serviceMonths },
    serial: `${name.slice(0, 2).toUpperCase()}-${yard.between(10_000, 99_999)}`,
    expiresAt: lifeYears ? due(lifeYears * 365) : null,
    lastServicedAt: doneAt,
  });
  yard.act(vessel.engineer, [item, ...services], morningOf(plusDays(yard.today, -20)));
  return itemId;
}

export const seedSafety: Seeder = (yard) => {
  for (const vessel of yard.vessels) {
    const itemIds = GEAR.map((_, place) => addItem(yard, vessel, place));
    const log = (daysAgo: number, fault: Omit<DraftOf<'faultLogs'>, 'vesselId' | 'openedAt'>) => {
      const openedAt = morningOf(plusDays(yard.today, -daysAgo));
      const draft = { ...fault, vesselId: vessel.id, openedAt };
      yard.act(vessel.engineer, [creating('faultLogs', yard.newId(), draft)], openedAt);
    };

    for (let count = 1; count * DAYS_BETWEEN_FAULTS < yard.days; count++) {
      const [equipment, description, resolution] = cycle(MENDED, count);
      const daysAgo = count * DAYS_BETWEEN_FAULTS;
      const closedAt = morningOf(plusDays(yard.today, yard.between(1, 6) - daysAgo));
      const severity = yard.pick(['low', 'medium'] as const);
      log(daysAgo, { equipment, description, severity, status: 'closed', resolution, closedAt });
    }
    if (vessel.condition !== 'green') {
      const description = 'Wiper motor stalls in heavy spray. A spare is on order.';
      log(5, { equipment: 'Bridge wiper', description, severity: 'low' });
    }
    if (vessel.condition === 'red') {
      const description = 'Gauge reads in the red. The spare from the lazarette stands in for it.';
      log(2, { itemId: itemIds[2], description, severity: 'high' });
    }
  }
};
