export { CertificateFormScreen } from './CertificateFormScreen';
export { CertificateScreen } from './CertificateScreen';
export { CertificatesScreen } from './CertificatesScreen';
export { HolderCertificatesScreen } from './HolderCertificatesScreen';
