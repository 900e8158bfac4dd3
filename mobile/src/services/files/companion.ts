import { FILE_TABLES } from '@sternlight/domain';
import type { Companion } from '../session/types';
import { downloader } from './download';
import { eraseDropped, filesOf } from './kept';
import { runLane } from './lane';
import { upload } from './upload';

/** Uploads and downloads each have a lane of their own, so that no file ever holds up a record. */
export const filesCompanion: Companion = {
  async run(session) {
    const files = filesOf(session);
    let tidying = Promise.resolve();
    const tidy = () => {
      tidying = tidying
        .then(() => files.reconcile())
        .then(() => eraseDropped(session))
        .catch(console.error);
    };
    tidy();
    const stopTidying = session.changed.listen((tables) => {
      if (FILE_TABLES.some((table) => tables.includes(table))) tidy();
    });
    await Promise.all([
      runLane(
        session,
        () => files.nextUpload(),
        (file) => upload(session, file),
      ),
      runLane(session, () => files.nextDownload(), downloader(session)),
    ]);
    stopTidying();
    await tidying;
  },

  /** The member's own uploads stay, like their operations: a server's restore signs everyone out. */
  async forget(session) {
    const files = filesOf(session);
    await files.dropIn('wanted');
    await files.dropIn('downloaded');
    if (session.ended.aborted) await files.dropIn('chosen');
    await eraseDropped(session);
  },
};
