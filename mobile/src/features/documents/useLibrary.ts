import { alphabetically, catalogue, searchable, type DocumentCategory } from '@sternlight/domain';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';

export interface LibraryPart {
  /** A vessel's documents come with the whole fleet's. Without it, those of all vessels in service. */
  vesselId?: string;
  category?: DocumentCategory;
}

/** The vessels in service by name, and what to call the place where a document belongs. */
export function usePlaces() {
  const { t } = useTranslation('documents');
  const all = useRecords('vessels');
  return useMemo(
    () => ({
      vessels: all
        ?.filter(({ archived }) => !archived)
        .sort((a, b) => alphabetically(a.name, b.name)),
      placeOf: (vesselId: string | null) =>
        vesselId ? (all?.find(({ id }) => id === vesselId)?.name ?? '') : t('fleetWide'),
    }),
    [all, t],
  );
}

/** The current documents in one part of the library, and the search through them. */
export function useLibrary({ vesselId, category }: LibraryPart) {
  const { t } = useTranslation('documents');
  const today = useToday();
  const { vessels } = usePlaces();
  const documents = useRecords('documents');
  const complete = useSyncStatus((status) => status.complete);

  return useMemo(() => {
    if (!documents || !vessels || (!complete && documents.length === 0)) return undefined;
    const places = new Set([null, ...(vesselId ? [vesselId] : vessels.map(({ id }) => id))]);
    const here = documents.filter((document) => places.has(document.vesselId));
    const entries = catalogue(here, today).filter(
      (entry) => !category || entry.category === category,
    );
    const folders = t('folder', { returnObjects: true });
    const find = searchable(entries, (each) =>
      [each.title, folders[each.category], ...each.tags].join(' '),
    );
    return { entries, find };
  }, [documents, vessels, complete, vesselId, category, today, t]);
}
