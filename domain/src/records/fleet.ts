import * as z from 'zod';
import { ROLES } from '../access/roles.ts';
import { bareImo, isValidImo } from '../rules/imo.ts';
import { SPLIT_RULES } from '../rules/rest/breaches.ts';
import { fold } from '../rules/text.ts';
import * as field from './fields.ts';
import { defineKind } from './kind.ts';

export const VESSEL_TYPES = ['yacht', 'charter', 'commercial'] as const;

const organisations = defineKind({
  access: 'organisation',
  fields: { name: field.label, createdAt: field.instant },
  editable: ['name'],
  removable: false,
});

const members = defineKind({
  access: 'organisation',
  fields: {
    userId: field.id,
    displayName: field.label,
    role: field.choice(ROLES),
    rank: field.line,
    watchkeeper: field.flag(),
    vesselIds: field.list(field.id, 1000).default([]),
    /** Lets an engineer or crew member add entries to an open trip. */
    canLog: field.flag(),
    active: field.flag(true),
  },
  editable: ['displayName', 'role', 'rank', 'watchkeeper', 'vesselIds', 'canLog', 'active'],
  removable: false,
});

const imo = field
  .text(20)
  .transform((typed) => bareImo(typed) || null)
  .refine(
    (digits) => digits === null || isValidImo(digits),
    'Check the IMO number: it has seven digits, and the last must match the first six.',
  );

const vessels = defineKind({
  access: 'vessel',
  fields: {
    name: field.label,
    imo: field.optional(imo),
    type: field.choice(VESSEL_TYPES),
    /** The flag state. The app stores its ISO 3166 code; any other text is shown as it is. */
    flag: field.label,
    engines: field.list(field.label, 24).default([]),
    /** Lets readings and tasks that carry an engine's earlier name still find it. */
    formerEngines: field.list(z.object({ was: field.label, now: field.label }), 500).default([]),
    /** How "rest in no more than two periods" is read aboard. */
    splitRule: field.choice(SPLIT_RULES).default('strict'),
    /** The law or agreement that the rest sheet names. */
    governingLaw: field.line,
    archived: field.flag(),
  },
  groups: [['engines', 'formerEngines']],
  check: ({ engines }) => [
    new Set(engines.map(fold)).size < engines.length && {
      field: 'engines',
      message: 'Give each engine a name of its own.',
    },
  ],
});

export const fleetKinds = { organisations, members, vessels };
