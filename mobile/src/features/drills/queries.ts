import {
  alphabetically,
  byUrgency,
  crewOf,
  drillCountsFrom,
  readDrillSchedule,
  readHeldDrills,
  whoMissedDrill,
  type CalendarDate,
  type Member,
  type RecordSource,
  type ScheduledDrill,
} from '@sternlight/domain';
import { useLocal } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

export interface DrillStanding extends ScheduledDrill {
  missed: Member[];
}

async function readStandings(source: RecordSource, vesselId: string, today: CalendarDate) {
  const schedule = await readDrillSchedule(source, [vesselId], today);
  const [from = today] = schedule.map(({ type }) => drillCountsFrom(type, today)).sort();
  const held = await readHeldDrills(source, [vesselId], from);
  const crew = crewOf(vesselId, await source.find('members'));
  return schedule
    .map((drill): DrillStanding => ({
      ...drill,
      missed: whoMissedDrill(drill.type, held, crew, today),
    }))
    .sort((a, b) => byUrgency(a, b) || alphabetically(a.type.name, b.type.name));
}

/** A vessel's drills, the most urgent first. */
export function useDrillStandings(vesselId: string) {
  const today = useToday();
  return useLocal(['drillStandings', vesselId, today], (source) =>
    readStandings(source, vesselId, today),
  );
}

export function useDrillStanding(id: string) {
  const today = useToday();
  return useLocal(['drillStanding', id, today], async (source) => {
    const [type] = await source.find('drillTypes', { where: { id } });
    const standings = type ? await readStandings(source, type.vesselId, today) : [];
    return standings.find((standing) => standing.type.id === id) ?? null;
  });
}

export const useHeldDrills = (vesselId: string, from?: CalendarDate, to?: CalendarDate) =>
  useLocal(['heldDrills', vesselId, from, to], (source) =>
    readHeldDrills(source, [vesselId], from, to),
  );

/** A record with its type and signatures. A voided one can still be read. */
export const useDrillRecord = (id: string) =>
  useLocal(['drillRecord', id], async (source) => {
    const [record] = await source.find('drillRecords', { where: { id }, withDeleted: true });
    if (!record) return null;
    const [[type], signatures] = await Promise.all([
      source.find('drillTypes', { where: { id: record.drillTypeId }, withDeleted: true }),
      source.find('drillSignatures', { where: { drillRecordId: id }, orderBy: 'at' }),
    ]);
    return type ? { record, type, signatures } : null;
  });
