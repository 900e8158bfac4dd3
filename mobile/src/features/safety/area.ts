import { i18n } from '../../i18n';
import type { AreaView } from '../../types/area';

export const safetyArea: AreaView = {
  icon: 'help-buoy-outline',
  label: () => i18n.t('safety:tile'),
  open: (navigation, vesselId) => navigation.navigate('Safety', { vesselId }),
  openItem(navigation, { table, id, vesselIds: [vesselId] }) {
    if (table === 'safetyItems') navigation.navigate('SafetyItem', { itemId: id });
    else if (table === 'faultLogs') navigation.navigate('Fault', { faultId: id });
    else if (vesselId) navigation.navigate('Safety', { vesselId });
  },
  shortcuts: [
    {
      table: 'faultLogs',
      icon: 'warning-outline',
      label: () => i18n.t('safety:fault.log'),
      open: (navigation, vesselId) => navigation.navigate('FaultForm', { vesselId }),
    },
  ],
};
