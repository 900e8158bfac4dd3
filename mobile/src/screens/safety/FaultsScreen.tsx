import type { JudgedFault } from '@sternlight/domain';
import { useMemo } from 'react';
import { ListScreen } from '../../components';
import { faultCard, faultColumns } from '../../features/safety/listing';
import { useFaults } from '../../features/safety/queries';
import { syncNow } from '../../hooks/syncNow';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

const textOf = ({ title, fault }: JudgedFault) =>
  [title, fault.description, fault.resolution].join(' ');

export function FaultsScreen({ route, navigation }: ScreenProps<'Faults'>) {
  const { vesselId } = route.params;
  const { t } = useTranslation('safety');
  const columns = useMemo(() => faultColumns(), []);
  const { can } = useViewer();
  const vessel = useVessel(vesselId);
  const having = (status: 'open' | 'closed') => ({
    label: t(`faults.${status}`),
    test: ({ fault }: JudgedFault) => fault.status === status,
  });
  return (
    <ListScreen
      title={t('faults.title')}
      subtitle={vessel?.name}
      items={useFaults({ vesselId })}
      keyOf={({ fault }) => fault.id}
      search={{ placeholder: t('faults.search'), textOf }}
      firstFilter={having('open')}
      filters={[having('closed')]}
      card={faultCard}
      columns={columns}
      onOpen={({ fault }) => navigation.navigate('Fault', { faultId: fault.id })}
      onRefresh={syncNow}
      empty={{
        icon: 'checkmark-done-outline',
        title: t('faults.empty'),
        message: t('faults.emptyHint'),
      }}
      add={
        vessel &&
        can('create', 'faultLogs', { vesselId }) && {
          label: t('fault.log'),
          onPress: () => navigation.navigate('FaultForm', { vesselId }),
        }
      }
    />
  );
}
