import { createModeSwitch, waitForDelay } from '../../dev/fakes/createModeSwitch';
import { buildEventResource } from '../../src/google/eventResource';
import { GoogleError } from '../../src/google/GoogleError';

const EVENTS_KEY = 'fakeGoogle.events';
export const SLOW_RESPONSE_MS = 4000;

/**
 * A CalendarClient whose calendar is kept in `storage`; `listEvents` reads it. Besides its modes,
 * it answers offline while the browser is offline.
 *
 * - `expiredToken` answers 401 once, `unauthorized` always, and `serverError` answers 500.
 * - `lostResponse` applies the request and then answers offline. `slow` delays the request.
 */
export function createFakeCalendarClient({ storage }) {
  const modeSwitch = createModeSwitch([
    'ok',
    'offline',
    'expiredToken',
    'unauthorized',
    'serverError',
    'lostResponse',
    'slow',
  ]);

  const readEvents = async () => JSON.parse(await storage.getItem(EVENTS_KEY)) ?? {};

  /** `getNextEvent(storedEvent, content)` returns the event to store, or throws. */
  const simulateRequest = (getNextEvent) => async (_accessToken, id, content) => {
    const mode = globalThis.navigator?.onLine === false ? 'offline' : modeSwitch.getMode();
    if (mode === 'slow') await waitForDelay(SLOW_RESPONSE_MS);
    if (mode === 'offline') throw new GoogleError('offline');
    if (mode === 'serverError') throw new GoogleError('refused', { status: 500 });
    if (mode === 'expiredToken') modeSwitch.setMode('ok');
    if (mode === 'expiredToken' || mode === 'unauthorized') {
      throw new GoogleError('unauthorized', { status: 401 });
    }

    const events = await readEvents();
    events[id] = { id, ...getNextEvent(events[id], content) };
    await storage.setItem(EVENTS_KEY, JSON.stringify(events));
    if (mode === 'lostResponse') throw new GoogleError('offline');
  };

  function buildConfirmedEvent(content) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return { ...buildEventResource(content, timeZone), status: 'confirmed' };
  }

  function assertConfirmed(storedEvent) {
    if (storedEvent?.status !== 'confirmed') throw new GoogleError('notFound');
  }

  return {
    ...modeSwitch,
    insertEvent: simulateRequest((storedEvent, content) => {
      // As in Google, a deleted event keeps its id.
      if (storedEvent) throw new GoogleError('duplicate', { status: 409 });
      return buildConfirmedEvent(content);
    }),
    updateEvent: simulateRequest((storedEvent, content) => {
      assertConfirmed(storedEvent);
      return buildConfirmedEvent(content);
    }),
    deleteEvent: simulateRequest((storedEvent) => {
      assertConfirmed(storedEvent);
      return { status: 'cancelled' };
    }),
    listEvents: async () =>
      Object.values(await readEvents()).filter((event) => event.status === 'confirmed'),
  };
}
