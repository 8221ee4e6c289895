/** The error that GoogleAuth and CalendarClient reject with when a request fails. */
export class GoogleError extends Error {
  /**
   * @param {'offline' | 'unauthorized' | 'signedOut' | 'duplicate' | 'notFound' | 'refused'} code
   *   `offline`: no response arrived, so the request may or may not have been applied.
   *   `unauthorized`: the access token was rejected. `signedOut`: no valid refresh token exists.
   * @param {{ message?: string, status?: number, reason?: string }} [cause] Holds no token and no
   *   user text, because it is logged.
   */
  constructor(code, cause) {
    super(`Google request failed with code=${code}`, { cause });
    this.name = 'GoogleError';
    this.code = code;
  }
}
