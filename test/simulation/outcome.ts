import assert from 'node:assert/strict';
import { flatten } from '@sternlight/domain';
import { inScope } from './scope.ts';

const MOST_ROUNDS = 12;

/** Lets everyone sync, on a shared tablet too, until a whole round changes nothing. */
export async function heal(world) {
  world.stormy = false;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const { mark } = world.server.ledger;
    let calm = true;
    for (const device of world.devices) {
      device.fuse = Infinity;
      for (const memberId of device.users) {
        if (memberId !== device.memberId) device.handTo(memberId);
        if (!(await device.sync())) calm = false;
      }
    }
    if (calm && mark === world.server.ledger.mark) return;
  }
  assert.fail('the devices never came to rest');
}

async function checkDevice({ ledger }, { database }, me) {
  const mine = 'JOIN viewers ON slot = viewer WHERE memberId = ?';
  const shown = await database.read({
    sql: `SELECT kind, id, shown FROM records ${mine} AND shown NOT NULL`,
    params: [me.id],
  });
  const members = ledger.roster();
  const expected = [...ledger.state.records].filter(([, record]) => inScope(me, members, record));
  // A deactivated member never pulls again, so the last of their own work stays laid over nothing.
  const theirs = shown.filter((row) => me.active || JSON.parse(row.shown).updatedBy !== me.id);
  assert.deepEqual(
    Object.fromEntries(theirs.map((row) => [`${row.kind}/${row.id}`, JSON.parse(row.shown)])),
    Object.fromEntries(expected.map(([key, record]) => [key, flatten(record)])),
  );

  for (const { opId, state, reason } of await database.read({
    sql: `SELECT * FROM operations ${mine}`,
    params: [me.id],
  })) {
    const logged = ledger.state.operations.get(`${me.id}/${opId}`);
    assert.notEqual(state, 'queued', 'an operation was never sent');
    assert.equal(
      state === 'held',
      logged?.outcome !== 'applied',
      `the device has ${opId} as ${state} (${reason}), and the server as ${logged?.outcome}`,
    );
  }
}

function checkSignatures({ signed, server: { ledger } }) {
  for (const [id, hazards] of signed) {
    const signature = ledger.state.records.get(`riskSignatures/${id}`);
    const version =
      signature && ledger.state.records.get(`riskVersions/${signature.fields.versionId}`);
    if (signature)
      assert.deepEqual(
        version.fields.hazards,
        hazards,
        'a signature covers what its signer never saw',
      );
  }
}

/** After a restore, an operation whose stamp never reached its device may be stamped too late. */
function checkOrder({ replaced, server: { ledger, restores } }) {
  if (restores > 0) return;
  const applied = [...ledger.state.operations.values()].filter(
    ({ outcome }) => outcome === 'applied',
  );
  for (const { table, id, fields } of applied.flatMap(({ changes }) => changes)) {
    const task = ledger.state.records.get(`${table}/${id}`);
    if (!replaced.has(fields.title) || task.deleted) continue;
    assert.notEqual(
      task.fields.title,
      replaced.get(fields.title),
      'an edit lost to what its author had seen',
    );
  }
}

/** What must hold once the network has healed. */
export async function checkOutcome(world) {
  const members = world.server.ledger.roster();
  for (const device of world.devices) {
    const [{ kept }] = await device.database.read({
      sql: 'SELECT count(*) AS kept FROM operations',
    });
    assert(kept >= device.saves, 'a save that was reported as done is gone');
    for (const me of members.filter(({ id }) => device.users.includes(id)))
      await checkDevice(world.server, device, me);
  }
  checkSignatures(world);
  checkOrder(world);
}
