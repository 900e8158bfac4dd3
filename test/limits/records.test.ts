import { creating, kindOf, TABLES } from '@sternlight/domain';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startClient } from '../../dev/device.ts';
import { buildFleet } from '../../dev/fleet/index.ts';
import { lifejacket } from '../support/stock.ts';
import { startTestServer } from '../support/server.ts';
import { change } from '../support/sync.ts';
import { runs, spoilt } from './malformed.ts';

const LONG = { timeout: 600_000 };
let server, yard, people, samples;

async function everything(since = '') {
  const { records, more, cursor } = await yard.manager.transport.pull({ since });
  return more ? [...records, ...(await everything(cursor))] : records;
}

beforeAll(async () => {
  server = await startTestServer({ SMTP_URL: '' });
  yard = await buildFleet(server.url, { seed: 1, vessels: 1, crew: 4, days: 45 });
  people = [yard.manager, yard.dpa, ...yard.vessels[0].crew];
  // Spoiling the members who write would take away their right to, and end the test early.
  samples = (await everything()).filter(
    ({ table, id }) => table !== 'members' || id === people.at(-1).id,
  );
}, 240_000);
afterAll(() => server.close());

/** A real record with one part spoilt, as an edit or as a new record, from the person who wrote it. */
function spoiltEdits(table) {
  const { schema, derivedId } = kindOf(table);
  const blank = {
    id: crypto.randomUUID(),
    fields: Object.fromEntries(Object.keys(schema.shape).map((name) => [name, null])),
  };
  const real = samples.filter((record) => record.table === table);
  return fc
    .constantFrom(...(real.length > 0 ? real : [blank]))
    .chain((record) =>
      fc.tuple(fc.constant(record), spoilt(record.fields), fc.uuid(), fc.boolean()),
    )
    .map(([record, fields, freshId, create]) => {
      const valid = schema.safeParse(fields).data;
      const newId =
        (valid?.memberId === record.fields.memberId && valid && derivedId?.(valid)) || freshId;
      return {
        by: record.updatedBy,
        table,
        id: create ? newId : record.id,
        fields,
        create,
        deleted: false,
      };
    });
}

test.for(TABLES.toReversed())(
  'malformed %s are applied or held, each by itself',
  LONG,
  async (table) => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(spoiltEdits(table), { minLength: 20, maxLength: 20 }),
        async (edits) => {
          const writer =
            people.find(({ id }) => id === edits[0].by && table !== 'members') ?? yard.manager;
          const changes = edits.map(({ fields, id }) =>
            change(table, fields, { id, opId: crypto.randomUUID() }),
          );
          const { results } = await writer.transport.push({ changes });
          expect(results).toHaveLength(changes.length);
        },
      ),
      { ...runs(8), endOnFailure: true },
    );
  },
);

test('a malformed change never holds up the queue behind it', LONG, async () => {
  const [{ id: vesselId, master }] = yard.vessels;
  const phone = await startClient(master.id, master.transport);
  const tooDeep = {
    table: 'vessels',
    id: vesselId,
    fields: { name: JSON.parse('['.repeat(40) + ']'.repeat(40)) },
    create: false,
  };
  const sound = creating('safetyItems', crypto.randomUUID(), lifejacket(vesselId));

  for (const edit of [
    ...fc.sample(fc.oneof(...TABLES.map(spoiltEdits)), runs(100)),
    tooDeep,
    sound,
  ]) {
    await phone.save([edit]);
  }
  await phone.sync();

  expect(await phone.replica.outbox.counts()).toMatchObject({ waiting: 0 });
  expect((await everything()).at(-1).id).toBe(sound.id);
});

test('whatever was let in is valid', async () => {
  for (const { table, fields } of await everything()) {
    expect(kindOf(table).schema.safeParse(fields).error, table).toBeUndefined();
  }
});
