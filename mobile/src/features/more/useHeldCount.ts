import { useEffect } from 'react';
import { notify } from '../../components';
import { i18n } from '../../i18n';
import { useSyncStatus } from '../../store/sync';

/** How many changes need attention. A refused change leaves its list, so each arrival is announced. */
export function useHeldCount(): number {
  useEffect(
    () =>
      useSyncStatus.subscribe((now, before) => {
        if (now.held > before.held) notify.error(i18n.t('more:attention.arrived'));
      }),
    [],
  );
  return useSyncStatus((status) => status.held);
}
