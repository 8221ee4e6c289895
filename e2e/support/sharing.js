import { randomUUID } from 'node:crypto';
import { createServerSharingService } from '../../src/services/sharing/serverSharingService';
import { createMemoryStorage } from '../../test/support/createMemoryStorage';

const INVITATION_CODE_PATTERN = /^[2-9A-Z]{4}-[2-9A-Z]{4}$/;

/** Points the app at the sharing server. Call it before opening the app. */
export function setServerUrl(page, baseUrl) {
  return page.addInitScript((url) => {
    globalThis.mottaServerUrl = url;
  }, baseUrl);
}

/** Resolves with the code on the open invitation sheet. */
export function readInvitationCode(page) {
  return page.getByText(INVITATION_CODE_PATTERN).textContent();
}

/** Returns the SharingService of a family member who has no UI. */
export function createRemoteDevice(baseUrl) {
  const secureStorage = createMemoryStorage();
  return createServerSharingService({ baseUrl, secureStorage, createId: randomUUID });
}
