import { useIsFocused } from '@react-navigation/native';
import type { HistoryRequest } from '@sternlight/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { failedWith } from '../../api/errors';
import { fetchHistory } from '../../api/history';
import { queryClient } from '../../hooks/queryClient';
import { syncNow } from '../../hooks/syncNow';
import { localQuery } from '../../hooks/useRecords';
import { currentSession } from '../../store/session';
import { useSyncStatus } from '../../store/sync';
import { describerOf } from '../records/describe';

const HISTORY = 'history';

const askAgain = () =>
  queryClient.invalidateQueries({ queryKey: [HISTORY] }, { cancelRefetch: false });

/** Pull to refresh, on a screen that shows history. */
export const syncWithHistory = () => syncNow().then(askAgain);

/**
 * History from the server, with the means to put it into words. Other people's syncs never fetch
 * it: it is asked for when its screen comes to the front after `staleTime`, and once this device
 * has delivered work of its own.
 */
export function useHistory(request: HistoryRequest | undefined, staleTime = 0) {
  const focused = useIsFocused();
  const cutOff = useSyncStatus(({ outcome }) => outcome?.state === 'offline');
  useEffect(
    () =>
      useSyncStatus.subscribe((now, before) => {
        if (before.waiting > 0 && now.waiting === 0) void askAgain();
      }),
    [],
  );

  const { data: entries, error } = useQuery({
    queryKey: [HISTORY, request],
    queryFn: request ? () => fetchHistory(currentSession().api, request) : skipToken,
    enabled: focused && !cutOff,
    placeholderData: keepPreviousData,
    staleTime,
  });
  const effects = entries?.flatMap((entry) => entry.effects) ?? [];
  const { data: answer } = useQuery({
    ...localQuery(['historyInWords', entries], async (source) => ({
      entries: entries ?? [],
      describe: await describerOf(source, effects),
    })),
    enabled: focused && !!entries,
    placeholderData: keepPreviousData,
  });
  const offline = cutOff || failedWith(error, 'unreachable');
  return { answer, offline, error: offline ? null : error };
}
