import { randomUUID } from 'node:crypto';
import { change } from './sync.ts';

export const lifejacket = (vesselId) => ({ vesselId, name: 'Lifejacket', category: 'Lifesaving' });

/** One operation that adds several records, all or none. Their `location` is its id. */
export function stocking(vesselId, count) {
  const opId = randomUUID();
  const fields = { ...lifejacket(vesselId), location: opId };
  return Array.from({ length: count }, () => change('safetyItems', fields, { opId }));
}

export const idsOf = (records) => records.map(({ id }) => id).sort();
