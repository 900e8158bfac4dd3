import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { IMPORT_LIMITS, templateOf, writeSpreadsheet } from '@sternlight/domain/transfer';
import { openDesk } from './desk.ts';

const AS_SAVED = readFileSync(new URL('files/maintenance-as-saved.csv', import.meta.url));

let desk;
beforeEach(async () => {
  desk = await openDesk();
});

const workbook = (sheets) =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();

/** A workbook of one task, with its sheet's XML rewritten. */
async function rewritten(change) {
  const parts = unzipSync(
    await workbook({
      Jobs: [
        ['Task', 'Interval', 'Last done'],
        ['Anodes', 'Yearly', 45000],
      ],
    }),
  );
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(change(strFromU8(parts[path]))) }, { level: 1 });
}

test('a schedule as it was saved gives four tasks and two rows to correct', async () => {
  const { added, problems, questions } = await desk.preview('maintenance', AS_SAVED);
  expect(added).toMatchObject([
    {
      engine: 'Port',
      intervalHours: 250,
      intervalMonths: 12,
      lastDoneAt: '2026-06-25',
      lastDoneHours: 1230.5,
    },
    { engine: 'Starboard', intervalHours: 500, lastDoneAt: '2026-02-06', lastDoneHours: 980 },
    { intervalMonths: 60, lastDoneAt: '2023-03-14' },
    { title: '=SUM(A1:A2) filters', intervalMonths: 3, lastDoneAt: '2026-11-01' },
  ]);
  expect(problems).toMatchObject([
    { cell: 'D10', value: 'At haul-out' },
    { cell: 'E11', value: '31/02/2026' },
  ]);
  expect(questions).toEqual([]);
});

test('a row is corrected in place, or left out', async () => {
  const corrections = { '!10': { interval: '2 years' }, '!11': null };
  const { counts, added } = await desk.preview('maintenance', AS_SAVED, { corrections });
  expect(counts).toMatchObject({ add: 5, skip: 1, problem: 0 });
  expect(added.at(-1)).toMatchObject({
    title: 'Anodes',
    intervalMonths: 24,
    lastDoneAt: '2026-04-10',
  });
});

test('dates and numbers that their column leaves open are asked about, once', async () => {
  const file = [
    'Job;Engine;Every;Last done;Last hours',
    'Oil;Port;250 h;03/04/2025;1,230',
    'Belt;Port;1 year;05/06/2025;',
  ];
  const open = await desk.preview('maintenance', file);
  expect(open.outcomes).toEqual(['problem', 'problem']);
  expect(open.questions.map(({ options }) => options.map(({ name }) => name))).toEqual([
    ['3 Apr 2025', '4 Mar 2025'],
    ['1230', '1.23'],
  ]);

  const { added } = await desk.preview('maintenance', file, {
    answers: { lastDoneAt: '1', lastDoneHours: '0' },
  });
  expect(added).toMatchObject([
    { lastDoneAt: '2025-03-04', lastDoneHours: 1230 },
    { lastDoneAt: '2025-05-06' },
  ]);
});

test('hours on equipment that is no engine are asked about, and may go to each engine', async () => {
  const file = ['Equipment,Job,Interval', 'Gearboxes,Change oil,400 hours'];
  const { questions, outcomes } = await desk.preview('maintenance', file);
  expect(outcomes).toEqual(['problem']);
  const [{ id, options }] = questions;
  const answers = { [id]: options.find(({ name }) => name === 'Each engine').key };
  expect((await desk.preview('maintenance', file, { answers })).added).toMatchObject([
    { engine: 'Port' },
    { engine: 'Starboard' },
  ]);
});

