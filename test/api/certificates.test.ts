import { randomUUID } from 'node:crypto';
import { editing, findingsIn } from '@sternlight/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { samplePdf } from '../../dev/fleet/paper.ts';
import { upload } from '../support/files.ts';
import { inDays, medicalOf } from '../support/registers.ts';
import { startTestServer } from '../support/server.ts';
import {
  attempt,
  CATAMARAN,
  change,
  crewedVessel,
  deviceOf,
  pull,
  push,
  put,
  seenBy,
} from '../support/sync.ts';

let server, vesselId, manager, dpa, master, engineer, crew, otherVesselId, otherMaster;
beforeAll(async () => {
  server = await startTestServer();
  ({ vesselId, manager, dpa, master, engineer, crew } = await crewedVessel(server));
  otherVesselId = await put(manager, 'vessels', { ...CATAMARAN, name: 'Petrel' });
  otherMaster = await server.join(manager, { role: 'master', vesselIds: [otherVesselId] });
});
afterAll(() => server.close());

/** Files a medical with its scan. Gives the ids of both, and the scan's key. */
async function fileMedical(holder, filer = holder) {
  const id = await put(filer, 'certificates', medicalOf(holder, { vesselId }));
  const { fileKey } = (await upload(server, filer, samplePdf(id, 1))).body;
  const scanId = await put(filer, 'attachments', {
    parentTable: 'certificates',
    parentId: id,
    fileKey,
  });
  return { id, scanId, fileKey };
}

/** Whether anything in a device's database, or in a reply, names the certificate or its scan. */
const mentions = (held, medical) => Object.values(medical).map((secret) => held.includes(secret));
async function onDevice({ replica }) {
  const tables = ['certificates', 'attachments'];
  return JSON.stringify(
    await Promise.all(tables.map((table) => replica.find(table, { withDeleted: true }))),
  );
}
const downloads = async (user, { fileKey }) => (await user.get(`/files/${fileKey}`)).status === 200;
const [ALL, NOTHING] = [Array(3).fill(true), Array(3).fill(false)];

describe('a certificate and its scan', () => {
  test('reach their holder, the holder’s Master and the shore', async () => {
    const medical = await fileMedical(crew);
    for (const user of [crew, master, dpa, manager]) {
      expect(mentions(await onDevice(await deviceOf(server, user)), medical)).toEqual(ALL);
      expect(await downloads(user, medical)).toBe(true);
    }
  });

  test('never reach a shipmate or another vessel’s Master, by pull, download or history', async () => {
    const medical = await fileMedical(crew);
    const mate = await server.join(manager, { vesselIds: [vesselId], canLog: true });
    const history = async (user) =>
      JSON.stringify((await user.get(`/history?ids=${medical.id}`)).body);
    expect(await history(crew)).toContain('M-204');
    for (const user of [engineer, mate, otherMaster]) {
      expect(mentions(JSON.stringify(await pull(user)), medical)).toEqual(NOTHING);
      expect(mentions(await onDevice(await deviceOf(server, user)), medical)).toEqual(NOTHING);
      expect(await downloads(user, medical)).toBe(false);
      expect(await history(user)).not.toContain('M-204');
    }
  });

  test('cannot be added to, changed or taken over by them either', async () => {
    const { id, scanId } = await fileMedical(crew);
    const scan = { parentTable: 'certificates', parentId: id, mime: 'application/pdf' };
    for (const user of [engineer, otherMaster]) {
      expect([
        await attempt(user, 'certificates', medicalOf(crew)),
        await attempt(user, 'certificates', { memberId: user.member.id }, { id }),
        await attempt(user, 'certificates', {}, { id, deleted: true }),
        await attempt(user, 'certificates', medicalOf(user, { renewsId: id })),
        await attempt(user, 'attachments', scan),
        await attempt(user, 'attachments', {}, { id: scanId, deleted: true }),
      ]).toEqual(Array(6).fill('not_permitted'));
    }
  });

  test('follow a transfer: the new Master gets them without a reset, and the old one loses them', async () => {
    const mover = await server.join(manager, { vesselIds: [vesselId] });
    const medical = await fileMedical(mover);
    const [oldShip, newShip] = [
      await deviceOf(server, master),
      await deviceOf(server, otherMaster),
    ];
    const { cursor } = await pull(otherMaster);

    await put(manager, 'members', { vesselIds: [otherVesselId] }, { id: mover.member.id });
    const page = await pull(otherMaster, cursor);
    expect(page.reset).toBe(false);
    expect(page.records.map(({ table }) => table).sort()).toEqual([
      'attachments',
      'certificates',
      'members',
    ]);

    await Promise.all([oldShip.sync(), newShip.sync()]);
    expect(mentions(await onDevice(newShip), medical)).toEqual(ALL);
    expect(mentions(await onDevice(oldShip), medical)).toEqual(NOTHING);
    expect([await downloads(otherMaster, medical), await downloads(master, medical)]).toEqual([
      true,
      false,
    ]);
  });

  test('leave the Master’s device when their holder is deactivated, and return with them', async () => {
    const leaver = await server.join(manager, { vesselIds: [vesselId] });
    const medical = await fileMedical(leaver, master);
    const device = await deviceOf(server, master);
    for (const [active, expected] of [
      [false, NOTHING],
      [true, ALL],
    ]) {
      await put(manager, 'members', { active }, { id: leaver.member.id });
      await device.sync();
      expect(mentions(await onDevice(device), medical)).toEqual(expected);
    }
  });
});

