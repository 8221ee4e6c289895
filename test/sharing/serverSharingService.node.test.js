import { randomUUID } from 'node:crypto';
import { MAX_NOTE_LENGTH } from '../../src/constants/limits';
import { createServerSharingService } from '../../src/services/sharing/serverSharingService';
import { MAX_PUSH_CHANGE_COUNT } from '../../src/services/sharing/sharingService';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { startSharingServer } from '../support/startSharingServer';
import { createEventChange, createNextVersion } from './changeFactories';
import {
  createShare,
  expectSharingError,
  getOwnMemberId,
  MEMBER_PROFILE,
  OWNER_PROFILE,
  pullAllPages,
} from './sharingHelpers';
import { describeSharingServiceContract } from './sharingServiceContract';
import { startFaultProxy } from './startFaultProxy';

const LONGEST_EMOJI = '👩🏻‍❤️‍💋‍👨🏼';

let server, proxy;

beforeAll(async () => {
  server = await startSharingServer();
  proxy = await startFaultProxy(server.baseUrl);
});

afterAll(() => Promise.all([proxy.stop(), server.stop()]));

function createDevice({ baseUrl = server.baseUrl, secureStorage = createMemoryStorage() } = {}) {
  return createServerSharingService({ baseUrl, secureStorage, createId: randomUUID });
}

describeSharingServiceContract(async () => ({ createDevice }));

describe('invitations', () => {
  it('accepts the link alone', async () => {
    const { shareId, code, url } = await createDevice().invite(OWNER_PROFILE);
    expect(url).toBe(`motta://join/${code}`);
    expect(await createDevice().acceptInvite({ url }, MEMBER_PROFILE)).toEqual({ shareId });
  });

  it.each(['2222-2222', 'not a code'])('reports %s as invitationNotFound', async (code) => {
    await expectSharingError(
      createDevice().acceptInvite({ code }, MEMBER_PROFILE),
      'invitationNotFound',
    );
  });

  it('reports a used code', async () => {
    const invitation = await createDevice().invite(OWNER_PROFILE);
    await createDevice().acceptInvite(invitation, MEMBER_PROFILE);
    await expectSharingError(
      createDevice().acceptInvite(invitation, MEMBER_PROFILE),
      'invitationUsed',
    );
  });

  it('creates one share for two overlapping invitations', async () => {
    const owner = createDevice();
    const invitations = await Promise.all([
      owner.invite(OWNER_PROFILE),
      owner.invite(OWNER_PROFILE),
    ]);
    expect(invitations[0].shareId).toBe(invitations[1].shareId);
  });

  it('admits a removed member with a new invitation', async () => {
    const { owner, member } = await createShare({ createDevice });
    await owner.removeMember(await getOwnMemberId(member));
    await member.acceptInvite(await owner.invite(OWNER_PROFILE), MEMBER_PROFILE);
    expect(await member.listMembers()).toHaveLength(2);
  });
});

describe('refusals', () => {
  it.each([
    ['an unknown field', { photo: 'data:image/jpeg;base64,AAAA' }],
    ['a NUL character', { title: 'a\0b' }],
    ['an unpaired surrogate', { title: '\ud83d' }],
    ['a note larger than the body limit', { note: 'a'.repeat(2 ** 20) }],
  ])('refuses only the change with %s', async (_, fields) => {
    const { owner } = await createShare({ createDevice });
    const [first, last] = [createEventChange(), createEventChange()];
    const invalid = createNextVersion(createEventChange(), fields);
    const { refused } = await owner.push([first, invalid, last]);
    expect(refused).toEqual([{ type: 'event', id: invalid.id, reason: 'invalid' }]);
    expect((await pullAllPages(owner)).changes).toEqual([first, last]);
  });

  it('delivers a full batch of the longest notes', async () => {
    const { owner } = await createShare({ createDevice });
    const changes = Array.from({ length: MAX_PUSH_CHANGE_COUNT }, () =>
      createNextVersion(createEventChange(), { note: LONGEST_EMOJI.repeat(MAX_NOTE_LENGTH) }),
    );
    expect(await owner.push(changes)).toEqual({ refused: [] });
    expect((await pullAllPages(owner)).changes).toHaveLength(MAX_PUSH_CHANGE_COUNT);
  });
});

