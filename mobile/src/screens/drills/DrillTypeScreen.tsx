import { useNavigation } from '@react-navigation/native';
import {
  drillCountsFrom,
  drillDate,
  formatDate,
  removing,
  type DrillType,
} from '@sternlight/domain';
import {
  Button,
  Card,
  confirm,
  DetailScreen,
  Facts,
  Section,
  Text,
  Trail,
  VerdictPill,
} from '../../components';
import { CrewLine } from '../../features/drills/Attendance';
import { drillIcon } from '../../features/drills/look';
import { useDrillStanding, type DrillStanding } from '../../features/drills/queries';
import { useVesselName } from '../../features/fleet/useVesselName';
import { inOneLine } from '../../utils/inOneLine';
import { shipTime } from '../../features/logbook/words';
import { syncNow } from '../../hooks/syncNow';
import { save, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

const LATEST = { orderBy: 'at', descending: true, limit: 6 } as const;

function LatestRecords({ type: { id: drillTypeId, vesselId } }: { type: DrillType }) {
  const { t } = useTranslation('drills');
  const navigation = useNavigation();
  const records = useRecords('drillRecords', { where: { drillTypeId }, ...LATEST });
  if (!records?.length) return null;
  const onPress = () => navigation.navigate('DrillHistory', { vesselId, drillTypeId });
  return (
    <Section title={t('history.title')} action={{ label: t('history.all'), onPress }}>
      <Card>
        <Trail
          entries={records.map((record) => ({
            id: record.id,
            icon: 'checkmark',
            tone: 'green',
            title: shipTime(record.at, record),
            caption: inOneLine(
              t('minutes', { count: record.durationMin }),
              t('record.attended', { count: record.attendeeIds.length }),
            ),
            body: record.scenario,
            onPress: () => navigation.navigate('DrillRecord', { drillRecordId: record.id }),
          }))}
        />
      </Card>
    </Section>
  );
}

function WhoMissed({ type, missed }: DrillStanding) {
  const { t } = useTranslation('drills');
  const date = formatDate(drillCountsFrom(type, useToday()));
  return (
    <Section title={t('missed.title')}>
      <Card>
        <Text tone="muted">
          {t(missed.length > 0 ? 'missed.since' : 'missed.nobody', { date })}
        </Text>
        {missed.map((member) => (
          <CrewLine key={member.id} member={member} />
        ))}
      </Card>
    </Section>
  );
}

export function DrillTypeScreen({ navigation, route }: ScreenProps<'DrillType'>) {
  const { drillTypeId } = route.params;
  const { t } = useTranslation('drills');
  const { can } = useViewer();
  const standing = useDrillStanding(drillTypeId);
  const inCommand = !!standing && can('edit', 'drillTypes', standing.type);

  async function remove({ name }: DrillType) {
    const question = { title: t('type.deleteTitle', { name }), message: t('type.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('type.delete'), danger: true }))) return;
    await save(removing('drillTypes', drillTypeId));
    navigation.goBack();
  }

  return (
    <DetailScreen
      title={t('type.title')}
      subtitle={useVesselName(standing?.type.vesselId)}
      record={standing}
      historyOf={{ table: 'drillTypes', id: drillTypeId }}
      onRefresh={syncNow}
      summary={({ type, last, nextDueAt, ...verdict }) => ({
        icon: drillIcon(type),
        title: type.name,
        subtitle: inOneLine(t('every', { count: type.intervalDays }), type.source),
        pill: <VerdictPill verdict={verdict} large />,
        footer: (
          <Facts
            items={[
              {
                label: t('type.lastHeld'),
                value: last ? formatDate(drillDate(last)) : t('type.never'),
              },
              { label: t('type.nextDue'), value: formatDate(nextDueAt) },
            ]}
          />
        ),
      })}
      actions={({ type }) => [
        inCommand && {
          icon: 'create-outline',
          label: t('type.edit'),
          onPress: () =>
            navigation.navigate('DrillTypeForm', { vesselId: type.vesselId, drillTypeId }),
        },
        inCommand && {
          icon: 'trash-outline',
          label: t('type.delete'),
          variant: 'danger',
          onPress: () => remove(type),
        },
      ]}
      footer={({ type: { vesselId } }) =>
        inCommand && (
          <Button
            large
            label={t('record.add')}
            onPress={() => navigation.navigate('DrillRecordForm', { vesselId, drillTypeId })}
          />
        )
      }
      aside={({ type }) => <LatestRecords type={type} />}
    >
      {(drill) => <WhoMissed {...drill} />}
    </DetailScreen>
  );
}
