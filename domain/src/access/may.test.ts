import { expect, test } from 'vitest';
import { kindOf, TABLES } from '../records/registry.ts';
import { byId } from '../rules/collections.ts';
import { horizonOf, may } from './may.ts';

const person = (id, role, vesselId) => ({
  id,
  role,
  vesselIds: [vesselId],
  canLog: true,
  active: true,
});

/** Every place where a record of this kind could lie. */
function scopesOf(table) {
  const { shape } = kindOf(table).schema;
  const valuesOf = (field, ...values) => (field in shape ? [null, ...values] : [null]);
  return valuesOf('vesselId', 'ours', 'theirs').flatMap((vesselId) =>
    valuesOf('memberId', 'me', 'shipmate', 'stranger').flatMap((memberId) =>
      (shape.parentTable?.options ?? [null]).map((parentTable) => ({
        vesselId,
        memberId,
        parentTable,
      })),
    ),
  );
}

test.each([
  ['master', ['me', 'shipmate']],
  ['engineer', ['me']],
  ['crew', ['me']],
])('nothing that a %s may read lies beyond their horizon', (role, memberIds) => {
  const me = person('me', role, 'ours');
  const members = byId([
    me,
    person('shipmate', 'crew', 'ours'),
    person('stranger', 'crew', 'theirs'),
  ]);

  expect(horizonOf({ me, members }, members.keys())).toEqual({ vesselIds: ['ours'], memberIds });
  for (const table of TABLES) {
    const beyond = scopesOf(table).filter(
      ({ vesselId, memberId }) =>
        (vesselId ?? memberId) && vesselId !== 'ours' && !memberIds.includes(memberId),
    );
    expect(
      beyond.filter((scope) => may({ me, members }, 'read', table, scope)),
      table,
    ).toEqual([]);
  }
});
