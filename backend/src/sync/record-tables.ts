import { Injectable } from '@nestjs/common';
import { kindOf, TABLES, type Table } from '@sternlight/domain';
import { DataSource, type EntityMetadata } from 'typeorm';
import { scanOver } from './scan.ts';

const isoText = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The SQL that is particular to one record kind. Its table always goes by the alias `t`. */
export class RecordTable {
  readonly name: string;
  readonly fields: string[];
  /** The JSON text of a `PackedRecord`. PostgreSQL's JSON builders take twice as long over it. */
  readonly packed: string;

  constructor(
    readonly table: Table,
    readonly entity: EntityMetadata,
  ) {
    this.name = `"${entity.tableName}"`;
    this.fields = Object.keys(kindOf(table).schema.shape);
    const lead = `concat_ws('","', '["${table}', t.id, ${isoText('t."updatedAt"')}, t."updatedBy"::text || '"')`;
    const values = ['deleted', ...this.fields].map((field) => this.json(field));
    this.packed = `concat_ws(',', ${lead}, ${values.join()}) || ']'`;
  }

  /** Throws for a name that the entity lacks, so nothing else ever reaches the SQL. */
  column(field: string): string {
    return `t."${this.describe(field).databaseName}"`;
  }

  typeOf(field: string): string {
    return String(this.describe(field).type);
  }

  private json(field: string): string {
    const { type, isArray, isNullable } = this.describe(field);
    let value = this.column(field);
    if (isArray || type === 'text') value = `to_json(${value})`;
    else if (type === 'boolean') value = `${value}::text`;
    else if (type === 'uuid' || type === 'date') value = `('"' || ${value}::text || '"')`;
    else if (type === 'timestamptz') value = `('"' || ${isoText(value)} || '"')`;
    return isNullable ? `coalesce(${value}::text, 'null')` : value;
  }

  private describe(field: string) {
    const column = this.entity.findColumnWithPropertyName(field);
    if (!column) throw new Error(`The entity of ${this.table} has no column ${field}.`);
    return column;
  }
}

/** Pairs each record kind with the entity whose table has its name in snake case. */
@Injectable()
export class RecordTables {
  readonly all: RecordTable[];
  readonly of: Record<Table, RecordTable>;
  readonly scan: ReturnType<typeof scanOver>;

  constructor({ entityMetadatas }: DataSource) {
    this.all = TABLES.map((table) => {
      const entity = entityMetadatas.find(
        ({ tableName }) => tableName.replaceAll('_', '') === table.toLowerCase(),
      );
      if (!entity) throw new Error(`The record kind ${table} has no entity.`);
      return new RecordTable(table, entity);
    });
    this.of = Object.fromEntries(this.all.map((each) => [each.table, each])) as typeof this.of;
    this.scan = scanOver(this.all);
  }
}
