import { describe, expect, test } from 'vitest';
import { aboard, ann, bo, drill, entry, rested, TODAY, trip } from './ship.ts';

const only = async (code, records, until = TODAY) =>
  (await aboard(records, until)).filter((concern) => concern.code === code);

test('a vessel whose records are in order has nothing to find', async () => {
  expect(await aboard({})).toEqual([]);
});

test('a vessel with empty registers is not called ready', async () => {
  const empty = { documents: [], safetyItems: [], maintenanceTasks: [], riskSignatures: [] };
  const found = await only('nothingOnFile', { ...empty, drillTypes: [], restDays: [] });
  expect(found.map(({ area }) => area).join()).toBe(
    'documents,safety,maintenance,drills,risk,rest',
  );
});

describe('work during recorded rest', () => {
  const restDays = [rested(ann, '2027-03-10', '0-8 12-13 20-24')];
  const drillAt = (at, more = {}, days = restDays) =>
    only('drillDuringRest', { restDays: days, drillRecords: [drill('fire', at, more)] });
  const entryAt = (at, more = {}) =>
    only('logDuringRest', { restDays, trips: [trip(10, 10)], logEntries: [entry(at, more)] });

  test('a drill is placed on the grid by the ship’s clock, not by UTC', async () => {
    expect(await drillAt('2027-03-10T07:00', { utcOffset: 120 })).toEqual([]);
    expect(await drillAt('2027-03-11T01:00', { utcOffset: -240 })).toMatchObject([
      { member: { id: ann }, date: '2027-03-10', level: 'red' },
    ]);
  });

  test('a drill may end as rest begins, but not a minute later', async () => {
    expect(await drillAt('2027-03-10T11:20', { durationMin: 40 })).toEqual([]);
    expect(await drillAt('2027-03-10T11:20', { durationMin: 41 })).toHaveLength(1);
  });

  test('a drill that runs past midnight meets the next day’s rest', async () => {
    expect(await drillAt('2027-03-09T23:45')).toMatchObject([{ date: '2027-03-10' }]);
  });

  test('a plan is no record, and work on another vessel is no rest', async () => {
    const planned = [{ ...restDays[0], planned: true }];
    const elsewhere = [...restDays, rested(ann, '2027-03-10', '20-24', { vesselId: 'tender' })];
    expect(await drillAt('2027-03-10T07:00', {}, planned)).toEqual([]);
    expect(await drillAt('2027-03-10T07:00', {}, elsewhere)).toEqual([]);
  });

  test('a log entry in the middle of rest is found, and one at the change of watch is not', async () => {
    expect(await entryAt('2027-03-10T10:10', { utcOffset: 120 })).toMatchObject([
      { member: { id: ann }, date: '2027-03-10' },
    ]);
    expect(await entryAt('2027-03-10T12:00')).toEqual([]);
    expect(await entryAt('2027-03-10T13:00')).toEqual([]);
  });

  test('an addendum about a time when its author slept is no contradiction', async () => {
    expect(await entryAt('2027-03-10T03:00', { phase: 'addendum' })).toEqual([]);
  });
});

describe('rest during a trip', () => {
  const gaps = async (records, until = TODAY) =>
    (await only('tripUnrecorded', records, until)).map(
      ({ member, dates }) => `${member.displayName} ${dates.map((date) => date.slice(8)).join()}`,
    );

  test('each day of a trip must be recorded, by everyone', async () => {
    const restDays = [rested(ann, '2027-03-16')];
    expect(await gaps({ trips: [trip(15, 17)], restDays })).toEqual(['ann 15,17', 'bo 15,16,17']);
  });

  test('a trip closed days after its post-trip entry ended with that entry', async () => {
    const logEntries = [entry('2027-03-15T18:00', { phase: 'post_trip' })];
    expect(await gaps({ trips: [trip(15, 19)], logEntries })).toEqual(['ann 15', 'bo 15']);
  });

  test('a trip before someone’s first trace aboard is not held against them', async () => {
    const restDays = [rested(ann, '2026-01-05')];
    expect(await gaps({ trips: [trip(2, 3)], restDays })).toEqual(['ann 02,03']);
  });

  test('looking ahead on an open trip invents no unrecorded days', async () => {
    const restDays = [rested(ann, '2027-03-18'), rested(ann, '2027-03-19')];
    const records = { trips: [trip(18)], restDays };
    const found = await aboard(records, '2027-05-10');
    expect(found.filter(({ group }) => group === 'rest')).toMatchObject([
      { member: { id: bo }, dates: ['2027-03-18', '2027-03-19'] },
    ]);
  });
});

