import axios from 'axios';
import { getCalendars } from 'expo-localization';
import { buildEventResource } from '../../google/eventResource';
import { GoogleError } from '../../google/GoogleError';

/**
 * Each method rejects with GoogleError. The caller chooses `id`, so that a request can be repeated.
 *
 * @typedef {import('../../google/exportContent').ExportContent} ExportContent
 * @typedef {object} CalendarClient
 * @property {(accessToken: string, id: string, content: ExportContent) => Promise<void>} insertEvent
 *   Rejects with `duplicate` if `id` is in use.
 * @property {(accessToken: string, id: string, content: ExportContent) => Promise<void>} updateEvent
 *   Rejects with `notFound` if the event was deleted.
 * @property {(accessToken: string, id: string) => Promise<void>} deleteEvent Likewise.
 */

const API_URL = 'https://www.googleapis.com/calendar/v3';
const EVENTS_PATH = '/calendars/primary/events';
const REQUEST_TIMEOUT_MS = 20_000;
const ERROR_CODE_BY_STATUS = {
  401: 'unauthorized',
  404: 'notFound',
  409: 'duplicate',
  410: 'notFound',
};
// PATCH merges inside `start` and `end`, so the keys of the other kind of event must be cleared.
const CLEARED_BOUNDARY = { date: null, dateTime: null, timeZone: null };

const getEventPath = (id) => `${EVENTS_PATH}/${encodeURIComponent(id)}`;
const buildResource = (content) => buildEventResource(content, getCalendars()[0].timeZone);

/** The cause is not the axios error itself, whose `config` holds the token and the body. */
function convertToGoogleError({ message, response }) {
  if (!response) return new GoogleError('offline', { message });
  const { status, data } = response;
  // Only Google's own error body is mapped, so that a proxy's 404 cannot confirm a deletion.
  const code = data?.error ? ERROR_CODE_BY_STATUS[status] : undefined;
  return new GoogleError(code ?? 'refused', { status, reason: data?.error?.errors?.[0]?.reason });
}

/** @returns {CalendarClient} A client for the account's primary calendar. */
export function createCalendarClient({ baseUrl = API_URL, timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  const client = axios.create({ baseURL: baseUrl, timeout: timeoutMs });

  async function sendRequest(accessToken, method, url, body) {
    const { status, data } = await client
      .request({ method, url, data: body, headers: { Authorization: `Bearer ${accessToken}` } })
      .catch((error) => Promise.reject(convertToGoogleError(error)));

    // A captive portal answers 200 with its own page, which must not acknowledge a request.
    const isExpected = method === 'DELETE' ? !data : Boolean(data?.id);
    if (!isExpected) throw new GoogleError('offline', { message: 'Unexpected body', status });
    return data;
  }

  async function updateEvent(accessToken, id, content) {
    const { start, end, ...texts } = buildResource(content);
    // PATCH, unlike PUT, keeps what the user added in Google, such as reminders and guests.
    const event = await sendRequest(accessToken, 'PATCH', getEventPath(id), {
      ...texts,
      start: { ...CLEARED_BOUNDARY, ...start },
      end: { ...CLEARED_BOUNDARY, ...end },
      status: 'confirmed',
    }).catch(async (error) => {
      if (error.cause.reason !== 'forbidden') throw error;
      // Google can answer 403 for a deleted event; only its status tells that from a refusal.
      const storedEvent = await sendRequest(accessToken, 'GET', getEventPath(id));
      if (storedEvent.status !== 'cancelled') throw error;
      return storedEvent;
    });
    if (event.status === 'cancelled') throw new GoogleError('notFound', { reason: 'cancelled' });
  }

  return {
    async insertEvent(accessToken, id, content) {
      await sendRequest(accessToken, 'POST', EVENTS_PATH, { id, ...buildResource(content) });
    },
    updateEvent,
    async deleteEvent(accessToken, id) {
      await sendRequest(accessToken, 'DELETE', getEventPath(id));
    },
  };
}
