import { Injectable } from '@nestjs/common';
import { kindOf, TABLES, type Table } from '@sternlight/domain';
import { DataSource, type EntityMetadata } from 'typeorm';
import { recordText } from './record-text.ts';
import { scanOver } from './scan.ts';

const META = ['id', 'updatedAt', 'updatedBy', 'deleted'];

/** The SQL that is particular to one record kind. Its table always goes by the alias `t`. */
export class RecordTable {
  readonly name: string;
  readonly fields: string[];
  readonly text: ReturnType<typeof recordText>;

  constructor(
    readonly table: Table,
    readonly entity: EntityMetadata,
  ) {
    this.name = `"${entity.tableName}"`;
    this.fields = Object.keys(kindOf(table).schema.shape);
    const columns = (fields: string[]) => fields.map((field) => this.describe(field));
    this.text = recordText(table, columns(META), columns(this.fields));
  }

  /** Throws for a name that the entity lacks, so nothing else ever reaches the SQL. */
  column(field: string): string {
    return `t."${this.describe(field).databaseName}"`;
  }

  typeOf(field: string): string {
    return String(this.describe(field).type);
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
