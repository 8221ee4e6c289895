/**
 * Builds the queries of a table whose primary key is `id`. A batch of any size goes in and comes
 * out as one JSON text, so it costs one statement and one value passed through native code.
 *
 * @param {{ table: string, columns: Record<string, string>, booleanFields?: string[],
 *   jsonFields?: string[] }} definition `columns` maps each record field to its column name.
 */
export function createRepository({ table, columns, booleanFields = [], jsonFields = [] }) {
  const listColumns = (format) =>
    Object.entries(columns)
      .map(([field, column]) => format(column, field))
      .join(', ');

  const formatValue = (column, field) => {
    if (booleanFields.includes(field)) return `json(iif(${column}, 'true', 'false'))`;
    return jsonFields.includes(field) ? `json(${column})` : column;
  };

  const recordSql = `json_object(${listColumns((column, field) => `'${field}', ${formatValue(column, field)}`)})`;
  // SQLite's grammar needs the WHERE clause to tell ON CONFLICT from a join's ON.
  const upsertSql = `
    INSERT INTO ${table} (${listColumns((column) => column)})
    SELECT ${listColumns((_, field) => `value ->> '${field}'`)} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${listColumns((column) => `${column} = excluded.${column}`)}`;
  const deleteSql = `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`;

  /** `condition` is SQL from the calling repository; values go in `parameters`. */
  async function findWhere(connection, condition, parameters) {
    const { json } = await connection.getFirstAsync(
      `SELECT json_group_array(${recordSql}) AS json FROM (SELECT * FROM ${table} WHERE ${condition})`,
      parameters,
    );
    return JSON.parse(json);
  }

  return {
    findWhere,
    findAll: (connection) => findWhere(connection, 'true', []),
    async saveAll(connection, records) {
      if (records.length > 0) await connection.runAsync(upsertSql, [JSON.stringify(records)]);
    },
    async deleteAll(connection, records) {
      const ids = records.map((record) => record.id);
      if (ids.length > 0) await connection.runAsync(deleteSql, [JSON.stringify(ids)]);
    },
  };
}
