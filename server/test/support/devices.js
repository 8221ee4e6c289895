import { randomBytes } from 'node:crypto';
import assert from 'node:assert/strict';
import supertest from 'supertest';

export function generateToken() {
  return randomBytes(32).toString('hex');
}

/** Returns an API client with its own token. Its request methods return supertest requests. */
export function createDevice(server, token = generateToken()) {
  const request = (method, path) =>
    supertest(server.baseUrl)[method](path).auth(token, { type: 'bearer' });

  return {
    token,
    request,
    createShare: (displayName = 'Owner') => request('post', '/v1/share').send({ displayName }),
    stop: () => request('delete', '/v1/share'),
    invite: () => request('post', '/v1/invitations'),
    accept: (code, displayName = 'Member') =>
      request('post', '/v1/invitations/accept').send({ code, displayName }),
    listMembers: () => request('get', '/v1/members'),
    removeMember: (memberId) => request('delete', `/v1/members/${memberId}`),
    setDisplayName: (displayName) => request('patch', '/v1/membership').send({ displayName }),
    leave: () => request('delete', '/v1/membership'),
    push: (changes) => request('post', '/v1/changes').send({ changes }),
    pull: (since) => request('get', '/v1/changes').query({ since }),
  };
}

export async function createOwner(server) {
  const owner = createDevice(server);
  const { body } = await owner.createShare().expect(200);
  return { ...owner, shareId: body.shareId };
}

export async function createCode(owner) {
  return (await owner.invite().expect(201)).body.code;
}

export async function addMember(server, owner) {
  const member = createDevice(server);
  await member.accept(await createCode(owner)).expect(200);
  const { body } = await member.listMembers().expect(200);
  return { ...member, id: body.members.find(({ isSelf }) => isSelf).id };
}

export async function pullAllPages(device, since) {
  const changes = [];
  let page = { cursor: since };
  do {
    page = (await device.pull(page.cursor).expect(200)).body;
    changes.push(...page.changes);
  } while (page.hasMore);
  return { changes, cursor: page.cursor };
}

export async function assertApiError(request, status, code) {
  const response = await request;
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
  return response;
}
