import { isNewerVersion } from '../../../sync/mergeRule';
import { hasCloudKitCode } from './cloudKitClient';
import { saveRecords } from './saveRecords';

const RECORD_TYPE = 'Change';

const getRecordName = ({ type, id }) => `${type}-${id}`;

/** Returns null for another record type or a malformed payload, which must not block the sync. */
function decodeChange({ recordType, recordName, payload }) {
  if (recordType !== RECORD_TYPE) return null;
  try {
    const change = JSON.parse(payload);
    const hasVersion =
      typeof change.updatedAt === 'string' && typeof change.revisionId === 'string';
    return hasVersion && getRecordName(change) === recordName ? change : null;
  } catch {
    return null;
  }
}

export async function pushChanges(cloudKit, zone, changes) {
  // CloudKit rejects a request that contains one record twice.
  const changesByName = new Map();
  for (const change of changes) {
    const recordName = getRecordName(change);
    const otherChange = changesByName.get(recordName);
    if (!otherChange || isNewerVersion(change, otherChange)) changesByName.set(recordName, change);
  }

  const records = [...changesByName].map(([recordName, change]) => ({
    recordType: RECORD_TYPE,
    recordName,
    payload: JSON.stringify(change),
  }));
  const oversizedRecordNames = await saveRecords(cloudKit, zone, records, (serverRecord) => {
    const serverChange = decodeChange(serverRecord);
    const change = changesByName.get(serverRecord.recordName);
    return !serverChange || isNewerVersion(change, serverChange);
  });

  const refused = oversizedRecordNames.map((recordName) => {
    const { type, id } = changesByName.get(recordName);
    return { type, id, reason: 'invalid' };
  });
  return { refused };
}

export async function pullChanges(cloudKit, zone, since) {
  const page = await cloudKit.fetchChanges(zone, since).catch((error) => {
    if (!hasCloudKitCode(error, 'changeTokenExpired')) throw error;
    // Merging is idempotent, so fetching the whole zone again is safe.
    return cloudKit.fetchChanges(zone, null);
  });
  return {
    changes: page.records.map(decodeChange).filter(Boolean),
    cursor: page.changeToken,
    hasMore: page.moreComing,
  };
}
