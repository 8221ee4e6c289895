export const OWNER_PROFILE = { displayName: 'ママ' };
export const MEMBER_PROFILE = { displayName: 'Dad' };

/** Has `owner` invite `device`, and returns the invitation as `acceptInvite` takes it. */
export async function inviteDevice(family, owner, device) {
  await family.selectInvitee?.(device);
  const { code, url } = await owner.invite(OWNER_PROFILE);
  return { code: code ?? undefined, url: url ?? undefined };
}

/** Returns a new device that has joined the share of `owner`. */
export async function addMember(family, owner, profile = MEMBER_PROFILE) {
  const member = await family.createDevice();
  await member.acceptInvite(await inviteDevice(family, owner, member), profile);
  return member;
}

export async function createShare(family) {
  const owner = await family.createDevice();
  return { owner, member: await addMember(family, owner) };
}

export async function pullAllPages(device, since = null) {
  const changes = [];
  let page = { cursor: since };
  do {
    page = await device.pull(page.cursor);
    changes.push(...page.changes);
  } while (page.hasMore);
  return { changes, cursor: page.cursor };
}

export async function getOwnMemberId(device) {
  return (await device.listMembers()).find((member) => member.isSelf).id;
}

export async function expectSharingError(promise, code) {
  await expect(promise).rejects.toMatchObject({ name: 'SharingError', code });
}
