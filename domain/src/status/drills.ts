import { may } from '../access/may.ts';
import { plusDays } from '../rules/calendar.ts';
import { byId, groupBy } from '../rules/collections.ts';
import { unsignedAttendees } from '../rules/drills/attendance.ts';
import { readDrillSchedule, readHeldDrills } from '../rules/drills/schedule.ts';
import type { Finding, Survey, Surveyor } from './finding.ts';

/** How long attendees are asked to sign. They still can afterwards. */
const SIGNING_DAYS = 30;

async function dueDrills({ source, today }: Survey, vesselIds: string[]): Promise<Finding[]> {
  const schedule = await readDrillSchedule(source, vesselIds, today);
  return schedule
    .filter(({ level }) => level !== 'green')
    .map(({ type, level, reason }) => ({
      table: 'drillTypes',
      id: type.id,
      title: type.name,
      vesselIds: [type.vesselId],
      level,
      reason,
    }));
}

async function unsignedDrills(survey: Survey, vesselIds: string[]): Promise<Finding[]> {
  const { source, today } = survey;
  const members = byId(survey.members);
  const held = await readHeldDrills(source, vesselIds, plusDays(today, -SIGNING_DAYS));
  const where = { drillRecordId: held.map(({ record }) => record.id) };
  const all = await source.find('drillSignatures', { where });
  const signatures = groupBy(all, ({ drillRecordId }) => drillRecordId);

  return held.flatMap(({ type, record, date }): Finding | [] => {
    const { id, vesselId } = record;
    const awaits = unsignedAttendees(record, signatures.get(id) ?? []).filter((memberId) => {
      const me = members.get(memberId);
      return me && may({ me, members }, 'create', 'drillSignatures', { vesselId, memberId });
    });
    if (awaits.length === 0) return [];
    const about = { table: 'drillRecords', id, title: type.name, vesselIds: [vesselId], date };
    return { ...about, level: 'green', reason: { code: 'awaitsSignature' }, awaits };
  });
}

export const surveyDrills: Surveyor = async (survey) => {
  const vesselIds = survey.vessels.map(({ id }) => id);
  const found = await Promise.all([
    dueDrills(survey, vesselIds),
    unsignedDrills(survey, vesselIds),
  ]);
  return found.flat();
};