test('a finished month needs both signatures, on the days as they now stand', async () => {
  const day = rested(ann, '2027-01-31', '0-12', { approvalId: 'approval' });
  const days = [{ date: day.date, cells: 'ffffff000000' }];
  const signed = { ...day, month: '2027-01', days, at: '2027-02-01T09:00:00.000Z' };
  const restApprovals = [{ ...signed, id: 'approval', signature: signed }];
  const lacking = async (records) =>
    (await only('monthUnsigned', { restDays: [day], ...records })).map(({ by }) => by);

  expect(await lacking({})).toEqual(['both']);
  expect(await lacking({ restApprovals })).toEqual(['seafarer']);
  expect(await lacking({ restApprovals, restSignatures: [signed] })).toEqual([]);
  const restDays = [rested(ann, day.date, '0-13')];
  expect(await lacking({ restApprovals, restSignatures: [signed], restDays })).toEqual(['both']);
});

test('an expired medical is one finding, and a missing one is found too', async () => {
  const certificates = [{ id: 'old', memberId: ann, type: 'medical', expiresAt: '2027-03-19' }];
  expect(await aboard({ certificates })).toMatchObject([
    { code: 'noMedical', gap: { member: { id: ann }, medical: { id: 'old' } } },
    { code: 'noMedical', gap: { member: { id: bo }, medical: undefined } },
  ]);
});

test('someone who missed the month’s abandon ship drill is named', async () => {
  const drillRecords = [
    drill('fire', '2027-03-15T10:00'),
    drill('abandon_ship', '2027-03-15T11:00', { attendeeIds: [ann] }),
  ];
  expect(await aboard({ drillRecords })).toMatchObject([
    { code: 'noMuster', member: { id: bo }, musters: ['abandon_ship'] },
  ]);
});

test('a risk assessment edited since its approval is found', async () => {
  const hazards = [{ id: 'new', assessmentId: 'aloft', description: 'Radar', position: 0 }];
  expect(await aboard({ hazards })).toMatchObject([{ code: 'riskEdited' }]);
});

describe('maintenance', () => {
  const reading = (day, hours, more = {}) => {
    const at = `2027-03-${day}T08:00:00.000Z`;
    return { id: at, engine: 'Main', at, hours, completionId: null, ...more };
  };
  const jumps = (...engineHoursReadings) => only('fastMeter', { engineHoursReadings });

  test('engine hours may not rise faster than the clock, except onto a new meter', async () => {
    expect(await jumps(reading(10, 100), reading(11, 124))).toEqual([]);
    expect(await jumps(reading(10, 100), reading(11, 130))).toHaveLength(1);
    expect(await jumps(reading(10, 100), reading(11, 900, { meterReplaced: true }))).toEqual([]);
    expect(await jumps(reading(10, 100), reading(11, 130, { completionId: 'job' }))).toEqual([]);
  });

  test('overdue critical equipment stands apart, before what else is overdue', async () => {
    const late = { intervalDays: 30, lastDoneAt: '2027-01-01' };
    const maintenanceTasks = [
      { ...late, id: 'teak' },
      { ...late, id: 'steering', critical: true },
    ];
    expect(await aboard({ maintenanceTasks })).toMatchObject([
      { group: 'critical', finding: { id: 'steering' } },
      { group: 'overdue', finding: { id: 'teak' } },
    ]);
  });

  test('looking ahead foresees hours that will run out at the engine’s pace', async () => {
    const oil = { id: 'oil', engine: 'Main', intervalHours: 250, lastDoneHours: 0 };
    const records = {
      maintenanceTasks: [{ ...oil, lastDoneAt: null }],
      engineHoursReadings: [reading(10, 100), reading(20, 200)],
    };
    expect(await only('hoursRunOut', records, '2027-03-24')).toEqual([]);
    expect(await only('hoursRunOut', records, '2027-03-25')).toHaveLength(1);
  });
});

test('looking ahead lists what will have lapsed, and nothing that is still valid that day', async () => {
  const safetyItems = [{ id: 'flares', name: 'Flares', expiresAt: '2027-03-30' }];
  expect(await aboard({ safetyItems }, '2027-03-30')).toEqual([]);
  expect(await aboard({ safetyItems }, '2027-03-31')).toMatchObject([
    { group: 'lapsing', finding: { id: 'flares', reason: { code: 'expiry', days: 10 } } },
  ]);
});
