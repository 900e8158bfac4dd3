import type { Query, RecordSource } from '../../records/query.ts';
import { byId, groupBy } from '../collections.ts';
import type { Engine } from './engines.ts';
import { metersOf, type Meter } from './meters.ts';
import { adjoining, byReadingTime, type EngineHoursReading, type Neighbours } from './readings.ts';

/** Asks about one engine's readings, and gives them in order of time. */
export type ReadingFinder = (query?: Query<EngineHoursReading>) => Promise<EngineHoursReading[]>;

/** Each of the engine's names is asked for by itself, so that a `limit` is one step in an index. */
export const readingFinder =
  (source: RecordSource, vesselId: string, { keys }: Engine): ReadingFinder =>
  async (query = {}) => {
    const found = keys.map((engine) =>
      source.find('engineHoursReadings', { ...query, where: { ...query.where, vesselId, engine } }),
    );
    return (await Promise.all(found)).flat().sort(byReadingTime);
  };

/** The readings at each reported replacement, and the highest before, between and after them. */
function aroundReplacements(find: ReadingFinder, readings: readonly EngineHoursReading[]) {
  const changes = [
    ...new Set(readings.flatMap(({ at, meterReplaced }) => (meterReplaced ? at : []))),
  ].sort();
  if (changes.length === 0) return [];
  const tops = [undefined, ...changes].map((since, index) => {
    const until = changes[index];
    return find({
      range: { field: 'at', from: since && adjoining(since, 1), to: until && adjoining(until, -1) },
      orderBy: 'hours',
      descending: true,
      limit: 1,
    });
  });
  return [...tops, ...changes.map((at) => find({ where: { at } }))];
}

/**
 * Prepares to give the meters of these engines on any of these vessels. The whole fleet is asked at
 * once, and only for each engine's highest reading, its latest and its replacements.
 */
export async function meterFinder(
  source: RecordSource,
  vesselIds: readonly string[],
  engines: readonly Engine[],
) {
  const ends = [...new Set(engines.flatMap(({ keys }) => keys))].flatMap((engine) =>
    (['hours', 'at'] as const).map((of) =>
      source.find('engineHoursReadings', {
        where: { vesselId: vesselIds, engine },
        greatest: { of, per: 'vesselId' },
      }),
    ),
  );
  const replacements = source.find('engineHoursReadings', {
    where: { meterReplaced: true, vesselId: vesselIds },
  });
  const byVessel = groupBy(
    (await Promise.all([...ends, replacements])).flat(),
    ({ vesselId }) => vesselId,
  );

  async function read(vesselId: string, engine: Engine) {
    const own = byVessel.get(vesselId)?.filter((one) => engine.keys.includes(one.engine)) ?? [];
    const more = await Promise.all(
      aroundReplacements(readingFinder(source, vesselId, engine), own),
    );
    return metersOf([...byId([own, ...more].flat()).values()]);
  }

  const asked = new Map<string, Promise<Meter[]>>();
  return (vesselId: string, engine: Engine): Promise<Meter[]> => {
    const key = `${vesselId}/${engine.key}`;
    const meters = asked.get(key) ?? read(vesselId, engine);
    asked.set(key, meters);
    return meters;
  };
}

/** Enough to take in the readings that share a neighbour's minute. */
const NEARBY = 8;

/** The readings on either side of an instant, without those that the caller is about to void. */
export async function findNeighbours(
  find: ReadingFinder,
  at: string,
  ignoring: readonly string[] = [],
): Promise<Neighbours> {
  const nearest = { orderBy: 'at', limit: NEARBY + ignoring.length } as const;
  const [earlier, later] = await Promise.all([
    find({ ...nearest, range: { field: 'at', to: at }, descending: true }),
    find({ ...nearest, range: { field: 'at', from: adjoining(at, 1) } }),
  ]);
  const counts = ({ id }: EngineHoursReading) => !ignoring.includes(id);
  return { before: earlier.filter(counts).at(-1), after: later.find(counts) };
}
