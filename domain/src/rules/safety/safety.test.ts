import { expect, test } from 'vitest';
import { sourceOver } from '../../../../dev/stand-in/query.ts';
import { findingsIn } from '../../status/survey.ts';
import { expiringSafetyItems, safetyPresetOf } from './index.ts';

const TODAY = '2027-01-01';
const vessels = [
  { id: 'halcyon', archived: false },
  { id: 'sold', archived: true },
];
const raft = (more = {}) => ({
  id: 'raft',
  vesselId: 'halcyon',
  name: 'Liferaft',
  location: 'Sun deck',
  expiresAt: null,
  serviceMonths: null,
  lastServicedAt: null,
  ...more,
});
const fault = (more = {}) => ({
  id: 'fault',
  vesselId: 'halcyon',
  itemId: 'raft',
  severity: 'low',
  status: 'open',
  ...more,
});
const sourceOf = (records) => sourceOver((table) => ({ vessels, ...records })[table]);
const findings = (records) => findingsIn('safety', sourceOf(records), TODAY);
const colours = async (records) =>
  (await findings(records)).map(({ level, reason }) => `${level} ${reason.code}`);

test.each([
  [{}, []],
  [{ expiresAt: '2026-12-31' }, ['red expiry']],
  [{ expiresAt: TODAY }, ['amber expiry']],
  [{ expiresAt: '2027-04-01' }, ['amber expiry']],
  [{ expiresAt: '2027-04-02' }, []],
  [{ serviceMonths: 12 }, ['amber noStart']],
  [{ serviceMonths: 12, expiresAt: '2035-01-01' }, ['amber noStart']],
  [{ serviceMonths: 12, lastServicedAt: '2025-12-31', expiresAt: '2035-01-01' }, ['red service']],
  [{ serviceMonths: 12, lastServicedAt: '2026-01-31' }, ['amber service']],
  [{ serviceMonths: 12, lastServicedAt: '2026-02-01' }, []],
  [{ expiresAt: '2026-12-31', deleted: true }, []],
  [{ expiresAt: '2026-12-31', vesselId: 'sold' }, []],
])('on 1 January 2027 an item with %j gives %j', async (fields, expected) => {
  expect(await colours({ safetyItems: [raft(fields)] })).toEqual(expected);
});

test('the latest service counts whenever it was entered, and a voided one does not', async () => {
  const safetyItems = [raft({ serviceMonths: 12, lastServicedAt: '2025-12-01' })];
  const done = (doneAt, deleted = false) => ({ itemId: 'raft', doneAt, deleted });
  const after = (...safetyServices) => findings({ safetyItems, safetyServices });
  expect(await after(done('2026-12-01'), done('2024-12-01'))).toEqual([]);
  expect(await after(done('2026-12-01', true), done('2024-12-01'))).toMatchObject([
    { reason: { code: 'service', days: -31 } },
  ]);
});

test.each([
  [{ severity: 'high' }, ['red highFault']],
  [{ severity: 'medium' }, ['amber fault']],
  [{ severity: 'low' }, ['amber fault']],
  [{ severity: 'high', status: 'closed' }, []],
])('a fault with %j gives %j', async (fields, expected) => {
  expect(await colours({ safetyItems: [raft()], faultLogs: [fault(fields)] })).toEqual(expected);
});

test('a fault is named for its equipment, even for an item that has left the register', async () => {
  const faultLogs = [fault(), fault({ itemId: null, equipment: 'Windlass' })];
  expect(await findings({ safetyItems: [raft({ deleted: true })], faultLogs })).toMatchObject([
    { table: 'faultLogs', title: 'Liferaft · Sun deck' },
    { table: 'faultLogs', title: 'Windlass' },
  ]);
});

test('only dated items on the given vessels are reminded of', async () => {
  const dated = raft({ expiresAt: '2030-01-01' });
  const source = sourceOf({ safetyItems: [raft(), dated, { ...dated, vesselId: 'sold' }] });
  expect(await expiringSafetyItems({ source, vessels: vessels.slice(0, 1) })).toEqual([dated]);
});

test('a numbered item finds its preset, and a name that merely starts alike does not', () => {
  expect(safetyPresetOf('epirb 2')).toMatchObject({ serviceMonths: 12, lifeYears: 5 });
  expect(safetyPresetOf('Sartorial locker')).toBeUndefined();
});
