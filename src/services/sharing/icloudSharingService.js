import { Mutex } from 'async-mutex';
import { pullChanges, pushChanges } from './icloud/changeRecords';
import {
  convertToSharingError,
  createCloudKitClient,
  hasCloudKitCode,
} from './icloud/cloudKitClient';
import { createCredentialsStore } from './icloud/credentialsStore';
import { createInvitationSubscriber, isICloudInvitationUrl } from './icloud/invitationLinks';
import { fetchMembers, saveDisplayName } from './icloud/profileRecords';
import {
  confirmShareEnded,
  getUserRecordName,
  isAccessError,
  isOwner,
  requireSameAccount,
} from './icloud/shareAccess';
import { SharingError } from './SharingError';

function withSharingErrors(operation) {
  return (...args) =>
    operation(...args).catch((error) => {
      throw convertToSharingError(error);
    });
}

/**
 * Returns the SharingService that keeps a share in one CloudKit zone of its owner. It also has
 * `addInvitationListener(listener)`, which reports `{ url }` for a tapped iCloud link and returns
 * an unsubscribe function.
 *
 * @param {{ nativeModule: object, secureStorage: object, createId: () => string }} dependencies
 *   `nativeModule` is the default export of modules/icloud-sharing; `createId` returns a UUID.
 */
export function createICloudSharingService({ nativeModule, secureStorage, createId }) {
  const cloudKit = createCloudKitClient(nativeModule);
  const credentialsStore = createCredentialsStore(secureStorage);
  // Prevents two concurrent calls from creating or joining two shares.
  const membershipMutex = new Mutex();

  async function runInShare(operation, { requiresOwner = false } = {}) {
    const credentials = await credentialsStore.get();
    if (!credentials || (requiresOwner && !isOwner(credentials))) {
      throw new SharingError('forbidden');
    }
    await requireSameAccount(cloudKit, credentials);
    try {
      return await operation(credentials);
    } catch (error) {
      if (isAccessError(error) && (await confirmShareEnded(cloudKit, credentials))) {
        throw new SharingError('shareEnded', { cause: error });
      }
      throw error;
    }
  }

  async function updateDisplayName(credentials, displayName) {
    await saveDisplayName(cloudKit, credentials, displayName);
    await credentialsStore.markDisplayNameSaved(credentials.zone);
  }

  /** A failure must not fail the caller: the name stays in the credentials for the next pull. */
  async function flushDisplayName(credentials) {
    if (credentials.unsavedDisplayName === null) return;
    await updateDisplayName(credentials, credentials.unsavedDisplayName).catch(() => {});
  }

  async function storeMembership(zone, userRecordName, unsavedDisplayName) {
    const credentials = { zone, userRecordName, joinedAt: Date.now(), unsavedDisplayName };
    await credentialsStore.set(credentials);
    await flushDisplayName(credentials);
  }

  /** Resolves with whether it created a share. */
  async function ensureShare(displayName) {
    if (await credentialsStore.get()) return false;
    const userRecordName = await getUserRecordName(cloudKit);
    // A new zone for each share, so that the links of an earlier share stay invalid.
    const zone = { zoneName: createId(), ownerName: null };
    await cloudKit.createShare(zone);
    await storeMembership(zone, userRecordName, displayName);
    return true;
  }

  async function presentInvitation({ zone }) {
    await cloudKit.presentSharingSheet(zone);
    // The sheet can stop the share. Any other failure must not undo the invitations already sent.
    const share = await cloudKit.fetchShare(zone).catch((error) => {
      if (isAccessError(error)) throw error;
    });
    return { shareId: zone.zoneName, code: null, url: share?.url ?? null, expiresAt: null };
  }

  async function invite({ displayName }) {
    const isNewShare = await membershipMutex.runExclusive(() => ensureShare(displayName));
    try {
      return await runInShare(presentInvitation, { requiresOwner: true });
    } catch (error) {
      if (!isNewShare) throw error;
      // The caller treats sharing as off after this rejection, so no credentials may remain.
      await stop().catch(credentialsStore.clear);
      throw error.code === 'shareEnded' ? new SharingError('cancelled', { cause: error }) : error;
    }
  }

  async function acceptInvite({ url }, { displayName }) {
    if (await credentialsStore.get()) throw new SharingError('alreadySharing');
    if (!isICloudInvitationUrl(url)) throw new SharingError('invitationNotFound');
    const userRecordName = await getUserRecordName(cloudKit);
    const acceptance = await cloudKit.acceptShare(url).catch((error) => {
      const isInvalidLink =
        isAccessError(error) ||
        hasCloudKitCode(error, 'participantMayNeedVerification', 'invalidArguments');
      throw isInvalidLink ? new SharingError('invitationNotFound', { cause: error }) : error;
    });
    if (acceptance.isOwner) throw new SharingError('alreadySharing');
    await storeMembership(acceptance.zone, userRecordName, displayName);
    return { shareId: acceptance.zone.zoneName };
  }

  async function removeMember(memberId) {
    await runInShare(({ zone }) => cloudKit.removeParticipant(zone, memberId), {
      requiresOwner: true,
    });
  }

  async function pullPage(credentials, since) {
    const page = await pullChanges(cloudKit, credentials.zone, since);
    await flushDisplayName(credentials);
    return page;
  }

  function endMembership(credentials) {
    const { zone } = credentials;
    return isOwner(credentials) ? cloudKit.deleteZone(zone) : cloudKit.leaveShare(zone);
  }

  async function stop() {
    if (!(await credentialsStore.get())) return;
    await runInShare(endMembership).catch((error) => {
      if (error.code !== 'shareEnded') throw error;
    });
    await credentialsStore.clear();
  }

  return {
    invite: withSharingErrors(invite),
    acceptInvite: withSharingErrors((invitation, profile) =>
      membershipMutex.runExclusive(() => acceptInvite(invitation, profile)),
    ),
    listMembers: withSharingErrors(() => runInShare(({ zone }) => fetchMembers(cloudKit, zone))),
    removeMember: withSharingErrors(removeMember),
    setDisplayName: withSharingErrors((displayName) =>
      runInShare((credentials) => updateDisplayName(credentials, displayName)),
    ),
    push: withSharingErrors((changes) =>
      runInShare(({ zone }) => pushChanges(cloudKit, zone, changes)),
    ),
    pull: withSharingErrors((since) => runInShare((credentials) => pullPage(credentials, since))),
    stop: withSharingErrors(stop),
    clearCredentials: withSharingErrors(credentialsStore.clear),
    addInvitationListener: createInvitationSubscriber(nativeModule),
  };
}
