import { randomUUID } from 'node:crypto';
import { AREAS, findingsIn } from '@sternlight/domain';
import { sourceOver } from '../../dev/stand-in/query.ts';
import { inspect, listConcerns } from '../../domain/src/rules/inspection/index.ts';
import { cells } from '../rest/days.ts';

export const TODAY = '2027-03-20';
export const [ann, bo] = [randomUUID(), randomUUID()];

const FAR = '2030-01-01';
const vesselId = 'halcyon';
const crew = [ann, bo];
const instant = (minute) => `${minute}:00.000Z`;
const march = (day, time) => instant(`2027-03-${String(day).padStart(2, '0')}T${time}`);

export const rested = (memberId, date, hours = '0-8 18-24', more = {}) => ({
  ...{ id: `${memberId}/${date}`, memberId, date, restCells: cells(hours) },
  ...{ leave: false, planned: false, comment: '', approvalId: null, ...more },
});

export const drill = (drillTypeId, at, more = {}) => ({
  ...{ id: drillTypeId, drillTypeId, at: instant(at), utcOffset: 0 },
  ...{ durationMin: 30, attendeeIds: crew, ...more },
});

/** A trip between two days of March. Without the second it is still open. */
export const trip = (first, last = 0) => ({
  ...{ id: 'trip', startedAt: march(first, '02:00'), utcOffset: 0 },
  ...{ status: last ? 'closed' : 'open', closedAt: last ? march(last, '19:00') : null },
});

export const entry = (at, more = {}) => ({
  ...{ id: at, tripId: 'trip', at: instant(at), utcOffset: 0 },
  ...{ phase: 'transit', authorId: ann, amendsId: null, ...more },
});

const musters = ['fire', 'abandon_ship'];
const aloft = { title: 'Work aloft', activity: '', justification: '', reviewDue: FAR };

const IN_ORDER = {
  vessels: [
    { id: vesselId, archived: false, engines: ['Main'], formerEngines: [], splitRule: 'strict' },
  ],
  members: crew.map((id) => {
    const displayName = id === ann ? 'ann' : 'bo';
    return { id, displayName, role: 'crew', active: true, vesselIds: [vesselId] };
  }),
  certificates: crew.map((id) => ({ id, memberId: id, type: 'medical', expiresAt: FAR })),
  documents: [{ id: 'registry', category: 'certificate', expiresAt: null, nextSurveyAt: null }],
  safetyItems: [{ id: 'raft', name: 'Liferaft', expiresAt: FAR }],
  maintenanceTasks: [{ id: 'anodes', intervalMonths: 12, lastDoneAt: TODAY }],
  drillTypes: musters.map((id) => ({ id, muster: id, intervalDays: 30 })),
  drillRecords: musters.map((id) => drill(id, '2027-03-15T10:00')),
  drillSignatures: musters.flatMap((id) =>
    crew.map((memberId) => ({ drillRecordId: id, memberId })),
  ),
  restDays: [rested(ann, TODAY)],
  riskAssessments: [{ ...aloft, id: 'aloft' }],
  riskVersions: [
    { ...aloft, id: 'first', assessmentId: 'aloft', version: 1, hazards: [], overtaken: false },
  ],
  riskSignatures: ['master', 'dpa'].map((role) => {
    return { versionId: 'first', role, memberId: role, at: march(1, '09:00') };
  }),
};

/** What an inspector would find on a vessel that is in order but for these tables. */
export async function aboard(records, until = TODAY) {
  const tables = { ...IN_ORDER, ...records };
  const source = sourceOver((table) => tables[table]?.map((row) => ({ vesselId, ...row })));
  const [vessel] = await source.find('vessels');
  const findings = await Promise.all(AREAS.map((area) => findingsIn(area, source, TODAY)));
  const inspection = await inspect(source, { vessel, today: TODAY, until });
  return listConcerns(inspection, findings.flat()).map((concern) => Object(concern));
}
