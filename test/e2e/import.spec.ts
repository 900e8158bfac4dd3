import { readFile } from 'node:fs/promises';
import { seenBy } from '../support/sync.ts';
import { expect, goOffline, goOnline, test } from './support/crew.ts';
import { press, taskCard } from './support/maintenance.ts';

const AS_SAVED = 'test/transfer/files/maintenance-as-saved.csv';

async function choose(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles(file);
}
const fileOf = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
const expectFigure = (page, name) =>
  expect(page.getByRole('group', { name, exact: true })).toBeVisible();
const liveTasks = async (user) =>
  (await seenBy(user, 'maintenanceTasks')).filter(({ deleted }) => !deleted);

test('a schedule is corrected and imported, exports as no change, and is undone', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.engineer, `/fleet/vessels/${fleet.vesselId}/maintenance`);
  await press(page, 'Import');
  await choose(page, AS_SAVED);
  await expectFigure(page, 'To correct: 2');
  await taskCard(page, 'At haul-out').click();
  await page.getByRole('textbox', { name: 'Interval', exact: true }).fill('2 years');
  await press(page, 'Apply');
  await press(page, 'Import 5 records');
  await press(page.getByRole('dialog'), 'Import');
  await expectFigure(page, 'Added: 5');
  await press(page, 'Done');
  await expect(taskCard(page, '=SUM(A1:A2) filters')).toBeVisible();
  await expect.poll(() => liveTasks(fleet.master)).toHaveLength(5);

  await page.goto(`/fleet/export?vesselId=${fleet.vesselId}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    taskCard(page, 'Excel workbook').click(),
  ]);
  await page.goto(`/fleet/import?vesselId=${fleet.vesselId}`);
  await choose(page, fileOf(download.suggestedFilename(), await readFile(await download.path())));
  await expectFigure(page, 'Skipped: 5');
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await press(page, 'Choose another file');
  await taskCard(page, 'Import history').click();
  await press(page, 'Undo the import of maintenance-as-saved.csv');
  await press(page, 'Undo');
  await expect(page.getByText('Undone', { exact: true })).toBeVisible();
  await expect.poll(() => liveTasks(fleet.master)).toHaveLength(0);
});

test('crew can import only their own certificates, and match a column by hand', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.crew, `/fleet/import?vesselId=${fleet.vesselId}&kind=safety`);
  await choose(page, fileOf('old.csv', Buffer.from('Nom,Brevet\nRené,ENG1', 'latin1')));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');

  const lines = [
    'Who,Certificate,Issued',
    'Олена Коваль,ENG1,03/04/2025',
    'Ingrid Solheim,ENG1,05/06/2025',
  ];
  await choose(page, fileOf('crew.csv', lines.join('\n')));
  await taskCard(page, 'Choose a column for: Holder').click();
  await press(page, /^Holder,/);
  await page.getByRole('radio', { name: /A · Who/ }).click();
  await press(page, 'Done');
  await press(page, '3 Apr 2025', 'radio');
  await expect(
    page.getByRole('radiogroup', { name: 'Who is “Ingrid Solheim”?' }).getByRole('radio'),
  ).toHaveText(['Олена Коваль']);
  await press(page, 'Import 1 record');
  await press(page.getByRole('dialog'), 'Import');
  await expect
    .poll(() => seenBy(fleet.master, 'certificates'))
    .toMatchObject([{ memberId: fleet.crew.member.id, issuedAt: '2025-04-03' }]);
});

test('a template is made and imported offline', async ({ fleet, pageAs }) => {
  const page = await pageAs(fleet.master, `/fleet/vessels/${fleet.vesselId}/maintenance`);
  await page.getByRole('button', { name: 'Import' }).waitFor();
  await goOffline(page);
  await press(page, 'Import');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    taskCard(page, 'Excel template').click(),
  ]);
  await choose(page, await download.path());
  await press(page, 'Import 2 records');
  await expectFigure(page, 'Added: 2');
  await goOnline(page);
  await expect.poll(() => liveTasks(fleet.master)).toHaveLength(2);
});
