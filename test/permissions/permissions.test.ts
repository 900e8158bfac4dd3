import { groupBy } from '@sternlight/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server.ts';
import {
  attempt,
  CATAMARAN,
  change,
  crewedVessel,
  pull,
  push,
  put,
  seenBy,
} from '../support/sync.ts';
import { recordsIn } from './records.ts';
import { OWN, TABLE } from './table.ts';

let server;
let actors;
let places;

beforeAll(async () => {
  server = await startTestServer();
  const [ours, theirs] = [await crewedVessel(server), await crewedVessel(server)];
  const placeOf = async ({ manager, dpa }, vesselId) => {
    const hire = (role) => server.join(manager, { role, vesselIds: [vesselId] });
    return { vesselId, manager, dpa, captain: await hire('master'), shipmate: await hire('crew') };
  };
  places = {
    own: await placeOf(ours, ours.vesselId),
    other: await placeOf(ours, await put(ours.manager, 'vessels', CATAMARAN)),
    foreign: { ...theirs, captain: theirs.master, shipmate: theirs.crew },
  };
  await put(ours.manager, 'members', { vesselIds: [ours.vesselId] }, { id: ours.dpa.member.id });
  actors = { F: ours.manager, D: ours.dpa, M: ours.master, E: ours.engineer, C: ours.crew };
});
afterAll(() => server.close());

/** Stores records after those they need, in as few pushes as that allows. */
async function store(records) {
  if (records.length === 0) return;
  await store(records.flatMap(({ needs }) => needs));
  for (const [user, theirs] of groupBy(records, ({ by }) => by)) {
    const results = await push(user, ...theirs.map(({ by, needs, ...sent }) => sent));
    expect(results.filter(({ outcome }) => outcome !== 'applied')).toEqual([]);
  }
}

const cursors = new Map();
async function news(user) {
  const { cursor, records } = await pull(user, cursors.get(user));
  cursors.set(user, cursor);
  return records.map(({ id }) => id);
}

/** Has each role try each action through HTTP, and writes down who got through as the table does. */
async function whoMay(place, name, field, ownerFor = () => place.shipmate) {
  const trials = Object.entries(actors).map(([letter, actor]) => {
    const make = recordsIn(place, ownerFor(actor))[name];
    return { letter, actor, stored: make(), fresh: make() };
  });
  await store(trials.flatMap(({ stored, fresh }) => [stored, ...fresh.needs]));

  const allowed = ['', '', '', ''];
  for (const {
    letter,
    actor,
    stored: { table, id },
    fresh,
  } of trials) {
    const reads = (await news(actor)).includes(id);
    const results = await push(
      actor,
      change(table, fresh.fields, { id: fresh.id }),
      change(table, { [field]: 'Starboard' }, { id }),
      change(table, {}, { id, deleted: true }),
    );
    [reads, ...results.map(({ outcome }) => outcome === 'applied')].forEach((did, action) => {
      if (did) allowed[action] += letter;
    });
  }
  return allowed.map((letters) => letters || '-').join(' ');
}

async function whoCan(act) {
  let letters = '';
  for (const [letter, actor] of Object.entries(actors))
    if ((await act(actor, letter)) === 'applied') letters += letter;
  return letters;
}

describe.each(TABLE)('%s', (name, field, onOwnVessel, onAnother) => {
  test('on own vessel', async () => {
    expect(await whoMay(places.own, name, field)).toBe(onOwnVessel);
  });

  test('on another vessel', async () => {
    expect(await whoMay(places.other, name, field)).toBe(onAnother);
  });

  test('in another organisation', async () => {
    // A new fleet-wide document names no place, so it lands in its author's own organisation.
    expect(await whoMay(places.foreign, name, field)).toBe(
      name === 'fleetDocument' ? '- FD - -' : '- - - -',
    );
  });
});

test.each(OWN)('a member’s own %s', async (name, field, expected) => {
  expect(await whoMay(places.own, name, field, (actor) => actor)).toBe(expected);
});

