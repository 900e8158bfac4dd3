import type { Edit } from '@sternlight/domain';
import { inBatches, undoing, type PastImport } from '@sternlight/domain/transfer';
import { confirm, notify } from '../../components';
import { i18n } from '../../i18n';
import { currentSession } from '../../store/session';

const t = i18n.getFixedT(null, 'transfer');

/** Every write makes the screens beneath read their lists again, so writes are few. */
const MOST_WRITES = 4;
const SMALLEST_WRITE = 1000;

export async function saveImport(operations: Edit[][], onProgress: (share: number) => void) {
  const size = Math.max(SMALLEST_WRITE, Math.ceil(operations.length / MOST_WRITES));
  const batches = inBatches(operations, size);
  for (const [index, batch] of batches.entries()) {
    await currentSession().saveEach(batch);
    onProgress((index + 1) / batches.length);
  }
}

export async function undoImport(past: PastImport): Promise<void> {
  const question = { title: t('undo.title'), message: t('undo.message'), danger: true };
  if (!(await confirm({ ...question, confirmLabel: t('undo.confirm') }))) return;
  const { replica, saveEach } = currentSession();
  await saveEach(await undoing(replica, past));
  notify.success(t('undo.done'));
}
