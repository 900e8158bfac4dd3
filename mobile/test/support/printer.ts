import { expect, jest } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** The file that `exporting` hands to the share sheet. It holds the HTML that was to be printed. */
export async function sharedBy(exporting) {
  jest.mocked(shareAsync).mockClear();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.create();
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
  await exporting();
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}
