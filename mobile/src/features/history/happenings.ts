import type { Edit, Effect, HistoryEntry } from '@sternlight/domain';
import { changesIn, type FieldChange, type RecordChange } from '@sternlight/domain/inspection';
import type { EditInWords } from '../records/describe';
import { withoutBlanks } from '../records/values';

export interface ChangeInWords extends Pick<FieldChange, 'field' | 'lost'> {
  label: string;
  /** Left out for a new record. */
  from?: string;
  to: string;
}

/** One record's part in what somebody did. */
export interface PartInWords {
  effect: Effect;
  what: string;
  /** Empty for a new record, whose changes name it, and for the one whose history this is. */
  title: string;
  changes: ChangeInWords[];
}

export interface Happening {
  key: string;
  entry: HistoryEntry;
  parts: [PartInWords, ...PartInWords[]];
}

type Describe = (edit: Edit) => EditInWords;

function changesOf({ effect, fields }: RecordChange, describe: Describe): ChangeInWords[] {
  const before = effect.was && describe({ ...effect, fields: effect.was }).facts;
  const given = effect.create ? withoutBlanks(effect.fields) : effect.fields;
  const after = describe({ ...effect, fields: given, create: false }).facts;
  return after.flatMap(({ field, label, value: to }) => {
    const change = fields.find((each) => each.field === field);
    const from = before?.find((each) => each.field === field)?.value;
    return from === to ? [] : { field, label, from, to, lost: change?.lost };
  });
}

/** A record's history in words, without the entries that changed nothing a person would see. */
export const happeningsOf = (entries: HistoryEntry[], describe: Describe, recordId: string) =>
  changesIn(entries).flatMap(({ entry, records }, place): Happening | [] => {
    const [first, ...others] = records.flatMap((record): PartInWords | [] => {
      const { effect } = record;
      const { what, title } = describe(effect);
      const changes = changesOf(record, describe);
      if (changes.length === 0 && !effect.create && !effect.deleted) return [];
      return { effect, what, changes, title: effect.create || effect.id === recordId ? '' : title };
    });
    return first ? { key: `${entry.at}/${place}`, entry, parts: [first, ...others] } : [];
  });
