import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import { advanceTime, changeAppState, press, renderApp } from '../support/renderApp';

const FAMILY = {
  children: ['Haruto', 'Yui'],
  events: [
    { title: 'Field trip', dueDate: '2027-05-20', child: 'Haruto' },
    { title: 'Mud play', dueDate: '2027-05-20', child: 'Yui' },
    { title: 'PTA meeting', dueDate: '2027-05-26' },
  ],
};

const getDay = (name) => screen.getByRole('button', { name: new RegExp(`^${name}\\b`) });
const getDotColors = (name) =>
  within(getDay(name))
    .queryAllByTestId('event-dot')
    .map((dot) => dot.props.style.backgroundColor);

afterEach(() => getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'US' }]));

test('shows the empty state when there are no events', async () => {
  await renderApp();
  expect(screen.getByText('No events yet – scan a newsletter to start.')).toBeOnTheScreen();
});

test('starts on today', async () => {
  await renderApp();
  expect(getDay('Wed, May 19')).toBeSelected();
});

test('cannot go before the current month', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('cannot go past the next month', async () => {
  await renderApp();
  await press('Next month');
  expect(screen.getByRole('heading', { name: /June/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('selects the first day with an event in the next month', async () => {
  await renderApp({ events: [{ title: 'Town walk', dueDate: '2027-06-08' }] });
  await press('Next month');
  expect(getDay('Tue, Jun 8')).toBeSelected();
});

test('draws one dot per event in the color of its child', async () => {
  await renderApp(FAMILY);
  expect(getDotColors('Thu, May 20')).toEqual(['#0894B8', '#E06510']);
});

test('draws a grey dot for an event without a child', async () => {
  await renderApp(FAMILY);
  expect(getDotColors('Wed, May 26')).toEqual(['#85858D']);
});

test('draws three dots and a count for more than four events', async () => {
  await renderApp({ events: [...'ABCDE'].map((title) => ({ title, dueDate: '2027-05-25' })) });
  expect(getDotColors('Tue, May 25')).toHaveLength(3);
  expect(within(getDay('Tue, May 25')).getByText('+2')).toBeOnTheScreen();
});

test('names the children of a day for screen readers', async () => {
  await renderApp(FAMILY);
  expect(getDay('Thu, May 20')).toHaveAccessibleName('Thu, May 20, 2 events, Haruto, Yui');
});

test('lists the events of the tapped day', async () => {
  await renderApp(FAMILY);
  await press(/^Wed, May 26/);
  expect(screen.getByText('PTA meeting')).toBeOnTheScreen();
  expect(screen.queryByText('Field trip')).toBeNull();
});

test('says when the selected day has no events', async () => {
  await renderApp(FAMILY);
  expect(screen.getByText('No events on this day')).toBeOnTheScreen();
});

test('closes the add sheet when a link opens another screen', async () => {
  await renderApp();
  await press('Add an event');
  act(() => router.navigate('/privacy'));
  await advanceTime();
  expect(screen.queryByText('Add manually')).toBeNull();
});

test('filters by child', async () => {
  await renderApp(FAMILY);
  await press('Yui', 'radio');
  expect(getDotColors('Thu, May 20')).toEqual(['#E06510']);
});

test('marks national holidays in the Japan region', async () => {
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'JP' }]);
  await renderApp();
  expect(getDay('Wed, May 5')).toHaveAccessibleName("Wed, May 5, Children's Day");
});

test('marks no Japanese holidays in other regions', async () => {
  await renderApp();
  expect(getDay('Wed, May 5')).toHaveAccessibleName('Wed, May 5');
});

test('follows the language of the device', async () => {
  getLocales.mockReturnValue([{ languageCode: 'ja', regionCode: 'JP' }]);
  await renderApp();
  expect(screen.getByText('予定はまだありません')).toBeOnTheScreen();
});

test('moves to January at midnight on New Year', async () => {
  await renderApp({ now: '2027-12-31T23:59:30' });
  await advanceTime(30_000);
  expect(screen.getByRole('heading', { name: /January\s+2028/ })).toBeOnTheScreen();
});

test('drops a selection that is out of range after a return to the foreground', async () => {
  await renderApp();
  await press(/^Wed, May 26/);
  jest.setSystemTime(new Date('2027-06-02T08:00:00'));
  await changeAppState('active');
  expect(getDay('Wed, Jun 2')).toBeSelected();
});
