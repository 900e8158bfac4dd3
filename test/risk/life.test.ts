import { randomUUID } from 'node:crypto';
import {
  creating,
  findingsIn,
  removing,
  revertingRisk,
  reviewingRisk,
  riskChanges,
} from '@sternlight/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { riskReport } from '../../mobile/src/features/risk/report.ts';
import { pagesOf } from '../reports/pdf.ts';
import { approve, arrive, deskOf, draftOn, FALL } from '../support/risk.ts';
import { crewedVessel, put, startQuickServer } from '../support/sync.ts';

const RADAR = { ...FALL, description: 'Radar starts', controls: 'Isolate it' };

let server;
let fleet;
let master;
let dpa;

beforeEach(async () => {
  server = await startQuickServer();
  fleet = await crewedVessel(server);
  const id = await draftOn(fleet, [FALL, RADAR], { reviewDue: '2027-06-30' });
  [master, dpa] = [await deskOf(server, fleet.master, id), await deskOf(server, fleet.dpa, id)];
});
afterEach(() => server.close());

const findingsOn = (today) => findingsIn('risk', master.replica, today);

test('it is amber while it awaits a signature, and names who must give it', async () => {
  expect(await findingsOn('2027-01-01')).toEqual([]);
  await master.submit();
  expect(await findingsOn('2027-01-01')).toMatchObject([
    { level: 'amber', reason: { code: 'awaitsMaster' }, awaits: [fleet.master.member.id] },
  ]);
  await master.sign();
  expect(await findingsOn('2027-01-01')).toMatchObject([
    { level: 'amber', reason: { code: 'awaitsDpa' }, awaits: [fleet.dpa.member.id] },
  ]);

  await put(fleet.manager, 'members', { active: false }, { id: fleet.dpa.member.id });
  await master.sync();
  expect(await findingsOn('2027-01-01')).toMatchObject([{ level: 'amber', awaits: [] }]);
});

test('a review is amber for 30 days and on its day, and red after it', async () => {
  await approve(master, dpa);
  const days = ['2027-05-30', '2027-05-31', '2027-06-30', '2027-07-01'];
  const levels = await Promise.all(days.map(async (day) => (await findingsOn(day))[0]?.level));
  expect(levels).toEqual([undefined, 'amber', 'amber', 'red']);
});

test('an overdue review stays red until the version with the new date is approved', async () => {
  await approve(master, dpa);
  await master.act((seen, by) => reviewingRisk(seen, '2028-07-10', by));
  expect(await master.see()).toMatchObject({
    status: 'awaiting_master',
    versions: [{ version: 2 }, { version: 1, status: 'superseded', reviewDue: '2027-06-30' }],
  });
  expect(await findingsOn('2027-07-10')).toMatchObject([
    { level: 'red', reason: { code: 'review', days: -10 }, awaits: [fleet.master.member.id] },
  ]);

  await approve(master, dpa);
  expect(await findingsOn('2027-07-10')).toEqual([]);
});

test('a draft past its review date is red, and no longer counts once deleted', async () => {
  expect(await findingsOn('2027-07-01')).toMatchObject([{ level: 'red' }]);
  await master.remove();
  expect(await findingsOn('2027-07-01')).toEqual([]);
});

test('what was sent back is a draft, and can be signed again unchanged', async () => {
  await master.sign();
  await arrive(master, dpa);
  await dpa.sendBack('Is the horn isolated too?');
  await arrive(dpa, master);
  expect(await master.see()).toMatchObject({
    status: 'draft',
    masterSign: null,
    latest: { sendBacks: [{ comment: 'Is the horn isolated too?' }] },
  });

  await approve(master, dpa);
  expect(await master.see()).toMatchObject({ status: 'approved', version: 2 });
});

test('every change since the approval is listed, and undoing them all restores it', async () => {
  await approve(master, dpa);
  const [, radar] = await master.hazards();
  await master.edit({ activity: 'Any work on the mast' });
  await master.editHazard({ residualLikelihood: 2 });
  await master.act(() => [
    removing('hazards', radar.id),
    creating('hazards', randomUUID(), { ...radar, description: 'Dropped tool' }),
  ]);
  const draft = await master.see();
  expect(riskChanges(draft.lastApproved, draft)).toMatchObject({
    details: ['activity'],
    added: [{ description: 'Dropped tool' }],
    changed: [{ was: { residualLikelihood: 1 }, now: { residualLikelihood: 2 } }],
    removed: [{ description: 'Radar starts' }],
  });

  await master.act(async (seen) =>
    revertingRisk(seen, await master.hazards(), seen.latest, randomUUID),
  );
  await arrive(master, dpa);
  const restored = await dpa.see();
  expect(restored).toMatchObject({ status: 'approved', version: 1 });
  expect(Object.values(riskChanges(restored.lastApproved, restored)).flat()).toEqual([]);
});

test('the PDF of a signed version has its text and signers, and that of a draft has neither', async () => {
  await approve(master, dpa);
  await master.editHazard({ controls: 'Страховка <b>' });
  const draft = await master.see();
  const vessel = { name: 'Halcyon', imo: '9811000' };
  const [old, next] = await pagesOf(
    riskReport({ vessel, editions: [draft.lastApproved, draft], today: '2027-02-14' }),
  );

  expect(old.text).toMatch(/Superseded.*High · 20.*Harness.*Low · 5.*Ingrid Solheim.*Dara Okafor/);
  expect(next.text).toMatch(/Draft.*not in force.*Страховка <b>.*Not signed/);
  expect(next.text).not.toContain('Ingrid Solheim');
});
