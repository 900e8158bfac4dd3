import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import {
  creating,
  historyFor,
  historyRequest,
  pullRequest,
  pushRequest,
  SyncStopped,
} from '@sternlight/domain';
import axios, { AxiosError } from 'axios';
import { MemoryLedger } from '../../../dev/stand-in/ledger.ts';
import { Signal } from '../../src/utils/signal';

/** Throw it from a route to answer as the server does when it refuses. */
export const refusal = (status, code, message = code, details = undefined) =>
  Object.assign(new Error(message), { status, data: { error: { code, message, details } } });

/** One organisation's server in memory. From now on it answers all of the app's requests. */
export function startServer() {
  const orgId = randomUUID();
  const ledger = new MemoryLedger({ now: Date.now, newId: randomUUID });
  const written = new Signal();

  async function push(memberId, request) {
    const reply = await ledger.push(memberId, pushRequest.parse(request));
    written.send(undefined);
    return reply;
  }

  async function pull({ memberId, params, signal }) {
    const head = ledger.head;
    const page = await ledger.pull(memberId, pullRequest.parse(params));
    if (!params.wait || page.records.length > 0 || page.more || page.reset) return page;
    if (head === ledger.head && !signal.aborted) {
      await new Promise((wake) => {
        written.listen(wake);
        signal.addEventListener('abort', wake);
      });
    }
    return pull({ memberId, params: { ...params, wait: 0 }, signal });
  }

  async function history({ memberId, params }) {
    const request = historyRequest.parse(params);
    const members = await ledger.membersById();
    const entries = [...ledger.state.operations.values()].reverse().map((operation) => ({
      memberId: operation.memberId,
      at: operation.stamp,
      receivedAt: new Date(ledger.now).toISOString(),
      effects: operation.changes
        .filter((each) => 'scope' in each)
        .filter(({ id, scope }) => request.ids ?? [id, scope.vesselId].includes(request.vesselId)),
    }));
    const viewer = { me: members.get(memberId), members };
    return historyFor(viewer, request, entries).slice(0, request.limit);
  }

  const server = {
    ledger,
    /** While false, no request or reply gets through. */
    online: true,

    /** By method and path. A test adds its own; each is given `{ memberId, body, params }`. */
    routes: {
      'POST /sync/push': ({ memberId, body }) => push(memberId, body),
      'GET /sync/pull': pull,
      'GET /sync/vessels': () => [],
      'GET /history': history,
      'POST /auth/logout': () => null,
    },

    /** Adds a member, and gives the session that signing in would. */
    async enrol(person) {
      const member = creating('members', randomUUID(), { userId: randomUUID(), ...person });
      const founding = { name: 'Northstar Yachting', createdAt: new Date().toISOString() };
      const first = ledger.head === 0 ? [creating('organisations', orgId, founding)] : [];
      await ledger.enter(member.id, [member, ...first]);
      written.send(undefined);
      const { id, fields } = member;
      return { accessToken: id, refreshToken: id, member: { ...fields, id, orgId } };
    },

    /** Pushes edits as one operation from another device of `user`. Throws if it is held. */
    async save(user, ...edits) {
      const envelope = { opId: randomUUID(), updatedAt: new Date().toISOString() };
      const changes = edits.flatMap((edit) => (edit.foreseen ? [] : { ...edit, ...envelope }));
      const [result] = (await push(user.member.id, { changes })).results;
      if (result.outcome !== 'applied') throw new Error(`Held: ${JSON.stringify(result)}`);
    },

    /** Creates a record as `user`, or changes the one with `id`, and gives its id. */
    async put(user, table, fields, { id = randomUUID(), deleted = false } = {}) {
      await server.save(user, { table, id, fields, deleted });
      return id;
    },

    /** The records that have reached the server. */
    find: (table, query = {}) => ledger.source.find(table, query),
  };

  axios.defaults.adapter = async (config) => {
    const { method, url, data, params, signal, headers } = config;
    const route = server.routes[`${method.toUpperCase()} ${url}`];
    const memberId = String(headers.Authorization).replace('Bearer ', '');
    const zipped = headers['Content-Encoding'] === 'gzip' && typeof data !== 'string';
    const sent = zipped ? String(gunzipSync(data)) : data;
    const body = typeof sent === 'string' ? JSON.parse(sent) : sent;
    const lost = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    try {
      if (!server.online) throw lost;
      if (!route) throw refusal(404, 'not_found');
      const reply = JSON.stringify(await route({ memberId, body, params, signal }));
      if (!server.online) throw lost;
      return { status: 200, statusText: 'OK', headers: {}, config, data: reply };
    } catch (error) {
      const { status, data } = error instanceof SyncStopped ? refusal(403, error.code) : error;
      if (!data) throw error;
      throw new AxiosError(error.message, undefined, config, null, { status, data, headers: {} });
    }
  };
  return server;
}

/** A server with the twin-engine Halcyon and a member in each role. The DPA stays ashore. */
export async function crewedVessel() {
  const server = startServer();
  const manager = await server.enrol({ role: 'fleet_manager', displayName: 'Marta Quist' });
  const halcyon = { name: 'Halcyon', type: 'charter', flag: 'MT', engines: ['Port', 'Starboard'] };
  const vesselId = await server.put(manager, 'vessels', halcyon);
  const vesselIds = [vesselId];
  return {
    server,
    vesselId,
    manager,
    dpa: await server.enrol({ role: 'dpa', displayName: 'Dara Okafor' }),
    master: await server.enrol({ role: 'master', displayName: 'Ingrid Solheim', vesselIds }),
    engineer: await server.enrol({ role: 'engineer', displayName: 'Łukasz Wrona', vesselIds }),
    crew: await server.enrol({ role: 'crew', displayName: 'Олена Коваль', vesselIds }),
  };
}
