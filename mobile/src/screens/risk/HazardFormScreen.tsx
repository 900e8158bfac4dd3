import { removing, type Edit, type RecordOf, type RiskAssessment } from '@sternlight/domain';
import { confirm, FormGate, FormScreen } from '../../components';
import { HazardFields } from '../../features/risk/HazardFields';
import { RevisionWarning } from '../../features/risk/Notices';
import { useAssessment } from '../../features/risk/queries';
import { useRecordForm } from '../../hooks/useRecordForm';
import { save, useRecords } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

interface Props {
  title: string;
  assessment: RiskAssessment;
  hazard: RecordOf<'hazards'> | null;
  /** Where a new hazard goes in the list. */
  position: number;
}

function HazardForm({ title, assessment, hazard, position }: Props) {
  const { t } = useTranslation(['risk', 'common']);
  const navigation = useStackNavigation();
  const { id: assessmentId, vesselId } = assessment;
  const { form, id, editOf } = useRecordForm('hazards', hazard, {
    assessmentId,
    vesselId,
    position,
  });

  async function finish(edit: Edit) {
    await save(edit);
    navigation.popTo('RiskAssessment', { assessmentId });
  }

  async function remove() {
    const sure = await confirm({
      title: t('hazard.deleteTitle'),
      message: t('hazard.deleteMessage'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (!sure) return;
    form.reset();
    await finish(removing('hazards', id));
  }

  return (
    <FormScreen
      title={title}
      subtitle={assessment.title}
      actions={[
        hazard && {
          label: t('hazard.delete'),
          icon: 'trash-outline',
          variant: 'danger',
          onPress: remove,
        },
      ]}
      form={form}
      onSubmit={(values) => finish(editOf(values))}
    >
      <RevisionWarning assessment={assessment} />
      <HazardFields control={form.control} />
    </FormScreen>
  );
}

export function HazardFormScreen({ route }: ScreenProps<'HazardForm'>) {
  const { assessmentId, hazardId } = route.params;
  const { t } = useTranslation('risk');
  const { can } = useViewer();
  const assessment = useAssessment(assessmentId);
  const hazards = useRecords('hazards', { where: { assessmentId }, orderBy: 'position' });

  const title = t(hazardId ? 'hazard.edit' : 'hazard.add');
  const hazard = hazards?.find(({ id }) => id === hazardId) ?? null;
  const gone = assessment?.deleted || (hazardId && !hazard);
  const position = (hazards?.at(-1)?.position ?? -1) + 1;
  return (
    <FormGate
      title={title}
      record={hazards && (gone ? null : assessment)}
      allowed={(found) => can('edit', 'hazards', found)}
    >
      {(found) => (
        <HazardForm title={title} assessment={found} hazard={hazard} position={position} />
      )}
    </FormGate>
  );
}
