import { expect, test } from 'vitest';
import { sourceOver } from '../../../../dev/stand-in/query.ts';
import { findingsIn } from '../../status/survey.ts';
import {
  drillEvents,
  musterStandings,
  readDrillSchedule,
  readHeldDrills,
  solasDrillsLacking,
  whoMissedDrill,
} from './index.ts';

const TODAY = '2027-03-20';
const vesselId = 'halcyon';
const crew = ['ann', 'bo', 'cy', 'di'].map((id) => ({
  id,
  role: 'crew',
  active: true,
  vesselIds: [vesselId],
}));
const ids = (members) => members.map(({ id }) => id);
const fire = {
  id: 'fire',
  vesselId,
  name: 'Fire drill',
  muster: null,
  intervalDays: 30,
  nextDueAt: '2027-03-27',
};
const heldOn = (date, attendeeIds = ids(crew), more = {}) => ({
  ...{ id: date, vesselId, drillTypeId: 'fire', at: `${date}T10:00:00.000Z`, attendeeIds },
  ...more,
});

function aboard(drillRecords, more = {}) {
  const vessels = [{ id: vesselId, archived: false }];
  const tables = { vessels, members: crew, drillTypes: [fire], drillRecords, ...more };
  return sourceOver((table) => tables[table]);
}
const schedule = (...records) => readDrillSchedule(aboard(records), [vesselId], TODAY);
const held = (...records) => readHeldDrills(aboard(records), [vesselId]);

test.each([
  ['2027-03-19', []],
  ['2027-03-20', ['amber']],
  ['2027-03-27', ['amber']],
  ['2027-03-28', ['red']],
])('on %s a drill first due on 27 March gives %j', async (today, levels) => {
  const findings = await findingsIn('drills', aboard([]), today);
  expect(findings.map(({ level }) => level)).toEqual(levels);
});

test('the latest record sets the next drill, whatever came later or was voided', async () => {
  const voided = heldOn('2027-03-18', ['ann'], { deleted: true });
  const [drill] = await schedule(heldOn('2027-03-10'), heldOn('2027-02-01'), voided);
  expect(drill).toMatchObject({ nextDueAt: '2027-04-09', level: 'green' });
});

test('a drill counts on the day that the ship’s clock showed', async () => {
  const inAuckland = heldOn('', ['ann'], { at: '2027-02-28T20:00:00.000Z', utcOffset: 780 });
  expect(await schedule(inAuckland)).toMatchObject([{ nextDueAt: '2027-03-31' }]);
  expect(
    await readHeldDrills(aboard([inAuckland]), [vesselId], '2027-02-01', '2027-02-28'),
  ).toEqual([]);
});

test('those who took no part within the interval have missed the drill', async () => {
  const drills = await held(
    heldOn('2027-02-17'),
    heldOn('2027-02-18', ['ann']),
    heldOn('2027-03-19', ['bo']),
  );
  expect(ids(whoMissedDrill(fire, drills, crew, TODAY))).toEqual(['cy', 'di']);
});

test('a quarter of the crew may lack the month’s drill, but no more', async () => {
  const standings = async (...records) => musterStandings(await held(...records), crew, TODAY);
  expect(await standings(heldOn('2027-02-20', ['ann', 'bo', 'cy']))).toMatchObject([
    { muster: 'fire', dueOnSailing: false, missed: [{ id: 'di' }] },
    { muster: 'abandon_ship', dueOnSailing: true },
  ]);
  expect((await standings(heldOn('2027-03-01', ['ann', 'bo'])))[0].dueOnSailing).toBe(true);
  expect((await standings(heldOn('2027-02-19')))[0].dueOnSailing).toBe(true);
});

test('the SOLAS set offers only what is lacking, and a pump test is no fire drill', () => {
  const types = ['Abandon-ship drill', 'Fire pump test', 'security'].map((name) => ({
    name,
    muster: null,
  }));
  const offered = solasDrillsLacking(types).map(({ name }) => name);
  expect(offered).toHaveLength(7);
  expect(offered).toContain('Fire');
});

test('a recent drill awaits the attendees who can still sign, and stays green', async () => {
  const members = [...crew.slice(0, 3), { ...crew[3], vesselIds: [] }];
  const drillSignatures = [{ drillRecordId: '2027-03-18', memberId: 'ann' }];
  const source = aboard([heldOn('2027-01-05'), heldOn('2027-03-18')], { members, drillSignatures });
  expect(await findingsIn('drills', source, TODAY)).toMatchObject([
    { id: '2027-03-18', level: 'green', awaits: ['bo', 'cy'] },
  ]);
});

test('the calendar repeats an overdue drill from today, not from the day it was missed', async () => {
  const record = heldOn('2027-02-10');
  const span = { from: '2027-02-01', to: '2027-05-31', today: TODAY };
  const events = drillEvents(await schedule(record), await held(record), span);
  expect(events.map(({ state, date }) => `${state} ${date}`)).toEqual([
    'held 2027-02-10',
    'due 2027-03-12',
    'planned 2027-04-19',
    'planned 2027-05-19',
  ]);
});
