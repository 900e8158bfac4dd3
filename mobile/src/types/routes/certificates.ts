export type CertificatesParams = Record<never, never>;
