import { kindOf, type Table } from '@sternlight/domain';
import { i18n } from '../../i18n';

/** Fields that place a record or that the app keeps for itself. They tell a reader nothing. */
const BOOKKEEPING = new Set([
  'afterClosing',
  'approvalId',
  'closedBy',
  'closedById',
  'completionId',
  'createdAt',
  'editorId',
  'entries',
  'fileKey',
  'followsId',
  'formerEngines',
  'formerExpiresAt',
  'formerSerial',
  'id',
  'image',
  'importId',
  'keptIds',
  'lastDoneEngine',
  'logEntryId',
  'memberId',
  'mime',
  'originalId',
  'overtaken',
  'parentTable',
  'position',
  'readAt',
  'seenEntryIds',
  'sizeBytes',
  'submittedAt',
  'uploadedAt',
  'userId',
  'utcOffset',
  'vesselId',
]);

export function isBookkeeping(table: Table, field: string): boolean {
  const { parent, author } = kindOf(table);
  return BOOKKEEPING.has(field) || field === parent?.field || field === author;
}

const lookUp = (key: string): string => i18n.t(key, { ns: 'records', defaultValue: '' });

export const kindLabel = (table: Table) => lookUp(`kinds.${table}`);

/** Empty for a field that is not shown. */
export const fieldLabel = (table: Table, field: string) =>
  isBookkeeping(table, field) ? '' : lookUp(`fields.${field}`);

export const choiceLabel = (field: string, choice: string) => lookUp(`values.${field}.${choice}`);
