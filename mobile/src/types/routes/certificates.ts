export type CertificatesParams = {
  Certificates: { vesselId: string; view?: 'list' | 'matrix' };
  HolderCertificates: { memberId: string };
  Certificate: { certificateId: string };
  /** Edits one, renews one, or adds one for a member or for someone aboard a vessel. */
  CertificateForm:
    | {
        certificateId?: string;
        renewsId?: string;
        memberId?: string;
        vesselId?: string;
        title?: string;
        type?: string;
      }
    | undefined;
};
