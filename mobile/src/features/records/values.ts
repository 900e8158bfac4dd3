import {
  field as schemas,
  formatDate,
  kindOf,
  type Fields,
  type Table,
  type Vessel,
} from '@sternlight/domain';
import * as z from 'zod';
import { i18n } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { choiceLabel, fieldLabel } from './labels';
import { NOTATIONS } from './notations';

/** What it takes to read a record's values. */
export interface Setting {
  table: Table;
  record: Fields;
  vessel: Vessel | undefined;
  titleOf: (id: string) => string;
}

export interface FactInWords {
  field: string;
  label: string;
  value: string;
}

/** The values that a field may take, if it is a choice. */
export function choicesOf(schema: unknown): unknown[] {
  if (schema instanceof z.ZodEnum) return schema.options;
  const wraps = schema instanceof z.ZodDefault || schema instanceof z.ZodNullable;
  return wraps ? choicesOf(schema.unwrap()) : [];
}

export const isBlank = (value: unknown) =>
  (value ?? '') === '' || (Array.isArray(value) && value.length === 0);

/** Of a whole record, only what someone filled in or switched on is worth reading. */
export const withoutBlanks = (fields: Fields): Fields =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => !isBlank(value) && value !== false),
  );

export const namesRecords = (field: string) => /Ids?$/.test(field);

function describeText(field: string, text: string, { table, record, titleOf }: Setting): string {
  if (namesRecords(field)) return titleOf(text) || i18n.t('records:elsewhere');
  if (choicesOf(kindOf(table).schema.shape[field]).includes(text)) return choiceLabel(field, text);
  if (schemas.date.safeParse(text).success) return formatDate(text);
  const offset = typeof record.utcOffset === 'number' ? record.utcOffset : undefined;
  return schemas.instant.safeParse(text).success ? formatDateTime(text, offset) : text;
}

/** A value as people read it. It may be one that the server refused, so nothing is assumed of it. */
export function describeValue(field: string, value: unknown, setting: Setting): string {
  if (isBlank(value)) return i18n.t('notSet');
  const noted = NOTATIONS[field]?.(value, setting.vessel);
  if (noted) return noted;
  if (typeof value === 'string') return describeText(field, value, setting);
  if (typeof value === 'number') return String(value);
  if (typeof value === 'boolean') return i18n.t(value ? 'yes' : 'no');
  if (Array.isArray(value)) {
    const entries = value.map((entry) => describeValue(field, entry, setting));
    return entries.join(typeof value[0] === 'object' ? '\n' : ', ');
  }
  return describeFields(withoutBlanks(value as Fields), setting)
    .map((fact) => `${fact.label}: ${fact.value}`)
    .join(' · ');
}

export const describeFields = (fields: Fields, setting: Setting): FactInWords[] =>
  Object.entries(fields).flatMap(([field, value]) => {
    const label = fieldLabel(setting.table, field);
    return label ? { field, label, value: describeValue(field, value, setting) } : [];
  });
