import {
  addMember,
  expectSharingError,
  inviteDevice,
  MEMBER_PROFILE,
  OWNER_PROFILE,
} from '../sharingHelpers';
import { createICloudFamily, failNextCall } from './createICloudFamily';

const INVITATION_URL = 'https://www.icloud.com/share/0abc#Motta';

const flushPromises = () => new Promise(setImmediate);

let family, owner, device;

beforeEach(() => {
  family = createICloudFamily();
  owner = family.createDevice();
  device = family.createDevice();
});

afterEach(() => jest.restoreAllMocks());

describe('invite', () => {
  it('rejects with noAccount when signed out', async () => {
    owner.nativeModule.getAccount.mockResolvedValue({ status: 'noAccount' });
    await expectSharingError(owner.invite(OWNER_PROFILE), 'noAccount');
  });

  it('creates one zone for concurrent calls', async () => {
    await Promise.all([owner.invite(OWNER_PROFILE), owner.invite(OWNER_PROFILE)]);
    expect(family.zones.size).toBe(1);
  });

  it('lists an invitee as pending under the name that iCloud supplies', async () => {
    await inviteDevice(family, owner, device);
    expect((await owner.listMembers())[1]).toMatchObject({
      displayName: `${device.userRecordName}@example.com`,
      isPending: true,
    });
  });

  it('rolls back a new share when the sheet fails to open', async () => {
    failNextCall(owner, 'presentSharingSheet', 'networkFailure');
    await expectSharingError(owner.invite(OWNER_PROFILE), 'offline');
    expect(family.zones.size).toBe(0);
    await expectSharingError(owner.pull(null), 'forbidden');
  });

  it('keeps an existing share when the sheet fails to open', async () => {
    await addMember(family, owner);
    failNextCall(owner, 'presentSharingSheet', 'networkFailure');
    await expectSharingError(owner.invite(OWNER_PROFILE), 'offline');
    expect(await owner.listMembers()).toHaveLength(2);
  });

  it('keeps a new share when the network fails after the sheet closes', async () => {
    failNextCall(owner, 'fetchShare', 'networkFailure');
    const { shareId } = await owner.invite(OWNER_PROFILE);
    expect([...family.zones.keys()]).toEqual([shareId]);
  });

  it('rejects with cancelled when a new share is stopped in the sheet', async () => {
    family.selectStopSharing();
    await expectSharingError(owner.invite(OWNER_PROFILE), 'cancelled');
    expect(family.zones.size).toBe(0);
  });

  it('rejects with shareEnded when an existing share is stopped in the sheet', async () => {
    await addMember(family, owner);
    family.selectStopSharing();
    await expectSharingError(owner.invite(OWNER_PROFILE), 'shareEnded');
    expect(family.zones.size).toBe(0);
  });
});

describe('acceptInvite', () => {
  it.each([{ code: 'ABCD1234' }, { url: 'https://www.icloud.com.example.com/share/0abc' }])(
    'rejects %j without a request',
    async (invitation) => {
      const acceptance = device.acceptInvite(invitation, MEMBER_PROFILE);
      await expectSharingError(acceptance, 'invitationNotFound');
      expect(device.nativeModule.acceptShare).not.toHaveBeenCalled();
    },
  );

  it('rejects a link that was sent to another account', async () => {
    const invitation = await inviteDevice(family, owner, family.createDevice());
    await expectSharingError(device.acceptInvite(invitation, MEMBER_PROFILE), 'invitationNotFound');
  });

  it("rejects the account's own link", async () => {
    const invitation = await owner.invite(OWNER_PROFILE);
    await owner.clearCredentials();
    await expectSharingError(owner.acceptInvite(invitation, OWNER_PROFILE), 'alreadySharing');
  });

  it('reports a network failure as offline', async () => {
    failNextCall(device, 'acceptShare', 'networkUnavailable');
    const acceptance = device.acceptInvite({ url: INVITATION_URL }, MEMBER_PROFILE);
    await expectSharingError(acceptance, 'offline');
  });

  describe('when the zone is not visible yet', () => {
    beforeEach(async () => {
      failNextCall(device, 'saveRecords', 'zoneNotFound');
      await device.acceptInvite(await inviteDevice(family, owner, device), MEMBER_PROFILE);
    });

    it('saves the display name on the next pull', async () => {
      await device.pull(null);
      expect((await owner.listMembers())[1]).toMatchObject(MEMBER_PROFILE);
    });

    it('reports shareEnded only after the propagation timeout', async () => {
      family.zones.clear();
      await expectSharingError(device.pull(null), 'unavailable');
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * 60 * 1000);
      await expectSharingError(device.pull(null), 'shareEnded');
    });
  });
});

describe('stop', () => {
  it('keeps the credentials after a failure, so that it can be retried', async () => {
    await owner.invite(OWNER_PROFILE);
    failNextCall(owner, 'deleteZone', 'networkUnavailable');
    await expectSharingError(owner.stop(), 'offline');
    await owner.stop();
    expect(family.zones.size).toBe(0);
  });
});

describe('addInvitationListener', () => {
  it('reports the link that launched the app', async () => {
    const listener = jest.fn();
    device.nativeModule.tapLink(INVITATION_URL);
    device.addInvitationListener(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[{ url: INVITATION_URL }]]);
  });

  it('reports a link tapped later without accepting it', async () => {
    const listener = jest.fn();
    device.addInvitationListener(listener);
    await flushPromises();
    device.nativeModule.tapLink(INVITATION_URL);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[{ url: INVITATION_URL }]]);
    expect(device.nativeModule.acceptShare).not.toHaveBeenCalled();
  });

  it('keeps the link for the next listener when the first unsubscribes early', async () => {
    const [removedListener, listener] = [jest.fn(), jest.fn()];
    device.nativeModule.tapLink(INVITATION_URL);
    device.addInvitationListener(removedListener)();
    await flushPromises();
    device.addInvitationListener(listener);
    await flushPromises();
    expect(removedListener).not.toHaveBeenCalled();
    expect(listener.mock.calls).toEqual([[{ url: INVITATION_URL }]]);
  });
});