test('a workbook with a cover, a sheet for each machine, split intervals and footers', async () => {
  const jobs = [
    ['Planned maintenance'],
    [],
    ['Job', 'Frequency', 'Unit', 'Last done'],
    ['Change oil', 250, 'Hours', new Date('2025-03-04')],
    ['Check mounts', 2, 'Year(s)', new Date('2024-12-31')],
    [],
    ['Prepared by the chief engineer'],
  ];
  const file = await workbook({ Cover: [['Halcyon']], 'Port ME': jobs, 'Stbd ME': jobs });
  const { added, counts } = await desk.preview('maintenance', file);
  expect(counts).toMatchObject({ skip: 2, problem: 0 });
  expect(added).toMatchObject([
    { equipment: 'Port ME', engine: 'Port', intervalHours: 250, lastDoneAt: '2025-03-04' },
    { engine: 'Port', intervalMonths: 24, lastDoneAt: '2024-12-31' },
    { equipment: 'Stbd ME', engine: 'Starboard', intervalHours: 250 },
    { engine: 'Starboard', intervalMonths: 24 },
  ]);
});

test.each([
  ['Filtre Ã  huile usÃ©,Monthly,', /garbled/],
  ['Anodes,Monthly,14 Mar 2190', /future/],
  ['Anodes,900 years,', /too long/],
  [',Monthly,14 Mar 2023', /required/],
  ['Anodes,Monthly,14 Mar 2023,5', /more cells than the header/],
])('the row "%s" is held for correction', async (row, message) => {
  const { problems } = await desk.preview('maintenance', ['Task,Interval,Last done', row]);
  expect(problems).toMatchObject([
    { cell: expect.stringMatching(/^[A-C]2$/), message: expect.stringMatching(message) },
  ]);
});

test('a formula’s error in a workbook is shown, and not taken for an empty cell', async () => {
  const file = await rewritten((xml) =>
    xml.replace(/<c r="C2".*?<\/c>/, '<c r="C2" t="e"><v>#REF!</v></c>'),
  );
  expect((await desk.preview('maintenance', file)).problems).toMatchObject([
    { cell: 'C2', value: '#REF!' },
  ]);
});

test('readings in a column for each engine are checked against each other', async () => {
  const { added, problems } = await desk.preview('readings', [
    'Date,Port hrs,Stbd engine',
    '3 May 2025,1215,990',
    '2 May 2025,12100,1010',
    '1 May 2025,1200,1000',
  ]);
  expect(added.map(({ engine, hours }) => `${engine} ${hours}`)).toEqual([
    'Port 1215',
    'Starboard 1010',
    'Port 1200',
    'Starboard 1000',
  ]);
  expect(problems).toMatchObject([
    { cell: 'C2', message: expect.stringContaining('lower than 1010 h') },
    { cell: 'B3', message: expect.stringContaining('more hours than went by') },
  ]);
});

test.each([
  [
    'another encoding',
    () => Buffer.from('Task,Interval\nFiltre à huile,Monthly', 'latin1'),
    /CSV UTF-8/,
  ],
  ['UTF-16', () => Buffer.from('Task,Interval', 'utf16le'), /CSV UTF-8/],
  ['nothing in it', () => [' , ', ''], /empty/],
  ['an open quote', () => ['Task,Interval', '"Oil,Monthly', 'Belt,Yearly'], /Row 2: A quotation/],
  [
    'too many bytes',
    () => Buffer.alloc(IMPORT_LIMITS.megabytes * 2 ** 20 + 1),
    /larger than 10 MB/,
  ],
  ['too many rows', () => Array(IMPORT_LIMITS.rows + 1).fill('a,b'), /more than 50000 rows/],
  ['a cell far out', () => rewritten((xml) => xml.replace('r="C2"', 'r="XFD2"')), /256 columns/],
  ['too much packed in it', () => rewritten((xml) => xml + ' '.repeat(51 * 2 ** 20)), /unpacks/],
  ['its end cut off', async () => (await rewritten(String)).subarray(0, 900), /damaged/],
])('a file with %s is refused, with the cause', async (_, make, message) => {
  await expect(desk.preview('maintenance', await make())).rejects.toThrow(message);
});

test.each(['maintenance', 'safety', 'certificates', 'readings'])(
  'both %s templates give the same two records',
  async (kind) => {
    const template = templateOf(await desk.register(kind));
    const read = async (format) =>
      (await desk.preview(kind, await writeSpreadsheet(template, format), { namesAsWritten: true }))
        .added;
    expect(await read('xlsx')).toHaveLength(2);
    expect(await read('csv')).toEqual(await read('xlsx'));
  },
);
