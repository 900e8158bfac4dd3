import { randomUUID } from 'node:crypto';
import { flatten } from '@sternlight/domain';
import { startStandIn } from '../../dev/stand-in/server.ts';
import { jsonClient, succeeded } from './client.ts';

/** The in-memory stand-in, with the `signUp` and `join` of the real test server. It starts at once. */
export async function startQuickServer() {
  const standIn = await startStandIn();
  const as = (accessToken?: string) => jsonClient(() => standIn.url, accessToken);
  async function enrol(orgId, person) {
    const session = await standIn.enrol(orgId, {
      displayName: 'Jon Aalto',
      role: 'crew',
      ...person,
    });
    return { ...as(session.accessToken), ...session };
  }
  return {
    ...standIn,
    ...as(),
    signUp: () => enrol(randomUUID(), { displayName: 'Marta Quist', role: 'fleet_manager' }),
    join: (manager, person = {}) => enrol(manager.member.orgId, person),
  };
}

/** A change as any client may send it. `more` overrides or adds keys, such as `id` or `deleted`. */
export const change = (table, fields, more = {}) => ({
  id: randomUUID(),
  table,
  fields,
  updatedAt: new Date().toISOString(),
  updatedBy: randomUUID(),
  deleted: false,
  ...more,
});

/** Pushes changes, and gives the result of each operation. */
export const push = async (user, ...changes) =>
  (await succeeded(user.post('/sync/push', { changes }))).results;

/** Pushes one change, and gives `applied` or the reason it was held. */
export async function attempt(user, table, fields, more = {}) {
  const [result] = await push(user, change(table, fields, more));
  return result.reason ?? result.outcome;
}

/** Pushes one change that has to apply, and gives its record's id. */
export async function put(user, table, fields, more = {}) {
  const sent = change(table, fields, more);
  const [result] = await push(user, sent);
  if (result.outcome !== 'applied') throw new Error(`Held: ${JSON.stringify(result)}`);
  return sent.id;
}

/** Pulls to the last page. */
export async function pull(user, since = '') {
  const page = await succeeded(user.get(`/sync/pull?since=${since}`));
  if (!page.more) return page;
  const rest = await pull(user, page.cursor);
  return { ...rest, reset: page.reset, records: [...page.records, ...rest.records] };
}

/** All the records of a table that the server gives this user, tombstones too. */
export const seenBy = async (user, table) =>
  (await pull(user)).records.filter((record) => record.table === table).map(flatten);

export const CATAMARAN = {
  name: 'Halcyon',
  type: 'charter',
  flag: 'MT',
  engines: ['Port', 'Starboard'],
};

/** A new organisation with one twin-engine vessel and a member in each role. The DPA stays ashore. */
export async function crewedVessel(server) {
  const manager = await server.signUp();
  const vesselId = await put(manager, 'vessels', CATAMARAN);
  const aboard = (role, displayName) =>
    server.join(manager, { role, displayName, vesselIds: [vesselId] });
  return {
    vesselId,
    manager,
    dpa: await server.join(manager, { role: 'dpa', displayName: 'Dara Okafor' }),
    master: await aboard('master', 'Ingrid Solheim'),
    engineer: await aboard('engineer', 'Łukasz Wrona'),
    crew: await aboard('crew', 'Олена Коваль'),
  };
}

/** The app's real sync client and database, signed in as `user` and synced once. */
export async function deviceOf(server, user, options = {}) {
  // Loaded on demand: Playwright, which uses the rest of this file, cannot import the app's source.
  const { connectAs, startClient } = await import('../../dev/device.ts');
  const { transport } = connectAs(server.url, user.member.id, user);
  const client = await startClient(user.member.id, transport, options);
  await client.sync();
  return client;
}
