import type { Query, RecordSource } from '../../records/query.ts';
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

/** Every reported meter replacement on these vessels. There are few. */
export const findReplacements = (source: RecordSource, vesselIds: readonly string[]) =>
  source.find('engineHoursReadings', { where: { meterReplaced: true, vesselId: vesselIds } });

/** An engine's meters, read from no more than each replacement and the highest reading between. */
export async function findMeters(
  source: RecordSource,
  vesselId: string,
  engine: Engine,
  replacements: readonly EngineHoursReading[],
): Promise<Meter[]> {
  const find = readingFinder(source, vesselId, engine);
  const own = replacements.filter(
    (one) => one.vesselId === vesselId && engine.keys.includes(one.engine),
  );
  const changes = [...new Set(own.map(({ at }) => at))].sort();
  const tops = [undefined, ...changes].map((since, index) => {
    const until = changes[index];
    return find({
      range: { field: 'at', from: since && adjoining(since, 1), to: until && adjoining(until, -1) },
      orderBy: 'hours',
      descending: true,
      limit: 1,
    });
  });
  const atChanges = changes.map((at) => find({ where: { at } }));
  return metersOf((await Promise.all([...tops, ...atChanges])).flat());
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
