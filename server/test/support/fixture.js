import { after, before } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { createTestDatabase, startTestServer } from './testServer.js';

const WAIT_TIMEOUT_MS = 8_000;
const POLL_INTERVAL_MS = 10;

/** Gives the enclosing suite a server on its own database. The result is filled in by `before`. */
export function setUpServer(options) {
  const fixture = {};
  before(async () => {
    fixture.database = await createTestDatabase();
    Object.assign(fixture, await startTestServer(fixture.database, options));
  });
  after(async () => {
    await fixture.close?.();
    await fixture.database?.drop();
  });
  return fixture;
}

/** Starts another instance on the database of `fixture`, for the duration of one test. */
export async function startInstance(testContext, fixture, options) {
  const server = await startTestServer(fixture.database, options);
  testContext.after(server.close);
  return server;
}

export async function waitUntil(condition) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline)
      throw new Error(`${condition} stayed false for ${WAIT_TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Runs `statement` in an open transaction, to block other writers. Returns a release function. */
export async function holdLock(fixture, statement, values) {
  const client = new pg.Client(fixture.database.url);
  await client.connect();
  await client.query('BEGIN');
  await client.query(statement, values);
  return () => client.end();
}

export function holdShareLock(fixture, shareId) {
  return holdLock(fixture, 'SELECT FROM shares WHERE id = $1 FOR UPDATE', [shareId]);
}

export function waitForBlockedStatements(fixture, expectedCount) {
  return waitUntil(async () => {
    const { rowCount } = await fixture.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount === expectedCount;
  });
}

/** Sends a supertest request now; supertest otherwise waits until the request is awaited. */
export function startRequest(request) {
  return Promise.resolve(request);
}
