import { expect, test } from '@playwright/test';
import { getText, openApp, openRoute, press, relaunchApp } from './support/app';

const TRIP = { title: 'Field trip', dueDate: '2027-05-20', supplies: ['Water bottle', 'Hat'] };

const listGoogleEvents = (page) =>
  page.evaluate(() => globalThis.mottaDev.services.calendarClient.listEvents());

async function openEventWhileConnected(page, event) {
  const { events } = await openApp(page, { events: [event] });
  await press(page, 'Settings', 'tab');
  await press(page, 'Connect Google account');
  await expect(getText(page, 'Connected')).toBeVisible();
  await openRoute(page, `/events/${events[0].id}`);
}

test('acceptance check 8: an offline export is pending, then syncs when online', async ({
  page,
  context,
}) => {
  await openEventWhileConnected(page, TRIP);
  await context.setOffline(true);
  await press(page, 'Add to Google Calendar');
  await expect(getText(page, 'Pending until you’re online')).toBeVisible();
  expect(await listGoogleEvents(page)).toEqual([]);

  await context.setOffline(false);
  // Shorter than the first retry delay, so that only the network event can cause the sync.
  await expect(getText(page, 'Added')).toBeVisible({ timeout: 10_000 });
  expect(await listGoogleEvents(page)).toMatchObject([
    {
      summary: 'Field trip',
      description: '・Water bottle\n・Hat',
      start: { date: '2027-05-20' },
      end: { date: '2027-05-21' },
    },
  ]);
});

test('a pending export is sent after a relaunch', async ({ page }) => {
  await openEventWhileConnected(page, TRIP);
  await page.evaluate(() => globalThis.mottaDev.services.calendarClient.setMode('offline'));
  await press(page, 'Add to Google Calendar');
  await expect(getText(page, 'Pending until you’re online')).toBeVisible();
  await relaunchApp(page);
  await expect(getText(page, 'Added')).toBeVisible();
});

test('an edit and a deletion reach Google when the user agrees', async ({ page }) => {
  await openEventWhileConnected(page, TRIP);
  await press(page, 'Add to Google Calendar');
  await expect(getText(page, 'Added')).toBeVisible();

  await press(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Zoo trip');
  await press(page, 'Save');
  await press(page, 'Update');
  await expect.poll(() => listGoogleEvents(page)).toMatchObject([{ summary: 'Zoo trip' }]);

  await press(page, 'Edit');
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect.poll(() => listGoogleEvents(page)).toEqual([]);
});

test.describe('on the night that daylight saving time ends', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a timed event still lasts one hour', async ({ page }) => {
    await openEventWhileConnected(page, { ...TRIP, dueDate: '2027-11-07', time: '01:30' });
    await press(page, 'Add to Google Calendar');
    await expect
      .poll(() => listGoogleEvents(page))
      .toMatchObject([
        {
          start: { dateTime: '2027-11-07T01:30:00-04:00', timeZone: 'America/New_York' },
          end: { dateTime: '2027-11-07T01:30:00-05:00' },
        },
      ]);
  });
});
