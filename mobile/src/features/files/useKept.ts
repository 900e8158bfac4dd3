import type { FileTable } from '@sternlight/domain';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { notify } from '../../components';
import type { FileFacts, FileIndex, KeptFile } from '../../database/repositories/files';
import { useLocal, type LocalSource } from '../../hooks/useRecords';
import { filesOf, KEPT_FILES, wantFiles } from '../../services/files/kept';
import { shelf } from '../../services/files/shelf';
import { currentSession } from '../../store/session';

/** A question about the files on this device, asked again whenever one of them changes. */
export const useFileIndex = <Answer>(
  key: QueryKey,
  ask: (files: FileIndex, source: LocalSource) => Promise<Answer>,
) =>
  useLocal([KEPT_FILES, ...key], (source) => {
    source.dependOn(KEPT_FILES);
    return ask(filesOf(currentSession()), source);
  });

/** What this device has of a record's file. Undefined while that is read, and null for nothing. */
export const useKept = (id: string) => useFileIndex(['one', id], (files) => files.get(id));

export const isWhole = ({ state }: KeptFile) => state !== 'wanted' && state !== 'dropped';
/** A dropped file can be asked for again only once its bytes are gone. */
export const isLacking = (kept: KeptFile | null | undefined) =>
  kept === null || kept?.state === 'wanted';

/** Has a file downloaded ahead of any others, once the server has it. Gives the way to ask again. */
export function useDownload(table: FileTable, file: FileFacts | undefined) {
  const want = () => wantFiles(currentSession(), table, file ? [file] : []);
  const wantNow = useEffectEvent(want);
  useEffect(() => {
    if (file?.fileKey) wantNow().catch(notify.error);
  }, [file?.id, file?.fileKey]);
  return want;
}

/** An address for a kept file's bytes, good for as long as the caller is on screen. */
export function useFileUri({ memberId, id, fileName, mime }: KeptFile): string | undefined {
  const [found, setFound] = useState<{ id: string; uri: string }>();
  useEffect(() => {
    const opening = shelf.uriOf({ memberId, id, fileName, mime });
    opening.then((uri) => setFound({ id, uri }), notify.error);
    return () => void opening.then((uri) => shelf.release(uri), console.error);
  }, [memberId, id, fileName, mime]);
  return found?.id === id ? found.uri : undefined;
}
