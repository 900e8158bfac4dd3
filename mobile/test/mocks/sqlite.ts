import initSqlJs from 'sql.js';

/** The part of expo-sqlite that the app uses, over real SQLite in memory. Each open starts empty. */
export async function openDatabaseAsync() {
  const { Database } = await initSqlJs();
  const database = new Database();

  // expo-sqlite takes parameters one by one, as an array, or as an object of named values.
  const bound = (params) => (params[0] instanceof Object ? params[0] : params);

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, ...params) {
      database.run(sql, bound(params));
      const changes = database.getRowsModified();
      const [[lastInsertRowId]] = database.exec('SELECT last_insert_rowid()')[0].values;
      return { changes, lastInsertRowId };
    },
    async getAllAsync(sql, ...params) {
      const rows = [];
      database.each(sql, bound(params), (row) => rows.push(row));
      return rows;
    },
    async withTransactionAsync(work) {
      database.exec('BEGIN');
      try {
        await work();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
