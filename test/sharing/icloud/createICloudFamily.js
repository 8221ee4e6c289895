import { randomUUID } from 'node:crypto';
import { createICloudSharingService } from '../../../src/services/sharing/icloudSharingService';
import { createMemoryStorage } from '../../support/createMemoryStorage';
import { createFakeCloudKit } from './fakeCloudKit';

/** Each device is the real service with its own iCloud account, and exposes its `nativeModule`. */
export function createICloudFamily() {
  const { zones, createNativeModule } = createFakeCloudKit();
  let onSharingSheet = null;

  function createDevice() {
    const userRecordName = `_${randomUUID()}`;
    const nativeModule = createNativeModule(userRecordName, (zone) => {
      onSharingSheet?.(zone);
      onSharingSheet = null;
    });
    const secureStorage = createMemoryStorage();
    const service = createICloudSharingService({
      nativeModule,
      secureStorage,
      createId: randomUUID,
    });
    return { ...service, nativeModule, userRecordName };
  }

  return {
    zones,
    createDevice,
    selectInvitee({ userRecordName }) {
      onSharingSheet = (zone) => zone.participants.set(userRecordName, 'pending');
    },
    selectStopSharing() {
      onSharingSheet = (zone) => Object.assign(zone, { participants: null });
    },
  };
}

export function failNextCall(device, functionName, code, retryAfterSeconds) {
  device.nativeModule[functionName].mockResolvedValueOnce({ error: { code, retryAfterSeconds } });
}
