import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { hoursAgo, loggingFleet } from '../support/logbook.ts';
import { attempt, put, seenBy } from '../support/sync.ts';

const { fleet } = loggingFleet();

const fire = () => ({
  vesselId: fleet.vesselId,
  name: 'Fire',
  intervalDays: 30,
  nextDueAt: '2027-02-14',
});
const record = async (more = {}) => ({
  drillTypeId: await put(fleet.master, 'drillTypes', fire()),
  at: hoursAgo(2),
  durationMin: 25,
  attendeeIds: [fleet.crew.member.id],
  ...more,
});
const signing = (drillRecordId) => ({ drillRecordId, name: 'Олена Коваль', at: hoursAgo(1) });

test('engineers and crew neither schedule nor record drills', async () => {
  for (const user of [fleet.engineer, fleet.crew, fleet.mate]) {
    expect(await attempt(user, 'drillTypes', fire())).toBe('not_permitted');
    expect(await attempt(user, 'drillRecords', await record())).toBe('not_permitted');
  }
});

test.each([
  ['no attendee', { attendeeIds: [] }],
  ['an attendee who is no member', { attendeeIds: [randomUUID()] }],
  ['next week’s date', { at: hoursAgo(-170) }],
])('a record with %s is held', async (_, fields) => {
  expect(await attempt(fleet.master, 'drillRecords', await record(fields))).toBe('invalid');
});

test('a record never changes, and cannot be signed once it is voided', async () => {
  const id = await put(fleet.master, 'drillRecords', await record());
  expect(await attempt(fleet.master, 'drillRecords', { durationMin: 60 }, { id })).toBe(
    'not_permitted',
  );
  await put(fleet.master, 'drillRecords', {}, { id, deleted: true });
  expect(await attempt(fleet.crew, 'drillSignatures', signing(id))).toBe('invalid');
});

test('only an attendee signs, for themselves, and the signature stays as given', async () => {
  const { master, crew } = fleet;
  const signature = {
    ...signing(await put(master, 'drillRecords', await record())),
    memberId: crew.member.id,
  };
  expect(await attempt(master, 'drillSignatures', signature)).toBe('not_permitted');

  const id = await put(crew, 'drillSignatures', signature);
  expect(await attempt(crew, 'drillSignatures', { name: 'Someone' }, { id })).toBe('not_permitted');
  expect(await attempt(crew, 'drillSignatures', {}, { id, deleted: true })).toBe('not_permitted');
  expect(await seenBy(master, 'drillSignatures')).toMatchObject([{ ...signature, deleted: false }]);
});
