import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy } from '@sternlight/domain';
import { expect, onTestFinished, test } from 'vitest';
import { launchServer } from '../../dev/server.ts';
import { accountsOn } from '../support/accounts.ts';
import { idsOf, stocking } from '../support/stock.ts';
import { CATAMARAN, push, put, seenBy } from '../support/sync.ts';

const RECORDS_EACH = 10;

test('killing the server mid-push 20 times loses no acknowledged change, and halves none', async () => {
  const server = await launchServer();
  onTestFinished(server.discard);
  const marta = await accountsOn(server).signUp();
  const vesselId = await put(marta, 'vessels', CATAMARAN);
  const [acknowledged, unanswered] = [[], []];

  async function pushUntilCut(onAnswer) {
    for (;;) {
      const changes = stocking(vesselId, RECORDS_EACH);
      const reply = await marta.post('/sync/push', { changes }).catch(() => undefined);
      if (!reply) return unanswered.push(...changes);
      onAnswer();
      expect(reply.body.results).toMatchObject([{ outcome: 'applied' }]);
      acknowledged.push(...changes);
    }
  }

  for (let kill = 0; kill < 20; kill++) {
    let pushing;
    await new Promise((answered) => {
      pushing = Promise.all([1, 2, 3].map(() => pushUntilCut(answered)));
    });
    // Each kill lands at another point of a transaction.
    await sleep(kill * 7);
    await server.stop('SIGKILL');
    await pushing;
    await server.start();
  }

  const survivors = await seenBy(marta, 'safetyItems');
  const kept = new Set(idsOf(survivors));
  expect(acknowledged.filter(({ id }) => !kept.has(id))).toEqual([]);
  for (const operation of groupBy(survivors, ({ location }) => location).values()) {
    expect(operation).toHaveLength(RECORDS_EACH);
  }

  await push(marta, ...unanswered);
  expect(idsOf(await seenBy(marta, 'safetyItems'))).toEqual(
    idsOf([...acknowledged, ...unanswered]),
  );
});
