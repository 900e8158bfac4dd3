import { wasApproved, type RiskAssessment } from '@sternlight/domain';
import { DetailScreen } from '../../components';
import { Changes } from '../../features/risk/Changes';
import { Hazards, Particulars } from '../../features/risk/EditionView';
import { SendBackNotices, SupersededNotice } from '../../features/risk/Notices';
import { StagePill } from '../../features/risk/Pills';
import { useAssessment } from '../../features/risk/queries';
import { SignOffSteps } from '../../features/risk/SignOffSteps';
import { useExport } from '../../features/risk/useExport';
import { VersionList } from '../../features/risk/VersionList';
import { stageOfVersion } from '../../features/risk/words';
import { syncNow } from '../../hooks/syncNow';
import { useVessel } from '../../hooks/useVessel';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

interface Props {
  assessment: RiskAssessment | null | undefined;
  versionId: string | undefined;
}

/** One frozen version, which nobody can change. */
export function VersionDetail({ assessment, versionId }: Props) {
  const { t } = useTranslation('risk');
  const vessel = useVessel(assessment?.vesselId);
  const exporting = useExport(vessel);
  const versions = assessment?.versions ?? [];
  const found = versions.find(({ id }) => id === versionId);
  const since =
    found && versions.find((other) => other.version < found.version && wasApproved(other));
  return (
    <DetailScreen
      title={t('one')}
      subtitle={vessel?.name}
      record={assessment && (found ?? null)}
      onRefresh={syncNow}
      actions={(version) => [exporting(version)]}
      summary={(version) => ({
        title: version.title,
        subtitle: t('version', { version: version.version }),
        icon: 'layers-outline',
        tone: 'neutral',
        pill: (
          <StagePill stage={assessment?.deleted ? 'withdrawn' : stageOfVersion(version)} large />
        ),
        footer: <Particulars content={version} />,
      })}
      aside={(version) => (
        <>
          <SignOffSteps version={version} />
          <VersionList versions={versions} shown={version} />
        </>
      )}
    >
      {(version) => (
        <>
          {assessment && version.status === 'superseded' && (
            <SupersededNotice assessment={assessment} version={version} />
          )}
          <SendBackNotices version={version} />
          {since && <Changes since={since} content={version} />}
          <Hazards content={version} />
        </>
      )}
    </DetailScreen>
  );
}

export function RiskVersionScreen({ route: { params } }: ScreenProps<'RiskVersion'>) {
  return (
    <VersionDetail assessment={useAssessment(params.assessmentId)} versionId={params.versionId} />
  );
}
