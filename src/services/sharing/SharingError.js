/**
 * @typedef {'offline' | 'unavailable' | 'rateLimited' | 'noAccount' | 'cancelled' | 'forbidden'
 *   | 'shareEnded' | 'shareFull' | 'alreadySharing' | 'invitationNotFound' | 'invitationExpired'
 *   | 'invitationUsed'} SharingErrorCode
 */

/** The only error that a SharingService rejects with. */
export class SharingError extends Error {
  /**
   * @param {SharingErrorCode} code `shareEnded` is reserved for the provider's explicit answer
   *   that the share was stopped or that this member was removed.
   * @param {{ cause?: unknown, retryAfterMs?: number }} [details]
   */
  constructor(code, { cause, retryAfterMs } = {}) {
    super(`Sharing request failed with code=${code}`, { cause });
    this.name = 'SharingError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
