const STALE_CREDENTIAL_CODES = ['alreadySharing', 'forbidden', 'noAccount', 'shareEnded'];

/** A stale owner's share is not stopped, because that would delete events on the members' phones. */
async function discardStaleCredentials(provider) {
  const members = await provider.listMembers().catch(() => []);
  const isMember = members.some(({ isSelf, role }) => isSelf && role === 'member');
  await (isMember ? provider.stop() : provider.clearCredentials());
}

/**
 * Runs `sendRequest`, which creates or joins a share while sharing is off. The iOS keychain
 * outlives a reinstall, so credentials of an earlier share can be in the way. They are not cleared
 * beforehand: they let a request be repeated after a lost response, and an owner resume the share.
 */
export async function registerDevice(provider, sendRequest) {
  try {
    return await sendRequest();
  } catch (error) {
    if (!STALE_CREDENTIAL_CODES.includes(error.code)) throw error;
    await discardStaleCredentials(provider);
    return sendRequest();
  }
}
