import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { field, formatDate, type Vessel } from '@sternlight/domain';
import { listConcerns } from '@sternlight/domain/inspection';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import {
  Blank,
  Card,
  DateField,
  FieldRow,
  FormRoot,
  ListScreen,
  Notice,
  Screen,
} from '../../components';
import { useFleet } from '../../features/fleet/useFleet';
import { ConcernRow } from '../../features/inspection/ConcernRow';
import { InspectionGate } from '../../features/inspection/InspectionGate';
import { useInspection } from '../../features/inspection/queries';
import { ReadinessVerdict } from '../../features/inspection/ReadinessVerdict';
import { useDoubts } from '../../features/inspection/useDoubts';
import { syncNow } from '../../hooks/syncNow';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function Readiness({ vessel }: { vessel: Vessel }) {
  const vesselId = vessel.id;
  const { t } = useTranslation(['inspection', 'inspectionPack']);
  const navigation = useNavigation();
  const today = useToday();
  const doubts = useDoubts(vesselId);

  const schema = useMemo(() => {
    const laterDay = field.date.refine((date) => date >= today, t('untilPast'));
    return z.object({ until: field.optional(laterDay) });
  }, [today, t]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { until: null },
    mode: 'onTouched',
  });
  const { control } = form;
  const until = schema.shape.until.safeParse(useWatch({ control, name: 'until' })).data ?? today;

  const inspection = useInspection({ vessel, today, until });
  const findings = useFleet()?.find((standing) => standing.vessel.id === vesselId)?.findings;
  const concerns = useMemo(
    () =>
      inspection &&
      findings &&
      listConcerns(inspection, findings).map((concern, place) => ({ ...concern, place })),
    [inspection, findings],
  );

  return (
    <ListScreen
      title={t('title')}
      subtitle={vessel.name}
      actions={[
        {
          icon: 'documents-outline',
          label: t('inspectionPack:title'),
          variant: 'primary',
          onPress: () => navigation.navigate('InspectionPack', { vesselId }),
        },
      ]}
      tellsOfSync
      header={
        <>
          <Card>
            <FieldRow least={280}>
              <ReadinessVerdict
                concerns={concerns}
                approvedBreaches={inspection?.approvedBreaches}
                doubtful={doubts.length > 0}
              />
              <FormRoot form={form}>
                <DateField
                  control={control}
                  name="until"
                  label={t('until')}
                  hint={t('untilHint')}
                  min={today}
                  optional
                />
              </FormRoot>
            </FieldRow>
          </Card>
          {doubts.length > 0 && (
            <Notice tone="amber" icon="cloud-offline" message={doubts.join('\n')} />
          )}
        </>
      }
      items={concerns}
      keyOf={({ place }) => String(place)}
      groupOf={({ group }) => t(`groups.${group}`, { until: formatDate(until) })}
      card={(concern) => <ConcernRow concern={concern} vesselId={vesselId} />}
      empty={{ icon: 'boat-outline', tone: 'neutral', title: t('clear'), message: t('clearHint') }}
      onRefresh={syncNow}
    />
  );
}

export function ReadinessScreen({ route }: ScreenProps<'Readiness'>) {
  const { t } = useTranslation('inspection');
  return (
    <InspectionGate title={t('title')} vesselId={route.params.vesselId}>
      {(vessel) =>
        vessel.archived ? (
          <Screen title={t('title')} subtitle={vessel.name}>
            <Blank icon="archive-outline" tone="neutral" title={t('archived')} />
          </Screen>
        ) : (
          <Readiness vessel={vessel} />
        )
      }
    </InspectionGate>
  );
}
