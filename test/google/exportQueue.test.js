import {
  selectExportStatus,
  selectUpdateOfferEvent,
} from '../../src/state/selectors/googleSelectors';
import { updateOfferClosed } from '../../src/state/slices/googleSlice';
import { toggleSupply } from '../../src/state/thunks/supplyThunks';
import { SLOW_RESPONSE_MS } from '../support/fakeCalendarClient';
import { createGooglePhone } from './createGooglePhone';

let phone;
const getStatus = () => selectExportStatus(phone.getState(), phone.getEvent());
const isUpdateOffered = () => Boolean(selectUpdateOfferEvent(phone.getState()));
const silenceWarnings = () => jest.spyOn(console, 'warn').mockImplementation(() => {});

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createGooglePhone();
});
afterEach(() => jest.restoreAllMocks());

describe('adding', () => {
  test('stores the id that the event has in Google', async () => {
    await phone.exportEvent();
    const [{ id }] = await phone.calendarClient.listEvents();
    expect(phone.getEvent()).toMatchObject({ googleEventId: id, googleSyncState: 'synced' });
  });

  test('leaves updatedAt unchanged', async () => {
    const { updatedAt } = phone.getEvent();
    await phone.exportEvent();
    expect(phone.getEvent().updatedAt).toBe(updatedAt);
  });

  test('creates one event for a double tap', async () => {
    await Promise.all([phone.exportEvent(), phone.exportEvent()]);
    expect(await phone.getGoogleTitles()).toEqual(['Field trip']);
  });

  test('creates one event when a response is lost', async () => {
    phone.calendarClient.setMode('lostResponse');
    await phone.exportEvent();
    phone.calendarClient.setMode('ok');
    await phone.restart();
    expect(getStatus()).toBe('synced');
    expect(await phone.getGoogleTitles()).toEqual(['Field trip']);
  });

  test('waits while offline and sends when the phone is online again', async () => {
    await phone.setOnline(false);
    await phone.exportEvent();
    expect(getStatus()).toBe('pending');
    await phone.setOnline(true);
    expect(getStatus()).toBe('synced');
  });

  test('keeps a pending export across a restart', async () => {
    await phone.setOnline(false);
    await phone.exportEvent();
    await phone.restart();
    expect(await phone.getGoogleTitles()).toEqual(['Field trip']);
  });

  test('retries with a growing delay when the system reports online but nothing answers', async () => {
    const insertEvent = jest.spyOn(phone.calendarClient, 'insertEvent');
    phone.calendarClient.setMode('offline');
    await phone.exportEvent();
    await jest.advanceTimersByTimeAsync(44_000);
    expect([getStatus(), insertEvent.mock.calls.length]).toEqual(['pending', 2]);
    phone.calendarClient.setMode('ok');
    await jest.advanceTimersByTimeAsync(1000);
    expect(getStatus()).toBe('synced');
  });

  test('succeeds after one refresh when the token has expired', async () => {
    phone.calendarClient.setMode('expiredToken');
    await phone.exportEvent();
    expect([getStatus(), phone.googleAuth.getRefreshCount()]).toEqual(['synced', 1]);
  });

  test('fails after one refresh when the 401 persists', async () => {
    silenceWarnings();
    phone.calendarClient.setMode('unauthorized');
    await phone.exportEvent();
    expect([getStatus(), phone.googleAuth.getRefreshCount()]).toEqual(['addFailed', 1]);
  });

  test('fails on a 500 and names the event', async () => {
    silenceWarnings();
    phone.calendarClient.setMode('serverError');
    await phone.exportEvent();
    expect(getStatus()).toBe('addFailed');
    expect(phone.getMessage()).toBe('Couldn’t send “Field trip” to Google Calendar.');
  });

  test('keeps and sends an edit made during the request', async () => {
    phone.calendarClient.setMode('slow');
    await phone.exportEvent();
    await phone.editEvent({ title: 'Zoo trip' });
    await jest.advanceTimersByTimeAsync(2 * SLOW_RESPONSE_MS);
    expect(phone.getEvent()).toMatchObject({ title: 'Zoo trip', googleSyncState: 'synced' });
    expect(await phone.getGoogleTitles()).toEqual(['Zoo trip']);
  });

  test('offers no update for a pending export', async () => {
    await phone.setOnline(false);
    await phone.exportEvent();
    await phone.editEvent({ title: 'Zoo trip' });
    expect(isUpdateOffered()).toBe(false);
  });
});

describe('updating', () => {
  beforeEach(() => phone.exportEvent());

  test.each([
    { title: 'Zoo trip' },
    { dueDate: '2027-05-27' },
    { time: '09:00' },
    { supplies: [] },
  ])('is offered after the edit %j', async (fields) => {
    await phone.editEvent(fields);
    expect(isUpdateOffered()).toBe(true);
  });

  test('is not offered for an edit of the note', async () => {
    await phone.editEvent({ note: 'Meet at the gate' });
    expect(isUpdateOffered()).toBe(false);
  });

  test('is not offered again for content that was declined', async () => {
    await phone.editEvent({ title: 'Zoo trip' });
    await phone.dispatch(updateOfferClosed());
    await phone.editEvent({ note: 'Meet at the gate' });
    expect(isUpdateOffered()).toBe(false);
  });

  test('is not needed after a tick', async () => {
    const { id } = phone.getEvent();
    await phone.dispatch(toggleSupply(id, phone.getState().supplies[id][0].id));
    expect(getStatus()).toBe('synced');
  });

  test('sends nothing until the user agrees', async () => {
    await phone.editEvent({ title: 'Zoo trip' });
    await phone.restart();
    expect(await phone.getGoogleTitles()).toEqual(['Field trip']);
  });

  test('survives a restart while offline', async () => {
    await phone.setOnline(false);
    await phone.editEvent({ title: 'Zoo trip' });
    await phone.exportEvent();
    await phone.restart();
    expect(await phone.getGoogleTitles()).toEqual(['Zoo trip']);
  });

  test('adds the event again if it was deleted in Google', async () => {
    await phone.calendarClient.deleteEvent('token', phone.getEvent().googleEventId);
    await phone.editEvent({ title: 'Zoo trip' });
    await phone.exportEvent();
    expect(await phone.calendarClient.listEvents()).toMatchObject([
      { id: phone.getEvent().googleEventId, summary: 'Zoo trip' },
    ]);
  });

  test('reports its failure as a failed update', async () => {
    silenceWarnings();
    phone.calendarClient.setMode('serverError');
    await phone.editEvent({ title: 'Zoo trip' });
    await phone.exportEvent();
    expect(getStatus()).toBe('updateFailed');
  });
});
