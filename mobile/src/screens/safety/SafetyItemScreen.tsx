import { safetyItemName } from '@sternlight/domain';
import { Button, DetailScreen, Notice } from '../../components';
import { ComingReminders } from '../../features/alerts/ComingReminders';
import { useDeleteAction } from '../../features/records/useDeleteAction';
import { ItemFacts } from '../../features/safety/ItemFacts';
import { ItemFaults } from '../../features/safety/ItemFaults';
import { iconOf } from '../../features/safety/listing';
import { LogFaultButton } from '../../features/safety/LogFaultButton';
import { ItemPills } from '../../features/safety/Pills';
import { useRegisterEntry, type RegisterEntry } from '../../features/safety/queries';
import { ServiceHistory } from '../../features/safety/ServiceHistory';
import { syncNow } from '../../hooks/syncNow';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { inOneLine } from '../../utils/inOneLine';

export function SafetyItemScreen({ route, navigation }: ScreenProps<'SafetyItem'>) {
  const { itemId } = route.params;
  const { t } = useTranslation(['safety', 'common']);
  const { can } = useViewer();
  const deleteAction = useDeleteAction('safetyItems');
  const record = useRegisterEntry(itemId);
  const vessel = useVessel(record?.item.vesselId);
  const mayEdit = !!record && can('edit', 'safetyItems', record.item);

  function deletion({ item, faults: { length: count } }: RegisterEntry) {
    const name = safetyItemName(item);
    return deleteAction(item, {
      title: t('item.deleteTitle'),
      message: count
        ? t('item.deleteWithFaults', { name, count })
        : t('item.deleteMessage', { name }),
      done: t('item.deleted'),
    });
  }

  return (
    <DetailScreen
      title={t('item.title')}
      subtitle={vessel?.name}
      record={record}
      historyOf={{ table: 'safetyItems', id: itemId }}
      onRefresh={syncNow}
      summary={(entry) => ({
        title: entry.item.name,
        subtitle: inOneLine(entry.item.category, entry.item.location),
        icon: iconOf(entry.item),
        pill: <ItemPills entry={entry} large />,
      })}
      actions={(entry) => {
        const { vesselId } = entry.item;
        return [
          mayEdit && {
            label: t('common:edit'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('SafetyItemForm', { vesselId, itemId }),
          },
          mayEdit && {
            label: t('item.addAlike'),
            icon: 'copy-outline',
            onPress: () => navigation.replace('SafetyItemForm', { vesselId, likeId: itemId }),
          },
          deletion(entry),
        ];
      }}
      footer={({ item }) =>
        mayEdit && (
          <>
            <Button
              variant="secondary"
              icon="build-outline"
              label={t('service.title')}
              onPress={() => navigation.navigate('SafetyService', { itemId })}
            />
            <LogFaultButton vesselId={item.vesselId} itemId={itemId} />
          </>
        )
      }
      aside={({ item }) => <ServiceHistory item={item} />}
    >
      {(entry) => (
        <>
          {!!entry.item.serviceMonths && !entry.lastServicedAt && (
            <Notice tone="amber" message={t('item.noService')} />
          )}
          <ItemFacts entry={entry} />
          <ItemFaults itemId={itemId} />
          <ComingReminders area="safety" id={itemId} />
        </>
      )}
    </DetailScreen>
  );
}
