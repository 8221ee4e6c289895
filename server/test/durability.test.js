import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createEvents, createNextVersion } from './support/changes.js';
import { assertApiError, createDevice, createOwner, pullAllPages } from './support/devices.js';
import {
  holdLock,
  holdShareLock,
  setUpServer,
  startRequest,
  waitForBlockedStatements,
  waitUntil,
} from './support/fixture.js';
import { startServerProcess } from './support/serverProcess.js';

const KILL_COUNT = 3;
const WRITER_COUNT = 4;
const BATCH_SIZE = 20;
const MAX_BATCH_COUNT = 100;

describe('durability', () => {
  const server = setUpServer({ environment: { LOG_LEVEL: 'silent' } });

  async function startProcess(testContext, owner) {
    const serverProcess = await startServerProcess('src/index.js', {
      DATABASE_URL: server.database.url,
    });
    testContext.after(() => serverProcess.stop('SIGKILL'));
    return { ...serverProcess, device: createDevice(serverProcess, owner.token) };
  }

  /** Pushes batches until a request fails, recording each batch and its outcome in `attempts`. */
  async function pushUntilFailure(device, attempts) {
    for (let index = 0; index < MAX_BATCH_COUNT; index++) {
      const batch = createEvents(BATCH_SIZE);
      const response = await device.push(batch).catch(() => null);
      attempts.push({ batch, isAcknowledged: response?.status === 200 });
      if (!response) return;
    }
  }

  it('loses no acknowledged change and stores no partial batch when killed', async (testContext) => {
    const owner = await createOwner(server);
    const attempts = [];
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const { device, stop } = await startProcess(testContext, owner);
      const targetCount = attempts.length + 10;
      const writers = Array.from({ length: WRITER_COUNT }, () =>
        pushUntilFailure(device, attempts),
      );
      await waitUntil(() => attempts.length >= targetCount);
      await stop('SIGKILL');
      await Promise.all(writers);
    }

    const { device } = await startProcess(testContext, owner);
    const storedIds = new Set((await pullAllPages(device)).changes.map(({ id }) => id));
    assert.equal(
      attempts.filter(({ isAcknowledged }) => !isAcknowledged).length,
      KILL_COUNT * WRITER_COUNT,
    );
    for (const { batch, isAcknowledged } of attempts) {
      const storedCount = batch.filter(({ id }) => storedIds.has(id)).length;
      const expectedCounts = isAcknowledged ? [BATCH_SIZE] : [0, BATCH_SIZE];
      assert.ok(
        expectedCounts.includes(storedCount),
        `storedCount=${storedCount}, isAcknowledged=${isAcknowledged}`,
      );
    }
  });

  it('rolls back a push that is killed during its write and accepts the retry', async (testContext) => {
    const owner = await createOwner(server);
    const events = createEvents(BATCH_SIZE);
    await owner.push(events).expect(200);
    const edits = events.map((event) => createNextVersion(event, { title: '運動会' }));
    const { device, stop } = await startProcess(testContext, owner);

    const releaseLock = await holdLock(server, 'SELECT FROM records WHERE id = $1 FOR UPDATE', [
      events.at(-1).id,
    ]);
    const failedPush = assert.rejects(startRequest(device.push(edits)));
    await waitForBlockedStatements(server, 1);
    await stop('SIGKILL');
    await Promise.all([failedPush, releaseLock()]);
    assert.deepEqual((await pullAllPages(owner)).changes, events);

    await owner.push(edits).expect(200);
    assert.deepEqual((await pullAllPages(owner)).changes, edits);
  });

  it('finishes a push in progress before exiting on SIGTERM', async (testContext) => {
    const owner = await createOwner(server);
    const { baseUrl, device, stop } = await startProcess(testContext, owner);
    const releaseLock = await holdShareLock(server, owner.shareId);
    const push = startRequest(device.push(createEvents(1)).expect(200));
    await waitForBlockedStatements(server, 1);

    const exitPromise = stop('SIGTERM');
    await waitUntil(() =>
      fetch(`${baseUrl}/health`).then(
        () => false,
        (error) => error.cause.code === 'ECONNREFUSED',
      ),
    );
    await releaseLock();
    await push;
    assert.equal(await exitPromise, 0);
  });

  it('keeps serving after PostgreSQL closes the connection of a push', async () => {
    const owner = await createOwner(server);
    const releaseLock = await holdShareLock(server, owner.shareId);
    const push = startRequest(owner.push(createEvents(1)));
    await waitForBlockedStatements(server, 1);
    await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    await releaseLock();

    await assertApiError(push, 500, 'internalError');
    await owner.push(createEvents(1)).expect(200);
  });
});
