import { expect, test } from 'vitest';
import { sourceOver } from '../../../../dev/stand-in/query.ts';
import { findingsIn } from '../../status/survey.ts';
import { certificateMatrix, findHoldings, withoutValidMedical } from './index.ts';

const TODAY = '2027-01-01';
const vessels = ['halcyon', 'petrel', 'sold'].map((id) => ({ id, archived: id === 'sold' }));
const members = [
  { id: 'jon', active: true, vesselIds: ['halcyon', 'petrel', 'sold'] },
  { id: 'dara', active: true, vesselIds: [] },
  { id: 'left', active: false, vesselIds: ['halcyon'] },
];
const paper = (id, expiresAt, more = {}) => ({
  id,
  expiresAt,
  title: 'ENG1',
  type: 'medical',
  memberId: 'jon',
  ...more,
});
const sourceOf = (certificates) =>
  sourceOver((table) => ({ vessels, members, certificates })[table]);
const findings = (...certificates) => findingsIn('certificates', sourceOf(certificates), TODAY);

const first = paper('first', '2024-12-31');
const second = paper('second', '2026-12-31', { renewsId: 'first' });
const third = paper('third', '2028-12-31', { renewsId: 'second' });

test.each([
  ['2026-12-31', ['red']],
  [TODAY, ['amber']],
  ['2027-04-01', ['amber']],
  ['2027-04-02', []],
  [null, []],
])('on 1 January 2027 an expiry of %s gives %j', async (expiresAt, expected) => {
  expect((await findings(paper('one', expiresAt))).map(({ level }) => level)).toEqual(expected);
});

test('a certificate counts on its holder’s vessels in service, and not once they are inactive', async () => {
  const held = members.map(({ id }) => paper(id, TODAY, { memberId: id }));
  expect(await findings(...held)).toMatchObject([
    { memberId: 'jon', vesselIds: ['halcyon', 'petrel'] },
    { memberId: 'dara', vesselIds: [] },
  ]);
});

test('a renewal ends the old one’s alerts, and deleting it brings them back', async () => {
  expect(await findings(first, second, third)).toEqual([]);
  expect(await findings(first, second, { ...third, deleted: true })).toMatchObject([
    { id: 'second' },
  ]);
});

test('deleting one in the middle of a line of renewals revives nothing', async () => {
  const source = sourceOf([third, { ...second, deleted: true }, first]);
  expect(await findHoldings(source, ['jon'])).toEqual([{ certificate: third, earlier: [first] }]);
});

test('when two people renew the same certificate at sea, both renewals are shown', async () => {
  const holdings = await findHoldings(sourceOf([first, second, { ...second, id: 'twin' }]), [
    'jon',
  ]);
  expect(holdings.map(({ certificate }) => certificate.id)).toEqual(['second', 'twin']);
});

test.each([
  ['none', [], 1],
  ['only a course', [paper('course', '2030-01-01', { type: 'stcw' })], 1],
  ['an expired one', [first], 1],
  ['one without an expiry date', [paper('undated', null)], 1],
  ['one on its last day', [paper('undated', null), paper('last', TODAY), first], 0],
])('a medical must be dated and unexpired: holding %s', (_, certificates, gaps) => {
  expect(withoutValidMedical(members.slice(0, 1), certificates, TODAY)).toHaveLength(gaps);
});

test('the matrix joins the spellings of a title, and shows each holder’s longest-lasting', () => {
  const course = (id, title, expiresAt, memberId = 'jon') =>
    paper(id, expiresAt, { type: 'stcw', title, memberId });
  const { medicals, columns } = certificateMatrix([
    course('food', 'Food hygiene', null),
    course('new', 'Personal Survival Techniques (PST)', '2031-01-01'),
    course('old', 'personal survival techniques', '2026-01-01'),
    course('hers', 'P.S.T.', '2029-01-01', 'dara'),
    paper('norwegian', '2028-01-01', { title: 'Helseerklæring' }),
  ]);
  expect(medicals.get('jon').id).toBe('norwegian');
  expect(
    columns.map(({ short, held }) => [short, ...[...held.values()].map(({ id }) => id)]),
  ).toEqual([
    ['PST', 'new', 'hers'],
    ['Food hygiene', 'food'],
  ]);
});
