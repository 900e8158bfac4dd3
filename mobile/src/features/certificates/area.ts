import { i18n } from '../../i18n';
import type { AreaView } from '../../types/area';

export const certificatesArea: AreaView = {
  icon: 'ribbon-outline',
  label: () => i18n.t('certificates:tile'),
  open: (navigation, vesselId) => navigation.navigate('Certificates', { vesselId }),
  openItem: (navigation, { id }) => navigation.navigate('Certificate', { certificateId: id }),
  shortcuts: [
    {
      table: 'certificates',
      icon: 'ribbon-outline',
      label: () => i18n.t('certificates:form.add'),
      open: (navigation, vesselId) => navigation.navigate('CertificateForm', { vesselId }),
    },
  ],
};
