import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { crewedVessel, expectText, fill, goTo, openApp, press, sync } from './support';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function choose(name, content) {
  const picked = new File(Paths.cache, randomUUID());
  picked.write(content);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: picked.uri, name }] });
  await press('Choose a file');
}

test('an engineer corrects a row, is warned of an overdue task, imports and undoes', async () => {
  const { server, vesselId, engineer } = await crewedVessel();
  await server.put(engineer, 'maintenanceTasks', {
    vesselId,
    title: 'Load test',
    intervalMonths: 1,
    lastDoneAt: '2020-01-01',
  });
  await openApp(engineer, 'Import', { vesselId });
  await choose('jobs.csv', 'Job;Every\nLoad test;99 years\nAnodes;At haul-out');
  await expectText('1 record is overdue or expired now, and this file clears that.');
  await press(/Anodes/);
  await fill('Interval', '2 years');
  await press('Apply');
  await press('Import 2 records');
  await press('Import');
  await expectText('Import complete');
  await sync();
  expect(await server.find('maintenanceTasks', { orderBy: 'intervalMonths' })).toMatchObject([
    { intervalMonths: 24 },
    { intervalMonths: 1188 },
  ]);

  await press('Done');
  await goTo('ImportHistory', { vesselId });
  await press('Undo the import of jobs.csv');
  await press('Undo');
  await expectText('Undone');
  await sync();
  expect(await server.find('maintenanceTasks')).toMatchObject([{ intervalMonths: 1 }]);
});

test('a workbook goes to the share sheet, and comes back as no change', async () => {
  const { server, vesselId, master } = await crewedVessel();
  await server.put(master, 'safetyItems', { vesselId, name: 'Bouée', expiresAt: '2031-02-03' });
  await openApp(master, 'Export', { vesselId, kind: 'safety' });
  await press(/Excel workbook/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri]] = shareAsync.mock.calls;
  expect(uri).toMatch(/Halcyon-Safety-equipment-[\d-]+\.xlsx$/);

  await goTo('Import', { vesselId, kind: 'safety' });
  await choose('safety.xlsx', await new File(uri).bytes());
  await expectText('Bouée');
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('crew are refused the import of someone else’s certificates', async () => {
  const { crew, master } = await crewedVessel();
  await openApp(crew, 'Import', { memberId: master.member.id });
  await expectText(/not permitted/i);
});
