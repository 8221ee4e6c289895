import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { createEvent, createEvents, createNextVersion } from './support/changes.js';
import { countStatements } from './support/countStatements.js';
import {
  addMember,
  assertApiError,
  createDevice,
  createOwner,
  pullAllPages,
} from './support/devices.js';
import {
  holdLock,
  setUpServer,
  startInstance,
  startRequest,
  waitForBlockedStatements,
} from './support/fixture.js';

describe('push and pull', () => {
  const server = setUpServer();
  let owner, event;

  beforeEach(async () => {
    owner = await createOwner(server);
    event = createEvent();
  });

  async function assertStored(device, expectedChanges, since) {
    assert.deepEqual((await pullAllPages(device, since)).changes, expectedChanges);
  }

  it('keeps the version that is greatest in string order of updatedAt and revisionId', async () => {
    const timestamps = ['0999-12-31T23:59:59.999Z', event.updatedAt, '2027-05-01T09:00:00.001Z'];
    const createVersions = (_, recordIndex) => {
      const id = randomUUID();
      return [0, 1, 2].map((index) =>
        createEvent({ id, updatedAt: timestamps[Math.floor(recordIndex / 3 ** index) % 3] }),
      );
    };
    const versionLists = Array.from({ length: 189 }, createVersions);
    for (const index of [0, 1, 2]) {
      await owner.push(versionLists.map((versions) => versions[index])).expect(200);
    }

    const getSortKey = ({ updatedAt, revisionId }) => updatedAt + revisionId;
    const expectedKeys = versionLists.map((versions) => versions.map(getSortKey).sort().at(-1));
    const { changes } = await pullAllPages(owner);
    assert.deepEqual(changes.map(getSortKey).sort(), expectedKeys.sort());
  });

  it('keeps the newest version of a record that a batch contains twice', async () => {
    const nextVersion = createNextVersion(event, { title: '運動会' });
    await owner.push([nextVersion, event]).expect(200);
    await assertStored(owner, [nextVersion]);
  });

  it('does not advance the cursor for a repeated push', async () => {
    await owner.push([event]).expect(200);
    const { cursor } = await pullAllPages(owner);
    await owner.push([event]).expect(200, { refused: [] });
    await owner.pull(cursor).expect(200, { changes: [], cursor, hasMore: false });
  });

  it('separates two shares that use the same record id', async () => {
    const otherOwner = await createOwner(server);
    const otherVersion = createNextVersion(event, { title: 'Other family' });
    await owner.push([event]).expect(200);
    await otherOwner.push([otherVersion]).expect(200);
    await assertStored(owner, [event]);
    await assertStored(otherOwner, [otherVersion]);
  });

  it("restarts from the beginning for another share's cursor", async () => {
    const otherOwner = await createOwner(server);
    await otherOwner.push(createEvents(1)).expect(200);
    await owner.push([event]).expect(200);
    await assertStored(owner, [event], (await pullAllPages(otherOwner)).cursor);
  });

  it('restarts from the beginning for a cursor ahead of the database', async () => {
    await owner.push([event]).expect(200);
    await assertStored(owner, [event], `${owner.shareId}.999`);
  });

  it('sets hasMore only beyond 200 records', async () => {
    await owner.push(createEvents(200)).expect(200);
    assert.equal((await owner.pull()).body.hasMore, false);
    await owner.push([event]).expect(200);
    const { body: firstPage } = await owner.pull();
    assert.deepEqual([firstPage.changes.length, firstPage.hasMore], [200, true]);
    await assertStored(owner, [event], firstPage.cursor);
  });

  it('stores nothing when the transaction fails', async (testContext) => {
    const instance = await startInstance(testContext, server, {
      environment: { LOG_LEVEL: 'silent' },
    });
    await server.pool.query("ALTER TABLE records ADD CHECK (fields ->> 'title' <> 'fail')");
    const changes = [event, createEvent({ fields: { title: 'fail' } })];
    await assertApiError(createDevice(instance, owner.token).push(changes), 500, 'internalError');
    await assertStored(owner, []);
  });

  it('skips no change when a later push starts before an earlier one commits', async (testContext) => {
    const member = await addMember(server, owner);
    const memberOnOtherInstance = createDevice(
      await startInstance(testContext, server),
      member.token,
    );
    await owner.push([event]).expect(200);
    const [slowChange, fastChange] = [createNextVersion(event), createEvent()];

    const releaseLock = await holdLock(server, 'SELECT FROM records WHERE id = $1 FOR UPDATE', [
      event.id,
    ]);
    const slowPush = startRequest(owner.push([slowChange]).expect(200));
    await waitForBlockedStatements(server, 1);
    const fastPush = startRequest(memberOnOtherInstance.push([fastChange]).expect(200));
    await waitForBlockedStatements(server, 2);
    const { cursor } = await pullAllPages(owner);
    await releaseLock();

    await Promise.all([slowPush, fastPush]);
    await assertStored(owner, [slowChange, fastChange], cursor);
  });

  it('delivers each record once to a device that pulls during concurrent pushes', async () => {
    const batches = Array.from({ length: 40 }, () => createEvents(10));
    let pendingCount = batches.length;
    const pushes = batches.map((batch) =>
      startRequest(owner.push(batch).expect(200)).finally(() => pendingCount--),
    );

    const pulledIds = [];
    let cursor, isLastPull;
    do {
      isLastPull = pendingCount === 0;
      const result = await pullAllPages(owner, cursor);
      pulledIds.push(...result.changes.map(({ id }) => id));
      cursor = result.cursor;
    } while (!isLastPull);

    await Promise.all(pushes);
    assert.deepEqual(
      pulledIds.sort(),
      batches
        .flat()
        .map(({ id }) => id)
        .sort(),
    );
  });

  it('sends as many SQL statements for 200 changes as for one', async () => {
    const countPushStatements = (changeCount) =>
      countStatements(() => owner.push(createEvents(changeCount)).expect(200));
    assert.deepEqual([await countPushStatements(1), await countPushStatements(200)], [5, 5]);
  });

  it('answers an up-to-date pull with one SQL statement', async () => {
    await owner.push([event]).expect(200);
    const { cursor } = await pullAllPages(owner);
    assert.equal(await countStatements(() => owner.pull(cursor).expect(200)), 1);
  });
});
