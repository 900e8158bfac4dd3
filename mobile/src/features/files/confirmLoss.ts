import { confirm } from '../../components';
import type { KeptFile } from '../../database/repositories/files';
import { i18n } from '../../i18n';

/** Asks before the only copy of a file is deleted. */
export const confirmLoss = ({ fileName }: KeptFile): Promise<boolean> =>
  confirm({
    title: i18n.t('files:storage.deleteTitle', { name: fileName }),
    message: i18n.t('files:storage.deleteMessage'),
    confirmLabel: i18n.t('delete'),
    danger: true,
  });
