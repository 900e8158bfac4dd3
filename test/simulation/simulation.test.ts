import { expect, test } from 'vitest';
import { simulate } from './simulate.ts';

const SEEDS_EACH = 100;

test.each([1, 101, 201])(
  'every promise holds under faults, for a hundred seeds from %i',
  { timeout: 600_000 },
  async (from) => {
    const met = new Set();
    for (let seed = from; seed < from + SEEDS_EACH; seed++) {
      const { ledger, restores } = await simulate(seed);
      if (restores > 0) met.add('restore');
      for (const { reason } of ledger.state.operations.values()) met.add(reason);
      for (const { table, fields } of ledger.state.records.values()) met.add(fields.phase ?? table);
      await new Promise(setImmediate);
    }

    // A simulation that never reaches the races proves nothing about them.
    expect([...met]).toEqual(
      expect.arrayContaining([
        'restore',
        'not_permitted',
        'addendum',
        'restAmendments',
        'riskSignatures',
      ]),
    );
  },
);
