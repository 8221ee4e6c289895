import axios from 'axios';
import { SharingError } from './SharingError';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Only the `code` in the server's own error body is mapped, never the HTTP status, so that a
 * proxy's 410 cannot be mistaken for `shareEnded`. Anything else is `unavailable`.
 *
 * @type {Map<Schemas['Error']['code'], import('./SharingError').SharingErrorCode>}
 */
const SHARING_CODE_BY_API_CODE = new Map([
  ['alreadySharing', 'alreadySharing'],
  ['forbidden', 'forbidden'],
  ['invitationExpired', 'invitationExpired'],
  ['invitationNotFound', 'invitationNotFound'],
  ['invitationUsed', 'invitationUsed'],
  ['rateLimited', 'rateLimited'],
  ['shareEnded', 'shareEnded'],
  ['shareFull', 'shareFull'],
  ['unknownToken', 'forbidden'],
]);

/** The cause is not the axios error itself, whose `config` holds the token and the body. */
function convertToSharingError({ code, message, response }) {
  const cause = { message, status: response?.status, apiCode: response?.data?.code };
  if (!response) {
    const isTimeout = code === axios.AxiosError.ECONNABORTED;
    return new SharingError(isTimeout ? 'unavailable' : 'offline', { cause });
  }
  const retryAfterSeconds = Number(response.headers['retry-after']);
  return new SharingError(SHARING_CODE_BY_API_CODE.get(cause.apiCode) ?? 'unavailable', {
    cause,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  });
}

/** Reports whether a request failed because of its body, so that repeating it cannot succeed. */
export function isBodyRejection(error) {
  return error.cause?.apiCode === 'invalidRequest' || error.cause?.status === 413;
}

/** Returns one function per operation of server/openapi.yaml. Each rejects with SharingError. */
export function createServerApi(baseUrl) {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  /** `requiredKey` names a property of the response body; without it, status 204 is expected. */
  async function sendRequest(token, method, url, { requiredKey, ...options } = {}) {
    const { status, data } = await client
      .request({ method, url, headers: { Authorization: `Bearer ${token}` }, ...options })
      .catch((error) => Promise.reject(convertToSharingError(error)));

    // A captive portal answers 200 with its own page, which must not acknowledge a request.
    const isExpected = requiredKey ? data?.[requiredKey] !== undefined : status === 204;
    if (!isExpected) {
      const message = `Unexpected response to ${method} ${url}`;
      throw new SharingError('unavailable', { cause: { message, status } });
    }
    return data;
  }

  return {
    /** @returns {Promise<{ shareId: Schemas['Uuid'] }>} */
    createShare: (token, displayName) =>
      sendRequest(token, 'POST', '/v1/share', { data: { displayName }, requiredKey: 'shareId' }),
    stopShare: (token) => sendRequest(token, 'DELETE', '/v1/share'),
    /** @returns {Promise<Schemas['Invitation']>} */
    createInvitation: (token) =>
      sendRequest(token, 'POST', '/v1/invitations', { requiredKey: 'code' }),
    /** @returns {Promise<{ shareId: Schemas['Uuid'] }>} */
    acceptInvitation: (token, code, displayName) =>
      sendRequest(token, 'POST', '/v1/invitations/accept', {
        data: { code, displayName },
        requiredKey: 'shareId',
      }),
    /** @returns {Promise<{ members: Schemas['Member'][] }>} */
    listMembers: (token) => sendRequest(token, 'GET', '/v1/members', { requiredKey: 'members' }),
    removeMember: (token, memberId) =>
      sendRequest(token, 'DELETE', `/v1/members/${encodeURIComponent(memberId)}`),
    setDisplayName: (token, displayName) =>
      sendRequest(token, 'PATCH', '/v1/membership', { data: { displayName } }),
    leaveShare: (token) => sendRequest(token, 'DELETE', '/v1/membership'),
    /**
     * @param {string} token
     * @param {Schemas['Change'][]} changes
     * @returns {Promise<Schemas['PushResult']>}
     */
    pushChanges: (token, changes) =>
      sendRequest(token, 'POST', '/v1/changes', { data: { changes }, requiredKey: 'refused' }),
    /** @returns {Promise<Schemas['ChangePage']>} */
    pullChanges: (token, since) =>
      sendRequest(token, 'GET', '/v1/changes', { params: { since }, requiredKey: 'changes' }),
  };
}
