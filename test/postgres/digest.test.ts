import { startServer } from '@sternlight/backend';
import { calendarDateOf } from '@sternlight/domain';
import { expect, onTestFinished, test } from 'vitest';
import { DigestService } from '../../backend/src/digest/digest.service.ts';
import { succeeded } from '../support/client.ts';
import { lifejacket } from '../support/stock.ts';
import { startTestServer } from '../support/server.ts';
import { CATAMARAN, put } from '../support/sync.ts';

test('two servers whose clocks strike together send one digest', async () => {
  const first = await startTestServer();
  onTestFinished(first.close);
  const second = await startServer(first.env);
  onTestFinished(second.close);
  const [marta, today] = [await first.signUp(), calendarDateOf(new Date())];
  const { token } = await first.mail.next(marta.email);
  await succeeded(marta.post('/auth/confirm-email', { token }));
  const vesselId = await put(marta, 'vessels', CATAMARAN);
  await put(marta, 'safetyItems', { ...lifejacket(vesselId), expiresAt: '2020-01-01' });

  await Promise.all([first, second].map(({ app }) => app.get(DigestService).sendDue(today)));

  expect(first.mail.all.filter(({ text }) => text.includes('Lifejacket'))).toHaveLength(1);
});
