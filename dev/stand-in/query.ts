import {
  ascending,
  groupBy,
  type Fields,
  type Query,
  type RecordOf,
  type RecordSource,
  type Table,
} from '@sternlight/domain';

const sortable = (row: Fields, field: string) => row[field] as string | number;

function answer(all: Fields[], query: Query): Fields[] {
  const { withDeleted, where = {}, range, greatest, orderBy, descending, limit } = query;
  const tests = Object.entries(where).filter(([, value]) => value !== undefined);
  let rows = all.filter(
    (row) =>
      (withDeleted || !row.deleted) &&
      tests.every(([field, value]) => [value].flat().some((each) => each === row[field])),
  );
  if (range) {
    rows = rows.filter((row) => {
      const value = sortable(row, range.field);
      return value !== null && value >= (range.from ?? value) && value <= (range.to ?? value);
    });
  }
  if (greatest) {
    const valued = rows.filter((row) => row[greatest.of] !== null);
    rows = [...groupBy(valued, (row) => row[greatest.per]).values()].flatMap((group) => {
      const top = group
        .map((row) => sortable(row, greatest.of))
        .sort(ascending)
        .at(-1);
      return group.filter((row) => row[greatest.of] === top);
    });
  }
  if (orderBy) {
    rows.sort(
      (a, b) => ascending(sortable(a, orderBy), sortable(b, orderBy)) * (descending ? -1 : 1),
    );
  }
  return rows.slice(0, limit);
}

/** Answers the domain's queries from plain lists of records. */
export const sourceOver = (recordsOf: (table: Table) => object[] | undefined): RecordSource => ({
  find: <T extends Table>(table: T, query: Query<RecordOf<T>> = {}) =>
    Promise.resolve(
      answer((recordsOf(table) ?? []) as Fields[], query) as unknown as RecordOf<T>[],
    ),
});
