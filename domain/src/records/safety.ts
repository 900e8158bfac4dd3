import * as field from './fields.ts';
import { defineKind } from './kind.ts';

export const FAULT_SEVERITIES = ['low', 'medium', 'high'] as const;
export const SAFETY_WORKS = ['service', 'replacement'] as const;

const serial = field.optional(field.text(field.TEXT_LIMITS.line).transform((text) => text || null));

const safetyItems = defineKind({
  access: 'upkeep',
  fields: {
    vesselId: field.id,
    name: field.label,
    category: field.line,
    location: field.line,
    serial,
    expiresAt: field.optional(field.date),
    serviceMonths: field.optional(field.whole(1, 1200)),
    /** A starting value: later services take its place without changing it. */
    lastServicedAt: field.optional(field.date),
    notes: field.paragraph,
  },
  lookups: [['vesselId']],
});

const safetyServices = defineKind({
  access: 'upkeep',
  fields: {
    itemId: field.id,
    vesselId: field.id,
    work: field.choice(SAFETY_WORKS).default('service'),
    doneAt: field.date,
    /** The service station or supplier. */
    provider: field.line,
    notes: field.paragraph,
    /** What the item's label says afterwards. A service may leave both out. */
    expiresAt: field.optional(field.date),
    serial,
    /** What it said before, which voiding puts back. The server sets these. */
    formerExpiresAt: field.optional(field.date),
    formerSerial: serial,
    authorId: field.author,
  },
  parent: { field: 'itemId', table: 'safetyItems' },
  author: 'authorId',
  editable: [],
  lookups: [
    ['itemId', 'doneAt'],
    ['vesselId', 'doneAt'],
  ],
});

const faultLogs = defineKind({
  access: 'upkeep',
  fields: {
    vesselId: field.id,
    /** Null for equipment outside the register, which `equipment` then names. */
    itemId: field.optional(field.id),
    equipment: field.line,
    description: field.text(field.TEXT_LIMITS.paragraph).min(1, 'This is required.'),
    severity: field.choice(FAULT_SEVERITIES),
    openedAt: field.instant,
    status: field.choice(['open', 'closed']).default('open'),
    resolution: field.optional(field.text(field.TEXT_LIMITS.paragraph)),
    closedAt: field.optional(field.instant),
    closedById: field.optional(field.id),
    authorId: field.author,
  },
  parent: { field: 'itemId', table: 'safetyItems' },
  author: 'authorId',
  groups: [['status', 'resolution', 'closedAt', 'closedById']],
  computed: ['attachmentIds'],
  lookups: [['vesselId', 'status'], ['itemId']],
  check: ({ itemId, equipment, status, resolution }) => [
    !itemId && !equipment && { field: 'equipment', message: 'Say which equipment is at fault.' },
    status === 'closed' &&
      !resolution && { field: 'resolution', message: 'Say how the fault was put right.' },
  ],
});

export const safetyKinds = { safetyItems, safetyServices, faultLogs };
