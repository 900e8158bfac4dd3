/** A browser worker that posts one message, once no other worker has any of this site's files open. */

const RETRY_MS = 50;
const PATIENCE_MS = 30_000;

/** Only workers have this method, so the DOM's types leave it out. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

async function touchAll(folder: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of folder.values()) {
    if (entry instanceof FileSystemDirectoryHandle) await touchAll(entry);
    else (await (entry as WorkerFileHandle).createSyncAccessHandle()).close();
  }
}

/** Safari names a file that is in use by the second. Any other failure is left for SQLite to report. */
const IN_USE = ['NoModificationAllowedError', 'InvalidStateError'];

function look(): void {
  navigator.storage
    .getDirectory()
    .then(touchAll)
    .then(
      () => postMessage(null),
      ({ name }: Error) => {
        if (IN_USE.includes(name) && performance.now() < PATIENCE_MS) setTimeout(look, RETRY_MS);
        else postMessage(null);
      },
    );
}

look();

export {};
