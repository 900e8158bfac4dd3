import { Directory, File, Paths } from 'expo-file-system';

/**
 * A place for a report or an export on its way to the share sheet. The receiving app may read the
 * file after the sheet has closed, so it stays until the next one.
 */
export function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, 'reports');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}
