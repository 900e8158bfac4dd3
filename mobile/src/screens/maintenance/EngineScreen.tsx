import { engineOf, plusMonths, type Engine, type Vessel } from '@sternlight/domain';
import { useState } from 'react';
import { Card, FormGate, ListScreen, Segments, Stack, Text } from '../../components';
import { HoursChart } from '../../features/maintenance/HoursChart';
import { useCurrentReading, useReadings, useRunning } from '../../features/maintenance/queries';
import { ReadingRow } from '../../features/maintenance/ReadingRow';
import { describePace } from '../../features/maintenance/words';
import { useTransferActions } from '../../features/transfer/useTransferActions';
import { syncNow } from '../../hooks/syncNow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToday } from '../../hooks/useToday';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { formatHours } from '../../utils/format';

const PERIODS = [
  { name: 'quarter', months: 3 },
  { name: 'year', months: 12 },
  { name: 'all', months: 0 },
] as const;

function Readings({ vessel, engine }: { vessel: Vessel; engine: Engine }) {
  const vesselId = vessel.id;
  const { t } = useTranslation('maintenance');
  const navigation = useStackNavigation();
  const today = useToday();
  const [months, setMonths] = useState<number>(PERIODS[0].months);
  const readings = useReadings(vesselId, engine, months ? plusMonths(today, -months) : undefined);
  const current = useCurrentReading(vesselId, engine);
  const running = useRunning(vesselId, engine);
  const { importing, exporting } = useTransferActions('readings', { vesselId });
  const mayRecord = useViewer().can('create', 'engineHoursReadings', { vesselId }) && engine.fitted;

  const header = (
    <>
      <Card>
        <Stack gap="xs">
          <Text variant="badge" tone="muted">
            {t('engine.current')}
          </Text>
          <Text variant="display">{current ? formatHours(current.hours) : '–'}</Text>
          {running && (
            <Text variant="caption" tone="muted">
              {t('engine.perDay', { hours: describePace(running.hoursPerDay) })}
            </Text>
          )}
        </Stack>
        {readings && <HoursChart readings={readings} />}
      </Card>
      <Segments
        label={t('engine.period')}
        options={PERIODS.map((period) => ({
          value: period.months,
          label: t(`engine.periods.${period.name}`),
        }))}
        value={months}
        onChange={setMonths}
      />
    </>
  );
  return (
    <ListScreen
      narrow
      title={engine.name}
      subtitle={vessel.name}
      header={header}
      items={readings}
      keyOf={({ id }) => id}
      card={(reading) => <ReadingRow reading={reading} />}
      onRefresh={syncNow}
      empty={{
        icon: 'speedometer-outline',
        title: t('engine.empty'),
        message: t('engine.emptyHint'),
      }}
      add={
        mayRecord && {
          label: t('hours.record'),
          onPress: () => navigation.navigate('RecordHours', { vesselId }),
        }
      }
      addMany={mayRecord && importing}
      actions={[
        mayRecord &&
          !!current && {
            label: t('meter.title'),
            icon: 'swap-horizontal',
            onPress: () => navigation.navigate('ReplaceMeter', { vesselId, engine: engine.key }),
          },
        exporting,
      ]}
    />
  );
}

export function EngineScreen({ route: { params } }: ScreenProps<'Engine'>) {
  const { can } = useViewer();
  const { t } = useTranslation('maintenance');
  return (
    <FormGate
      title={t('hours.title')}
      record={useVessel(params.vesselId)}
      allowed={(vessel) => can('read', 'vessels', vessel)}
    >
      {(vessel) => <Readings vessel={vessel} engine={engineOf(vessel, params.engine)} />}
    </FormGate>
  );
}
