import { SharingError } from '../SharingError';

const SHARING_CODE_BY_CLOUDKIT_CODE = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  requestRateLimited: 'rateLimited',
  zoneBusy: 'rateLimited',
  notAuthenticated: 'noAccount',
  accountTemporarilyUnavailable: 'noAccount',
  managedAccountRestricted: 'noAccount',
  permissionFailure: 'forbidden',
  quotaExceeded: 'shareFull',
  tooManyParticipants: 'shareFull',
  operationCancelled: 'cancelled',
};

export class CloudKitError extends Error {
  constructor({ code, retryAfterSeconds }) {
    super(`CloudKit request failed with code=${code}`);
    this.name = 'CloudKitError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasCloudKitCode(error, ...codes) {
  return error instanceof CloudKitError && codes.includes(error.code);
}

export function convertToSharingError(error) {
  if (error instanceof SharingError) return error;
  return new SharingError(SHARING_CODE_BY_CLOUDKIT_CODE[error.code] ?? 'unavailable', {
    cause: error,
    retryAfterMs: error.retryAfterSeconds && error.retryAfterSeconds * 1000,
  });
}

/** Wraps the native module so that a result with an `error` rejects with CloudKitError. */
export function createCloudKitClient(nativeModule) {
  function wrapFunction(functionName) {
    return async (...args) => {
      const result = await nativeModule[functionName](...args);
      if (result.error) throw new CloudKitError(result.error);
      return result;
    };
  }

  return {
    getAccount: wrapFunction('getAccount'),
    checkZone: wrapFunction('checkZone'),
    createShare: wrapFunction('createShare'),
    fetchShare: wrapFunction('fetchShare'),
    presentSharingSheet: wrapFunction('presentSharingSheet'),
    acceptShare: wrapFunction('acceptShare'),
    removeParticipant: wrapFunction('removeParticipant'),
    deleteZone: wrapFunction('deleteZone'),
    leaveShare: wrapFunction('leaveShare'),
    fetchRecords: wrapFunction('fetchRecords'),
    fetchChanges: wrapFunction('fetchChanges'),
    saveRecords: wrapFunction('saveRecords'),
  };
}
