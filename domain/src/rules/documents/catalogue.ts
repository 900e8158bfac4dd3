import { byUrgency, type Verdict } from '../../status/finding.ts';
import type { CalendarDate } from '../calendar.ts';
import { ascending } from '../collections.ts';
import { fold } from '../text.ts';
import { documentVerdict } from './deadlines.ts';
import { currentRevisions, type LibraryDocument } from './revisions.ts';

export type CatalogueEntry = LibraryDocument & { verdict: Verdict | undefined };

export const isDocumentDue = (
  entry: CatalogueEntry,
): entry is CatalogueEntry & { verdict: Verdict } =>
  !!entry.verdict && entry.verdict.level !== 'green';

/** The current revisions: those that are due by urgency, and then the others by title. */
export function catalogue(
  documents: readonly LibraryDocument[],
  today: CalendarDate,
): CatalogueEntry[] {
  const entries = currentRevisions(documents)
    .map((document) => ({ document, key: fold(document.title) }))
    .sort((a, b) => ascending(a.key, b.key))
    .map(({ document }): CatalogueEntry => ({
      ...document,
      verdict: documentVerdict(document, today),
    }));
  return [
    ...entries.filter(isDocumentDue).sort((a, b) => byUrgency(a.verdict, b.verdict)),
    ...entries.filter((entry) => !isDocumentDue(entry)),
  ];
}
