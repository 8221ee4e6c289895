import { SharingError } from '../../src/services/sharing/SharingError';
import { isNewerVersion } from '../../src/sync/mergeRule';
import { createModeSwitch, waitForDelay } from './createModeSwitch';

const ERROR_CODE_BY_MODE = { noAccount: 'noAccount', offline: 'offline', refused: 'forbidden' };
const INVITATION_URL_PREFIX = 'https://www.icloud.com/share/';

const FAKE_SHARING_MODES = ['ok', 'noAccount', 'slow', 'offline', 'refused'];

// Devices must not share object references, as they would not over a network.
const cloneJson = (value) => JSON.parse(JSON.stringify(value));

/**
 * Returns an in-memory sharing provider. Each `createDevice()` is a SharingService that also has
 * `modes`, `setMode(mode)` and `getMode()`, and `openInvitationLink(url)` for a tapped iCloud link.
 */
export function createFakeSharingBackend({ pageSize = 100, slowDelayMs = 4000 } = {}) {
  const invitations = [];
  let lastId = 0;
  const createId = () => String(++lastId).padStart(8, '0');

  function createDevice() {
    const modeSwitch = createModeSwitch(FAKE_SHARING_MODES);
    let credentials = null;
    const invitationListeners = new Set();

    function simulateRequest(handleRequest) {
      return async (...args) => {
        if (modeSwitch.getMode() === 'slow') await waitForDelay(slowDelayMs);
        const mode = modeSwitch.getMode();
        if (mode in ERROR_CODE_BY_MODE) throw new SharingError(ERROR_CODE_BY_MODE[mode]);
        return handleRequest(...args);
      };
    }

    function joinShare(share, role, displayName) {
      const member = { id: `member-${createId()}`, role, displayName };
      share.members.set(member.id, member);
      credentials = { share, member };
    }

    function getShare(requiredRole) {
      if (!credentials) throw new SharingError('forbidden');
      const { share, member } = credentials;
      if (!share.members.has(member.id)) throw new SharingError('shareEnded');
      if (requiredRole && member.role !== requiredRole) throw new SharingError('forbidden');
      return share;
    }

    function invite({ displayName }) {
      if (!credentials) {
        const id = `share-${createId()}`;
        const newShare = { id, members: new Map(), records: new Map(), lastSequence: 0 };
        joinShare(newShare, 'owner', displayName);
      }
      const share = getShare('owner');
      // Invitation codes have no 0 or 1.
      const code = createId().replaceAll('0', 'A').replaceAll('1', 'B');
      const url = INVITATION_URL_PREFIX + code;
      invitations.push({ share, code, url, isUsed: false });
      return { shareId: share.id, code, url, expiresAt: null };
    }

    function acceptInvite({ code, url }, { displayName }) {
      if (credentials) throw new SharingError('alreadySharing');
      const invitation = invitations.find((entry) => entry.code === code || entry.url === url);
      if (!invitation?.share.members.size) throw new SharingError('invitationNotFound');
      if (invitation.isUsed) throw new SharingError('invitationUsed');
      invitation.isUsed = true;
      joinShare(invitation.share, 'member', displayName);
      return { shareId: invitation.share.id };
    }

    function listMembers() {
      return [...getShare().members.values()].map((member) => ({
        ...member,
        isSelf: member === credentials.member,
        isPending: false,
      }));
    }

    function removeMember(memberId) {
      const { members } = getShare('owner');
      if (memberId === credentials.member.id) throw new SharingError('forbidden');
      members.delete(memberId);
    }

    function setDisplayName(displayName) {
      getShare().members.get(credentials.member.id).displayName = displayName;
    }

    function push(changes) {
      const share = getShare();
      for (const change of cloneJson(changes)) {
        const key = `${change.type}/${change.id}`;
        const record = share.records.get(key);
        if (!record || isNewerVersion(change, record.change)) {
          share.records.set(key, { change, sequence: ++share.lastSequence });
        }
      }
      return { refused: [] };
    }

    function pull(since) {
      const sinceSequence = Number(since ?? 0);
      const records = [...getShare().records.values()]
        .filter((record) => record.sequence > sinceSequence)
        .sort((a, b) => a.sequence - b.sequence);
      const page = records.slice(0, pageSize);
      return {
        changes: cloneJson(page.map((record) => record.change)),
        cursor: String(page.at(-1)?.sequence ?? sinceSequence),
        hasMore: records.length > page.length,
      };
    }

    function stop() {
      if (!credentials) return;
      const { share, member } = credentials;
      if (member.role === 'owner') share.members.clear();
      else share.members.delete(member.id);
      credentials = null;
    }

    return {
      invite: simulateRequest(invite),
      acceptInvite: simulateRequest(acceptInvite),
      listMembers: simulateRequest(listMembers),
      removeMember: simulateRequest(removeMember),
      setDisplayName: simulateRequest(setDisplayName),
      push: simulateRequest(push),
      pull: simulateRequest(pull),
      stop: simulateRequest(stop),
      async clearCredentials() {
        credentials = null;
      },
      addInvitationListener(listener) {
        invitationListeners.add(listener);
        return () => invitationListeners.delete(listener);
      },
      openInvitationLink: (url) => invitationListeners.forEach((listener) => listener({ url })),
      ...modeSwitch,
    };
  }

  return { createDevice };
}
