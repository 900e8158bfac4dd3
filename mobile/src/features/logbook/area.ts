import { i18n } from '../../i18n';
import type { AreaView } from '../../types/area';

export const logbookArea: AreaView = {
  icon: 'book-outline',
  label: () => i18n.t('logbook:title'),
  open: (navigation, vesselId) => navigation.navigate('Logbook', { vesselId }),
  openItem: (navigation, { table, id }) =>
    table === 'trips'
      ? navigation.navigate('Trip', { tripId: id })
      : navigation.navigate('LogEntry', { entryId: id }),
  shortcuts: [
    {
      table: 'logEntries',
      icon: 'create-outline',
      label: () => i18n.t('logbook:entry.new'),
      open: (navigation, vesselId) => navigation.navigate('LogEntryForm', { vesselId }),
    },
  ],
};
