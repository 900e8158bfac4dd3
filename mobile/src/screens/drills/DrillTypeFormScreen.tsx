import { useNavigation } from '@react-navigation/native';
import { firstDrillDate, MUSTERS, type ScheduledDrill } from '@sternlight/domain';
import {
  ChoiceField,
  DateField,
  FormGate,
  FormScreen,
  NumberField,
  TextField,
} from '../../components';
import { useDrillStandings } from '../../features/drills/queries';
import { useVesselName } from '../../features/fleet/useVesselName';
import { useRecordForm } from '../../hooks/useRecordForm';
import { save } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

interface Props {
  title: string;
  vesselId: string;
  drill?: ScheduledDrill;
}

function DrillTypeForm({ title, vesselId, drill }: Props) {
  const { t } = useTranslation('drills');
  const navigation = useNavigation();
  const { form, editOf } = useRecordForm('drillTypes', drill?.type ?? null, {
    vesselId,
    name: '',
    intervalDays: 30,
    nextDueAt: firstDrillDate(useToday()),
  });
  const { control } = form;
  return (
    <FormScreen
      title={title}
      subtitle={useVesselName(vesselId)}
      form={form}
      onSubmit={(values) => save(editOf(values)).then(() => navigation.goBack())}
    >
      <TextField control={control} name="name" label={t('type.name')} />
      <NumberField
        control={control}
        name="intervalDays"
        label={t('type.interval')}
        unit={t('type.days')}
        keypad="whole"
      />
      {!drill?.last && (
        <DateField
          control={control}
          name="nextDueAt"
          label={t('type.firstDue')}
          hint={t('type.firstDueHint')}
        />
      )}
      <ChoiceField
        control={control}
        name="muster"
        label={t('type.muster')}
        hint={t('type.musterHint')}
        noneLabel={t('type.byName')}
        options={MUSTERS.map((value) => ({ value, label: t(`muster.${value}`) }))}
      />
      <TextField
        control={control}
        name="source"
        label={t('type.source')}
        hint={t('type.sourceHint')}
        optional
      />
    </FormScreen>
  );
}

export function DrillTypeFormScreen({ route }: ScreenProps<'DrillTypeForm'>) {
  const { vesselId, drillTypeId } = route.params;
  const { t } = useTranslation('drills');
  const { can } = useViewer();
  const schedule = useDrillStandings(vesselId);
  const drill = schedule?.find(({ type }) => type.id === drillTypeId);
  const title = t(drillTypeId ? 'type.edit' : 'type.add');
  return (
    <FormGate
      title={title}
      record={schedule && drillTypeId && !drill ? null : schedule}
      allowed={() => can('edit', 'drillTypes', { vesselId })}
    >
      {() => <DrillTypeForm {...{ title, vesselId, drill }} />}
    </FormGate>
  );
}
