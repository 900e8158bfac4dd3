import { expect, test } from 'vitest';
import { sourceOver } from '../../../../dev/stand-in/query.ts';
import { findingsIn } from '../../status/survey.ts';
import { catalogue, expiringDocuments } from './index.ts';

const TODAY = '2027-01-01';
const vessels = [
  { id: 'halcyon', archived: false, deleted: false },
  { id: 'petrel', archived: false, deleted: false },
  { id: 'sold', archived: true, deleted: false },
];
const paper = (id, more = {}) => ({
  id,
  title: id,
  vesselId: 'halcyon',
  expiresAt: null,
  nextSurveyAt: null,
  originalId: null,
  revision: 1,
  uploadedAt: '2026-01-01T00:00:00.000Z',
  deleted: false,
  ...more,
});
const sourceOf = (documents) => sourceOver((table) => ({ vessels, documents })[table]);
const findings = (...documents) => findingsIn('documents', sourceOf(documents), TODAY);
const expired = paper('first', { expiresAt: '2026-12-31' });
const second = (more = {}) => paper('second', { originalId: 'first', revision: 2, ...more });

test.each([
  [{ expiresAt: '2026-12-31' }, ['red expiry']],
  [{ expiresAt: '2027-01-01' }, ['amber expiry']],
  [{ expiresAt: '2027-04-01' }, ['amber expiry']],
  [{ expiresAt: '2027-04-02', nextSurveyAt: '2027-04-02' }, []],
  [{ nextSurveyAt: '2027-04-01' }, ['amber survey']],
  [{ expiresAt: '2027-02-01', nextSurveyAt: '2026-12-31' }, ['red survey']],
  [{ expiresAt: '2026-12-31', vesselId: 'sold' }, []],
  [{ expiresAt: '2026-12-31', deleted: true }, []],
])('on 1 January 2027 a document with %o is %j', async (dates, expected) => {
  const found = await findings(paper('licence', dates));
  expect(found.map(({ level, reason }) => `${level} ${reason.code}`)).toEqual(expected);
});

test('a fleet-wide document counts on every vessel in service', async () => {
  expect(await findings({ ...expired, vesselId: null })).toMatchObject([
    { vesselIds: ['halcyon', 'petrel'] },
  ]);
});

test('a new revision ends the old one’s alerts, even if it has no expiry itself', async () => {
  expect(await findings(expired, second())).toEqual([]);
  expect(await expiringDocuments({ source: sourceOf([expired, second()]), vessels })).toEqual([]);
});

test('deleting a mistaken revision makes the one before it count again', async () => {
  expect(await findings(expired, second({ deleted: true }))).toMatchObject([
    { id: 'first', level: 'red' },
  ]);
});

test('of two revisions added at once, the later upload is current', () => {
  const later = second({ id: 'later', uploadedAt: '2026-06-01T00:00:00.000Z' });
  expect(catalogue([expired, later, second()], TODAY)).toMatchObject([{ id: 'later' }]);
});

test('the catalogue lists what is due first, and the rest by title whatever its accents', () => {
  const titles = catalogue([paper('Filter'), paper('Étagère'), expired, paper('anchor')], TODAY);
  expect(titles.map(({ title }) => title)).toEqual(['first', 'anchor', 'Étagère', 'Filter']);
});