test('an expiry before the issue date is refused, and so is an issue date that lies ahead', async () => {
  const id = await put(crew, 'certificates', medicalOf(crew, { attachmentId: null }));
  const results = await push(
    crew,
    change('certificates', medicalOf(crew, { expiresAt: '2025-02-14' })),
    change('certificates', { expiresAt: '2025-02-14' }, { id }),
    change('certificates', medicalOf(crew, { issuedAt: inDays(3) })),
  );
  expect(results).toMatchObject(
    ['expiresAt', 'expiresAt', 'issuedAt'].map((field) => ({
      reason: 'invalid',
      problems: [{ field }],
    })),
  );
});

test('issue and expiry dates edited on two devices merge as a pair', async () => {
  const id = await put(crew, 'certificates', medicalOf(crew));
  const devices = [await deviceOf(server, crew), await deviceOf(server, master)];
  for (const [index, values] of [
    { issuedAt: '2025-12-01' },
    { expiresAt: '2025-06-01' },
  ].entries()) {
    const [seen] = await devices[index].replica.find('certificates', { where: { id } });
    await devices[index].save([editing('certificates', seen, values)]);
    await devices[index].sync();
  }
  expect((await seenBy(crew, 'certificates')).find((one) => one.id === id)).toMatchObject({
    issuedAt: '2025-02-15',
    expiresAt: '2025-06-01',
  });
});

describe('a renewal', () => {
  test('names an existing certificate of the same holder, for good', async () => {
    const [old, id] = [await put(crew, 'certificates', medicalOf(crew)), randomUUID()];
    const renew = (holder, renewsId) =>
      attempt(manager, 'certificates', medicalOf(holder, { renewsId }), { id });
    expect([
      await renew(engineer, old),
      await renew(crew, randomUUID()),
      await renew(crew, id),
      await renew(crew, old),
      await attempt(manager, 'certificates', { renewsId: id }, { id: old }),
    ]).toEqual(['not_permitted', 'missing', 'invalid', 'applied', 'not_permitted']);
  });

  test('ends the old one’s alerts on the Master’s device, until it is deleted', async () => {
    const holder = await server.join(manager, { vesselIds: [vesselId] });
    const renew = (renewsId) =>
      put(holder, 'certificates', medicalOf(holder, { renewsId, expiresAt: inDays(700) }));
    const remove = (id) => put(holder, 'certificates', {}, { id, deleted: true });
    async function alerts() {
      const found = await findingsIn(
        'certificates',
        (await deviceOf(server, master)).replica,
        inDays(0),
      );
      return found.filter(({ memberId }) => memberId === holder.member.id).map(({ id }) => id);
    }
    const first = await put(holder, 'certificates', medicalOf(holder));
    const second = await renew(first);
    const third = await renew(second);
    await remove(second);
    expect(await alerts()).toEqual([]);
    await remove(third);
    expect(await alerts()).toEqual([first]);
  });
});