describe('lost responses', () => {
  let owner, invitation, secureStorage, device;

  beforeEach(async () => {
    owner = createDevice({ baseUrl: proxy.baseUrl });
    invitation = await owner.invite(OWNER_PROFILE);
    secureStorage = createMemoryStorage();
    device = createDevice({ baseUrl: proxy.baseUrl, secureStorage });
    proxy.dropNextResponse('POST');
    await expectSharingError(device.acceptInvite(invitation, MEMBER_PROFILE), 'offline');
  });

  it('accepts the same code again after a restart', async () => {
    const result = await createDevice({ secureStorage }).acceptInvite(invitation, MEMBER_PROFILE);
    expect(result).toEqual({ shareId: invitation.shareId });
    expect(await owner.listMembers()).toHaveLength(2);
  });

  it('accepts the same code again after a mistyped one', async () => {
    await expectSharingError(
      device.acceptInvite({ code: '2222-2222' }, MEMBER_PROFILE),
      'invitationNotFound',
    );
    expect(await device.acceptInvite(invitation, MEMBER_PROFILE)).toEqual({
      shareId: invitation.shareId,
    });
  });

  it('replaces the unconfirmed membership when a new code is accepted', async () => {
    await device.acceptInvite(await owner.invite(OWNER_PROFILE), MEMBER_PROFILE);
    expect(await owner.listMembers()).toHaveLength(2);
  });

  it('leaves the unconfirmed membership when the device starts its own share', async () => {
    expect((await device.invite(MEMBER_PROFILE)).shareId).not.toBe(invitation.shareId);
    expect(await owner.listMembers()).toHaveLength(1);
  });

  it('resolves a repeated stop', async () => {
    proxy.dropNextResponse('DELETE');
    await expectSharingError(owner.stop(), 'offline');
    await expect(owner.stop()).resolves.toBeUndefined();
    await expectSharingError(device.pull(null), 'shareEnded');
  });
});

describe('failures', () => {
  let owner;

  beforeEach(async () => {
    owner = createDevice({ baseUrl: proxy.baseUrl });
    await owner.invite(OWNER_PROFILE);
  });

  it.each([200, 400, 403, 410, 502])(
    "reports a proxy's page with status %i as unavailable",
    async (status) => {
      proxy.replaceNextResponse({ status, body: '<html></html>' });
      await expectSharingError(owner.push([createEventChange()]), 'unavailable');
    },
  );

  it('keeps the credentials when stop fails', async () => {
    proxy.replaceNextResponse({ status: 503 });
    await expectSharingError(owner.stop(), 'unavailable');
    expect(await owner.listMembers()).toHaveLength(1);
  });

  it('reports an unknown token as forbidden, not shareEnded', async () => {
    proxy.replaceNextResponse({ status: 401, body: '{"code":"unknownToken"}' });
    await expectSharingError(owner.pull(null), 'forbidden');
  });

  it('passes on the Retry-After of a rate limit', async () => {
    const headers = { 'Retry-After': '30' };
    proxy.replaceNextResponse({ status: 429, headers, body: '{"code":"rateLimited"}' });
    await expect(owner.pull(null)).rejects.toMatchObject({
      code: 'rateLimited',
      retryAfterMs: 30_000,
    });
  });

  it('reports a failure of secure storage as unavailable', async () => {
    const secureStorage = { getItem: () => Promise.reject(new Error('Keychain is locked')) };
    await expectSharingError(createDevice({ secureStorage }).pull(null), 'unavailable');
  });
});
