import { EventEmitter } from 'node:events';

const PAGE_SIZE = 200;
const MAX_BATCH_RECORD_COUNT = 400;
const MAX_PAYLOAD_BYTE_COUNT = 1_000_000;

/**
 * A stand-in for modules/icloud-sharing and the CloudKit container behind it, written from
 * CloudKit's documentation. It shows how the service handles that behavior, not that the Swift
 * code is correct.
 */
export function createFakeCloudKit() {
  const zones = new Map();
  let lastSequence = 0;

  function throwFailure(code) {
    throw Object.assign(new Error(code), { failure: { code } });
  }

  const getShareUrl = (zoneName) => `https://www.icloud.com/share/${zoneName}#Motta`;
  const serializeRecord = ({ sequence, ...record }) => ({ ...record, systemFields: `${sequence}` });

  function saveRecord(storedZone, { systemFields, ...record }) {
    const { recordName } = record;
    const storedRecord = storedZone.records.get(recordName);
    if (storedRecord && systemFields !== `${storedRecord.sequence}`) {
      const serverRecord = serializeRecord(storedRecord);
      return { recordName, code: 'serverRecordChanged', serverRecord };
    }
    storedZone.records.set(recordName, { ...record, sequence: ++lastSequence });
    return null;
  }

  /** `onSharingSheet(storedZone)` performs the user's actions in the system's sharing sheet. */
  function createNativeModule(userRecordName, onSharingSheet) {
    const emitter = new EventEmitter();
    let tappedUrl;

    function findZone({ zoneName, ownerName }) {
      const storedZone = zones.get(zoneName);
      if (storedZone?.ownerName !== (ownerName ?? userRecordName)) return null;
      const isAccepted = storedZone.participants?.get(userRecordName) === 'accepted';
      return ownerName === null || isAccepted ? storedZone : null;
    }
    const getZone = (zone) => findZone(zone) ?? throwFailure('zoneNotFound');
    const getParticipants = (zone) => getZone(zone).participants ?? throwFailure('unknownItem');

    const functions = {
      getAccount: () => ({ status: 'available', userRecordName }),
      checkZone: (zone) => ({ exists: findZone(zone) !== null }),
      createShare({ zoneName }) {
        const participants = new Map([[userRecordName, 'accepted']]);
        const storedZone = { ownerName: userRecordName, participants, records: new Map() };
        zones.set(zoneName, storedZone);
        saveRecord(storedZone, { recordType: 'cloudkit.share', recordName: 'cloudkit.zoneshare' });
      },
      fetchShare: (zone) => ({
        url: getShareUrl(zone.zoneName),
        participants: [...getParticipants(zone)].map(([id, status]) => ({
          id,
          status,
          name: `${id}@example.com`,
          isOwner: id === getZone(zone).ownerName,
          isSelf: id === userRecordName,
        })),
      }),
      presentSharingSheet(zone) {
        getParticipants(zone);
        onSharingSheet(getZone(zone));
      },
      acceptShare(url) {
        const zoneName = [...zones.keys()].find((name) => getShareUrl(name) === url);
        const { ownerName, participants } = zones.get(zoneName) ?? {};
        if (!participants) throwFailure('unknownItem');
        if (!participants.has(userRecordName)) throwFailure('participantMayNeedVerification');
        participants.set(userRecordName, 'accepted');
        return { zone: { zoneName, ownerName }, isOwner: ownerName === userRecordName };
      },
      removeParticipant: (zone, id) => void getParticipants(zone).delete(id),
      leaveShare: (zone) => void getParticipants(zone).delete(userRecordName),
      deleteZone(zone) {
        getZone(zone);
        zones.delete(zone.zoneName);
      },
      fetchRecords(zone, recordNames) {
        const records = recordNames.map((name) => getZone(zone).records.get(name));
        return { records: records.filter(Boolean).map(serializeRecord) };
      },
      fetchChanges(zone, changeToken) {
        const records = [...getZone(zone).records.values()]
          .filter(({ sequence }) => sequence > Number(changeToken))
          .sort((a, b) => a.sequence - b.sequence);
        const page = records.slice(0, PAGE_SIZE);
        return {
          records: page.map(serializeRecord),
          changeToken: `${page.at(-1)?.sequence ?? changeToken}`,
          moreComing: records.length > page.length,
        };
      },
      saveRecords(zone, records) {
        const storedZone = getZone(zone);
        const isOversized = ({ payload }) => Buffer.byteLength(payload) > MAX_PAYLOAD_BYTE_COUNT;
        if (records.length > MAX_BATCH_RECORD_COUNT || records.some(isOversized)) {
          throwFailure('limitExceeded');
        }
        const recordNames = new Set(records.map(({ recordName }) => recordName));
        if (recordNames.size < records.length) throwFailure('invalidArguments');
        return {
          failures: records.map((record) => saveRecord(storedZone, record)).filter(Boolean),
        };
      },
      takeInvitation() {
        const url = tappedUrl;
        tappedUrl = undefined;
        return { url };
      },
    };

    const nativeModule = {
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
      tapLink(url) {
        tappedUrl = url;
        emitter.emit('onInvitation');
      },
    };
    for (const [name, implementation] of Object.entries(functions)) {
      nativeModule[name] = jest.fn(async (...args) => {
        try {
          return implementation(...args) ?? {};
        } catch (error) {
          if (!error.failure) throw error;
          return { error: error.failure };
        }
      });
    }
    return nativeModule;
  }

  return { zones, createNativeModule };
}
