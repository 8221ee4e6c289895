import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const EVENT_PATH = /^\/calendars\/primary\/events(?:\/([^/]+))?$/;
const VALID_ID = /^[a-v0-9]{5,1024}$/;

export const createErrorResponse = (status, reason) => ({
  status,
  body: { error: { code: status, errors: [{ reason }] } },
});

/** Patch semantics: nested objects merge, and null removes a key. */
function applyPatch(target, patch) {
  const result = { ...target };
  for (const [key, value] of Object.entries(patch)) {
    if (value === null) delete result[key];
    else result[key] = typeof value === 'object' ? applyPatch(result[key], value) : value;
  }
  return result;
}

function hasValidSchedule({ start, end }) {
  const hasOneKind = (boundary) => Boolean(boundary.date) !== Boolean(boundary.dateTime);
  const getInstant = (boundary) => new Date(boundary.date ?? boundary.dateTime);
  return hasOneKind(start) && hasOneKind(end) && getInstant(end) > getInstant(start);
}

/**
 * Starts a loopback server with the documented behavior of the Calendar API's events collection.
 * `interceptors` holds one-time overrides: each gets `handleNormally` and returns a response, or
 * 'disconnect' or 'hang'.
 */
export async function startCalendarServer(accessToken) {
  const events = new Map();
  const interceptors = [];

  function saveEvent(event) {
    if (!hasValidSchedule(event)) return createErrorResponse(400, 'invalid');
    events.set(event.id, event);
    return { status: 200, body: event };
  }

  function handleRequest({ method, url, headers }, body) {
    if (headers.authorization !== `Bearer ${accessToken}`) {
      return createErrorResponse(401, 'authError');
    }
    if (method === 'POST' && EVENT_PATH.test(url)) {
      if (!VALID_ID.test(body.id)) return createErrorResponse(400, 'invalid');
      if (events.has(body.id)) return createErrorResponse(409, 'duplicate');
      return saveEvent({ ...body, status: 'confirmed' });
    }
    const event = events.get(EVENT_PATH.exec(url)?.[1]);
    if (!event) return createErrorResponse(404, 'notFound');
    if (method === 'GET') return { status: 200, body: event };
    if (method === 'PATCH') return saveEvent(applyPatch(event, body));
    if (event.status === 'cancelled') return createErrorResponse(410, 'deleted');
    event.status = 'cancelled';
    return { status: 204 };
  }

  const server = createServer(async (request, response) => {
    const body = ['POST', 'PATCH'].includes(request.method) ? await json(request) : null;
    const handleNormally = () => handleRequest(request, body);
    const result = (interceptors.shift() ?? handleNormally)(handleNormally);
    if (result === 'disconnect') request.socket.destroy();
    else if (result !== 'hang') {
      response.writeHead(result.status).end(result.html ?? JSON.stringify(result.body));
    }
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  function stop() {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  }
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, events, interceptors, stop };
}