test.each([
  ['own', 'FM', 'F'],
  ['other', 'F', 'F'],
  ['foreign', '', ''],
])(
  'the %s vessel is edited by "%s", and archived and crewed by "%s"',
  async (place, edit, manage) => {
    const { vesselId: id, manager, shipmate } = places[place];
    const archive = async (actor) => {
      const outcome = await attempt(actor, 'vessels', { archived: true }, { id });
      await put(manager, 'vessels', { archived: false }, { id });
      return outcome;
    };

    expect(await whoCan((actor, name) => attempt(actor, 'vessels', { name }, { id }))).toBe(edit);
    expect(await whoCan(archive)).toBe(manage);
    expect(
      await whoCan((actor, rank) =>
        attempt(actor, 'members', { rank }, { id: shipmate.member.id }),
      ),
    ).toBe(manage);
  },
);

test('only a fleet manager adds a vessel, and nobody else promotes themselves', async () => {
  expect(await whoCan((actor) => attempt(actor, 'vessels', CATAMARAN))).toBe('F');
  expect(
    await whoCan((actor) =>
      attempt(actor, 'members', { role: 'fleet_manager' }, { id: actor.member.id }),
    ),
  ).toBe('F');
});

test.each(['engineer', 'crew'])(
  'with may-log, %s adds entries aboard and corrects only their own',
  async (role) => {
    const { own, other } = places;
    const keeper = await server.join(own.manager, {
      role,
      canLog: true,
      vesselIds: [own.vesselId],
    });
    const [captains, elsewhere] = [own, other].map((place) => recordsIn(place, keeper).logEntry());
    await store([captains, elsewhere]);
    const id = await put(keeper, 'logEntries', captains.fields);
    const forged = { notes: 'Mine', authorId: keeper.member.id };

    expect(await attempt(keeper, 'logEntries', { notes: 'Mine' }, { id })).toBe('applied');
    expect(await attempt(keeper, 'logEntries', forged, { id: captains.id })).toBe('not_permitted');
    expect(await attempt(keeper, 'logEntries', elsewhere.fields)).toBe('not_permitted');
    expect(
      await attempt(keeper, 'trips', { status: 'closed' }, { id: captains.fields.tripId }),
    ).toBe('not_permitted');
  },
);

test.each([
  ...[
    'completion',
    'reading',
    'service',
    'fault',
    'logEntry',
    'drillRecord',
    'sendBack',
    'restApproval',
  ].map((name) => [name, 'authorId']),
  ['document', 'uploadedBy'],
  ['masterSignature', 'memberId'],
])('a forged author of a %s gives way to the token’s member', async (name, field) => {
  const { table, id, fields, needs } = recordsIn(places.own, places.own.shipmate)[name]();
  await store(needs);
  await put(actors.M, table, { ...fields, [field]: actors.D.member.id }, { id });

  expect((await seenBy(actors.M, table)).find((record) => record.id === id)[field]).toBe(
    actors.M.member.id,
  );
});

test.each([
  'completion',
  'service',
  'fault',
  'faultPhoto',
  'logEntry',
  'drillRecord',
  'hazard',
  'masterSignature',
  'scan',
  'restUnlock',
])('a %s cannot claim one’s own vessel and self while its parent lies elsewhere', async (name) => {
  const { table, fields, needs } = recordsIn(places.other, places.other.shipmate)[name]();
  await store(needs);
  const claim =
    name === 'scan' ? { memberId: actors.M.member.id } : { vesselId: places.own.vesselId };

  expect(await attempt(actors.M, table, { ...fields, ...claim })).toBe('not_permitted');
});

test.each(['certificate', 'scan', 'restDay'])(
  'crew cannot make a shipmate’s %s their own',
  async (name) => {
    const record = recordsIn(places.own, places.own.shipmate)[name]();
    await store([record]);
    const claim = { ...record.fields, memberId: actors.C.member.id };

    expect(await attempt(actors.C, record.table, claim, { id: record.id, create: true })).toBe(
      'not_permitted',
    );
  },
);
