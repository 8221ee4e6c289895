import { inspect } from 'node:util';
import { createGoogleEvent, deleteGoogleEvent } from '../../src/google/calendarRequests';
import { convertToGoogleEventId } from '../../src/google/exportContent';
import { createCalendarClient } from '../../src/services/google/calendarClient';
import { createErrorResponse, startCalendarServer } from './startCalendarServer';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tokyo' }] }));

const TOKEN = 'valid-token';
const ID = convertToGoogleEventId('3F2504E0-4F89-41D3-9A0C-0305E82C3301');
const TRIP = { title: '遠足', dueDate: '2027-05-20', time: null, supplies: ['水筒', 'お弁当'] };

let server;
let client;
let services;

beforeEach(async () => {
  server = await startCalendarServer(TOKEN);
  client = createCalendarClient({ baseUrl: server.baseUrl });
  const googleAuth = {
    getAccessToken: async () => TOKEN,
    refreshAccessToken: jest.fn(async () => TOKEN),
  };
  services = { googleAuth, calendarClient: client };
});
afterEach(() => server.stop());

const insertEvent = (fields) => client.insertEvent(TOKEN, ID, { ...TRIP, ...fields });
const updateEvent = (fields) => client.updateEvent(TOKEN, ID, { ...TRIP, ...fields });
const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe('inserting', () => {
  test('creates an all-day event with its supplies as lines', async () => {
    await insertEvent();
    expect(server.events.get(ID)).toEqual({
      id: ID,
      status: 'confirmed',
      summary: '遠足',
      description: '・水筒\n・お弁当',
      start: { date: '2027-05-20' },
      end: { date: '2027-05-21' },
    });
  });

  test('ends an all-day event of December 31 in the next year', async () => {
    await insertEvent({ dueDate: '2027-12-31' });
    expect(server.events.get(ID).end).toEqual({ date: '2028-01-01' });
  });

  test('gives a timed event one hour in the time zone of the device, across midnight', async () => {
    await insertEvent({ time: '23:30' });
    const { start, end } = server.events.get(ID);
    expect(start.timeZone).toBe('Asia/Tokyo');
    expect(start.dateTime).toMatch(/^2027-05-20T23:30:00([+-]\d\d:\d\d|Z)$/);
    expect(new Date(start.dateTime)).toEqual(new Date(2027, 4, 20, 23, 30));
    expect(new Date(end.dateTime)).toEqual(new Date(2027, 4, 21, 0, 30));
  });

  test('keeps markup in a supply from being rendered as HTML', async () => {
    await insertEvent({ supplies: ['<b>Hat</b> & "cap"'] });
    expect(server.events.get(ID).description).toBe('・＜b＞Hat＜/b＞ & "cap"');
  });

  test('creates no second event when the first response is lost', async () => {
    server.interceptors.push((handleNormally) => handleNormally() && 'disconnect');
    await expectErrorCode(createGoogleEvent(services, ID, TRIP), 'offline');
    await createGoogleEvent(services, ID, { ...TRIP, title: '春の遠足' });
    expect([...server.events.values()]).toMatchObject([{ summary: '春の遠足' }]);
  });
});

describe('updating', () => {
  test('turns an all-day event into a timed one', async () => {
    await insertEvent();
    await updateEvent({ time: '09:00' });
    expect(Object.keys(server.events.get(ID).start)).toEqual(['dateTime', 'timeZone']);
  });

  test('turns a timed event into an all-day one', async () => {
    await insertEvent({ time: '09:00' });
    await updateEvent();
    expect(server.events.get(ID).start).toEqual({ date: '2027-05-20' });
  });

  test('clears the description when the last supply is removed', async () => {
    await insertEvent();
    await updateEvent({ supplies: [] });
    expect(server.events.get(ID).description).toBe('');
  });

  test('keeps what the user added in Google', async () => {
    await insertEvent();
    server.events.get(ID).location = 'Ueno Zoo';
    await updateEvent({ title: '春の遠足' });
    expect(server.events.get(ID)).toMatchObject({ summary: '春の遠足', location: 'Ueno Zoo' });
  });

  test('reports an unknown event as notFound', () => expectErrorCode(updateEvent(), 'notFound'));

  test('reports notFound when the event stays cancelled', async () => {
    server.interceptors.push(() => ({ status: 200, body: { id: ID, status: 'cancelled' } }));
    await expectErrorCode(updateEvent(), 'notFound');
  });

  test('reports a 403 for a deleted event as notFound', async () => {
    await insertEvent();
    await client.deleteEvent(TOKEN, ID);
    server.interceptors.push(() => createErrorResponse(403, 'forbidden'));
    await expectErrorCode(updateEvent(), 'notFound');
  });

  test('reports a 403 for an existing event as refused', async () => {
    await insertEvent();
    server.interceptors.push(() => createErrorResponse(403, 'forbidden'));
    await expectErrorCode(updateEvent(), 'refused');
  });
});

describe('deleting', () => {
  test('cancels the event', async () => {
    await insertEvent();
    await client.deleteEvent(TOKEN, ID);
    expect(server.events.get(ID).status).toBe('cancelled');
  });

  test('succeeds for an event that is already deleted', async () => {
    await insertEvent();
    await client.deleteEvent(TOKEN, ID);
    await expect(deleteGoogleEvent(services, ID)).resolves.toBeUndefined();
  });

  test('is not confirmed by a 404 that does not come from Google', async () => {
    server.interceptors.push(() => ({ status: 404, html: '<h1>Not found</h1>' }));
    await expectErrorCode(deleteGoogleEvent(services, ID), 'refused');
  });
});

describe('failures', () => {
  test('repeats a request with a refreshed token after a 401', async () => {
    services.googleAuth.getAccessToken = async () => 'expired-token';
    await createGoogleEvent(services, ID, TRIP);
    expect(server.events.has(ID)).toBe(true);
  });

  test('refreshes only once', async () => {
    services.googleAuth.getAccessToken = async () => 'expired-token';
    services.googleAuth.refreshAccessToken.mockResolvedValue('rejected-token');
    await expectErrorCode(createGoogleEvent(services, ID, TRIP), 'unauthorized');
    expect(services.googleAuth.refreshAccessToken).toHaveBeenCalledTimes(1);
  });

  test.each([
    [400, 'invalid'],
    [403, 'rateLimitExceeded'],
    [429, 'rateLimitExceeded'],
    [500, 'backendError'],
  ])('reports status %i as refused', async (status, reason) => {
    server.interceptors.push(() => createErrorResponse(status, reason));
    await expectErrorCode(insertEvent(), 'refused');
  });

  test('reports a timeout as offline', async () => {
    client = createCalendarClient({ baseUrl: server.baseUrl, timeoutMs: 50 });
    server.interceptors.push(() => 'hang');
    await expectErrorCode(insertEvent(), 'offline');
  });

  test.each([
    ['an insert', insertEvent],
    ['a deletion', () => client.deleteEvent(TOKEN, ID)],
  ])('does not take the page of a captive portal as the answer to %s', async (_, sendRequest) => {
    server.interceptors.push(() => ({ status: 200, html: '<h1>Sign in to Wi-Fi</h1>' }));
    await expectErrorCode(sendRequest(), 'offline');
  });

  test('keeps the token and the title out of errors', async () => {
    server.interceptors.push(() => createErrorResponse(500, 'backendError'));
    const error = await insertEvent().catch((rejection) => rejection);
    expect(inspect(error, { depth: null })).not.toMatch(/valid-token|遠足/);
  });
});
