import { array, assert, nat, option, property, shuffledSubarray, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { currentEngineName, engineOf, enginesOf, withEngines } from './engines.ts';

const vesselWith = (...engines) => ({ engines, formerEngines: [] });
/** Each form is a list of `[name before, name after]`. */
const after = (vessel, ...forms) =>
  forms.reduce(
    (now, rows) =>
      withEngines(
        now,
        rows.map(([was, name]) => ({ was, name })),
      ),
    vessel,
  );

test('a form that renames nothing remembers nothing', () => {
  expect(
    after(vesselWith('Main'), [
      ['Main', 'Main'],
      [null, ' Aux '],
    ]),
  ).toEqual(vesselWith('Main', 'Aux'));
});

test('every name in a chain leads to the last, also when that is the first again', () => {
  const chained = after(vesselWith('A'), [['A', 'B']], [['B', 'C']]);
  const back = after(chained, [['C', 'A']]);
  expect(['A', 'B', 'C'].map((name) => currentEngineName(chained, name))).toEqual(['C', 'C', 'C']);
  expect(['A', 'B', 'C'].map((name) => currentEngineName(back, name))).toEqual(['A', 'A', 'A']);
});

test('engines that swap names keep their own records', () => {
  const swapped = after(vesselWith('A', 'B'), [
    ['A', 'B'],
    ['B', 'A'],
  ]);
  expect(enginesOf(swapped)).toMatchObject([
    { name: 'B', keys: ['A'] },
    { name: 'A', keys: ['B'] },
  ]);
});

test('a new engine that takes an old name gets none of the old records', () => {
  const vessel = after(vesselWith('Main'), [
    ['Main', 'Port'],
    [null, 'Main'],
  ]);
  expect(currentEngineName(vessel, 'Main')).toBe('Port');
  expect(currentEngineName(vessel, enginesOf(vessel)[1].key)).toBe('Main');
});

test('an engine removed by mistake has its records back when it is added again', () => {
  const without = after(vesselWith('A'), [['A', 'B']], []);
  expect(engineOf(without, 'A')).toMatchObject({ name: 'B', fitted: false });
  expect(engineOf(after(without, [[null, 'B']]), 'A')).toMatchObject({ name: 'B', fitted: true });
});

test('an engine renamed after a removed one gets none of its records', () => {
  const vessel = after(vesselWith('A', 'B'), [['B', 'B']], [['B', 'A']]);
  expect(engineOf(vessel, 'A').fitted).toBe(false);
  expect(engineOf(vessel, 'B')).toMatchObject({ name: 'A', keys: ['B'] });
});

test('through any run of forms an engine keeps its key, and shares it with no other', () => {
  const form = tuple(
    shuffledSubarray(['A', 'B', 'C', 'A (2)']),
    array(option(nat(3)), { minLength: 4 }),
  );
  const holds = (forms) => {
    let vessel = withEngines(null, []);
    for (const [names, picks] of forms) {
      const left = enginesOf(vessel);
      const kept = names.map((_, row) =>
        picks[row] === null ? undefined : left.splice(picks[row], 1)[0],
      );
      vessel = withEngines(
        vessel,
        names.map((name, row) => ({ was: kept[row]?.name ?? null, name })),
      );
      enginesOf(vessel).forEach(({ name, key, keys }, row) => {
        expect(currentEngineName(vessel, key)).toBe(name);
        if (!kept[row]) return;
        expect(key).toBe(kept[row].key);
        expect(left.filter((removed) => keys.includes(removed.key))).toEqual([]);
      });
    }
  };
  assert(property(array(form), holds), { seed: 1, numRuns: 500 });
});
