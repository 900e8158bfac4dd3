import { randomUUID } from 'node:crypto';
import { findingsIn } from '@sternlight/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LedgerService } from '../../backend/src/sync/ledger.service.ts';
import { samplePdf } from '../../dev/fleet/paper.ts';
import { MANUAL, upload } from '../support/files.ts';
import { startTestServer } from '../support/server.ts';
import { attempt, CATAMARAN, crewedVessel, deviceOf, put, seenBy } from '../support/sync.ts';

let server, vesselId, manager, master, engineer, crew, otherMaster;
beforeAll(async () => {
  server = await startTestServer();
  ({ vesselId, manager, master, engineer, crew } = await crewedVessel(server));
  const vesselIds = [await put(manager, 'vessels', { ...CATAMARAN, name: 'Petrel' })];
  otherMaster = await server.join(manager, { role: 'master', vesselIds });
});
afterAll(() => server.close());

const fileOf = async (user) => (await upload(server, user, samplePdf(randomUUID()))).body;
const fetchedBy = ({ fileKey }, ...users) =>
  Promise.all(users.map(async (user) => (await user.get(`/files/${fileKey}`)).status));
const stored = async (table, id) => (await seenBy(manager, table)).find((each) => each.id === id);

test('a vessel’s document is fetched aboard, and not from another vessel or organisation, even with its key', async () => {
  const file = await fileOf(master);
  expect(await fetchedBy(file, master, crew, manager)).toEqual([200, 404, 404]);
  const id = await put(master, 'documents', {
    ...MANUAL,
    ...file,
    vesselId,
    uploadedBy: crew.member.id,
  });
  expect(await stored('documents', id)).toMatchObject({
    ...MANUAL,
    ...file,
    uploadedBy: master.member.id,
  });
  expect(await fetchedBy(file, crew, manager)).toEqual([200, 200]);
  expect(await fetchedBy(file, otherMaster, await server.signUp(), server)).toEqual([
    404, 404, 401,
  ]);

  await put(master, 'documents', {}, { id, deleted: true });
  expect(await fetchedBy(file, crew)).toEqual([404]);
});

test('shore files for the whole fleet, and everyone reads it', async () => {
  const file = await fileOf(manager);
  await put(manager, 'documents', { ...MANUAL, ...file });
  expect(await fetchedBy(file, crew, otherMaster)).toEqual([200, 200]);
  expect(await attempt(master, 'documents', { ...MANUAL, ...(await fileOf(master)) })).toBe(
    'not_permitted',
  );
  const own = { ...MANUAL, ...(await fileOf(engineer)), vesselId };
  expect(await attempt(engineer, 'documents', own)).toBe('not_permitted');
});

test('a medical’s scan is as private as the medical, and its key cannot be cited elsewhere', async () => {
  const deckhand = await server.join(manager, { vesselIds: [vesselId] });
  const memberId = deckhand.member.id;
  const medical = {
    memberId,
    type: 'medical',
    title: 'ENG1',
    number: '1',
    issuer: 'MCA',
    issuedAt: '2026-01-05',
  };
  const parent = {
    parentTable: 'certificates',
    parentId: await put(deckhand, 'certificates', medical),
  };
  const scan = await fileOf(deckhand);
  await put(deckhand, 'attachments', { ...parent, ...scan, uploadState: 'uploaded' });
  expect(await fetchedBy(scan, master, manager, engineer, otherMaster)).toEqual([
    200, 200, 404, 404,
  ]);
  expect(await seenBy(engineer, 'attachments')).toEqual([]);
  expect(await attempt(master, 'documents', { ...MANUAL, ...scan, vesselId })).toBe(
    'not_permitted',
  );
  expect(await attempt(engineer, 'attachments', { ...parent, ...(await fileOf(engineer)) })).toBe(
    'not_permitted',
  );

  await put(manager, 'members', { active: false }, { id: memberId });
  expect(await fetchedBy(scan, master, deckhand)).toEqual([404, 403]);
  expect((await upload(server, deckhand, samplePdf('Late'))).status).toBe(403);
});

test('a record that went ahead takes its author’s file once, with the file’s own type and size', async () => {
  const taskId = await put(engineer, 'maintenanceTasks', {
    vesselId,
    title: 'Impeller',
    intervalDays: 90,
  });
  const parentId = await put(engineer, 'maintenanceCompletions', { taskId, doneAt: '2026-01-05' });
  const ahead = {
    parentTable: 'maintenanceCompletions',
    parentId,
    mime: 'image/png',
    sizeBytes: 1,
  };
  const id = await put(engineer, 'attachments', ahead);
  const supply = (user, fields) => attempt(user, 'attachments', fields, { id });
  const file = await fileOf(engineer);

  expect(await supply(engineer, { fileKey: 'f'.repeat(64) })).toBe('missing');
  expect(await supply(engineer, await fileOf(await server.signUp()))).toBe('missing');
  expect(await supply(master, await fileOf(master))).toBe('not_permitted');
  expect(await supply(engineer, { fileKey: file.fileKey })).toBe('applied');
  expect(await supply(engineer, await fileOf(engineer))).toBe('not_permitted');
  expect(await supply(engineer, { fileKey: null })).toBe('not_permitted');
  await supply(engineer, { mime: 'text/html' });
  expect(await stored('attachments', id)).toMatchObject({ ...file, vesselId });
  expect(
    await attempt(engineer, 'attachments', {
      ...ahead,
      parentTable: 'maintenanceTasks',
      parentId: taskId,
    }),
  ).toBe('invalid');
});

test('a Master cannot supersede the fleet’s document with a revision of their own', async () => {
  const originalId = await put(manager, 'documents', { ...MANUAL, ...(await fileOf(manager)) });
  const revision = { ...MANUAL, ...(await fileOf(master)), vesselId, originalId, revision: 2 };
  expect(await attempt(master, 'documents', revision)).toBe('not_permitted');
});

test('the server and a device agree that only the current revision’s expiry counts', async () => {
  const licence = { ...MANUAL, ...(await fileOf(master)), vesselId, expiresAt: '2026-12-31' };
  const originalId = await put(master, 'documents', licence);
  const id = await put(master, 'documents', {
    ...licence,
    originalId,
    revision: 2,
    expiresAt: '2027-01-31',
  });
  const sources = [
    server.app.get(LedgerService).records(manager.member.orgId),
    (await deviceOf(server, crew)).replica,
  ];
  for (const source of sources) {
    expect(await findingsIn('documents', source, '2027-01-01')).toMatchObject([
      { id, level: 'amber', reason: { code: 'expiry', days: 30 }, vesselIds: [vesselId] },
    ]);
  }
});
