import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { env } from 'node:process';
import { concurrently } from 'concurrently';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './fleet/cast.ts';
import { buildFleet } from './fleet/index.ts';
import { launchServer } from './server.ts';

const DATA_DIR = join(import.meta.dirname, '.data');
const { PORT = '3000', APP_PORT = '8081', SMTP_PORT = '1025', INBOX_PORT = '1080' } = env;

/** The fleet is built aside and moved in whole, so an interrupted start leaves no half of one. */
async function seedOnce() {
  if (existsSync(DATA_DIR)) return;
  console.log('Building the sample fleet…');
  const draft = `${DATA_DIR}-new`;
  await rm(draft, { recursive: true, force: true });
  const server = await launchServer({ DATA_DIR: draft });
  await buildFleet(server.url).finally(server.stop);
  await rename(draft, DATA_DIR);
}

await seedOnce();
console.log(`
  App    http://localhost:${APP_PORT}
  Mail   http://localhost:${INBOX_PORT}
  Logins ${Object.values(SAMPLE_LOGINS).join(', ')}
         with the password "${SAMPLE_PASSWORD}". Delete dev/.data to start afresh.
`);

const serverSettings = {
  DATA_DIR,
  DATABASE_URL: '',
  PORT,
  PUBLIC_URL: `http://localhost:${APP_PORT}`,
  SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  MAIL_FROM: 'sternlight@example.com',
  LOG_LEVEL: 'warn',
};
const { result } = concurrently(
  [
    {
      name: 'mail',
      command: `maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${SMTP_PORT} --web ${INBOX_PORT}`,
    },
    { name: 'types', command: 'tsc -b backend --watch --preserveWatchOutput' },
    { name: 'server', command: 'node --watch backend/dist/main.js', env: serverSettings },
    {
      name: 'app',
      command: `expo start mobile --port ${APP_PORT}`,
      env: {
        STERNLIGHT_SERVER_URL: `http://localhost:${PORT}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      // Expo keeps the terminal, for its QR code and its keys.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);
await result.catch(() => undefined);
