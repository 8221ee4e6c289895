import { CloudKitError, hasCloudKitCode } from './cloudKitClient';

const MAX_SAVE_ATTEMPT_COUNT = 5;

/** Returns the per-record failures, halving the batch while it exceeds CloudKit's limits. */
async function saveBatch(cloudKit, zone, records) {
  try {
    return (await cloudKit.saveRecords(zone, records)).failures;
  } catch (error) {
    if (!hasCloudKitCode(error, 'limitExceeded')) throw error;
    if (records.length === 1) return [{ recordName: records[0].recordName, code: error.code }];
    const middleIndex = Math.ceil(records.length / 2);
    return [
      ...(await saveBatch(cloudKit, zone, records.slice(0, middleIndex))),
      ...(await saveBatch(cloudKit, zone, records.slice(middleIndex))),
    ];
  }
}

/**
 * Saves `records`. CloudKit reports a conflict for each one that already exists; that record is
 * saved again over the server's version if `shouldReplace(serverRecord)` is true.
 *
 * @returns {Promise<string[]>} The names of the records that are too large to save.
 */
export async function saveRecords(cloudKit, zone, records, shouldReplace) {
  const recordsByName = new Map(records.map((record) => [record.recordName, record]));
  const oversizedRecordNames = [];
  let unsavedRecords = records;

  for (let attemptCount = 0; unsavedRecords.length > 0; attemptCount += 1) {
    if (attemptCount === MAX_SAVE_ATTEMPT_COUNT) {
      throw new CloudKitError({ code: 'serverRecordChanged' });
    }
    const failures = await saveBatch(cloudKit, zone, unsavedRecords);
    unsavedRecords = [];
    for (const failure of failures) {
      const { code, recordName, serverRecord } = failure;
      if (code === 'limitExceeded') {
        oversizedRecordNames.push(recordName);
      } else if (code !== 'serverRecordChanged' || !serverRecord) {
        // Includes invalidArguments: it also means an undeployed schema, so it must be retried.
        throw new CloudKitError(failure);
      } else if (shouldReplace(serverRecord)) {
        const { systemFields } = serverRecord;
        unsavedRecords.push({ ...recordsByName.get(recordName), systemFields });
      }
    }
  }
  return oversizedRecordNames;
}
