import { i18n } from '../../i18n';
import type { AreaView } from '../../types/area';

export const maintenanceArea: AreaView = {
  icon: 'construct-outline',
  label: () => i18n.t('maintenance:title'),
  open: (navigation, vesselId) => navigation.navigate('Maintenance', { vesselId }),
  openItem(navigation, { table, id, vesselIds: [vesselId] }) {
    if (table === 'maintenanceTasks') navigation.navigate('Task', { taskId: id });
    else if (vesselId) navigation.navigate('Maintenance', { vesselId });
  },
  shortcuts: [
    {
      table: 'engineHoursReadings',
      icon: 'speedometer-outline',
      label: () => i18n.t('maintenance:hours.record'),
      open: (navigation, vesselId) => navigation.navigate('RecordHours', { vesselId }),
    },
  ],
};
