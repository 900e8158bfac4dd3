import * as field from './fields.ts';
import { defineKind } from './kind.ts';
import { shipOffset } from './logbook.ts';
import { signatureFields } from './signature.ts';

/** The two drills that every crew member must take part in each month (SOLAS III/19.3.2). */
export const MUSTERS = ['fire', 'abandon_ship'] as const;
export type Muster = (typeof MUSTERS)[number];

const drillTypes = defineKind({
  access: 'command',
  fields: {
    vesselId: field.id,
    name: field.label,
    intervalDays: field.whole(1, 3650),
    /** A starting value: once the drill has been held, its records say when it is due. */
    nextDueAt: field.date,
    muster: field.optional(field.choice(MUSTERS)),
    /** The rule or plan that asks for it. */
    source: field.line,
  },
  lookups: [['vesselId']],
});

const drillRecords = defineKind({
  access: 'command',
  fields: {
    drillTypeId: field.id,
    vesselId: field.id,
    at: field.instant,
    utcOffset: shipOffset,
    durationMin: field.whole(1, 24 * 60),
    attendeeIds: field
      .list(field.id, 1000)
      .min(1, 'Choose at least one attendee.')
      .transform((ids) => [...new Set(ids)]),
    scenario: field.paragraph,
    notes: field.paragraph,
    authorId: field.author,
  },
  parent: { field: 'drillTypeId', table: 'drillTypes' },
  author: 'authorId',
  editable: [],
  lookups: [
    ['drillTypeId', 'at'],
    ['vesselId', 'at'],
  ],
});

/** An attendee's word that they took part. It covers what they saw, since a record never changes. */
const drillSignatures = defineKind({
  access: 'drillSignature',
  fields: {
    drillRecordId: field.id,
    vesselId: field.id,
    memberId: field.author,
    ...signatureFields,
  },
  parent: { field: 'drillRecordId', table: 'drillRecords' },
  author: 'memberId',
  editable: [],
  removable: false,
  lookups: [['drillRecordId']],
});

export const drillsKinds = { drillTypes, drillRecords, drillSignatures };
