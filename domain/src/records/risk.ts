import * as z from 'zod';
import { MOST_HAZARDS, submissionProblems, versionIdOf } from '../rules/risk/content.ts';
import * as field from './fields.ts';
import { defineKind } from './kind.ts';
import { signatureFields } from './signature.ts';

/** Who signs a risk assessment, in the order they sign. */
export const RISK_SIGNERS = ['master', 'dpa'] as const;
export type RiskSigner = (typeof RISK_SIGNERS)[number];

const details = {
  title: field.label,
  activity: field.paragraph,
  reviewDue: field.date,
  /** Why the work may go ahead although a residual risk is high. */
  justification: field.paragraph,
};

const grade = field.whole(1, 5);

const hazard = {
  description: field.text(1000).min(1, 'This is required.'),
  likelihood: grade,
  severity: grade,
  controls: field.paragraph,
  residualLikelihood: grade,
  residualSeverity: grade,
};

/** The working copy, with its hazards. Deleting it leaves its versions as they are. */
const riskAssessments = defineKind({
  access: 'command',
  fields: { vesselId: field.id, ...details },
  computed: ['status', 'version', 'masterSign', 'dpaSign'],
  lookups: [['vesselId']],
});

const hazards = defineKind({
  access: 'command',
  fields: {
    assessmentId: field.id,
    vesselId: field.id,
    ...hazard,
    position: field.whole(0, 1_000_000).default(0),
  },
  parent: { field: 'assessmentId', table: 'riskAssessments' },
  // A merge must never set one person's residual rating beside another's controls.
  groups: [
    ['likelihood', 'severity'],
    ['controls', 'residualLikelihood', 'residualSeverity'],
  ],
  lookups: [['assessmentId']],
});

/** The working copy as it stood on the device that submitted it. */
const riskVersions = defineKind({
  access: 'command',
  fields: {
    assessmentId: field.id,
    vesselId: field.id,
    /** The latest version that the device knew of. */
    followsId: field.optional(field.id),
    ...details,
    hazards: field.list(z.object({ id: field.id, ...hazard }), MOST_HAZARDS),
    authorId: field.author,
    /** The server sets this and the next two, whatever is sent. */
    version: field.whole(1, 1_000_000).default(1),
    submittedAt: field.optional(field.instant),
    /** It arrived when a newer text had already been submitted, and so never took its place. */
    overtaken: field.flag(),
  },
  parent: { field: 'assessmentId', table: 'riskAssessments' },
  author: 'authorId',
  editable: [],
  removable: false,
  derivedId: versionIdOf,
  check: submissionProblems,
  lookups: [['assessmentId', 'version']],
});

const decision = { versionId: field.id, vesselId: field.id, role: field.choice(RISK_SIGNERS) };

const decisionTraits = {
  access: 'riskSignature',
  parent: { field: 'versionId', table: 'riskVersions' },
  editable: [],
  removable: false,
  lookups: [['versionId']],
} as const;

const riskSignatures = defineKind({
  ...decisionTraits,
  fields: { ...decision, memberId: field.author, ...signatureFields },
  author: 'memberId',
});

const riskSendBacks = defineKind({
  ...decisionTraits,
  fields: {
    ...decision,
    comment: field.text(field.TEXT_LIMITS.paragraph).min(1, 'Say what has to change.'),
    at: field.instant,
    authorId: field.author,
  },
  author: 'authorId',
});

export const riskKinds = { riskAssessments, hazards, riskVersions, riskSignatures, riskSendBacks };
