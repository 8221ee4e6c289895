import { saveRecords } from './saveRecords';

// iOS may withhold a participant's identity, so each member stores a display name in the zone.
const RECORD_TYPE = 'Profile';

const getRecordName = (userRecordName) => `profile-${userRecordName}`;

export async function saveDisplayName(cloudKit, { zone, userRecordName }, displayName) {
  const recordName = getRecordName(userRecordName);
  const record = { recordType: RECORD_TYPE, recordName, payload: displayName };
  await saveRecords(cloudKit, zone, [record], () => true);
}

export async function fetchMembers(cloudKit, zone) {
  const { participants } = await cloudKit.fetchShare(zone);
  // A pending participant has no profile, and its id can be an address: an invalid record name.
  const recordNames = participants
    .filter(({ status }) => status === 'accepted')
    .map(({ id }) => getRecordName(id));
  const { records } = await cloudKit.fetchRecords(zone, recordNames);
  const displayNames = new Map(records.map(({ recordName, payload }) => [recordName, payload]));

  return participants
    .filter(({ status }) => status !== 'removed')
    .map(({ id, name, isOwner, isSelf, status }) => ({
      id,
      displayName: displayNames.get(getRecordName(id)) || name || null,
      role: isOwner ? 'owner' : 'member',
      isSelf,
      isPending: status === 'pending',
    }));
}
