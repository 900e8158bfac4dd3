import { pastImports } from '@sternlight/domain/transfer';
import { ListScreen } from '../../components';
import { PastImportCard } from '../../features/transfer/PastImportCard';
import { useScope } from '../../features/transfer/useScope';
import { syncNow } from '../../hooks/syncNow';
import { useLocal } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

export function ImportHistoryScreen({ route: { params = {} } }: ScreenProps<'ImportHistory'>) {
  const { t } = useTranslation('transfer');
  const { owner, people } = useScope(params);
  const scopes = [{ vesselId: params.vesselId ?? [] }, { memberId: people.map(({ id }) => id) }];
  const imports = useLocal(['imports', scopes], async (source) => {
    const parts = await Promise.all(scopes.map((where) => source.find('importParts', { where })));
    return pastImports(parts.flat());
  });
  return (
    <ListScreen
      narrow
      title={t('history.title')}
      subtitle={owner}
      items={imports}
      keyOf={({ importId }) => importId}
      card={(past) => <PastImportCard past={past} />}
      onRefresh={syncNow}
      empty={{ icon: 'time-outline', title: t('history.empty'), message: t('history.emptyHint') }}
    />
  );
}
