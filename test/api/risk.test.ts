import { afterAll, beforeAll, expect, test } from 'vitest';
import { approve, arrive, deskOf, draftOn, FALL, versionOf } from '../support/risk.ts';
import { startTestServer } from '../support/server.ts';
import { attempt, CATAMARAN, change, crewedVessel, push, put, seenBy } from '../support/sync.ts';

let server;
let fleet;

beforeAll(async () => {
  server = await startTestServer();
  fleet = await crewedVessel(server);
});
afterAll(() => server.close());

const now = () => new Date().toISOString();
const sign = (user, versionId, role, more = {}) =>
  attempt(user, 'riskSignatures', { versionId, role, name: 'A. Signer', at: now(), ...more });
const sendBack = (user, versionId, role, comment = 'Add the radar.') =>
  attempt(user, 'riskSendBacks', { versionId, role, comment, at: now() });
const stored = async (table, wanted) => (await seenBy(fleet.manager, table)).find(wanted);

async function submitted() {
  const { fields, id } = await versionOf(fleet);
  return put(fleet.manager, 'riskVersions', fields, { id });
}

test('the Master signs a draft, the DPA signs, and the crew read it as approved', async () => {
  const id = await draftOn(fleet);
  const [master, dpa] = [
    await deskOf(server, fleet.master, id),
    await deskOf(server, fleet.dpa, id),
  ];
  await master.sign();
  expect(await master.see()).toMatchObject({ status: 'awaiting_dpa', version: 1 });
  await arrive(master, dpa);
  await dpa.sign();
  await dpa.sync();

  expect(await (await deskOf(server, fleet.crew, id)).see()).toMatchObject({
    status: 'approved',
    version: 1,
    masterSign: { memberId: fleet.master.member.id, name: 'Ingrid Solheim' },
    dpaSign: { memberId: fleet.dpa.member.id, name: 'Dara Okafor' },
  });
});

test('a status and signatures pushed as fields of the assessment approve nothing', async () => {
  const forged = { memberId: fleet.master.member.id, name: 'Ingrid', image: '', at: now() };
  const claims = { status: 'approved', version: 7, masterSign: forged, dpaSign: forged };
  const desk = await deskOf(server, fleet.manager, await draftOn(fleet, [FALL], claims));
  expect(await desk.see()).toMatchObject({ status: 'draft', version: 1, masterSign: null });
});

test('engineers and crew write no part of an assessment', async () => {
  const { fields, id } = await versionOf(fleet);
  const { assessmentId } = fields;
  for (const user of [fleet.engineer, fleet.crew]) {
    expect([
      await attempt(user, 'riskAssessments', { title: 'Mine' }, { id: assessmentId }),
      await attempt(user, 'hazards', { assessmentId, ...FALL }),
      await attempt(user, 'riskVersions', fields, { id }),
    ]).toEqual(Array(3).fill('not_permitted'));
  }
});

test('each signature and send-back needs its own role, on this vessel', async () => {
  const versionId = await submitted();
  const { manager, dpa, master, engineer, crew } = fleet;
  const vesselIds = [await put(manager, 'vessels', CATAMARAN)];
  const otherMaster = await server.join(manager, { role: 'master', vesselIds });
  const outsiders = {
    master: [manager, dpa, engineer, crew, otherMaster],
    dpa: [manager, master, engineer, crew],
  };

  for (const [role, users] of Object.entries(outsiders)) {
    for (const user of users) {
      expect(await sign(user, versionId, role)).toBe('not_permitted');
      expect(await sendBack(user, versionId, role)).toBe('not_permitted');
    }
    expect(await sign(fleet[role], versionId, role)).toBe('applied');
  }
});

test('the DPA cannot sign before the Master', async () => {
  const versionId = await submitted();
  expect(await sign(fleet.dpa, versionId, 'dpa')).toBe('missing');
  expect(await stored('riskSignatures', (row) => row.versionId === versionId)).toBeUndefined();
});

