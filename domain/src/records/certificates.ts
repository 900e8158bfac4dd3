import * as field from './fields.ts';
import { defineKind } from './kind.ts';

export const CERTIFICATE_TYPES = ['stcw', 'medical', 'licence', 'other'] as const;
export type CertificateType = (typeof CERTIFICATE_TYPES)[number];

const certificates = defineKind({
  access: 'certificate',
  fields: {
    memberId: field.id,
    /** Where it was filed. It counts on its holder's vessels, whatever this says. */
    vesselId: field.optional(field.id),
    type: field.choice(CERTIFICATE_TYPES),
    title: field.label,
    number: field.line,
    issuer: field.line,
    issuedAt: field.date,
    expiresAt: field.optional(field.date),
    /** The same holder's certificate that this one takes the place of. */
    renewsId: field.optional(field.id),
  },
  editable: ['type', 'title', 'number', 'issuer', 'issuedAt', 'expiresAt'],
  groups: [['issuedAt', 'expiresAt']],
  computed: ['attachmentId'],
  lookups: [['memberId']],
  check: ({ issuedAt, expiresAt }) => [
    !!expiresAt &&
      expiresAt < issuedAt && {
        field: 'expiresAt',
        message: 'The expiry date cannot be before the issue date.',
      },
  ],
});

export const certificatesKinds = { certificates };
