import {
  alphabetically,
  draftingRisk,
  usualReviewDate,
  type RiskAssessment,
  type Vessel,
} from '@sternlight/domain';
import { MenuGroup, MenuRow, notify, Sheet, Text } from '../../components';
import { save, useRecords } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { newId } from '../../utils/ids';

/** Starts a draft from this assessment, on any vessel where the member may write one. */
export function CopySheet({ seen, onClose }: { seen: RiskAssessment; onClose: () => void }) {
  const { t } = useTranslation('risk');
  const navigation = useStackNavigation();
  const { can } = useViewer();
  const today = useToday();
  const vessels = (useRecords('vessels', { where: { archived: false } }) ?? [])
    .filter(({ id }) => can('create', 'riskAssessments', { vesselId: id }))
    .sort((a, b) => alphabetically(a.name, b.name));

  async function copyTo(vessel: Vessel) {
    const id = newId();
    const content = { ...seen, reviewDue: usualReviewDate(today) };
    await save(...draftingRisk({ id, vesselId: vessel.id }, content, newId));
    notify.success(t('copy.done', { vessel: vessel.name }));
    onClose();
    navigation.push('RiskAssessment', { assessmentId: id });
  }

  return (
    <Sheet open title={t('copy.title')} onClose={onClose}>
      <Text tone="muted">{t('copy.message')}</Text>
      <MenuGroup>
        {vessels.map((vessel) => (
          <MenuRow
            key={vessel.id}
            icon="boat-outline"
            label={vessel.name}
            onPress={() => copyTo(vessel)}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
