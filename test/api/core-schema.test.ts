import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/server.ts';

test('the migrations build exactly the tables that the entities describe', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);

  const { upQueries } = await server.database.driver.createSchemaBuilder().log();

  const sql = upQueries.map(({ query }) => `${query};`).join('\n');
  expect(upQueries.length, `A new migration needs this SQL:\n\n${sql}\n\n`).toBe(0);
});
