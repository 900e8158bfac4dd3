import { removing, revertingRisk, type RiskAssessment, type RiskVersion } from '@sternlight/domain';
import { confirm } from '../../components';
import { save } from '../../hooks/useRecords';
import { i18n } from '../../i18n';
import { currentSession } from '../../store/session';
import { newId } from '../../utils/ids';

const t = i18n.getFixedT(null, 'risk');

/** Asks first, and says whether it was deleted. */
export async function deleteAssessment({ id, latest }: RiskAssessment): Promise<boolean> {
  const sure = await confirm({
    title: t('remove.title'),
    message: t(latest ? 'remove.kept' : 'remove.draft'),
    confirmLabel: i18n.t('delete'),
    danger: true,
  });
  if (sure) await save(removing('riskAssessments', id));
  return sure;
}

/** Asks first, then makes the draft read as `version` again, which so stands as it did. */
export async function undoChanges(seen: RiskAssessment, version: RiskVersion): Promise<void> {
  const sure = await confirm({
    title: t('revising.revertTitle', { version: version.version }),
    message: t('revising.revertMessage'),
    confirmLabel: t('revising.revert'),
    danger: true,
  });
  if (!sure) return;
  const hazards = await currentSession().replica.find('hazards', {
    where: { assessmentId: seen.id },
  });
  await save(...revertingRisk(seen, hazards, version, newId));
}
