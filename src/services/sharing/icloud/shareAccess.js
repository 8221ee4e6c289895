import { SharingError } from '../SharingError';
import { hasCloudKitCode } from './cloudKitClient';

// CloudKit can complete an acceptance before the zone appears in the member's shared database.
const ZONE_PROPAGATION_TIMEOUT_MS = 5 * 60 * 1000;

export const isOwner = ({ zone }) => zone.ownerName === null;

export function isAccessError(error) {
  const codes = ['zoneNotFound', 'userDeletedZone', 'unknownItem', 'permissionFailure'];
  return hasCloudKitCode(error, ...codes);
}

export async function getUserRecordName(cloudKit) {
  const { status, userRecordName } = await cloudKit.getAccount();
  if (status === 'available') return userRecordName;
  throw new SharingError(status === 'couldNotDetermine' ? 'unavailable' : 'noAccount');
}

/** Another iCloud account cannot see the zone, which would look like an ended share. */
export async function requireSameAccount(cloudKit, { userRecordName }) {
  if ((await getUserRecordName(cloudKit)) !== userRecordName) throw new SharingError('noAccount');
}

/** Confirms an access error with a second request, because shareEnded deletes a member's events. */
export async function confirmShareEnded(cloudKit, credentials) {
  const { zone, joinedAt, unsavedDisplayName } = credentials;
  const { exists } = await cloudKit.checkZone(zone);
  if (!exists) {
    const hasReachedZone = unsavedDisplayName === null;
    return hasReachedZone || Date.now() - joinedAt > ZONE_PROPAGATION_TIMEOUT_MS;
  }
  if (!isOwner(credentials)) return false;

  // "Stop Sharing" in the system's sheet deletes the share but not the zone's records.
  try {
    await cloudKit.fetchShare(zone);
    return false;
  } catch (error) {
    if (!hasCloudKitCode(error, 'unknownItem')) throw error;
    await cloudKit.deleteZone(zone);
    return true;
  }
}
