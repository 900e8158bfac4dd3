import { useLocal } from '../../hooks/useRecords';

/** A record's attachments by name, which puts photos in the order they were taken. */
export const useAttachments = (parentId: string) =>
  useLocal(['attachments', parentId], async (source) => {
    const found = await source.find('attachments', { where: { parentId } });
    return found.sort((a, b) => a.fileName.localeCompare(b.fileName));
  });
