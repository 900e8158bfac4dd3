import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { approve, arrive, deskOf, draftOn } from '../support/risk.ts';
import { startTestServer } from '../support/server.ts';
import { crewedVessel } from '../support/sync.ts';

let server;
let fleet;
let id;
let manager;
let master;
let dpa;

beforeAll(async () => {
  server = await startTestServer();
  fleet = await crewedVessel(server);
});
afterAll(() => server.close());

beforeEach(async () => {
  id = await draftOn(fleet);
  const users = [fleet.manager, fleet.master, fleet.dpa];
  [manager, master, dpa] = await Promise.all(users.map((user) => deskOf(server, user, id)));
});

const signed = { name: expect.any(String) };

describe.each(['first', 'last'])('when the Master’s work arrives %s', (order) => {
  /** Gives the outcome as a new device reads it, once both of the racers agree with that. */
  async function raceWith(other, { held = [] } = {}) {
    await (order === 'first' ? arrive(master, other) : arrive(other, master));
    const outcome = await (await deskOf(server, fleet.crew, id)).see();
    expect([await master.see(), await other.see()]).toEqual([outcome, outcome]);
    expect([...(await master.held()), ...(await other.held())]).toEqual(held);
    return outcome;
  }

  test('a hazard edited while the Master signs leaves the signed version, and is a new draft', async () => {
    await manager.editHazard({ controls: 'Harness and a second line' });
    await master.sign();

    expect(await raceWith(manager)).toMatchObject({
      status: 'draft',
      version: 2,
      masterSign: null,
      hazards: [{ controls: 'Harness and a second line' }],
      versions: [
        {
          version: 1,
          status: 'superseded',
          masterSign: signed,
          hazards: [{ controls: 'Harness' }],
        },
      ],
    });
  });

  test('the same draft submitted ashore and signed aboard is one version', async () => {
    await manager.submit();
    await master.sign();

    expect(await raceWith(manager)).toMatchObject({
      status: 'awaiting_dpa',
      versions: [{ version: 1 }],
    });
  });

  test('two revisions get a number each, and what they make together is a draft', async () => {
    await approve(master, dpa, manager);
    await manager.edit({ title: 'Mast work' });
    await manager.submit();
    await master.editHazard({ likelihood: 3 });
    await master.sign();

    const { versions, ...draft } = await raceWith(manager);
    expect(draft).toMatchObject({
      status: 'draft',
      version: 4,
      title: 'Mast work',
      hazards: [{ likelihood: 3 }],
      lastApproved: { version: 1 },
    });
    expect(versions.map(({ version }) => version)).toEqual([3, 2, 1]);
    expect(versions[order === 'first' ? 1 : 0]).toMatchObject({
      title: 'Work aloft',
      masterSign: signed,
    });
  });

  test('a device that submits twice keeps its own order', async () => {
    await manager.submit();
    for (const title of ['Second thoughts', 'Third thoughts']) {
      await master.edit({ title });
      await master.sign();
    }

    const { versions, status, title } = await raceWith(manager);
    expect([status, title]).toEqual(['awaiting_dpa', 'Third thoughts']);
    expect(versions.map(({ version }) => version)).toEqual([3, 2, 1]);
    expect(versions.filter(({ masterSign }) => masterSign)).toMatchObject([
      { title: 'Third thoughts' },
      { title: 'Second thoughts' },
    ]);
  });

  test('the DPA’s signature on a version since superseded approves that one and no other', async () => {
    await master.sign();
    await arrive(master, dpa);
    await dpa.sign();
    await master.editHazard({ controls: 'None' });
    await master.sign();

    expect(await raceWith(dpa)).toMatchObject({
      status: 'awaiting_dpa',
      version: 2,
      dpaSign: null,
      lastApproved: { version: 1, status: 'superseded', hazards: [{ controls: 'Harness' }] },
    });
  });

  test('of a send-back and an approval, the first to arrive stands and the other is held', async () => {
    await master.sign();
    await arrive(master, dpa);
    await master.sendBack('I missed the radar.');
    await dpa.sign();

    const [status, why] =
      order === 'first' ? ['draft', /sent back/] : ['approved', /already approved/];
    expect(await raceWith(dpa, { held: [expect.stringMatching(why)] })).toMatchObject({ status });
  });

  test('an assessment deleted while the Master signs keeps the signed version readable', async () => {
    await manager.remove();
    await master.sign();

    expect(await raceWith(manager)).toMatchObject({
      deleted: true,
      vesselId: fleet.vesselId,
      versions: [{ status: 'superseded', title: 'Work aloft', masterSign: signed }],
    });
  });
});

test('an old draft submitted offline does not displace what was approved meanwhile', async () => {
  await manager.submit();
  await master.editHazard({ controls: 'Harness and a second line' });
  await approve(master, dpa);
  await arrive(manager, master);
  expect(await manager.see()).toMatchObject({
    status: 'approved',
    version: 1,
    versions: [{ version: 2, status: 'superseded', overtaken: true }, { version: 1 }],
  });

  await master.edit({ title: 'Mast work' });
  await master.sign();
  await master.sync();
  expect(await master.see()).toMatchObject({ status: 'awaiting_dpa', version: 3 });
});
