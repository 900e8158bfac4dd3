import { reviewVerdict, type RiskAssessment } from '@sternlight/domain';
import { useState, type ComponentType } from 'react';
import { BelowTheFold, DetailScreen, VerdictPill, type ScreenAction } from '../../components';
import type { Maybe } from '../../components/action';
import { Changes } from '../../features/risk/Changes';
import { CopySheet } from '../../features/risk/CopySheet';
import { deleteAssessment, undoChanges } from '../../features/risk/discarding';
import { Hazards, Particulars } from '../../features/risk/EditionView';
import { PendingNotices } from '../../features/risk/Notices';
import { StagePill } from '../../features/risk/Pills';
import { useAssessment } from '../../features/risk/queries';
import { ReviewSheet } from '../../features/risk/ReviewSheet';
import { RiskSigning } from '../../features/risk/RiskSigning';
import { SignOffBar, useSignOffActions } from '../../features/risk/SignOffBar';
import { SignOffSteps } from '../../features/risk/SignOffSteps';
import { useExport } from '../../features/risk/useExport';
import { VersionList } from '../../features/risk/VersionList';
import { stageOf } from '../../features/risk/words';
import { syncNow } from '../../hooks/syncNow';
import { useToday } from '../../hooks/useToday';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { VersionDetail } from './RiskVersionScreen';

/** A sheet acts on the assessment as it was when the sheet opened. */
interface OpenSheet {
  Sheet: ComponentType<{ seen: RiskAssessment; onClose: () => void }>;
  seen: RiskAssessment;
}

export function RiskAssessmentScreen({ route, navigation }: ScreenProps<'RiskAssessment'>) {
  const { assessmentId } = route.params;
  const { t } = useTranslation(['risk', 'common']);
  const { can } = useViewer();
  const today = useToday();
  const assessment = useAssessment(assessmentId);
  const vessel = useVessel(assessment?.vesselId);
  const exporting = useExport(vessel);
  const [open, setOpen] = useState<OpenSheet>();
  const signOffActions = useSignOffActions((seen) => setOpen({ Sheet: RiskSigning, seen }));

  if (assessment?.deleted)
    return <VersionDetail assessment={assessment} versionId={assessment.latest?.id} />;

  const mayEdit = !!assessment && can('edit', 'riskAssessments', assessment);
  const review = assessment && reviewVerdict(assessment, today);
  const shown = assessment && assessment.status !== 'draft' ? assessment.latest : null;
  const editHazard = (hazardId?: string) =>
    navigation.navigate('HazardForm', { assessmentId, ...(hazardId && { hazardId }) });

  const reviewing = (seen: RiskAssessment): ScreenAction => ({
    label: t('review.action'),
    icon: 'refresh',
    onPress: () => setOpen({ Sheet: ReviewSheet, seen }),
  });

  const nextSteps = (seen: RiskAssessment) => {
    const due = mayEdit && seen.status === 'approved' && review?.level !== 'green';
    const actions = due ? [{ ...reviewing(seen), label: t('review.now') }] : signOffActions(seen);
    return actions.length > 0 && <SignOffBar actions={actions} />;
  };

  const editing = (seen: RiskAssessment): Maybe<ScreenAction>[] => {
    const { status, latest } = seen;
    return [
      {
        label: t('common:edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('EditRiskAssessment', { assessmentId }),
      },
      status === 'approved' && reviewing(seen),
      status === 'draft' &&
        latest?.sendBacks.length === 0 && {
          label: t('revising.revert'),
          icon: 'arrow-undo-outline',
          onPress: () => undoChanges(seen, latest),
        },
      {
        label: t('copy.action'),
        icon: 'copy-outline',
        onPress: () => setOpen({ Sheet: CopySheet, seen }),
      },
      exporting(seen),
      {
        label: t('common:delete'),
        icon: 'trash-outline',
        variant: 'danger',
        onPress: async () => (await deleteAssessment(seen)) && navigation.goBack(),
      },
    ];
  };

  return (
    <>
      <DetailScreen
        title={t('one')}
        subtitle={vessel?.name}
        record={assessment}
        historyOf={{ table: 'riskAssessments', id: assessmentId }}
        onRefresh={syncNow}
        actions={(seen) => (mayEdit ? editing(seen) : [exporting(seen)])}
        summary={(seen) => ({
          title: seen.title,
          subtitle: t('version', { version: seen.version }),
          icon: 'shield-checkmark-outline',
          pill: (
            <>
              <StagePill stage={stageOf(seen)} large />
              {review && review.level !== 'green' && <VerdictPill verdict={review} large />}
            </>
          ),
          footer: <Particulars content={seen} />,
        })}
        aside={({ versions }) => (
          <BelowTheFold>
            <SignOffSteps version={shown} />
            <VersionList versions={versions} shown={shown} />
          </BelowTheFold>
        )}
        footer={nextSteps}
      >
        {(seen) => (
          <>
            {seen.status !== 'approved' && (
              <>
                <PendingNotices assessment={seen} />
                {seen.lastApproved && <Changes since={seen.lastApproved} content={seen} />}
              </>
            )}
            <Hazards content={seen} onEdit={mayEdit ? editHazard : undefined} />
          </>
        )}
      </DetailScreen>
      {open && <open.Sheet seen={open.seen} onClose={() => setOpen(undefined)} />}
    </>
  );
}
