/**
 * Builds the queries of a table whose primary key is `id`. A batch of any size is bound as one
 * JSON parameter, so it costs one statement and one call into native code.
 *
 * @param {{ table: string, columns: Record<string, string>, booleanFields?: string[] }} definition
 *   `columns` maps each record field to its column name.
 */
export function createRepository({ table, columns, booleanFields = [] }) {
  const listColumns = (format) =>
    Object.entries(columns)
      .map(([field, column]) => format(column, field))
      .join(', ');

  const selectSql = `SELECT ${listColumns((column, field) => `${column} AS "${field}"`)} FROM ${table}`;
  // SQLite's grammar needs the WHERE clause to tell ON CONFLICT from a join's ON.
  const upsertSql = `
    INSERT INTO ${table} (${listColumns((column) => column)})
    SELECT ${listColumns((_, field) => `value ->> '${field}'`)} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${listColumns((column) => `${column} = excluded.${column}`)}`;
  const deleteSql = `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`;

  return {
    async findAll(connection) {
      const records = await connection.getAllAsync(selectSql);
      for (const record of records) {
        for (const field of booleanFields) record[field] = record[field] === 1;
      }
      return records;
    },
    async saveAll(connection, records) {
      if (records.length > 0) await connection.runAsync(upsertSql, [JSON.stringify(records)]);
    },
    async deleteAll(connection, records) {
      const ids = records.map((record) => record.id);
      if (ids.length > 0) await connection.runAsync(deleteSql, [JSON.stringify(ids)]);
    },
  };
}
