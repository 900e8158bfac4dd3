import * as field from './fields.ts';
import { checkFile, fileFields } from './files.ts';
import { defineKind } from './kind.ts';

export const DOCUMENT_CATEGORIES = ['manual', 'drawing', 'certificate', 'other'] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

const documents = defineKind({
  access: 'document',
  fields: {
    /** Null for a document of the whole fleet. */
    vesselId: field.optional(field.id),
    title: field.label,
    category: field.choice(DOCUMENT_CATEGORIES),
    tags: field.list(field.label, 30).default([]),
    expiresAt: field.optional(field.date),
    nextSurveyAt: field.optional(field.date),
    /** Each revision is a record of its own, and every later one names the first. */
    originalId: field.optional(field.id),
    revision: field.whole(1, 100_000).default(1),
    ...fileFields,
    uploadedAt: field.instant,
  },
  author: 'uploadedBy',
  editable: [
    'title',
    'category',
    'tags',
    'expiresAt',
    'nextSurveyAt',
    'fileKey',
    'mime',
    'sizeBytes',
  ],
  lookups: [['vesselId'], ['originalId'], ['expiresAt'], ['nextSurveyAt']],
  check: (document) => [checkFile(document)],
});

export const documentsKinds = { documents };
