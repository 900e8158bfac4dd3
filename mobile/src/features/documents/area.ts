import { i18n } from '../../i18n';
import type { AreaView } from '../../types/area';

export const documentsArea: AreaView = {
  icon: 'folder-open-outline',
  label: () => i18n.t('documents:title'),
  open: (navigation, vesselId) => navigation.navigate('VesselDocuments', { vesselId }),
  openItem: (navigation, { id }) => navigation.navigate('Document', { documentId: id }),
};
