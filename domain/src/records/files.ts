import { FILE_REFUSALS, MAX_FILE_BYTES, typeByMime } from '../rules/files/types.ts';
import * as field from './fields.ts';
import { defineKind } from './kind.ts';

/** The kinds whose records each own one file. */
export const FILE_TABLES = ['attachments', 'documents'] as const;
export type FileTable = (typeof FILE_TABLES)[number];

export const fileFields = {
  fileName: field.line,
  /** Null until the file has been uploaded. The server then sets `mime` and `sizeBytes` from it. */
  fileKey: field.optional(field.label),
  mime: field.line,
  sizeBytes: field.whole(0, MAX_FILE_BYTES).default(0),
  uploadedBy: field.author,
};

/** A record that syncs ahead of its file must say what is coming. */
export const checkFile = ({ fileKey, mime }: { fileKey: string | null; mime: string }) =>
  fileKey === null &&
  !typeByMime(mime) && {
    field: 'fileName',
    message: mime ? FILE_REFUSALS.unsupported_type : 'Choose a file.',
  };

const attachments = defineKind({
  access: 'parent',
  fields: {
    parentTable: field.choice([
      'maintenanceCompletions',
      'safetyServices',
      'faultLogs',
      'certificates',
    ]),
    parentId: field.id,
    vesselId: field.optional(field.id),
    memberId: field.optional(field.id),
    ...fileFields,
  },
  parent: { field: 'parentId' },
  author: 'uploadedBy',
  editable: ['fileKey', 'mime', 'sizeBytes'],
  computed: ['uploadState'],
  lookups: [['parentId']],
  check: (attachment) => [checkFile(attachment)],
});

export const filesKinds = { attachments };
