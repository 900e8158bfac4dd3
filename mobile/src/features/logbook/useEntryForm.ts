import { zodResolver } from '@hookform/resolvers/zod';
import {
  creating,
  editing,
  engineOf,
  enginesOf,
  entryHoursFields,
  field,
  foreseenReadings,
  kinds,
  meterHours,
  readingsCorrectedBy,
  type DraftOf,
  type LogEntry,
  type TripLog,
} from '@sternlight/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { save } from '../../hooks/useRecords';
import { currentSession } from '../../store/session';
import { newId } from '../../utils/ids';
import { hasHappened } from '../../utils/past';
import { confirmHours } from '../maintenance/confirmHours';

const schema = kinds.logEntries.schema
  .and(hasHappened)
  .and(z.object({ hours: z.array(field.optional(meterHours)) }));

export type EntryValues = z.input<typeof schema>;
type CheckedValues = z.output<typeof schema>;
export type EntryForm = UseFormReturn<EntryValues, unknown, CheckedValues>;

const BLANK = {
  lat: null,
  lon: null,
  course: null,
  speedKnots: null,
  seaState: null,
  weather: '',
  notes: '',
};

/** The form of a new entry or addendum, or of the correction of `seen`, with its engine hours. */
export function useEntryForm(
  { vessel, trip, entries }: TripLog,
  seen: LogEntry | undefined,
  whenNew: Partial<DraftOf<'logEntries'>>,
) {
  const [id] = useState(() => seen?.id ?? newId());
  const logged = seen?.readings ?? [];
  const removed = logged.map(({ engine }) => engineOf(vessel, engine)).filter((one) => !one.fitted);
  const engines = [...enginesOf(vessel), ...removed];
  const hoursSeen = engines.map(
    ({ keys }) => logged.find(({ engine }) => keys.includes(engine))?.hours ?? null,
  );
  const form: EntryForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...(seen ?? { ...BLANK, ...whenNew, tripId: trip.id, vesselId: vessel.id }),
      hours: hoursSeen,
    },
  });

  /** Says whether it saved: the person may back out of a question about their hours. */
  async function saveEntry({ hours, ...values }: CheckedValues): Promise<boolean> {
    const hoursStand = hours.every((each, index) => each === hoursSeen[index]);
    if (seen && hoursStand && (values.at === seen.at || logged.length === 0)) {
      await save(editing('logEntries', seen, values));
      return true;
    }

    const { replica } = currentSession();
    const typed = engines
      .map((engine, index) => ({ field: `hours.${index}`, engine, hours: hours[index] }))
      .filter((each) => typeof each.hours === 'number');
    const subject = values.amendsId ?? id;
    const thread = entries.filter((entry) => [entry.id, entry.amendsId].includes(subject));
    const where = { logEntryId: thread.map((entry) => entry.id) };
    const ofThread = await replica.find('engineHoursReadings', { where });
    const given = typed.map(({ engine }) => ({ engine: engine.key }));
    const replaced = seen ? ofThread : readingsCorrectedBy(given, ofThread);

    const ignoring = replaced.map((reading) => reading.id);
    const readings = await confirmHours(vessel.id, values.at, typed, { ignoring });
    if (!readings) return false;
    const entry = { ...values, ...entryHoursFields(readings) };
    await save(
      seen ? editing('logEntries', seen, entry) : creating('logEntries', id, entry),
      ...(await foreseenReadings(replica, { ...entry, id }, replaced, newId)),
    );
    return true;
  }

  return { form, engines, saveEntry };
}
