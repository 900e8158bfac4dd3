import { field, isTable, type Table } from '@sternlight/domain';
import { historyIdsOf } from '@sternlight/domain/inspection';
import { useMemo, useState } from 'react';
import { Button, ListScreen, NoRecord, Notice, Screen } from '../../components';
import { HappeningRow } from '../../features/history/HappeningRow';
import { happeningsOf } from '../../features/history/happenings';
import { syncWithHistory, useHistory } from '../../features/history/useHistory';
import { describerOf } from '../../features/records/describe';
import { useLocal } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';
import type { ScreenProps } from '../../types/routes';

const AT_FIRST = 50;
const AT_MOST = 500;

function RecordHistory({ table, id }: { table: Table; id: string }) {
  const { t } = useTranslation('history');
  const waiting = useSyncStatus((status) => status.waiting);
  const [limit, setLimit] = useState(AT_FIRST);
  const record = useLocal(['historyOf', table, id], async (source) => {
    const itself = { table, id, fields: {}, create: false, deleted: false };
    const describe = await describerOf(source, [itself]);
    return { ...(await historyIdsOf(source, table, id)), subject: describe(itself).subject };
  });
  const { answer, offline, error } = useHistory(record && { ids: record.ids, limit });
  const happenings = useMemo(
    () => answer && happeningsOf(answer.entries, answer.describe, id),
    [answer, id],
  );

  const full = answer?.entries.length === limit;
  const caveats = [
    offline && t('stale'),
    waiting > 0 && t('waiting', { count: waiting }),
    (record?.partial || (full && limit === AT_MOST)) && t('partial'),
  ].filter(Boolean);
  return (
    <ListScreen
      narrow
      title={t('title')}
      subtitle={record?.subject}
      header={
        !!happenings?.length &&
        caveats.length > 0 && <Notice tone="info" message={caveats.join(' ')} />
      }
      items={happenings ?? (offline ? [] : undefined)}
      error={error}
      keyOf={({ key }) => key}
      card={(happening) => (
        <HappeningRow happening={happening} last={happening === happenings?.at(-1)} />
      )}
      empty={
        offline
          ? { icon: 'cloud-offline-outline', title: t('offline'), message: t('offlineHint') }
          : { icon: 'time-outline', title: t('empty'), message: t('emptyHint') }
      }
      footer={
        full &&
        !offline &&
        limit < AT_MOST && (
          <Button variant="secondary" label={t('earlier')} onPress={() => setLimit(AT_MOST)} />
        )
      }
      onRefresh={syncWithHistory}
    />
  );
}

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { table, recordId } = route.params;
  const { t } = useTranslation('history');
  if (isTable(table) && field.id.safeParse(recordId).success) {
    return <RecordHistory key={recordId} table={table} id={recordId} />;
  }
  return (
    <Screen title={t('title')}>
      <NoRecord loading={false} />
    </Screen>
  );
}
