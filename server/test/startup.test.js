import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import supertest from 'supertest';
import { dropDatabase } from '../dev/databaseAdmin.js';
import { assertApiError } from './support/devices.js';
import { setUpServer, startInstance } from './support/fixture.js';
import { findFreePort, runScript, startServerProcess } from './support/serverProcess.js';

async function createUnreachableUrl() {
  return `postgres://motta:secret@127.0.0.1:${await findFreePort()}/motta`;
}

describe('startup', () => {
  const server = setUpServer();

  async function getAllowedOrigin(testContext, nodeEnvironment, origin) {
    const { baseUrl } = await startInstance(testContext, server, {
      environment: { NODE_ENV: nodeEnvironment },
    });
    const response = await supertest(baseUrl).options('/v1/changes').set('Origin', origin);
    return response.headers['access-control-allow-origin'];
  }

  it('reports healthy when the database answers', async () => {
    await supertest(server.baseUrl).get('/health').expect(200, { status: 'ok' });
  });

  it('reports unhealthy when the database is unreachable', async (testContext) => {
    const environment = { DATABASE_URL: await createUnreachableUrl(), LOG_LEVEL: 'silent' };
    const { baseUrl } = await startInstance(testContext, server, { environment });
    await assertApiError(supertest(baseUrl).get('/health'), 503, 'databaseUnavailable');
  });

  it('names every invalid variable and exits', async () => {
    const environment = { DATABASE_URL: 'mysql://motta:secret@localhost', MAX_MEMBER_COUNT: 'ten' };
    const { exitCode, stderr } = await runScript('src/index.js', environment);
    assert.equal(exitCode, 1);
    assert.match(stderr, /DATABASE_URL[^]*MAX_MEMBER_COUNT/);
    assert.doesNotMatch(stderr, /secret/);
  });

  it('creates and migrates a missing database in development', async (testContext) => {
    const url = new URL(server.database.url);
    url.pathname += '_dev';
    const { baseUrl, stop } = await startServerProcess('dev/index.js', { DATABASE_URL: url.href });
    testContext.after(() => stop().then(() => dropDatabase(url.href)));
    await supertest(baseUrl).get('/health').expect(200);
  });

  it('says what to set when PostgreSQL is unreachable in development', async () => {
    const { exitCode, stderr } = await runScript('dev/index.js', {
      DATABASE_URL: await createUnreachableUrl(),
    });
    assert.equal(exitCode, 1);
    assert.match(stderr, /set DATABASE_URL in server\/\.env/);
    assert.doesNotMatch(stderr, /secret|node_modules/);
  });

  it('migrates a migrated database without error', async () => {
    const result = await runScript('src/migrate.js', { DATABASE_URL: server.database.url });
    assert.deepEqual(result, { exitCode: 0, stderr: '' });
  });

  it('allows a localhost origin in development', async (testContext) => {
    const origin = 'http://localhost:8081';
    assert.equal(await getAllowedOrigin(testContext, 'development', origin), origin);
  });

  it('allows no other origin in development', async (testContext) => {
    const origin = 'http://localhost.example.com';
    assert.equal(await getAllowedOrigin(testContext, 'development', origin), undefined);
  });

  it('allows no origin in production', async (testContext) => {
    const origin = 'http://localhost:8081';
    assert.equal(await getAllowedOrigin(testContext, 'production', origin), undefined);
  });
});
