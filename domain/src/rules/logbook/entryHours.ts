import { NIL, v5 as uuidFrom } from 'uuid';
import type { RecordSource } from '../../records/query.ts';
import { creating, foreseeing, removing, type Edit } from '../../sync/edits.ts';
import type { EngineHoursReading } from '../maintenance/readings.ts';
import type { LogEntry } from './entries.ts';

export type LoggedHours = LogEntry['readings'][number];

type TimedHours = Pick<LogEntry, 'id' | 'vesselId' | 'at' | 'readings'>;

/** An entry's two fields for engine hours, which always change together. */
export const entryHoursFields = (readings: LoggedHours[]) => ({
  readings,
  engineHours: readings.length === 1 ? (readings[0]?.hours ?? null) : null,
});

const gist = ({ engine, hours, at, meterReplaced }: LoggedHours & { at: string }) =>
  [at, hours, meterReplaced, engine].join('/');

/** What it takes for an entry's hours to stand on the meters in place of the `standing` readings. */
export function meterChangesFor(entry: TimedHours, standing: readonly EngineHoursReading[]) {
  const { id: logEntryId, vesselId, at } = entry;
  const wanted = entry.readings.map((hours) => ({ ...hours, vesselId, at, logEntryId }));
  return {
    voided: standing.filter((reading) => !wanted.map(gist).includes(gist(reading))),
    added: wanted
      .filter((draft) => !standing.map(gist).includes(gist(draft)))
      .map((draft) => ({ id: uuidFrom(`${logEntryId}/${gist(draft)}`, NIL), draft })),
  };
}

/** An addendum replaces the readings of only those engines that it gives hours for. */
export const readingsCorrectedBy = (
  hours: readonly Pick<LoggedHours, 'engine'>[],
  readings: readonly EngineHoursReading[],
) => readings.filter((reading) => hours.some(({ engine }) => engine === reading.engine));

/** The server makes an entry's readings. A device foresees them, so that its meters move at once. */
export async function foreseenReadings(
  source: RecordSource,
  entry: TimedHours,
  standing: readonly EngineHoursReading[],
  spareId: () => string,
): Promise<Edit[]> {
  const { voided, added } = meterChangesFor(entry, standing);
  const where = { id: added.map(({ id }) => id) };
  const taken = await source.find('engineHoursReadings', { where, withDeleted: true });
  const free = (id: string) => (taken.some((reading) => reading.id === id) ? spareId() : id);
  return [
    ...voided.map(({ id }) => removing('engineHoursReadings', id)),
    ...added.map(({ id, draft }) => creating('engineHoursReadings', free(id), draft)),
  ].map(foreseeing);
}

/** What a device foresees when these entries are deleted. */
export async function foreseenVoids(source: RecordSource, entryIds: string[]): Promise<Edit[]> {
  const readings = await source.find('engineHoursReadings', { where: { logEntryId: entryIds } });
  return readings.map(({ id }) => foreseeing(removing('engineHoursReadings', id)));
}
