import initSqlJs from 'sql.js';

/** Opens an in-memory SQLite database with the part of expo-sqlite's API that the app uses. */
export async function createSqlConnection() {
  const database = new (await initSqlJs()).Database();
  let isInTransaction = false;

  function getRows(sql, parameters = []) {
    const statement = database.prepare(sql, parameters);
    const rows = [];
    try {
      while (statement.step()) rows.push(statement.getAsObject());
    } finally {
      statement.free();
    }
    return rows;
  }

  return {
    async execAsync(sql) {
      database.exec(sql);
      if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(sql)) isInTransaction = sql === 'BEGIN';
    },
    async runAsync(sql, parameters) {
      getRows(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async (sql, parameters) => getRows(sql, parameters),
    getFirstAsync: async (sql, parameters) => getRows(sql, parameters)[0] ?? null,
    isInTransactionAsync: async () => isInTransaction,
  };
}
