import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { deleteStaleInvitations } from '../src/queries/invitations.js';
import {
  addMember,
  assertApiError,
  createCode,
  createDevice,
  createOwner,
} from './support/devices.js';
import { setUpServer } from './support/fixture.js';

describe('invitations', () => {
  const server = setUpServer({ environment: { MAX_MEMBER_COUNT: '3' } });
  let owner, code, device;

  beforeEach(async () => {
    owner = await createOwner(server);
    code = await createCode(owner);
    device = createDevice(server);
  });

  function expireInvitations(elapsedInterval = '0 days') {
    return server.pool.query(
      'UPDATE invitations SET expires_at = now() - $2::interval WHERE share_id = $1',
      [owner.shareId, elapsedInterval],
    );
  }

  it('expires 48 hours after creation', async () => {
    const { body } = await owner.invite().expect(201);
    assert.equal(Math.round((Date.parse(body.expiresAt) - Date.now()) / 3_600_000), 48);
  });

  it('ignores case, width, hyphens and spaces in a code', async () => {
    const fullWidthCode = code
      .toLowerCase()
      .replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
    const typedCode = ` ${fullWidthCode.slice(0, 4)}\u3000ー-${fullWidthCode.slice(4)}`;
    await device.accept(typedCode).expect(200, { shareId: owner.shareId });
  });

  it('reports an unknown code', async () => {
    await assertApiError(device.accept('2222-2222'), 404, 'invitationNotFound');
  });

  it('reports an expired code', async () => {
    await expireInvitations();
    await assertApiError(device.accept(code), 410, 'invitationExpired');
  });

  it('reports a used code', async () => {
    await device.accept(code).expect(200);
    await assertApiError(createDevice(server).accept(code), 409, 'invitationUsed');
  });

  it('admits one of several devices that accept a code concurrently', async () => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => createDevice(server).accept(code)));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  });

  it('accepts a retry from the same token, even after expiry', async () => {
    await device.accept(code).expect(200);
    await expireInvitations();
    await device.accept(code).expect(200, { shareId: owner.shareId });
  });

  it('adds one member when a retry overlaps the first request', async () => {
    await Promise.all([device.accept(code).expect(200), device.accept(code).expect(200)]);
    assert.equal((await owner.listMembers()).body.members.length, 2);
  });

  it('does not readmit a former member through the code that they used', async () => {
    await device.accept(code).expect(200);
    await device.leave().expect(204);
    await assertApiError(device.accept(code), 410, 'shareEnded');
    await assertApiError(createDevice(server).accept(code), 409, 'invitationUsed');
  });

  it('keeps a code usable after the owner tries to accept it', async () => {
    await assertApiError(owner.accept(code), 409, 'alreadySharing');
    await device.accept(code).expect(200);
  });

  it('refuses to invite or admit beyond MAX_MEMBER_COUNT', async () => {
    await addMember(server, owner);
    await addMember(server, owner);
    await assertApiError(owner.invite(), 409, 'shareFull');
    await assertApiError(device.accept(code), 409, 'shareFull');
  });

  it('keeps an invitation that expired 89 days ago', async () => {
    await expireInvitations('89 days');
    await deleteStaleInvitations(server.pool);
    await assertApiError(device.accept(code), 410, 'invitationExpired');
  });

  it('deletes an invitation that expired 91 days ago', async () => {
    await expireInvitations('91 days');
    await deleteStaleInvitations(server.pool);
    await assertApiError(device.accept(code), 404, 'invitationNotFound');
  });
});
