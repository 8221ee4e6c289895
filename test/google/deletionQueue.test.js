import { selectFailedDeletionCount } from '../../src/state/selectors/googleSelectors';
import { deleteChild } from '../../src/state/thunks/childThunks';
import {
  connectGoogle,
  discardFailedDeletions,
  disconnectGoogle,
} from '../../src/state/thunks/googleThunks';
import { SLOW_RESPONSE_MS } from '../support/fakeCalendarClient';
import { createGooglePhone } from './createGooglePhone';

let phone;

async function expectNothingLeft() {
  expect(await phone.getGoogleTitles()).toEqual([]);
  expect(await phone.getQueuedDeletions()).toEqual([]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createGooglePhone();
});
afterEach(() => jest.restoreAllMocks());

test('never sends an event that was deleted while its export was pending', async () => {
  const insertEvent = jest.spyOn(phone.calendarClient, 'insertEvent');
  await phone.setOnline(false);
  await phone.exportEvent();
  await phone.deleteEvent();
  await phone.setOnline(true);
  expect(insertEvent).not.toHaveBeenCalled();
  await expectNothingLeft();
});

test('deletes an event whose insert was in flight', async () => {
  phone.calendarClient.setMode('slow');
  await phone.exportEvent();
  phone.calendarClient.setMode('ok');
  await phone.deleteEvent();
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  expect(phone.getEvent()).toBeUndefined();
  await expectNothingLeft();
});

describe('for an exported event', () => {
  beforeEach(() => phone.exportEvent());

  test('deletes it in Google', async () => {
    await phone.deleteEvent();
    await expectNothingLeft();
  });

  test('keeps it in Google when the user chooses so', async () => {
    await phone.deleteEvent(false);
    expect(await phone.getGoogleTitles()).toEqual(['Field trip']);
  });

  test('deletes it in Google together with its child', async () => {
    await phone.dispatch(
      deleteChild(phone.childId, { deleteEvents: true, deleteFromGoogle: true }),
    );
    await expectNothingLeft();
  });

  test('succeeds if it was already deleted in Google', async () => {
    await phone.calendarClient.deleteEvent('token', phone.getEvent().googleEventId);
    await phone.deleteEvent();
    await expectNothingLeft();
  });

  test('keeps an offline deletion across a restart', async () => {
    await phone.setOnline(false);
    await phone.deleteEvent();
    await phone.restart();
    await expectNothingLeft();
  });

  test('keeps a deletion made while disconnected until the account is connected', async () => {
    await phone.dispatch(disconnectGoogle());
    await phone.deleteEvent();
    await phone.restart();
    expect(selectFailedDeletionCount(phone.getState())).toBe(1);
    await phone.dispatch(connectGoogle());
    await expectNothingLeft();
  });

  describe('when Google refuses', () => {
    beforeEach(async () => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      phone.calendarClient.setMode('serverError');
      await phone.deleteEvent();
      phone.calendarClient.setMode('ok');
    });

    test('tells the user', async () => {
      await jest.advanceTimersByTimeAsync(1500);
      expect(phone.getMessage()).toBe('1 deleted event is still in Google Calendar.');
    });

    test('tries again at the next launch', async () => {
      await phone.restart();
      await expectNothingLeft();
    });

    test('stops trying once the user gives up', async () => {
      await phone.dispatch(discardFailedDeletions());
      await phone.restart();
      expect(await phone.getGoogleTitles()).toEqual(['Field trip']);
    });
  });
});
