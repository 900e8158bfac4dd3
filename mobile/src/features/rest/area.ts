import { monthOf } from '@sternlight/domain';
import { i18n } from '../../i18n';
import type { AreaView } from '../../types/area';

const MONTHLY = ['restApprovals', 'restSignatures'];

export const restArea: AreaView = {
  icon: 'moon-outline',
  label: () => i18n.t('rest:tile'),
  open: (navigation, vesselId) => navigation.navigate('RestCrew', { vesselId }),
  openItem(navigation, { table, vesselIds: [vesselId], memberId, date }) {
    if (!vesselId) return navigation.navigate('Rest');
    if (!MONTHLY.includes(table))
      return navigation.navigate('RestDay', { vesselId, memberId, date });
    navigation.navigate('RestMonth', { vesselId, memberId, month: date && monthOf(date) });
  },
  shortcuts: [
    {
      table: 'restDays',
      icon: 'moon-outline',
      label: () => i18n.t('rest:shortcut'),
      open: (navigation, vesselId) => navigation.navigate('RestDay', { vesselId }),
    },
  ],
};