test('a Master who becomes DPA cannot approve their own signature', async () => {
  const versionId = await submitted();
  const both = await server.join(fleet.manager, { role: 'master', vesselIds: [fleet.vesselId] });
  expect(await sign(both, versionId, 'master', { memberId: fleet.master.member.id })).toBe(
    'applied',
  );
  await put(fleet.manager, 'members', { role: 'dpa' }, { id: both.member.id });

  expect(await sign(both, versionId, 'dpa')).toBe('not_permitted');
  expect(await sign(fleet.dpa, versionId, 'dpa')).toBe('applied');
});

test.each([
  ['no hazards', [], '', 'hazards'],
  ['a residual risk of 15', [{ ...FALL, residualLikelihood: 3 }], '', 'justification'],
  ['a residual risk of 15 and a reason', [{ ...FALL, residualLikelihood: 3 }], 'Urgent', undefined],
  [
    'a residual risk of 12',
    [{ ...FALL, residualLikelihood: 3, residualSeverity: 4 }],
    '',
    undefined,
  ],
])('submitting a version with %s', async (_, hazards, justification, faulty) => {
  const { fields, id } = await versionOf(fleet, hazards, justification);
  const [{ outcome, problems }] = await push(fleet.master, change('riskVersions', fields, { id }));
  expect([outcome, problems?.[0].field]).toEqual([faulty ? 'held' : 'applied', faulty]);
});

test('no other text can be entered under the id that a signature will point at', async () => {
  const { fields, id } = await versionOf(fleet);
  const other = { ...fields, hazards: [{ ...fields.hazards[0], controls: 'None' }] };
  expect(await attempt(fleet.manager, 'riskVersions', other, { id })).toBe('invalid');
});

test('the server numbers a version, whatever number is sent', async () => {
  const { fields, id } = await versionOf(fleet);
  await put(fleet.master, 'riskVersions', { ...fields, version: 9, overtaken: true }, { id });
  expect(await stored('riskVersions', (row) => row.id === id)).toMatchObject({
    version: 1,
    overtaken: false,
  });
});

test('a version that was sent back takes no signature, and sending back takes a comment', async () => {
  const [unsigned, halfSigned] = [await submitted(), await submitted()];
  await sign(fleet.master, halfSigned, 'master');
  expect(await sendBack(fleet.dpa, halfSigned, 'dpa', ' ')).toBe('invalid');
  expect(await sendBack(fleet.dpa, halfSigned, 'dpa')).toBe('applied');
  expect(await sendBack(fleet.master, unsigned, 'master')).toBe('applied');

  expect(await sign(fleet.master, unsigned, 'master')).toBe('not_permitted');
  expect(await sign(fleet.dpa, halfSigned, 'dpa')).toBe('not_permitted');
});

test('a signature cannot be dated ahead, or carry markup', async () => {
  const versionId = await submitted();
  expect(await sign(fleet.master, versionId, 'master', { at: '2150-01-01T00:00:00Z' })).toBe(
    'invalid',
  );
  expect(await sign(fleet.master, versionId, 'master', { image: '<svg/>' })).toBe('invalid');
});

test('nobody changes, deletes or repeats a version or a signature', async () => {
  const id = await draftOn(fleet);
  const master = await deskOf(server, fleet.master, id);
  await approve(master, await deskOf(server, fleet.dpa, id));
  const before = await master.see();
  const [version, signature] = [{ id: before.latest.id }, { id: before.masterSign.id }];

  expect([
    await attempt(fleet.master, 'riskVersions', { title: 'Other' }, version),
    await attempt(fleet.master, 'riskVersions', { version: 2 }, version),
    await attempt(fleet.master, 'riskVersions', {}, { ...version, deleted: true }),
    await attempt(fleet.master, 'riskSignatures', { name: 'Other' }, signature),
    await attempt(fleet.master, 'riskSignatures', {}, { ...signature, deleted: true }),
    await sign(fleet.master, version.id, 'master'),
    await sign(fleet.dpa, version.id, 'dpa'),
  ]).toEqual(Array(7).fill('not_permitted'));
  await master.sync();
  expect(await master.see()).toEqual(before);
});
