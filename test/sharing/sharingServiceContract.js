import { describeMembershipContract } from './membershipContract';
import { describeRecordContract } from './recordContract';

/**
 * Declares the tests that every SharingService must pass.
 *
 * @param {() => Promise<{ createDevice: () => object, selectInvitee?: (device: object) => void }>}
 *   createFamily Called before each test. `createDevice` returns, or resolves with, a
 *   SharingService that has its own credentials. A provider whose invitations are named supplies
 *   `selectInvitee`, which selects the recipient of the next `invite` call.
 */
export function describeSharingServiceContract(createFamily) {
  describe('SharingService contract', () => {
    describeMembershipContract(createFamily);
    describeRecordContract(createFamily);
  });
}
