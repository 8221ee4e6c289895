import { createFakeCalendarClient } from '../../test/support/fakeCalendarClient';
import { createFakeGoogleAuth } from './fakeGoogleAuth';
import { createFakePurchaseService } from './fakePurchaseService';
import { createFakeSharingBackend } from './fakeSharingService';

/** Stand-ins for Google and the stores. `storage` keeps their state across restarts. */
export function createAccountFakes(storage) {
  return {
    googleAuth: createFakeGoogleAuth({ storage }),
    calendarClient: createFakeCalendarClient({ storage }),
    purchases: createFakePurchaseService({ storage }),
  };
}

export function createICloudFake() {
  return createFakeSharingBackend().createDevice();
}
