import initSqlJs from 'sql.js';

/** The part of expo-sqlite that the app uses, over real SQLite in memory. Each open starts empty. */
export async function openDatabaseAsync() {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      return {
        async executeAsync(params) {
          const rows = [];
          statement.bind(params);
          while (statement.step()) rows.push(statement.getAsObject());
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          statement.free();
        },
      };
    },
  };
}
