import { i18n } from '../../i18n';
import type { AreaView } from '../../types/area';

export const drillsArea: AreaView = {
  icon: 'megaphone-outline',
  label: () => i18n.t('drills:tile'),
  open: (navigation, vesselId) => navigation.navigate('Drills', { vesselId }),
  openItem: (navigation, { table, id }) =>
    table === 'drillTypes'
      ? navigation.navigate('DrillType', { drillTypeId: id })
      : navigation.navigate('DrillRecord', { drillRecordId: id }),
  shortcuts: [
    {
      table: 'drillRecords',
      icon: 'megaphone-outline',
      label: () => i18n.t('drills:record.add'),
      open: (navigation, vesselId) => navigation.navigate('DrillRecordForm', { vesselId }),
    },
  ],
};
