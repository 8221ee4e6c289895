import { expect, test } from '@playwright/test';
import { getControl, getText, openApp, openFreshApp, press, relaunchApp } from './support/app';

const CYAN = 'rgb(8, 148, 184)';

const getDots = (page, day) => getControl(page, day).getByTestId('event-dot');

async function openEditor(page) {
  await openApp(page);
  await press(page, 'Add an event');
  await press(page, 'Add manually');
}

test('acceptance check 1: a fresh install shows the empty state and the current month', async ({
  page,
}) => {
  await openFreshApp(page);
  await press(page, 'Skip');
  await expect(getText(page, 'No events yet – scan a newsletter to start.')).toBeVisible();
  await expect(getText(page, 'May 2027')).toBeVisible();
});

test('acceptance check 3: the calendar stops at next month', async ({ page }) => {
  await openApp(page);
  await press(page, 'Next month');
  await expect(getText(page, 'June 2027')).toBeVisible();
  await expect(getControl(page, 'Next month')).toBeDisabled();
});

test('a swipe changes the month', async ({ page }) => {
  await openApp(page);
  await getControl(page, 'Fri, May 14').hover();
  await page.mouse.down();
  await page.mouse.move(60, 200, { steps: 10 });
  await page.mouse.up();
  await expect(getText(page, 'June 2027')).toBeVisible();
});

test('tapping a day on a small phone scrolls its events into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { hasSampleFamily: true });
  await press(page, /^Thu, May 20/);
  await expect(getText(page, 'Spring field trip')).toBeInViewport();
});

test('acceptance check 4: ticks persist, and the last one shows "All packed"', async ({ page }) => {
  await openApp(page, {
    events: [{ title: 'Field trip', dueDate: '2027-05-19', supplies: ['Hat', 'Lunch', 'Towel'] }],
  });
  await press(page, 'Today', 'tab');
  await press(page, 'Hat', 'checkbox');
  await press(page, 'Lunch', 'checkbox');
  await relaunchApp(page);

  await expect(getControl(page, 'Hat', 'checkbox')).toBeChecked();
  await expect(getControl(page, 'Lunch', 'checkbox')).toBeChecked();
  await expect(getText(page, 'All packed')).toBeHidden();
  await press(page, 'Towel', 'checkbox');
  await expect(getText(page, 'All packed')).toBeVisible();
});

test('acceptance check 7: an event without a title is not saved', async ({ page }) => {
  await openEditor(page);
  await press(page, 'Save');
  await expect(getText(page, 'Title required')).toBeVisible();
  await press(page, 'Close');
  await expect(getText(page, 'No events yet – scan a newsletter to start.')).toBeVisible();
});

test('Japanese input composition reaches the title intact', async ({ page }) => {
  await openEditor(page);
  await getControl(page, 'Title', 'textbox').click();
  const session = await page.context().newCDPSession(page);
  for (const text of ['え', 'えん', 'えんそ', 'えんそく']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await session.send('Input.insertText', { text: '遠足' });
  await expect(getControl(page, 'Title', 'textbox')).toHaveValue('遠足');
});

test('acceptance check 9: reassigned events take the color of the chosen child', async ({
  page,
}) => {
  await openApp(page, {
    children: ['Haruto', 'Yui'],
    events: [
      { title: 'Mud play', dueDate: '2027-05-20', child: 'Yui' },
      { title: 'Dental check', dueDate: '2027-05-27', child: 'Yui' },
    ],
  });
  await press(page, 'Children', 'tab');
  await press(page, /^Yui/);
  await press(page, 'Delete child');
  await press(page, 'Reassign to another child', 'radio');
  await press(page, 'Haruto', 'radio');
  await press(page, 'Delete');
  await press(page, 'Calendar', 'tab');

  await expect(getDots(page, 'Thu, May 20, 1 event, Haruto')).toHaveCSS('background-color', CYAN);
  await expect(getDots(page, 'Thu, May 27, 1 event, Haruto')).toHaveCSS('background-color', CYAN);
});
