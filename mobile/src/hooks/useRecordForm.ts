import { zodResolver } from '@hookform/resolvers/zod';
import {
  creating,
  editing,
  kindOf,
  type DraftOf,
  type Edit,
  type FieldsOf,
  type RecordOf,
  type Table,
} from '@sternlight/domain';
import { useState } from 'react';
import { useForm, type DefaultValues, type Resolver } from 'react-hook-form';
import { newId } from '../utils/ids';

const defaultsOf = (table: Table) =>
  Object.fromEntries(
    Object.entries(kindOf(table).schema.shape).map(([name, value]) => [
      name,
      value.safeParse(undefined).data,
    ]),
  );

/**
 * One form that adds a record, or edits `record`, checked by the kind's own schema. It keeps the
 * record as it was when the form opened, so a sync neither disturbs the typing nor is undone by it.
 */
export function useRecordForm<T extends Table>(
  table: T,
  record: RecordOf<T> | null,
  whenNew: Partial<DraftOf<T>>,
) {
  const [{ seen, id }] = useState(() => ({ seen: record, id: record?.id ?? newId() }));
  const form = useForm<DraftOf<T>, unknown, FieldsOf<T>>({
    resolver: zodResolver(kindOf(table).schema) as unknown as Resolver<
      DraftOf<T>,
      unknown,
      FieldsOf<T>
    >,
    defaultValues: (seen ?? { ...defaultsOf(table), ...whenNew }) as DefaultValues<DraftOf<T>>,
  });
  const editOf = (values: FieldsOf<T>): Edit =>
    seen ? editing(table, seen, values) : creating(table, id, values as DraftOf<T>);
  return { form, id, editOf };
}
