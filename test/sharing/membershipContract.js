import { createEventChange } from './changeFactories';
import {
  addMember,
  createShare,
  expectSharingError,
  getOwnMemberId,
  inviteDevice,
  MEMBER_PROFILE,
  OWNER_PROFILE,
  pullAllPages,
} from './sharingHelpers';

async function listDisplayNames(device) {
  const members = await device.listMembers();
  return members
    .filter((member) => !member.isPending)
    .map((member) => member.displayName)
    .sort();
}

export function describeMembershipContract(createFamily) {
  describe('membership', () => {
    let family, owner, member;

    beforeEach(async () => {
      family = await createFamily();
      ({ owner, member } = await createShare(family));
    });

    it('gives a new member the shareId of the invitation', async () => {
      const device = await family.createDevice();
      await family.selectInvitee?.(device);
      const { shareId, code, url } = await owner.invite(OWNER_PROFILE);
      const invitation = { code: code ?? undefined, url: url ?? undefined };
      expect(await device.acceptInvite(invitation, MEMBER_PROFILE)).toEqual({ shareId });
    });

    it('reuses the share for a second invitation', async () => {
      const firstInvitation = await owner.invite(OWNER_PROFILE);
      const secondInvitation = await owner.invite(OWNER_PROFILE);
      expect(secondInvitation.shareId).toBe(firstInvitation.shareId);
    });

    it('lists the role and display name of each member and marks the caller', async () => {
      const members = await member.listMembers();
      const common = { id: expect.any(String), isPending: false };
      expect(members).toHaveLength(2);
      expect(members).toContainEqual({ ...common, ...OWNER_PROFILE, role: 'owner', isSelf: false });
      expect(members).toContainEqual({
        ...common,
        ...MEMBER_PROFILE,
        role: 'member',
        isSelf: true,
      });
    });

    it('shows a changed display name to the other members', async () => {
      await member.setDisplayName('Papa');
      expect(await listDisplayNames(owner)).toEqual(['Papa', OWNER_PROFILE.displayName]);
    });

    it('rejects an invitation to a second share', async () => {
      const otherOwner = await family.createDevice();
      const invitation = await inviteDevice(family, otherOwner, member);
      await expectSharingError(member.acceptInvite(invitation, MEMBER_PROFILE), 'alreadySharing');
    });

    it('forbids a member to invite', async () => {
      await expectSharingError(member.invite(MEMBER_PROFILE), 'forbidden');
    });

    it('forbids a member to remove another member', async () => {
      const otherMemberId = await getOwnMemberId(await addMember(family, owner));
      await expectSharingError(member.removeMember(otherMemberId), 'forbidden');
    });

    it('answers shareEnded to a removed member', async () => {
      await owner.removeMember(await getOwnMemberId(member));
      await expectSharingError(member.pull(null), 'shareEnded');
      await expectSharingError(member.push([createEventChange()]), 'shareEnded');
    });

    it('omits a removed member from the list', async () => {
      await owner.removeMember(await getOwnMemberId(member));
      expect(await listDisplayNames(owner)).toEqual([OWNER_PROFILE.displayName]);
    });

    it('answers shareEnded to members after the owner stops', async () => {
      await owner.stop();
      await expectSharingError(member.pull(null), 'shareEnded');
      await expectSharingError(member.push([createEventChange()]), 'shareEnded');
      await expectSharingError(member.listMembers(), 'shareEnded');
    });

    it('keeps the share and its records when a member leaves', async () => {
      const event = createEventChange();
      await member.push([event]);
      await member.stop();
      expect(await listDisplayNames(owner)).toEqual([OWNER_PROFILE.displayName]);
      expect((await pullAllPages(owner)).changes).toEqual([event]);
    });

    it('resolves stop when the share has already ended', async () => {
      await owner.stop();
      await expect(member.stop()).resolves.toBeUndefined();
    });

    it('lets a member who left join again', async () => {
      await member.stop();
      await member.acceptInvite(await inviteDevice(family, owner, member), MEMBER_PROFILE);
      expect(await listDisplayNames(owner)).toEqual(['Dad', OWNER_PROFILE.displayName]);
    });

    it('starts an empty share when the owner invites after stopping', async () => {
      await owner.push([createEventChange()]);
      await owner.stop();
      const newMember = await addMember(family, owner);
      expect((await pullAllPages(newMember)).changes).toEqual([]);
    });

    it('rejects an invitation to a stopped share', async () => {
      const device = await family.createDevice();
      const invitation = await inviteDevice(family, owner, device);
      await owner.stop();
      await expectSharingError(
        device.acceptInvite(invitation, MEMBER_PROFILE),
        expect.stringMatching(/^(invitationNotFound|invitationExpired|shareEnded)$/),
      );
    });

    it('loses access after clearCredentials without ending the share', async () => {
      await owner.clearCredentials();
      await expectSharingError(owner.pull(null), expect.any(String));
      expect(await listDisplayNames(member)).toHaveLength(2);
    });
  });
}
