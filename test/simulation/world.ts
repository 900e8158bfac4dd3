import { creating } from '@sternlight/domain';
import { diceFor } from '../../dev/fleet/dice.ts';
import { SimulatedDevice } from './device.ts';
import { simulatedServer } from './server.ts';
import { newRestDay, newRisk, newTask, newTrip, WORK } from './work.ts';

const [MINUTE, DAY] = [60_000, 86_400_000];
const ROLES = ['fleet_manager', 'dpa', 'master', 'engineer', 'crew'];

async function work(world, device) {
  await device.use(async (client) => {
    const table = world.dice.pick(world.tables);
    const record = world.dice.pick(await client.replica.find(table));
    const edits = record ? await world.dice.pick(WORK[table])(record, world, client.replica) : [];
    await client.save(edits);
    if (edits.some(({ fields, deleted }) => deleted || Object.keys(fields).length > 0))
      device.saves++;
  });
}

function reassign({ dice, server, memberIds, vesselIds }) {
  const [manager, ...others] = memberIds;
  const fields = dice.pick([
    { role: dice.pick(ROLES.slice(1)) },
    { vesselIds: vesselIds.filter(() => dice.chance(0.6)) },
    { vesselIds: vesselIds.filter(() => dice.chance(0.6)) },
    { active: dice.chance(0.5) },
  ]);
  return server.ledger.enter(manager, [
    { table: 'members', id: dice.pick(others), fields, create: false, deleted: false },
  ]);
}

/** What can happen while a request is out, each with its weight. */
const AT_ANY_TIME = [
  [45, work],
  [36, (_, device) => device.sync()],
  [3, reassign],
];

const BETWEEN_ROUNDS = [
  ...AT_ANY_TIME,
  [4, ({ dice }, device) => (device.fuse = dice.between(0, 30))],
  [3, (_, device) => (device.offline = !device.offline)],
  [3, ({ dice }, device) => (device.clockError = dice.between(-10 * DAY, 10 * DAY))],
  [1, (world) => (world.serverClockError = world.dice.between(-30 * MINUTE, 0))],
  [3, ({ dice }, device) => device.signOut(dice.pick(device.users))],
  [1, ({ server }) => server.backUp()],
  [1, ({ server }) => server.restore()],
  [1, (world) => (world.now += world.voyages.pop() ?? 0)],
];

const weighted = (events) => events.flatMap(([weight, event]) => Array(weight).fill(event));
const [ANY_TIME, BETWEEN] = [weighted(AT_ANY_TIME), weighted(BETWEEN_ROUNDS)];

/** Five members on five devices, one of them shared, with so few records that they collide. */
export async function newWorld(seed, databases) {
  const dice = diceFor(seed);
  const happen = async (events) => dice.pick(events)(world, dice.pick(world.devices));
  const world = {
    dice,
    now: Date.parse('2026-03-03T00:00:00Z'),
    serverClockError: 0,
    stormy: true,
    voyages: [60 * DAY],
    /** Each seed dwells on a few tables, which makes for deeper races than an even spread. */
    tables: Object.keys(WORK).flatMap((table) => Array(dice.chance(0.3) ? 6 : 1).fill(table)),
    /** Requests that the network will deliver again, later. */
    strays: [],
    /** For each title typed, the title that its author saw. */
    replaced: new Map(),
    /** For each signature, the hazards that its signer saw. */
    signed: new Map(),
    memberIds: ROLES.map(() => dice.newId()),
    vesselIds: [dice.newId(), dice.newId()],
    /** Keeps a broken check from passing for a network fault, which the client would swallow. */
    fail(error) {
      throw (world.failure ??= error);
    },
    meanwhile: () => happen(ANY_TIME),
    async step() {
      world.now += dice.between(0, 4 * MINUTE);
      if (world.strays.length > 0 && dice.chance(0.3))
        await world.server.answer(world.strays.shift());
      await happen(BETWEEN);
      if (world.failure) throw world.failure;
    },
  };

  const [manager, dpa, master, engineer, crew] = world.memberIds;
  const [home] = world.vesselIds;
  world.server = simulatedServer(world);
  await world.server.ledger.enter(manager, [
    ...world.vesselIds.map((id) =>
      creating('vessels', id, { name: 'Tern', type: 'yacht', flag: 'MT', engines: ['Main'] }),
    ),
    ...world.memberIds.map((id, index) =>
      creating('members', id, {
        userId: id,
        displayName: 'Sam',
        role: ROLES[index],
        vesselIds: [home],
        canLog: true,
      }),
    ),
    newTask(dice.newId(), home),
    newTrip(dice.newId(), home),
    ...newRestDay({ memberId: master, vesselId: home }),
    ...newRisk(dice.newId, home),
  ]);
  world.devices = [[manager], [dpa], [master], [engineer], [crew, master]].map(
    (users, index) => new SimulatedDevice(world, databases[index], users),
  );
  for (const device of world.devices) await device.sync();
  return world;
}
