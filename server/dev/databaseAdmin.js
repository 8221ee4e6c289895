import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const UNDEFINED_DATABASE = '3D000';

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function runStatement(databaseUrl, statement, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

function getQuotedDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) throw error;
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl) {
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

/** Returns instructions for a failure of createDatabaseIfMissing, without the URL's password. */
export function describeDatabaseError(databaseUrl, error) {
  const { host, pathname } = new URL(databaseUrl);
  return [
    `The sharing server cannot use PostgreSQL at ${host}${pathname}: ${error.message || error.code}`,
    'Start PostgreSQL, or set DATABASE_URL in server/.env (see server/.env.example):',
    '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/motta',
  ].join('\n');
}
