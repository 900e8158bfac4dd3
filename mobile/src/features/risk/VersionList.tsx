import type { RiskVersion } from '@sternlight/domain';
import { MenuGroup, MenuRow } from '../../components';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { StagePill } from './Pills';
import { stageOfVersion } from './words';

/** Leads to each version but the one on screen. */
export function VersionList(props: {
  versions: readonly RiskVersion[];
  shown: RiskVersion | null;
}) {
  const { t } = useTranslation('risk');
  const navigation = useStackNavigation();
  const others = props.versions.filter(({ id }) => id !== props.shown?.id);
  return (
    <MenuGroup title={t('versions')}>
      {others.map((other) => (
        <MenuRow
          key={other.id}
          label={t('version', { version: other.version })}
          caption={formatDateTime(other.submittedAt ?? other.updatedAt)}
          value={<StagePill stage={stageOfVersion(other)} />}
          onPress={() =>
            navigation.push('RiskVersion', {
              assessmentId: other.assessmentId,
              versionId: other.id,
            })
          }
        />
      ))}
    </MenuGroup>
  );
}
