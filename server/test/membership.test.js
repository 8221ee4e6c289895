import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import supertest from 'supertest';
import { createEvent } from './support/changes.js';
import {
  addMember,
  assertApiError,
  createDevice,
  createOwner,
  pullAllPages,
} from './support/devices.js';
import {
  holdShareLock,
  setUpServer,
  startRequest,
  waitForBlockedStatements,
} from './support/fixture.js';

describe('membership', () => {
  const server = setUpServer();
  let owner, member;

  beforeEach(async () => {
    owner = await createOwner(server);
    member = await addMember(server, owner);
  });

  async function listNames(device) {
    const { body } = await device.listMembers().expect(200);
    return body.members.map(({ displayName }) => displayName);
  }

  async function assertEveryOperationFails(device, status, code) {
    const requests = [
      device.pull(),
      device.push([createEvent()]),
      device.listMembers(),
      device.invite(),
      device.removeMember(member.id),
      device.setDisplayName('Name'),
      device.leave(),
      device.stop(),
    ];
    for (const request of requests) await assertApiError(request, status, code);
  }

  it('creates one share for concurrent requests with one token', async () => {
    const device = createDevice(server);
    const responses = await Promise.all([1, 2, 3].map(() => device.createShare().expect(200)));
    assert.equal(new Set(responses.map(({ body }) => body.shareId)).size, 1);
  });

  it('refuses to create a share for a member of another', async () => {
    await assertApiError(member.createShare(), 409, 'alreadySharing');
  });

  it("changes only the caller's display name", async () => {
    await member.setDisplayName('パパ').expect(204);
    assert.deepEqual(await listNames(owner), ['Owner', 'パパ']);
  });

  it('refuses a display name that contains NUL', async () => {
    await assertApiError(member.setDisplayName('a\0'), 400, 'invalidRequest');
  });

  it('forbids a member to invite, remove or stop', async () => {
    const otherMember = await addMember(server, owner);
    await assertApiError(member.invite(), 403, 'forbidden');
    await assertApiError(member.removeMember(otherMember.id), 403, 'forbidden');
    await assertApiError(member.stop(), 403, 'forbidden');
  });

  it('never leaves a share without its owner', async () => {
    const { body } = await owner.listMembers();
    await assertApiError(owner.leave(), 403, 'forbidden');
    await assertApiError(owner.removeMember(body.members[0].id), 403, 'forbidden');
  });

  it("does not let another share's owner remove a member", async () => {
    const otherOwner = await createOwner(server);
    await otherOwner.removeMember(member.id).expect(204);
    assert.deepEqual(await listNames(member), ['Owner', 'Member']);
  });

  it('answers shareEnded to a removed member', async () => {
    await owner.removeMember(member.id).expect(204);
    await assertEveryOperationFails(member, 410, 'shareEnded');
  });

  it('answers shareEnded to everyone after a stop', async () => {
    await owner.stop().expect(204);
    await assertEveryOperationFails(owner, 410, 'shareEnded');
    await assertEveryOperationFails(member, 410, 'shareEnded');
  });

  it('answers unknownToken, not shareEnded, to an unregistered token', async () => {
    await assertEveryOperationFails(createDevice(server), 401, 'unknownToken');
  });

  it('requires an Authorization header', async () => {
    await assertApiError(supertest(server.baseUrl).get('/v1/changes'), 401, 'unknownToken');
  });

  it('refuses to register a short token', async () => {
    await assertApiError(createDevice(server, 'abc123').createShare(), 401, 'unknownToken');
  });

  it('rejects a push that waited behind the removal of its member', async () => {
    const releaseLock = await holdShareLock(server, owner.shareId);
    const removal = startRequest(owner.removeMember(member.id).expect(204));
    await waitForBlockedStatements(server, 1);
    const push = startRequest(member.push([createEvent()]));
    await waitForBlockedStatements(server, 2);
    await releaseLock();

    await removal;
    await assertApiError(push, 410, 'shareEnded');
    assert.deepEqual((await pullAllPages(owner)).changes, []);
  });
});
