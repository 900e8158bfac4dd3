import type { RecordSource } from '../../records/query.ts';
import type { RecordOf } from '../../records/registry.ts';
import { ascending, groupBy } from '../collections.ts';

export type LibraryDocument = RecordOf<'documents'>;

/** What all revisions of one document have in common. */
export const originalIdOf = ({ id, originalId }: LibraryDocument): string => originalId ?? id;

/** Two people may each add the same revision at sea. Both are kept, and the later upload leads. */
const newestFirst = (a: LibraryDocument, b: LibraryDocument) =>
  b.revision - a.revision || ascending(b.uploadedAt, a.uploadedAt) || ascending(b.id, a.id);

/** The newest revision of each document among these. */
export const currentRevisions = (documents: readonly LibraryDocument[]): LibraryDocument[] =>
  [...groupBy(documents, originalIdOf).values()].map((revisions) => revisions.sort(newestFirst)[0]);

/** Every revision of a document, the current one first. */
export async function revisionsOf(
  source: RecordSource,
  document: LibraryDocument,
): Promise<LibraryDocument[]> {
  const id = originalIdOf(document);
  const found = await Promise.all([
    source.find('documents', { where: { id } }),
    source.find('documents', { where: { originalId: id } }),
  ]);
  return found.flat().sort(newestFirst);
}
