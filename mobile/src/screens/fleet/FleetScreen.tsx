import { isAshore } from '@sternlight/domain';
import { Blank, ListScreen, Screen, Stack, SyncBanner } from '../../components';
import { GettingStarted } from '../../features/fleet/GettingStarted';
import { HeldNotice } from '../../features/fleet/HeldNotice';
import { overviewColumns } from '../../features/fleet/overview';
import { SummaryLine } from '../../features/fleet/SummaryLine';
import { tallyOf, useFleet, type Standing } from '../../features/fleet/useFleet';
import { useOrganisation } from '../../features/fleet/useOrganisation';
import { VesselPills } from '../../features/fleet/VesselPills';
import { describeVessel } from '../../features/fleet/words';
import { syncNow } from '../../hooks/syncNow';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { useDeactivated } from '../../store/sync';
import type { ScreenProps } from '../../types/routes';
import { inOneLine } from '../../utils/inOneLine';

/** A fleet that fits on the screen needs no search box or filters. */
const LARGE_FLEET = 7;

const isArchived = ({ vessel }: Standing) => vessel.archived;
const isInService = ({ vessel }: Standing) => !vessel.archived;
const textOf = ({ vessel }: Standing) => inOneLine(vessel.name, vessel.imo, describeVessel(vessel));

function cardOf(standing: Standing) {
  const { vessel, contact } = standing;
  return {
    icon: 'boat' as const,
    tone: tallyOf(standing)?.level ?? ('neutral' as const),
    title: vessel.name,
    subtitle: describeVessel(vessel) + (contact && !contact.warning ? `\n${contact.label}` : ''),
    pill: <VesselPills standing={standing} />,
  };
}

export function FleetScreen({ navigation }: ScreenProps<'Fleet'>) {
  const { t } = useTranslation(['fleet', 'common']);
  const { me, can } = useViewer();
  const organisation = useOrganisation();
  const deactivated = useDeactivated();
  const fleet = useFleet();
  const inService = fleet?.filter(isInService) ?? [];
  const anyArchived = fleet?.some(isArchived);
  const manages = can('create', 'vessels');
  const large = inService.length >= LARGE_FLEET;
  const levels = (['red', 'amber'] as const).map((level) => ({
    label: t(`common:level.${level}`),
    test: (standing: Standing) => !!tallyOf(standing)?.[level],
  }));
  const archived = { label: t('archived'), test: isArchived };

  if (deactivated) {
    return (
      <Screen title={t('title')}>
        <HeldNotice />
        <Blank
          icon="lock-closed-outline"
          tone="red"
          title={t('sync.deactivated')}
          message={t('sync.deactivatedHint')}
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('title')}
      subtitle={organisation?.name}
      items={fleet}
      keyOf={({ vessel }) => vessel.id}
      card={cardOf}
      columns={overviewColumns()}
      onOpen={({ vessel }) => navigation.navigate('Vessel', { vesselId: vessel.id })}
      onRefresh={syncNow}
      search={large ? { placeholder: t('search'), textOf } : undefined}
      firstFilter={{ label: t('inService'), test: isInService }}
      filters={[large ? levels : [], anyArchived ? archived : []].flat()}
      add={manages && { label: t('addVessel'), onPress: () => navigation.navigate('VesselForm') }}
      empty={{
        icon: 'boat-outline',
        title: t(anyArchived ? 'empty.allArchived' : 'empty.title'),
        message: t(`empty.${manages ? 'manager' : isAshore(me.role) ? 'ashore' : 'aboard'}`),
      }}
      tellsOfSync
      header={
        <>
          <Stack gap="sm">
            {inService.length > 0 && (
              <SummaryLine standings={inService} lead={t('vessels', { count: inService.length })} />
            )}
            <SyncBanner />
          </Stack>
          <HeldNotice />
          {manages && inService[0] && <GettingStarted vesselId={inService[0].vessel.id} />}
        </>
      }
    />
  );
}
