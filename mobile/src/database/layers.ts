import type { Statement } from './database';

const ITS_LAYERS = `FROM layers
  WHERE layers.viewer = records.viewer AND layers.kind = records.kind AND layers.id = records.id`;

/**
 * Rebuilds what is shown of every record marked stale: each field comes from the last layer that
 * sets it, or else from the server's version. Edits of a record that is not here show nothing.
 */
export const RESTACK: Statement[] = [
  {
    sql: `DELETE FROM records
          WHERE stale = 1 AND confirmed IS NULL AND NOT EXISTS (SELECT 1 ${ITS_LAYERS})`,
  },
  {
    sql: `UPDATE records SET stale = 0, local = CASE
            -- The commonest case by far, a new record, needs no taking apart.
            WHEN confirmed IS NULL AND (SELECT count(*) ${ITS_LAYERS}) = 1 THEN (
              SELECT json_insert(patch, '$.deleted', json('false')) ${ITS_LAYERS} AND creates
            )
            WHEN EXISTS (SELECT 1 ${ITS_LAYERS} AND (creates OR confirmed IS NOT NULL)) THEN (
              SELECT json_group_object(name, json(value)) FROM (
                SELECT field.key AS name, patch -> field.fullkey AS value, max(seq)
                FROM (
                  SELECT 0 AS seq, coalesce(confirmed, '{"deleted":false}') AS patch
                  UNION ALL SELECT seq, patch ${ITS_LAYERS}
                ), json_each(patch) AS field
                GROUP BY field.key
              )
            ) END
          WHERE stale = 1`,
  },
];

/** Takes the layers of the operations that `opIds` selects off their records. `RESTACK` follows. */
export const lift = (opIds: Statement): Statement[] => [
  {
    ...opIds,
    sql: `UPDATE records SET stale = 1 WHERE (viewer, kind, id) IN
            (SELECT viewer, kind, id FROM layers WHERE opId IN (${opIds.sql}))`,
  },
  { ...opIds, sql: `DELETE FROM layers WHERE opId IN (${opIds.sql})` },
];

/**
 * A record that is pulled after an operation was applied has its outcome, and needs its layer no
 * more. This takes those off the stale records, which spares `RESTACK` most of its work.
 */
export const LIFT_ARRIVED: Statement = {
  sql: `DELETE FROM layers WHERE seq IN (
          SELECT layers.seq FROM records
          CROSS JOIN layers USING (viewer, kind, id) CROSS JOIN operations USING (opId)
          WHERE stale = 1 AND state = 'sent' AND NOT retry)`,
};

/** Forgets the server's version of the records that meet `condition`. `RESTACK` follows. */
export const drop = (condition: Statement): Statement[] => [
  {
    ...condition,
    sql: `DELETE FROM records WHERE ${condition.sql} AND local IS NULL AND confirmed IS NOT NULL`,
  },
  { ...condition, sql: `UPDATE records SET confirmed = NULL, stale = 1 WHERE ${condition.sql}` },
];
