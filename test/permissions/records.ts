import { randomUUID } from 'node:crypto';
import { plusDays, restDayId, versionIdOf } from '@sternlight/domain';
import { FALL } from '../support/risk.ts';
import { change } from '../support/sync.ts';

const [DAY, AT] = ['2026-03-01', '2026-03-01T12:00:00.000Z'];
const SIGNED = { name: 'Signer', image: '', at: AT };
const FILE = { fileName: 'scan.pdf', mime: 'application/pdf' };
const RISK = { title: 'Aloft', activity: '', reviewDue: '2150-01-01', justification: '' };

let days = 0;
const freshDate = () => plusDays('2015-01-01', days++);

/**
 * A valid record of each kind in a place, made by someone who may. `owner` is whose personal
 * records they are. Each record lists the ones it `needs`.
 */
export function recordsIn({ vesselId, manager, dpa, captain }, owner) {
  const memberId = owner.member.id;
  const made = (by, table, fields, needs = [], more = {}) => ({
    by,
    needs,
    ...change(table, fields, more),
  });
  const under = (parent, link, table, fields, by = captain) =>
    made(by, table, { [link]: parent.id, ...fields }, [parent]);
  const attached = (parent) =>
    under(parent, 'parentId', 'attachments', { parentTable: parent.table, ...FILE });
  const covering = (day, by, table, more) => {
    const { date } = day.fields;
    const seen = {
      memberId,
      vesselId,
      month: date.slice(0, 7),
      days: [{ date, cells: 'f'.repeat(12) }],
      splitRule: 'strict',
    };
    return made(by, table, { ...seen, ...more }, [day]);
  };

  const make = {
    task: () => made(captain, 'maintenanceTasks', { vesselId, title: 'Oil', intervalDays: 30 }),
    completion: () => under(make.task(), 'taskId', 'maintenanceCompletions', { doneAt: DAY }),
    reading: () =>
      made(captain, 'engineHoursReadings', { vesselId, engine: 'Port', hours: 1, at: AT }),
    safetyItem: () => made(captain, 'safetyItems', { vesselId, name: 'Liferaft' }),
    service: () => under(make.safetyItem(), 'itemId', 'safetyServices', { doneAt: DAY }),
    fault: () =>
      under(make.safetyItem(), 'itemId', 'faultLogs', {
        description: 'Torn',
        severity: 'low',
        openedAt: AT,
      }),
    faultPhoto: () => attached(make.fault()),
    trip: () => made(captain, 'trips', { vesselId, startedAt: AT }),
    logEntry: () => under(make.trip(), 'tripId', 'logEntries', { phase: 'transit', at: AT }),
    drillType: () =>
      made(captain, 'drillTypes', { vesselId, name: 'Fire', intervalDays: 30, nextDueAt: DAY }),
    drillRecord: () =>
      under(make.drillType(), 'drillTypeId', 'drillRecords', {
        at: AT,
        durationMin: 20,
        attendeeIds: [memberId],
      }),
    attendance: () =>
      under(make.drillRecord(), 'drillRecordId', 'drillSignatures', { memberId, ...SIGNED }, owner),
    document: () =>
      made(captain, 'documents', {
        vesselId,
        title: 'Manual',
        category: 'manual',
        uploadedAt: AT,
        ...FILE,
      }),
    fleetDocument: () => made(manager, 'documents', { ...make.document().fields, vesselId: null }),
    riskDraft: () => made(captain, 'riskAssessments', { vesselId, ...RISK }),
    hazard: () => under(make.riskDraft(), 'assessmentId', 'hazards', FALL),
    riskVersion() {
      const content = { ...RISK, followsId: null, hazards: [{ id: randomUUID(), ...FALL }] };
      const version = under(make.riskDraft(), 'assessmentId', 'riskVersions', content);
      return { ...version, id: versionIdOf(version.fields) };
    },
    masterSignature: () =>
      under(make.riskVersion(), 'versionId', 'riskSignatures', { role: 'master', ...SIGNED }),
    dpaSignature() {
      const first = make.masterSignature();
      return made(dpa, 'riskSignatures', { ...first.fields, role: 'dpa' }, [first]);
    },
    sendBack: () =>
      under(make.riskVersion(), 'versionId', 'riskSendBacks', {
        role: 'master',
        comment: 'No',
        at: AT,
      }),
    certificate: () =>
      made(owner, 'certificates', { memberId, type: 'medical', title: 'ENG1', issuedAt: DAY }),
    scan: () => attached(make.certificate()),
    restDay() {
      const day = { memberId, vesselId, date: freshDate(), restCells: Array(48).fill(true) };
      return made(owner, 'restDays', day, [], { id: restDayId(day, day.date) });
    },
    restApproval: () => covering(make.restDay(), captain, 'restApprovals', { at: AT }),
    restSignature: () => covering(make.restDay(), owner, 'restSignatures', SIGNED),
    restUnlock() {
      const approval = make.restApproval();
      return under(approval, 'approvalId', 'restUnlocks', {
        date: approval.fields.days[0].date,
        reason: 'Mistake',
        at: AT,
      });
    },
    restPattern: () =>
      made(owner, 'restPatterns', { memberId, name: 'Mine', restCells: Array(48).fill(true) }),
  };
  return make;
}
