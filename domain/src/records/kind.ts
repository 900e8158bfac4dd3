import * as z from 'zod';
import type { PolicyName } from '../access/policies.ts';
import type { Problem } from './problem.ts';

/** What sync needs to know of a record kind, beyond its fields. */
export interface KindTraits<Field extends string = string> {
  /** Its row in the permission table. `parent` follows whichever record it is attached to. */
  access: PolicyName | 'parent';
  /**
   * The record it belongs to for good, and takes its `vesselId` and `memberId` from.
   * Without `table`, each record names its own in `parentTable`.
   */
  parent?: { field: Field; table?: string };
  /** The field that holds who made it. */
  author?: Field;
  /** The fields that may change after creation: every free one by default, `[]` for append-only. */
  editable?: readonly Field[];
  /** False for records that can be neither deleted nor voided. */
  removable?: boolean;
  /** Fields that only make sense together, and so are sent and merged as one. */
  groups?: readonly (readonly Field[])[];
  /** Values that are derived, never stored. A push may carry them; they are passed over. */
  computed?: readonly string[];
  /** What a device looks these records up by. Each entry becomes an index. */
  lookups?: readonly (readonly Field[])[];
}

type FieldsIn<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;

interface KindDefinition<Shape extends z.ZodRawShape> extends KindTraits<
  NoInfer<keyof Shape & string>
> {
  fields: Shape;
  /** Rules that span fields. Falsy entries are dropped, so a rule reads `broken && problem`. */
  check?: (fields: FieldsIn<Shape>) => (Problem | false)[];
  /** For records that two devices may create at once, and that must then be one record. */
  derivedId?: (fields: FieldsIn<Shape>) => string;
}

/** The traits that follow from the others. */
export interface DerivedTraits extends KindTraits {
  /** The fields that say where a record lies. They never change. */
  anchors: readonly string[];
  editable: readonly string[];
}

export interface Kind<Shape extends z.ZodRawShape> extends DerivedTraits {
  schema: z.ZodObject<Shape>;
  derivedId?: (fields: FieldsIn<Shape>) => string;
}

/** Declares a record kind once, for forms, sync and the server alike. */
export function defineKind<Shape extends z.ZodRawShape>({
  fields,
  check,
  ...declared
}: KindDefinition<Shape>): Kind<Shape> {
  const { parent, editable = Object.keys(fields) } = declared;
  const anchors = ['vesselId', 'memberId', ...(parent ? [parent.field, 'parentTable'] : [])];
  const traits = {
    ...declared,
    anchors,
    editable: editable.filter((name) => !anchors.includes(name)),
  };
  const plain = z.object(fields) as z.ZodObject<Shape>;
  if (!check) return { ...traits, schema: plain };
  const schema = plain.superRefine((value, context) => {
    for (const problem of check(value)) {
      if (!problem) continue;
      const { field, message } = problem;
      context.addIssue({ code: 'custom', path: field.split('.'), message });
    }
  });
  return { ...traits, schema };
}
