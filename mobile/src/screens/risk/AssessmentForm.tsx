import {
  draftingRisk,
  needsJustification,
  usualReviewDate,
  type FieldsOf,
  type RiskAssessment,
} from '@sternlight/domain';
import { DateField, FormGate, FormScreen, Notice, TextField } from '../../components';
import { useVesselName } from '../../features/fleet/useVesselName';
import { RevisionWarning } from '../../features/risk/Notices';
import { useAssessment } from '../../features/risk/queries';
import { STARTER_NAMES, starterDraft } from '../../features/risk/starters';
import { useRecordForm } from '../../hooks/useRecordForm';
import { save } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToday } from '../../hooks/useToday';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { newId } from '../../utils/ids';

interface Props {
  vesselId: string;
  assessment?: RiskAssessment;
  starter?: string;
}

function AssessmentForm({ vesselId, assessment, starter }: Props) {
  const { t } = useTranslation('risk');
  const navigation = useStackNavigation();
  const starterName = STARTER_NAMES.find((name) => name === starter);
  const { hazards, ...words } = starterName ? starterDraft(starterName) : { hazards: [] };
  const whenNew = { vesselId, reviewDue: usualReviewDate(useToday()), ...words };
  const { form, id, editOf } = useRecordForm('riskAssessments', assessment ?? null, whenNew);
  const { control } = form;

  async function submit(values: FieldsOf<'riskAssessments'>) {
    if (assessment) {
      await save(editOf(values));
      navigation.popTo('RiskAssessment', { assessmentId: id });
    } else {
      await save(...draftingRisk({ id, vesselId }, { ...values, hazards }, newId));
      navigation.replace('RiskAssessment', { assessmentId: id });
    }
  }

  return (
    <FormScreen
      title={t(assessment ? 'editTitle' : 'add')}
      subtitle={useVesselName(vesselId)}
      form={form}
      onSubmit={submit}
    >
      {assessment && <RevisionWarning assessment={assessment} />}
      {starterName && <Notice message={t('starters.notice', { count: hazards.length })} />}
      <TextField control={control} name="title" label={t('fields.title')} />
      <TextField
        control={control}
        name="activity"
        label={t('fields.activity')}
        hint={t('fields.activityHint')}
        optional
        multiline
      />
      <DateField control={control} name="reviewDue" label={t('fields.reviewDue')} />
      {assessment && (
        <TextField
          control={control}
          name="justification"
          label={t('fields.justification')}
          hint={t('fields.justificationHint')}
          optional={!needsJustification(assessment.hazards)}
          multiline
        />
      )}
    </FormScreen>
  );
}

export function NewRiskAssessmentScreen({ route: { params } }: ScreenProps<'NewRiskAssessment'>) {
  const { t } = useTranslation('risk');
  const { can } = useViewer();
  const vessel = useVessel(params.vesselId);
  return (
    <FormGate
      title={t('add')}
      record={vessel}
      allowed={() => can('create', 'riskAssessments', params)}
    >
      {() => <AssessmentForm vesselId={params.vesselId} starter={params.starter} />}
    </FormGate>
  );
}

export function EditRiskAssessmentScreen({ route }: ScreenProps<'EditRiskAssessment'>) {
  const { t } = useTranslation('risk');
  const { can } = useViewer();
  const assessment = useAssessment(route.params.assessmentId);
  return (
    <FormGate
      title={t('editTitle')}
      record={assessment?.deleted ? null : assessment}
      allowed={(found) => can('edit', 'riskAssessments', found)}
    >
      {(found) => <AssessmentForm vesselId={found.vesselId} assessment={found} />}
    </FormGate>
  );
}
