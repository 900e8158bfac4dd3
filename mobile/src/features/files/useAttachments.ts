import { alphabetically } from '@sternlight/domain';
import { useLocal } from '../../hooks/useRecords';

/** A record's attachments by name, which puts photos in the order they were taken. */
export const useAttachments = (parentId: string) =>
  useLocal(['attachments', parentId], async (source) => {
    const found = await source.find('attachments', { where: { parentId } });
    return found.sort((a, b) => alphabetically(a.fileName, b.fileName));
  });
