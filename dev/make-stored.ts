// Makes the databases that every later migration must open whole: `npx tsx dev/make-stored.ts`.
// It will not overwrite them, since their worth lies in being old.
import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { creating } from '@sternlight/domain';
import { openDeviceDatabase, startClient } from './device.ts';
import { cycle } from './fleet/cast.ts';
import { buildFleet } from './fleet/index.ts';
import { launchServer, runCommand } from './server.ts';
import { STORED_DEVICE, STORED_SERVER } from './stored.ts';

const server = await launchServer();
try {
  const yard = await buildFleet(server.url, { seed: 1, vessels: 1, crew: 3, days: 45 });
  const { id: vesselId, master } = cycle(yard.vessels, 0);
  const database = await openDeviceDatabase();
  const phone = await startClient(master.id, master.transport, { database });
  await phone.sync();
  for (const name of ['Spare lifebuoy', 'Spare throw line']) {
    await phone.save([creating('safetyItems', yard.newId(), { vesselId, name })]);
  }

  const { ok, output } = await runCommand({ DATA_DIR: server.dataDir }, 'backup', STORED_SERVER);
  if (!ok) throw new Error(output);
  await writeFile(STORED_DEVICE, gzipSync(database.toFile()));
} finally {
  await server.discard();
}
