import {
  kindOf,
  TABLES,
  type Edit,
  type Fields,
  type RecordSource,
  type Table,
} from '@sternlight/domain';
import { i18n } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import { kindLabel } from './labels';
import {
  describeFields,
  describeValue,
  isBlank,
  namesRecords,
  withoutBlanks,
  type FactInWords,
  type Setting,
} from './values';

export interface EditInWords {
  edit: Edit;
  /** The record as this device has it, or else as much of it as the edits tell. */
  record: Fields;
  /** `Maintenance task changed` */
  what: string;
  /** What the record itself is known by: its title, or else its day or time. */
  title: string;
  /** `Oil change · Halcyon` */
  subject: string;
  /** The subject where the vessel goes without saying. */
  subjectAboard: string;
  facts: FactInWords[];
}

type Known = Map<unknown, { table: Table; record: Fields }>;

/** The first of these that a record has is what people know it by. */
const TITLES = ['title', 'displayName', 'name', 'fileName', 'equipment'];
/** A record with no title is known by its day or time. */
const TIMES = ['date', 'month', 'startedAt', 'at'];
/** An attachment belongs to a completion, that to a task, and that to a vessel. */
const GENERATIONS = 3;

const idsIn = (fields: Fields) =>
  Object.entries(fields).flatMap(([field, value]) => (namesRecords(field) ? value : []));

/** Reads the records that the edits change, and those that they and these name. */
async function gather(source: RecordSource, edits: readonly Edit[]): Promise<Known> {
  const known: Known = new Map();
  let wanted = edits.flatMap(({ id, fields }) => [id, ...idsIn(fields)]);
  for (let generation = 0; generation < GENERATIONS && wanted.length > 0; generation++) {
    const id = [...new Set(wanted.filter((each) => typeof each === 'string'))];
    const found = TABLES.map(async (table) => {
      const records = await source.find(table, { withDeleted: true, where: { id } });
      return records.map((record) => ({ table, record: { ...record } }));
    });
    for (const each of (await Promise.all(found)).flat()) known.set(each.record.id, each);
    wanted = [...known.values()]
      .flatMap(({ record }) => idsIn(record))
      .filter((each) => each && !known.has(each));
  }
  const creationsFirst = [...edits].sort((a, b) => Number(b.create) - Number(a.create));
  for (const { table, id, fields } of creationsFirst) {
    if (!known.has(id)) known.set(id, { table, record: { ...fields, id } });
  }
  return known;
}

function actionOf({ table, create, deleted }: Edit) {
  if (deleted) return kindOf(table).editable?.length === 0 ? 'voided' : 'deleted';
  return create ? 'added' : 'changed';
}

/** Prepares to put any of these edits into words: names and labels, never ids, codes or field keys. */
export async function describerOf(source: RecordSource, edits: readonly Edit[]) {
  const known = await gather(source, edits);
  const vessels = await source.find('vessels');

  const settingOf = (table: Table, record: Fields): Setting => ({
    table,
    record,
    vessel: vessels.find(({ id }) => id === record.vesselId),
    titleOf: (id) => titleOf(id, [...TITLES, ...TIMES]),
  });

  function titleOf(id: unknown, candidates: string[]): string {
    const found = known.get(id);
    const { from, to } = found?.record ?? {};
    if (from && to && typeof from === 'string' && typeof to === 'string') {
      return i18n.t('records:passage', { from, to });
    }
    const field = candidates.find((name) => !isBlank(found?.record[name]));
    if (!found || !field) return '';
    return describeValue(field, found.record[field], settingOf(found.table, found.record));
  }

  return (edit: Edit): EditInWords => {
    const { table, id, fields, create } = edit;
    const record = known.get(id)?.record ?? fields;
    const setting = settingOf(table, { ...record, ...fields });
    const title = titleOf(id, TITLES);
    const owners = [kindOf(table).parent?.field ?? '', 'memberId', 'vesselId'].map((field) =>
      setting.titleOf(String(record[field])),
    );
    return {
      edit,
      record,
      what: i18n.t(`records:actions.${actionOf(edit)}`, { kind: kindLabel(table) }),
      title: titleOf(id, [...TITLES, 'description', 'doneAt', ...TIMES]),
      subject: inOneLine(...new Set([title, ...owners])),
      subjectAboard: inOneLine(...new Set([title, ...owners.slice(0, -1)])),
      facts: create
        ? describeFields(withoutBlanks(fields), setting).filter(
            ({ field, value }) => !TITLES.includes(field) || value !== title,
          )
        : describeFields(fields, setting),
    };
  };
}
