import { expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { exportReport } from '../src/services/reports/exportReport';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.create();
  printed.write(html);
  return { uri: printed.uri, numberOfPages: 1 };
});

async function shared(title) {
  await exportReport({
    title,
    sections: [{ title, orientation: 'landscape', footer: '', blocks: [] }],
  });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('prints on landscape A4 and hands the file to the share sheet under its title', async () => {
  const file = await shared('Hours of rest, March 2027');

  expect(file.name).toBe('Hours-of-rest-March-2027.pdf');
  expect(await file.text()).toContain('Hours of rest, March 2027</h1>');
  expect(jest.mocked(shareAsync).mock.lastCall[1]).toMatchObject({ mimeType: 'application/pdf' });
  expect(jest.mocked(printToFileAsync).mock.lastCall[0]).toMatchObject({
    width: 842,
    height: 595,
    ...(Platform.OS === 'ios' ? { margins: { left: 28, right: 28 } } : { textZoom: 100 }),
  });
});

it('exports the same report twice, and leaves no earlier one on the device', async () => {
  await shared('Logbook');
  const earlier = await shared('Logbook');
  const latest = await shared('Drills');

  expect([earlier.exists, latest.exists]).toEqual([false, true]);
});
