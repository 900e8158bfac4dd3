import { zodResolver } from '@hookform/resolvers/zod';
import { crewOf, creating, kinds, type FieldsOf, type ScheduledDrill } from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import {
  ChecklistField,
  ChoiceField,
  FormGate,
  FormScreen,
  notify,
  NumberField,
  Screen,
  TextField,
} from '../../components';
import { DrillSchedule } from '../../features/drills/DrillSchedule';
import { useDrillStandings } from '../../features/drills/queries';
import { useVesselName } from '../../features/fleet/useVesselName';
import { ShipTimeFields } from '../../features/logbook/ShipTimeFields';
import { save } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { describeReason } from '../../utils/describeReason';
import { newId } from '../../utils/ids';
import { deviceOffset } from '../../utils/clock';
import { hasHappened } from '../../utils/past';

const schema = kinds.drillRecords.schema.and(hasHappened);

interface Props {
  vesselId: string;
  drillTypeId?: string;
  schedule: readonly ScheduledDrill[];
}

function DrillRecordForm({ vesselId, drillTypeId, schedule }: Props) {
  const { t } = useTranslation('drills');
  const navigation = useStackNavigation();
  const crew = crewOf(vesselId, useViewer().members);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      vesselId,
      drillTypeId: schedule.find(({ type }) => type.id === drillTypeId || schedule.length === 1)
        ?.type.id,
      at: new Date().toISOString(),
      utcOffset: deviceOffset(),
      attendeeIds: [],
      scenario: '',
      notes: '',
    },
  });
  const { control } = form;

  async function submit(values: FieldsOf<'drillRecords'>) {
    const drillRecordId = newId();
    await save(creating('drillRecords', drillRecordId, values));
    notify.success(t('record.saved'));
    navigation.replace('DrillRecord', { drillRecordId });
  }

  return (
    <FormScreen
      title={t('record.add')}
      subtitle={useVesselName(vesselId)}
      form={form}
      onSubmit={submit}
    >
      <ChoiceField
        control={control}
        name="drillTypeId"
        label={t('record.type')}
        options={schedule.map(({ type, reason }) => ({
          value: type.id,
          label: type.name,
          caption: describeReason(reason),
        }))}
      />
      <ShipTimeFields control={control} name="at" label={t('record.at')} />
      <NumberField
        control={control}
        name="durationMin"
        label={t('record.duration')}
        unit={t('record.minutes')}
        keypad="whole"
      />
      <ChecklistField
        control={control}
        name="attendeeIds"
        label={t('record.attendees')}
        hint={crew.length === 0 ? t('record.noCrew') : undefined}
        options={crew.map(({ id, displayName, rank }) => ({
          value: id,
          label: displayName,
          caption: rank,
        }))}
      />
      <TextField
        control={control}
        name="scenario"
        label={t('record.scenario')}
        multiline
        optional
      />
      <TextField control={control} name="notes" label={t('record.notes')} multiline optional />
    </FormScreen>
  );
}

export function DrillRecordFormScreen({ route: { params } }: ScreenProps<'DrillRecordForm'>) {
  const { vesselId } = params;
  const { t } = useTranslation('drills');
  const { can } = useViewer();
  const standings = useDrillStandings(vesselId);
  return (
    <FormGate
      title={t('record.add')}
      record={standings}
      allowed={() => can('create', 'drillRecords', { vesselId })}
    >
      {(schedule) =>
        schedule.length > 0 ? (
          <DrillRecordForm {...params} schedule={schedule} />
        ) : (
          <Screen title={t('record.add')}>
            <DrillSchedule vesselId={vesselId} standings={schedule} />
          </Screen>
        )
      }
    </FormGate>
  );
}
