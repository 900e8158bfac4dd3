import type { RiskEdition, Vessel } from '@sternlight/domain';
import type { ScreenAction } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { exportReport } from '../../services/reports/exportReport';

/** Gives the "Export PDF" action for a draft or a version. */
export function useExport(vessel: Vessel | null | undefined) {
  const { t } = useTranslation('risk');
  const today = useToday();
  return (edition: RiskEdition): ScreenAction => ({
    label: t('report.action'),
    icon: 'share-outline',
    disabled: !vessel,
    async onPress() {
      const { riskReport } = await import('./report');
      if (vessel) await exportReport(riskReport({ vessel, editions: [edition], today }));
    },
  });
}
