import { editing, OPEN_FAULT, type FaultLog } from '@sternlight/domain';
import {
  Button,
  Card,
  confirm,
  DetailScreen,
  Facts,
  MenuGroup,
  MenuRow,
  notify,
  Section,
} from '../../components';
import { AttachmentStrip } from '../../features/files';
import { useDeleteAction } from '../../features/records/useDeleteAction';
import { FaultProgress } from '../../features/safety/FaultProgress';
import { iconOf } from '../../features/safety/listing';
import { FaultPill } from '../../features/safety/Pills';
import { useFault } from '../../features/safety/queries';
import { syncNow } from '../../hooks/syncNow';
import { save } from '../../hooks/useRecords';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { inOneLine } from '../../utils/inOneLine';

export function FaultScreen({ route, navigation }: ScreenProps<'Fault'>) {
  const { faultId } = route.params;
  const { t } = useTranslation(['safety', 'common']);
  const { can } = useViewer();
  const deleteAction = useDeleteAction('faultLogs');
  const record = useFault(faultId);
  const vessel = useVessel(record?.fault.vesselId);
  const mayEdit = !!record && can('edit', 'faultLogs', record.fault);

  async function reopen(fault: FaultLog) {
    const question = { title: t('fault.reopenTitle'), message: t('fault.reopenMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('fault.reopen') }))) return;
    await save(editing('faultLogs', fault, OPEN_FAULT));
    notify.success(t('fault.reopened'));
  }

  return (
    <DetailScreen
      title={t('fault.title')}
      subtitle={vessel?.name}
      record={record}
      historyOf={{ table: 'faultLogs', id: faultId }}
      onRefresh={syncNow}
      summary={(judged) => ({
        title: judged.item?.name ?? judged.title,
        subtitle: inOneLine(judged.item?.location, judged.item?.deleted && t('fault.removedItem')),
        icon: 'warning-outline',
        tone: judged.verdict?.level ?? 'neutral',
        pill: <FaultPill judged={judged} large />,
      })}
      actions={({ fault }) => [
        mayEdit && {
          label: t('common:edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('FaultForm', { vesselId: fault.vesselId, faultId }),
        },
        mayEdit &&
          fault.status === 'closed' && {
            label: t('fault.reopen'),
            icon: 'refresh',
            onPress: () => reopen(fault),
          },
        deleteAction(fault, {
          title: t('fault.deleteTitle'),
          message: t('fault.deleteMessage'),
          done: t('fault.deleted'),
        }),
      ]}
      footer={({ fault }) =>
        mayEdit &&
        fault.status === 'open' && (
          <Button
            large
            icon="checkmark"
            label={t('fault.close')}
            onPress={() => navigation.navigate('CloseFault', { faultId })}
          />
        )
      }
      aside={({ fault, item }) => (
        <>
          <FaultProgress fault={fault} />
          {item && !item.deleted && (
            <MenuGroup title={t('fault.item')}>
              <MenuRow
                icon={iconOf(item)}
                label={item.name}
                caption={item.location}
                onPress={() => navigation.navigate('SafetyItem', { itemId: item.id })}
              />
            </MenuGroup>
          )}
        </>
      )}
    >
      {({ fault }) => (
        <>
          <Section title={t('item.details')}>
            <Card>
              <Facts
                items={[
                  { label: t('fault.description'), value: fault.description, full: true },
                  { label: t('fault.severity'), value: t(`fault.severities.${fault.severity}`) },
                ]}
              />
            </Card>
          </Section>
          <AttachmentStrip parentId={faultId} title={t('fault.photos')} />
        </>
      )}
    </DetailScreen>
  );
}
