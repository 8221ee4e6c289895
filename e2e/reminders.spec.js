import { expect, test } from '@playwright/test';
import { getControl, getText, openApp, openRoute, press } from './support/app';

test.use({ locale: 'en-US' });

const EVENTS = [
  { id: 'trip', title: 'Field trip', dueDate: '2027-05-20', supplies: ['Hat', 'Lunch box'] },
  { id: 'art', title: 'Art class', dueDate: '2027-05-24', supplies: ['Glue'] },
];

const getWidgetEvents = (page) =>
  page.evaluate(() => globalThis.mottaDev.services.widgets.getSnapshot().events);
const getReminderTitles = (page) =>
  page.evaluate(() =>
    globalThis.mottaDev.services.reminders.getSchedule().map(({ title }) => title),
  );

test('acceptance check 11: the widget snapshot has the next due date and supply count, and updates after a deletion', async ({
  page,
}) => {
  await openApp(page, { events: EVENTS });
  await expect
    .poll(() => getWidgetEvents(page))
    .toMatchObject([
      { dueDate: '2027-05-20', remainingCount: 2 },
      { dueDate: '2027-05-24', remainingCount: 1 },
    ]);

  await openRoute(page, '/events/trip');
  await press(page, 'Edit');
  await press(page, 'Delete');
  await getText(page, 'Delete “Field trip”?').waitFor();
  await getControl(page, 'Delete').last().click();
  await expect
    .poll(() => getWidgetEvents(page))
    .toMatchObject([{ dueDate: '2027-05-24', remainingCount: 1 }]);
});

test('the first saved event asks for permission and gets its reminder', async ({ page }) => {
  await openApp(page, { now: '2027-05-19T06:00:00+09:00' });
  await page.evaluate(() => globalThis.mottaDev.services.reminders.setMode('promptGrants'));
  await openRoute(page, '/events/new');
  await getControl(page, 'Title', 'textbox').fill('Swimming');
  await press(page, 'Save');
  await expect.poll(() => getReminderTitles(page)).toEqual([expect.stringContaining('Swimming')]);
});

test('a tapped reminder opens its event, where packing everything cancels the reminders', async ({
  page,
}) => {
  await openApp(page, { events: [EVENTS[0]] });
  await expect
    .poll(() => getReminderTitles(page))
    .toEqual(['Tomorrow: Field trip', 'Today: Field trip']);
  await page.evaluate(() => globalThis.mottaDev.services.reminders.simulateTap('trip'));
  await press(page, 'Hat', 'checkbox');
  await press(page, 'Lunch box', 'checkbox');
  await expect.poll(() => getReminderTitles(page)).toEqual([]);
});
