import { alphabetically } from '@sternlight/domain';
import { useMemo } from 'react';
import { ListScreen, MenuGroup, MenuRow } from '../../components';
import { itemCard, itemColumns } from '../../features/safety/listing';
import { LogFaultButton } from '../../features/safety/LogFaultButton';
import { OpenFaultsPill } from '../../features/safety/Pills';
import { useFaults, useRegister, type RegisterEntry } from '../../features/safety/queries';
import { useTransferActions } from '../../features/transfer/useTransferActions';
import { syncNow } from '../../hooks/syncNow';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

const textOf = ({ item }: RegisterEntry) =>
  [item.name, item.category, item.location, item.serial].join(' ');
const locationOf = ({ item }: RegisterEntry) => item.location;

export function SafetyScreen({ route, navigation }: ScreenProps<'Safety'>) {
  const { vesselId } = route.params;
  const { t } = useTranslation('safety');
  const columns = useMemo(() => itemColumns(), []);
  const { can } = useViewer();
  const vessel = useVessel(vesselId);
  const register = useRegister({ vesselId });
  const open = useFaults({ vesselId, status: 'open' });
  const { importing, exporting } = useTransferActions('safety', { vesselId });
  const mayEdit = !!vessel && can('create', 'safetyItems', { vesselId });
  const hasItems = !!register?.length;
  const categories = [...new Set(register?.map(({ item }) => item.category))].filter(Boolean);

  const faults = vessel && open && (
    <MenuGroup>
      <MenuRow
        icon="warning-outline"
        label={t('faults.title')}
        value={<OpenFaultsPill faults={open.flatMap(({ verdict }) => verdict ?? [])} />}
        onPress={() => navigation.navigate('Faults', { vesselId })}
      />
    </MenuGroup>
  );
  return (
    <ListScreen
      title={t('title')}
      subtitle={vessel?.name}
      items={register}
      keyOf={({ item }) => item.id}
      header={faults}
      search={{ placeholder: t('list.search'), textOf }}
      facet={{ label: t('fields.location'), allLabel: t('list.everywhere'), textOf: locationOf }}
      filters={categories
        .sort(alphabetically)
        .map((label) => ({ label, test: ({ item }: RegisterEntry) => item.category === label }))}
      card={itemCard}
      columns={columns}
      onOpen={({ item }) => navigation.navigate('SafetyItem', { itemId: item.id })}
      onRefresh={syncNow}
      empty={{
        icon: 'help-buoy-outline',
        title: t('list.empty'),
        message: t(mayEdit ? 'list.emptyHint' : 'list.emptyHintReadOnly'),
      }}
      add={
        mayEdit && {
          label: t('form.add'),
          variant: hasItems ? 'secondary' : 'primary',
          onPress: () => navigation.navigate('SafetyItemForm', { vesselId }),
        }
      }
      addMany={mayEdit && importing}
      actions={[exporting]}
      footer={mayEdit && hasItems && <LogFaultButton vesselId={vesselId} />}
    />
  );
}
