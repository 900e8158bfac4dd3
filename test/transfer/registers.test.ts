import { calendarDateOf, withEngines } from '@sternlight/domain';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';
import { attempt, put, seenBy } from '../support/sync.ts';
import { openDesk } from './desk.ts';

const TASKS = 'Task,Interval,Last done';
const CERTIFICATES = 'Name,Certificate,Issued,Expires';
const today = calendarDateOf(new Date());

let desk, master, vesselId;
beforeEach(async () => {
  desk = await openDesk();
  ({ master, vesselId } = desk);
});

const addTask = (fields) =>
  put(master, 'maintenanceTasks', { vesselId, title: 'Anodes', intervalMonths: 6, ...fields });
const taskCalled = async (title) =>
  (await seenBy(master, 'maintenanceTasks')).find((task) => task.title === title);
const addMedical = () =>
  put(master, 'certificates', {
    memberId: desk.crew.member.id,
    type: 'medical',
    title: 'ENG1',
    number: '007',
    issuedAt: '2020-02-03',
    expiresAt: '2022-02-03',
  });

describe.each(['xlsx', 'csv'])('an export as %s', (format) => {
  test('of each register imports as no change', async () => {
    const oil = {
      title: '=1+1',
      equipment: "'@home",
      engine: 'Port',
      intervalHours: 1.125,
      intervalDays: 1,
      instructions: '- Drain; "warm"\n- Fill',
    };
    const taskId = await addTask({ ...oil, lastDoneAt: '2024-01-02', lastDoneHours: 1 });
    await put(master, 'maintenanceCompletions', { taskId, doneAt: '2025-03-04', hours: 12.345 });
    for (const intervalMonths of [3, 1, 3]) await addTask({ intervalMonths });
    for (const expiresAt of [null, '2031-01-02', '2030-01-02', '2030-01-02']) {
      await put(master, 'safetyItems', { vesselId, name: 'Lifejacket', expiresAt });
    }
    await put(master, 'safetyItems', {
      vesselId,
      name: '#1 raft',
      serial: '0012',
      serviceMonths: 12,
    });
    await put(master, 'safetyItems', { vesselId, name: '#2 raft' });
    await addMedical();
    const [vessel] = await seenBy(master, 'vessels');
    await put(master, 'vessels', withEngines(vessel, [{ was: 'Port', name: 'Wing' }]), {
      id: vesselId,
    });

    for (const [kind, same] of Object.entries({
      maintenance: 4,
      safety: 6,
      certificates: 1,
      readings: 1,
    })) {
      const { outcomes } = await desk.preview(kind, await desk.exported(kind, format));
      expect(outcomes, kind).toEqual(Array(same).fill('same'));
    }
  });

  test('keeps what looks like a formula as text', async () => {
    for (const title of ['=A1', '+A1', '-A1', '@A1'])
      await addTask({ title, instructions: `${title}\nmore` });
    const bytes = await desk.exported('maintenance', format);
    const text =
      format === 'csv'
        ? strFromU8(bytes)
        : Object.values(unzipSync(bytes))
            .map((part) => strFromU8(part))
            .join();
    expect(text.match(format === 'csv' ? /"'[=+@-]A1/g : /<t[^>]*>[=+@-]A1/g)).toHaveLength(8);
  });
});

test('importing again adds no duplicates, while alike lifejackets each count', async () => {
  const file = [
    'Item,Location,S/N',
    'Lifejacket,Saloon,',
    'Lifejacket,Saloon,n/a',
    'EPIRB,Bridge,A1',
    'epirb,Bridge,A1',
  ];
  expect((await desk.bringIn('safety', file)).outcomes).toEqual(['add', 'add', 'add', 'skip']);
  expect((await desk.bringIn('safety', file)).outcomes).toEqual(['same', 'same', 'same', 'skip']);

  const readings = [
    'Date,Engine,Hours',
    '1 May 2025,port,1204',
    '1 May 2025,port,1200',
    `${today},port,1300`,
  ];
  expect((await desk.bringIn('readings', readings)).counts.add).toBe(3);
  expect((await desk.bringIn('readings', readings)).counts.same).toBe(3);
});

test('a row with a serial number gets its item before a row without one can', async () => {
  await put(master, 'safetyItems', { vesselId, name: 'EPIRB', location: 'Bridge', serial: 'A1' });
  const file = ['Item,Location,S/N,Expiry', 'EPIRB,Bridge,,', 'EPIRB,Bridge,A1,2031-01-02'];
  expect((await desk.preview('safety', file)).outcomes).toEqual(['add', 'update']);
});

test('a row that the server refuses holds back no other', async () => {
  const tamper = (lines) =>
    lines.with(1, { ...lines[1], fields: { ...lines[1].fields, lastDoneAt: '2190-01-01' } });
  await desk.bringIn('maintenance', [TASKS, 'A,Weekly,', 'B,Weekly,', 'C,Weekly,'], { tamper });
  expect((await seenBy(master, 'maintenanceTasks')).map(({ title }) => title)).toEqual(['A', 'C']);
  expect(await desk.held()).toHaveLength(1);
});

describe('a "last done" for a task that exists', () => {
  test('says so when it ends the task’s being overdue', async () => {
    await addTask({ lastDoneAt: '2020-01-01' });
    const { lines } = await desk.bringIn('maintenance', [TASKS, `anodes,6 months,${today}`]);
    expect(lines).toMatchObject([{ outcome: 'update', clears: true }]);
    expect(await taskCalled('Anodes')).toMatchObject({ lastDoneAt: today });
  });

  test('says so when a later completion outranks it', async () => {
    await put(master, 'maintenanceCompletions', {
      taskId: await addTask({}),
      doneAt: '2025-03-04',
    });
    const { lines } = await desk.preview('maintenance', [TASKS, 'Anodes,6 months,2024-01-01']);
    expect(lines).toMatchObject([
      { outcome: 'skip', notes: [expect.stringContaining('4 Mar 2025')] },
    ]);
  });

  test('is not wiped by an empty cell', async () => {
    await addTask({ lastDoneAt: '2020-01-01' });
    expect((await desk.preview('maintenance', [TASKS, 'Anodes,6 months,'])).outcomes).toEqual([
      'same',
    ]);
  });
});

test('a later certificate renews the one held, and a stranger is asked about', async () => {
  const renewsId = await addMedical();
  const file = [
    CERTIFICATES,
    '"КОВАЛЬ, Олена",ENG 1,2025-01-13,2190-01-13',
    'Олена Коваль,ENG1,2018-01-13,2020-01-13',
    'L. Wrona,PST,2025-01-13,',
  ];
  const { outcomes, lines, questions } = await desk.bringIn('certificates', file);
  expect(outcomes).toEqual(['add', 'skip', 'problem']);
  expect(lines[0]).toMatchObject({ clears: true, fields: { renewsId, type: 'medical' } });
  expect(questions).toMatchObject([{ kind: 'person', text: 'L. Wrona' }]);
});

test('an import’s history is as private as its records, and as closed to change', async () => {
  await desk.bringIn('certificates', [CERTIFICATES, 'Олена Коваль,ENG1,2025-01-13,2027-01-13']);
  await desk.bringIn('maintenance', [TASKS, 'Anodes,Yearly,']);
  const parts = await seenBy(desk.engineer, 'importParts');
  expect(parts).toMatchObject([{ parentTable: 'maintenanceTasks' }]);
  expect(await attempt(desk.crew, 'importParts', { undone: true }, { id: parts[0].id })).toBe(
    'not_permitted',
  );
});

describe('undoing', () => {
  beforeEach(async () => {
    await addTask({ lastDoneAt: '2020-01-01' });
    await desk.bringIn('maintenance', [
      TASKS,
      'Anodes,Yearly,2021-01-01',
      'Belt,Weekly,',
      'Coolant,Monthly,',
      'Davit,Daily,',
    ]);
  });
  const complete = async (title) =>
    put(desk.engineer, 'maintenanceCompletions', {
      taskId: (await taskCalled(title)).id,
      doneAt: '2025-01-01',
    });
  const change = async (title, fields) =>
    put(desk.engineer, 'maintenanceTasks', fields, { id: (await taskCalled(title)).id });
  const live = async () =>
    (await seenBy(master, 'maintenanceTasks'))
      .flatMap(({ title, deleted }) => (deleted ? [] : title))
      .sort();

  test('removes what was added and restores what was updated, but keeps work done since', async () => {
    await complete('Belt');
    await change('Coolant', { critical: true });
    await change('Anodes', { instructions: 'Both hulls' });
    await desk.device.sync();
    await desk.undo();
    expect(await live()).toEqual(['Anodes', 'Belt', 'Coolant']);
    expect(await taskCalled('Anodes')).toMatchObject({
      intervalMonths: 6,
      lastDoneAt: '2020-01-01',
      instructions: 'Both hulls',
    });
    expect(await desk.history()).toMatchObject([{ added: 3, updated: 1, undone: true, kept: 2 }]);
  });

  test('is held by the server when the device has not seen that work, and then succeeds', async () => {
    await complete('Belt');
    await desk.undo();
    expect(await live()).toHaveLength(4);
    expect(await desk.history()).toMatchObject([{ undone: false }]);
    await desk.undo();
    expect(await live()).toEqual(['Anodes', 'Belt']);
  });
});
