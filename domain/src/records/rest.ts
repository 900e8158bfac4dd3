import * as z from 'zod';
import { REST_BREACH_CODES, SPLIT_RULES } from '../rules/rest/breaches.ts';
import { CELLS_PER_DAY } from '../rules/rest/cells.ts';
import { monthOf } from '../rules/rest/dates.ts';
import { restDayId } from '../rules/rest/entry.ts';
import * as field from './fields.ts';
import { defineKind } from './kind.ts';
import { signatureFields } from './signature.ts';

export const REST_COMMENT_LIMIT = 1000;

const berth = { memberId: field.id, vesselId: field.id };
const comment = field.text(REST_COMMENT_LIMIT);

const WHOLE_DAY = `Give ${CELLS_PER_DAY} half-hours, each true or false.`;
const restCells = z.array(z.boolean(WHOLE_DAY), WHOLE_DAY).length(CELLS_PER_DAY, WHOLE_DAY);

const restDays = defineKind({
  access: 'restDay',
  fields: {
    ...berth,
    date: field.date,
    restCells: field.optional(restCells),
    leave: field.flag(),
    /** Entered ahead of the day, and not yet confirmed. */
    planned: field.flag(),
    comment: comment.default(''),
    /** The approval that locks it. The server keeps this, so that open days can be looked up. */
    approvalId: field.optional(field.id),
  },
  editable: ['restCells', 'leave', 'planned', 'comment', 'approvalId'],
  removable: false,
  groups: [['restCells', 'leave', 'planned']],
  computed: ['approvedBy', 'approvedAt', 'compliant', 'breaches'],
  derivedId: (day) => restDayId(day, day.date),
  lookups: [['date'], ['memberId', 'date'], ['vesselId', 'date'], ['approvalId', 'date']],
});

const packedCells = z.string().regex(/^[0-9a-f]{12}$/, 'Give 12 hexadecimal digits.');
const packedEntry = z.object({ cells: packedCells, leave: z.boolean(), comment }).partial();

const seenDay = packedEntry.extend({
  date: field.date,
  cells: packedCells,
  breaches: field.list(field.choice(REST_BREACH_CODES), REST_BREACH_CODES.length).optional(),
});

/** Days of one month as a signer saw them, with the reading that gave their verdicts. */
const seen = {
  ...berth,
  month: z.string().regex(/^\d{4}-\d{2}$/, 'Give the month as YYYY-MM.'),
  days: field.list(seenDay, 31).min(1, 'There is no recorded day to cover.'),
  splitRule: field.choice(SPLIT_RULES),
};

const checkSeen = ({ month, days }: { month: string; days: { date: string }[] }) => [
  new Set(days.map(({ date }) => date).filter((date) => monthOf(date) === month)).size <
    days.length && { field: 'days', message: 'Give each day once, and only days of that month.' },
];

const permanent = { editable: [], removable: false } as const;

/** Locks the days that it covers. That of a whole month carries the Master's signature. */
const restApprovals = defineKind({
  ...permanent,
  access: 'restApproval',
  fields: {
    ...seen,
    signature: field.optional(z.object(signatureFields)),
    at: field.instant,
    authorId: field.author,
  },
  author: 'authorId',
  check: checkSeen,
  lookups: [['vesselId', 'month']],
});

const restSignatures = defineKind({
  ...permanent,
  access: 'restSignature',
  fields: { ...seen, ...signatureFields },
  check: checkSeen,
  lookups: [['month', 'vesselId']],
});

const aboutApprovedDay = {
  ...berth,
  date: field.date,
  approvalId: field.id,
  at: field.instant,
};

const underApproval = {
  ...permanent,
  access: 'restApproval',
  parent: { field: 'approvalId', table: 'restApprovals' },
  lookups: [['vesselId', 'date']],
} as const;

const restUnlocks = defineKind({
  ...underApproval,
  fields: {
    ...aboutApprovedDay,
    reason: field.text(field.TEXT_LIMITS.paragraph).min(1, 'Say why the day is unlocked.'),
    authorId: field.author,
  },
  author: 'authorId',
});

/** An edit that met an approval. The server writes it, in the name of whoever made the edit. */
const restAmendments = defineKind({
  ...underApproval,
  fields: { ...aboutApprovedDay, approved: packedEntry, proposed: packedEntry, editorId: field.id },
});

const restDecisions = defineKind({
  ...permanent,
  access: 'restApproval',
  fields: {
    ...berth,
    amendmentId: field.id,
    accepted: z.boolean('Choose yes or no.'),
    at: field.instant,
    authorId: field.author,
  },
  parent: { field: 'amendmentId', table: 'restAmendments' },
  author: 'authorId',
  lookups: [['amendmentId']],
});

/** A usual day that a member keeps for themselves. */
const restPatterns = defineKind({
  access: 'private',
  fields: { memberId: field.id, name: field.text(40).min(1, 'This is required.'), restCells },
});

export const restKinds = {
  restDays,
  restApprovals,
  restSignatures,
  restUnlocks,
  restAmendments,
  restDecisions,
  restPatterns,
};
