import { Mutex } from 'async-mutex';
import { parseInvitationCode } from './invitationCode';
import { createServerApi, isBodyRejection } from './serverApi';
import { createCredentialStore } from './serverCredentials';
import { SharingError } from './SharingError';

const INVITATION_URL_PREFIX = 'motta://join/';

/**
 * Shares through the Express server in server/.
 *
 * @param {object} dependencies
 * @param {string} dependencies.baseUrl
 * @param {{ getItem: Function, setItem: Function, removeItem: Function }} dependencies.secureStorage
 * @param {() => string} dependencies.createId Returns a cryptographically random lowercase UUID.
 * @returns {import('./sharingService').SharingService}
 */
export function createServerSharingService({ baseUrl, secureStorage, createId }) {
  const api = createServerApi(baseUrl);
  const credentialStore = createCredentialStore({ secureStorage, createId });
  // Overlapping calls, as from a double tap, must not each register a token of their own.
  const credentialMutex = new Mutex();

  async function getToken() {
    const credentials = await credentialStore.load();
    if (!credentials) throw new SharingError('forbidden');
    return credentials.token;
  }

  async function endMembership(token) {
    try {
      const { members } = await api.listMembers(token);
      const isOwner = members.some(({ isSelf, role }) => isSelf && role === 'owner');
      await (isOwner ? api.stopShare(token) : api.leaveShare(token));
    } catch (error) {
      const hasNoMembership = error.code === 'shareEnded' || error.code === 'forbidden';
      if (!hasNoMembership) throw error;
    }
  }

  /** Runs `sendRegistration(token)`, a request that makes the token an owner or a member. */
  async function registerToken(sendRegistration) {
    const credentials = (await credentialStore.load()) ?? (await credentialStore.create());
    let { token } = credentials;
    const result = await sendRegistration(token).catch(async (error) => {
      // An unconfirmed token is already sharing if the response to another registration was lost.
      const isAbandoned = error.code === 'alreadySharing' && !credentials.isConfirmed;
      if (!isAbandoned && error.code !== 'shareEnded') throw error;
      if (isAbandoned) await endMembership(token);
      ({ token } = await credentialStore.create());
      return sendRegistration(token);
    });
    await credentialStore.confirm(token);
    return result;
  }

  async function invite({ displayName }) {
    const credentials = await credentialStore.load();
    const { shareId, code, expiresAt } = credentials?.isConfirmed
      ? await api.createInvitation(credentials.token)
      : await registerToken(async (token) => {
          await api.createShare(token, displayName);
          return api.createInvitation(token);
        });
    return { shareId, code, url: INVITATION_URL_PREFIX + code, expiresAt };
  }

  async function acceptInvite(invitation, { displayName }) {
    const code = parseInvitationCode(invitation.code ?? invitation.url ?? '');
    if (!code) throw new SharingError('invitationNotFound');
    return registerToken((token) => api.acceptInvitation(token, code, displayName));
  }

  async function stop() {
    const credentials = await credentialStore.load();
    if (credentials) await endMembership(credentials.token);
    await credentialStore.clear();
  }

  /**
   * The server rejects a whole request that is too large or contains a malformed change. Bisecting
   * it stores the valid changes and isolates the others, without a copy of the server's rules.
   */
  async function pushBatch(token, changes) {
    try {
      return (await api.pushChanges(token, changes)).refused;
    } catch (error) {
      if (!isBodyRejection(error)) throw error;
      if (changes.length <= 1)
        return changes.map(({ type, id }) => ({ type, id, reason: 'invalid' }));
      const middleIndex = Math.floor(changes.length / 2);
      const refused = await pushBatch(token, changes.slice(0, middleIndex));
      return refused.concat(await pushBatch(token, changes.slice(middleIndex)));
    }
  }

  return {
    invite: (profile) => credentialMutex.runExclusive(() => invite(profile)),
    acceptInvite: (invitation, profile) =>
      credentialMutex.runExclusive(() => acceptInvite(invitation, profile)),
    stop: () => credentialMutex.runExclusive(stop),
    clearCredentials: () => credentialMutex.runExclusive(credentialStore.clear),

    async listMembers() {
      const { members } = await api.listMembers(await getToken());
      return members.map((member) => ({ ...member, isPending: false }));
    },
    async removeMember(memberId) {
      await api.removeMember(await getToken(), memberId);
    },
    async setDisplayName(displayName) {
      await api.setDisplayName(await getToken(), displayName);
    },
    async push(changes) {
      return { refused: await pushBatch(await getToken(), changes) };
    },
    async pull(since) {
      return api.pullChanges(await getToken(), since);
    },
  };
}
