import { i18n } from '../../i18n';
import type { AreaView } from '../../types/area';

export const riskArea: AreaView = {
  icon: 'shield-checkmark-outline',
  label: () => i18n.t('risk:tile'),
  open: (navigation, vesselId) => navigation.navigate('RiskAssessments', { vesselId }),
  openItem: (navigation, { id }) => navigation.navigate('RiskAssessment', { assessmentId: id }),
};
