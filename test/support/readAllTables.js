/** Resolves with the rows of every table, by table name. */
export async function readAllTables(connection) {
  const tables = {};
  const names = await connection.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'");
  for (const { name } of names)
    tables[name] = await connection.getAllAsync(`SELECT * FROM ${name}`);
  return tables;
}
