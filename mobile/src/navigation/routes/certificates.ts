import type { CertificatesParams } from '../../types/routes/certificates';
import { defineRoutes } from '../defineRoutes';

export const certificatesRoutes = defineRoutes<keyof CertificatesParams>(
  () => import('../../screens/certificates'),
  {
    Certificates: 'vessels/:vesselId/certificates',
    HolderCertificates: 'holders/:memberId/certificates',
    CertificateForm: 'certificate-form/:certificateId?',
    Certificate: 'certificates/:certificateId',
  },
);
