import assert from 'node:assert/strict';
import { flatten, kindOf, pullRequest, pushRequest, SyncStopped } from '@sternlight/domain';
import { MemoryLedger } from '../../dev/stand-in/ledger.ts';
import { inScope } from './scope.ts';

const ACCESS_MS = 15 * 60_000;
const PERMANENT = /^(riskVersions|riskSignatures|restApprovals|restUnlocks|restAmendments)$/;

/** The real push and pull, checking at every write what must hold at all times. */
class WatchedLedger extends MemoryLedger {
  store(entry) {
    const stored = (table, id) => this.state.records.get(`${table}/${id}`);
    for (const { memberId, opId } of entry.operations) {
      assert.notEqual(
        this.state.operations.get(`${memberId}/${opId}`)?.outcome,
        'applied',
        'an operation was judged again after it had applied',
      );
    }
    for (const { table, id, fields, deleted } of entry.records) {
      assert.deepEqual(
        kindOf(table).schema.safeParse(fields).data,
        fields,
        'an invalid row was stored',
      );
      const before = stored(table, id);
      const trip = stored('trips', table === 'logEntries' ? fields.tripId : id);
      const closed = trip?.fields.status === 'closed';
      if (before && (closed || PERMANENT.test(table))) {
        assert.deepEqual(
          [fields, deleted],
          [before.fields, before.deleted],
          `a final row of ${table} changed`,
        );
      } else if (closed) {
        assert.equal(fields.phase, 'addendum', 'a closed trip gained an entry');
      }
    }
    super.store(entry);
    for (const { table, fields: day } of entry.records) {
      if (table !== 'restDays' || !day.approvalId) continue;
      const seen = stored('restApprovals', day.approvalId).fields.days.find(
        ({ date }) => date === day.date,
      );
      assert.equal(
        parseInt(day.restCells.map(Number).join(''), 2),
        parseInt(seen.cells, 16),
        'an approved day is not what its Master saw',
      );
    }
  }

  roster() {
    return this.all('members').map(flatten);
  }
}

const refusal = (status, code) => ({ status, data: { error: { code, message: code } } });

/** The server's side of the network: sync, and tokens that expire and rotate as the real ones do. */
export function simulatedServer(world) {
  const ledger = new WatchedLedger({
    now: () => world.now + world.serverClockError,
    newId: world.dice.newId,
    pageSize: 12,
  });
  let sessions = new Map();
  let backup;

  const tokens = (id, generation) => ({
    accessToken: `${id}/${world.now + ACCESS_MS}`,
    refreshToken: `${id}/${generation}`,
  });

  function refresh({ refreshToken }) {
    const [id, generation] = refreshToken.split('/');
    const session = sessions.get(id);
    if (!session || Number(generation) < session.generation - 1)
      return refusal(401, 'session_ended');
    session.generation = Number(generation) + 1;
    return { status: 200, data: tokens(id, session.generation) };
  }

  async function pull(memberId, params) {
    const page = await ledger.pull(memberId, pullRequest.parse(params));
    const members = ledger.roster();
    const me = members.find(({ id }) => id === memberId);
    assert.deepEqual(
      page.records.filter((record) => !inScope(me, members, record)),
      [],
      'a reply held a row outside its caller’s scope',
    );
    return page;
  }

  return {
    ledger,
    restores: 0,

    signIn(memberId) {
      const id = world.dice.newId();
      sessions.set(id, { memberId, generation: 0 });
      return { tokens: tokens(id, 0), stands: () => sessions.has(id) };
    },

    async answer({ url, headers, params, data }) {
      if (url === '/auth/refresh') return refresh(JSON.parse(data));
      const [id, expiry] = headers.Authorization.slice('Bearer '.length).split('/');
      const memberId = sessions.get(id)?.memberId;
      if (!memberId || Number(expiry) < world.now) return refusal(401, 'unauthenticated');
      try {
        const reply =
          url === '/sync/pull'
            ? pull(memberId, params)
            : ledger.push(memberId, pushRequest.parse(JSON.parse(data)));
        return { status: 200, data: await reply };
      } catch (error) {
        if (!(error instanceof SyncStopped)) throw error;
        return refusal(error.code === 'deactivated' ? 403 : 409, error.code);
      }
    },

    backUp: () => ledger.locked(async () => void (backup = structuredClone(ledger.state))),

    async restore() {
      if (!backup) return;
      await ledger.locked(async () => void (ledger.state = structuredClone(backup)));
      sessions = new Map();
      this.restores++;
    },
  };
}
