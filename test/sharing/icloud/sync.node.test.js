import { createEventChange, createNextVersion } from '../changeFactories';
import { createShare, expectSharingError, pullAllPages } from '../sharingHelpers';
import { createICloudFamily, failNextCall } from './createICloudFamily';

let family, owner, member, event, recordName;

const pullChanges = async (device, since) => (await pullAllPages(device, since)).changes;

beforeEach(async () => {
  family = createICloudFamily();
  ({ owner, member } = await createShare(family));
  event = createEventChange();
  recordName = `event-${event.id}`;
});

describe('error mapping', () => {
  it.each([
    ['networkUnavailable', 'offline'],
    ['networkFailure', 'offline'],
    ['serviceUnavailable', 'unavailable'],
    ['zoneBusy', 'rateLimited'],
    ['notAuthenticated', 'noAccount'],
    ['accountTemporarilyUnavailable', 'noAccount'],
    ['managedAccountRestricted', 'noAccount'],
    ['permissionFailure', 'forbidden'],
    ['quotaExceeded', 'shareFull'],
    ['invalidArguments', 'unavailable'],
  ])('maps %s to %s, for a request and for one record', async (code, expectedCode) => {
    failNextCall(member, 'fetchChanges', code);
    await expectSharingError(member.pull(null), expectedCode);
    member.nativeModule.saveRecords.mockResolvedValueOnce({ failures: [{ recordName, code }] });
    await expectSharingError(member.push([event]), expectedCode);
  });

  it('converts retryAfterSeconds to retryAfterMs', async () => {
    failNextCall(member, 'fetchChanges', 'requestRateLimited', 3);
    const expectedError = { code: 'rateLimited', retryAfterMs: 3000 };
    await expect(member.pull(null)).rejects.toMatchObject(expectedError);
  });

  it('maps a rejection of the native module to unavailable', async () => {
    member.nativeModule.fetchChanges.mockRejectedValueOnce(new Error('Argument cast failed'));
    await expectSharingError(member.pull(null), 'unavailable');
  });

  it.each([
    ['noAccount', 'noAccount'],
    ['restricted', 'noAccount'],
    ['temporarilyUnavailable', 'noAccount'],
    ['couldNotDetermine', 'unavailable'],
  ])('sends nothing for account status %s and rejects with %s', async (status, expectedCode) => {
    member.nativeModule.getAccount.mockResolvedValue({ status });
    await expectSharingError(member.push([event]), expectedCode);
    expect(await pullChanges(owner)).toEqual([]);
  });
});

describe('shareEnded', () => {
  it('is not reported while the zone still exists', async () => {
    failNextCall(member, 'fetchChanges', 'zoneNotFound');
    await expectSharingError(member.pull(null), 'unavailable');
  });

  it("is not reported, and nothing is deleted, while the owner's share still exists", async () => {
    failNextCall(owner, 'fetchChanges', 'unknownItem');
    await expectSharingError(owner.pull(null), 'unavailable');
    expect(family.zones.size).toBe(1);
  });

  it('is not reported when the confirming request fails', async () => {
    await owner.stop();
    failNextCall(member, 'checkZone', 'networkFailure');
    await expectSharingError(member.pull(null), 'offline');
  });

  it('is not reported under another iCloud account', async () => {
    const account = { status: 'available', userRecordName: '_other' };
    member.nativeModule.getAccount.mockResolvedValue(account);
    await expectSharingError(member.pull(null), 'noAccount');
  });

  it('is reported to an owner who deleted the zone in iCloud settings', async () => {
    family.zones.clear();
    failNextCall(owner, 'fetchChanges', 'userDeletedZone');
    await expectSharingError(owner.pull(null), 'shareEnded');
  });
});

describe('push', () => {
  it('refuses an oversized record and saves the rest by halving the batch', async () => {
    const oversizedEvent = createNextVersion(event, { note: 'x'.repeat(1_000_001) });
    const others = [createEventChange(), createEventChange(), createEventChange()];
    expect(await member.push([others[0], oversizedEvent, ...others.slice(1)])).toEqual({
      refused: [{ type: 'event', id: event.id, reason: 'invalid' }],
    });
    expect(await pullChanges(owner)).toEqual(others);
  });

  it('saves the latest of two versions in one batch', async () => {
    const laterVersion = createNextVersion(event, { title: '運動会' });
    await member.push([laterVersion, event]);
    expect(await pullChanges(owner)).toEqual([laterVersion]);
  });

  it('keeps a later version that arrives between a conflict and its retry', async () => {
    const secondVersion = createNextVersion(event, { title: 'Second' });
    const thirdVersion = createNextVersion(secondVersion, { title: 'Third' });
    await owner.push([event]);
    const saveRecords = member.nativeModule.saveRecords.getMockImplementation();
    member.nativeModule.saveRecords.mockImplementationOnce(async (...args) => {
      const result = await saveRecords(...args);
      await owner.push([thirdVersion]);
      return result;
    });
    await member.push([secondVersion]);
    expect(await pullChanges(owner)).toEqual([thirdVersion]);
  });

  it('rejects after repeated conflicts', async () => {
    const serverRecord = { recordType: 'Change', recordName, payload: JSON.stringify(event) };
    const failures = [{ recordName, code: 'serverRecordChanged', serverRecord }];
    member.nativeModule.saveRecords.mockResolvedValue({ failures });
    await expectSharingError(member.push([createNextVersion(event)]), 'unavailable');
  });

  it('rejects a conflict that lacks the server record', async () => {
    const failures = [{ recordName, code: 'serverRecordChanged' }];
    member.nativeModule.saveRecords.mockResolvedValueOnce({ failures });
    await expectSharingError(member.push([event]), 'unavailable');
  });
});

describe('pull', () => {
  it('fetches the whole zone when the change token has expired', async () => {
    await owner.push([event]);
    const { cursor } = await pullAllPages(member);
    failNextCall(member, 'fetchChanges', 'changeTokenExpired');
    expect(await pullChanges(member, cursor)).toEqual([event]);
  });

  it.each(['{', 'null', '{}', undefined])(
    'skips a record with payload=%s until a push replaces it',
    async (payload) => {
      await owner.push([event]);
      const [zone] = family.zones.values();
      zone.records.get(recordName).payload = payload;
      expect(await pullChanges(member)).toEqual([]);
      await owner.push([event]);
      expect(await pullChanges(member)).toEqual([event]);
    },
  );
});
