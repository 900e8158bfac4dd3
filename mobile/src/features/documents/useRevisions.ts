import { revisionsOf } from '@sternlight/domain';
import { useLocal } from '../../hooks/useRecords';

/** A document among its revisions. Undefined while it is read, and null if it is not here. */
export const useRevisions = (id: string) =>
  useLocal(['revisions', id], async (source) => {
    const [document] = await source.find('documents', { where: { id } });
    if (!document) return null;
    const revisions = await revisionsOf(source, document);
    const [current = document] = revisions;
    return { document, revisions, current, replaced: current.id !== id };
  });

export type DocumentHistory = NonNullable<ReturnType<typeof useRevisions>>;
