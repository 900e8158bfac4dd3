import { calendarDateOf, plusDays } from '@sternlight/domain';

export const inDays = (days) => plusDays(calendarDateOf(new Date()), days);

export const flares = (vesselId, more = {}) => ({
  vesselId,
  name: 'Pyrotechnics',
  category: 'Distress signals',
  location: 'Bridge',
  serial: 'A-17',
  expiresAt: '2025-06-30',
  lastServicedAt: null,
  ...more,
});

export const faultOn = (itemId, more = {}) => ({
  itemId,
  description: 'Damp in the canister',
  severity: 'high',
  status: 'open',
  openedAt: '2026-03-01T09:30:00.000Z',
  attachmentIds: [],
  ...more,
});

export const medicalOf = ({ member }, more = {}) => ({
  memberId: member.id,
  type: 'medical',
  title: 'ENG1',
  number: 'M-204',
  issuer: 'Dr Ferrer',
  issuedAt: '2025-02-15',
  expiresAt: inDays(30),
  ...more,
});
