import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestStore } from '../support/createTestStore';
import { injectWriteFailure } from '../support/injectWriteFailure';
import { advanceTime, changeAppState, press, pressTab, renderApp } from '../support/renderApp';

const TRIP = { title: 'Field trip', dueDate: '2027-05-19', supplies: ['Hat', 'Lunch'] };

const renderToday = (events, options) => renderApp({ url: '/today', events, ...options });
const getSupply = (name) => screen.getByRole('checkbox', { name });

async function readStoredChecks(services) {
  const { store } = await createTestStore({ services });
  return Object.values(store.getState().supplies)[0].map((supply) => supply.checked);
}

afterEach(() => setTimeZone('Asia/Tokyo'));

test('lists only the events of today and tomorrow', async () => {
  await renderToday(
    [18, 19, 20, 21].map((day) => ({ title: `Day ${day}`, dueDate: `2027-05-${day}` })),
  );
  expect(screen.getAllByText(/^Day /).map((text) => text.props.children)).toEqual([
    'Day 19',
    'Day 20',
  ]);
});

test('shows the next event when nothing is due', async () => {
  await renderToday([{ title: 'Sports day', dueDate: '2027-09-25' }]);
  expect(screen.getByText('Nothing due today or tomorrow.')).toBeOnTheScreen();
  expect(screen.getByText('Sports day')).toBeOnTheScreen();
});

test('shows a tick before it is written', async () => {
  await renderToday([TRIP]);
  fireEvent.press(getSupply('Hat'));
  expect(getSupply('Hat')).toBeChecked();
  await advanceTime();
});

test('counts the supplies that are left', async () => {
  await renderToday([TRIP]);
  await press('Hat', 'checkbox');
  expect(screen.getByText('1 left')).toBeOnTheScreen();
});

test('stores the outcome of rapid taps', async () => {
  const { services } = await renderToday([TRIP]);
  for (const name of ['Hat', 'Lunch', 'Hat', 'Lunch', 'Hat']) fireEvent.press(getSupply(name));
  await advanceTime();
  expect(await readStoredChecks(services)).toEqual([true, false]);
});

test('withdraws a tick with a message when the write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { services } = await renderToday([TRIP]);
  injectWriteFailure(services.connection, 1);
  await press('Hat', 'checkbox');
  expect(getSupply('Hat')).not.toBeChecked();
  expect(screen.getByText('Couldn’t save that check mark. Please try again.')).toBeOnTheScreen();
});

test('marks the event and shows the banner after the last tick', async () => {
  await renderToday([{ ...TRIP, checkedCount: 1 }]);
  await press('Lunch', 'checkbox');
  expect(screen.getByText('All packed')).toBeOnTheScreen();
  expect(screen.getByText('Got everything!')).toBeOnTheScreen();
});

test('never marks an event without supplies as packed', async () => {
  await renderToday([{ ...TRIP, supplies: [] }]);
  expect(screen.queryByText('All packed')).toBeNull();
});

test('keeps a packed card open until the next visit', async () => {
  await renderToday([{ ...TRIP, checkedCount: 1 }]);
  await press('Lunch', 'checkbox');
  expect(getSupply('Lunch')).toBeOnTheScreen();
  await pressTab('Calendar');
  await pressTab('Today');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('expands a packed card from its header', async () => {
  await renderToday([{ ...TRIP, checkedCount: 2 }]);
  await press(/^Field trip/);
  expect(getSupply('Hat')).toBeChecked();
});

test.each(['Asia/Tokyo', 'America/Los_Angeles'])('moves on at midnight in %s', async (timeZone) => {
  setTimeZone(timeZone);
  await renderToday([TRIP], { now: '2027-05-19T23:59:50' });
  await advanceTime(10_000);
  expect(screen.getByText('Nothing due today or tomorrow.')).toBeOnTheScreen();
});

test('moves on when the app returns to the foreground', async () => {
  await renderToday([TRIP]);
  jest.setSystemTime(new Date('2027-05-20T06:00:00'));
  await changeAppState('active');
  expect(screen.getByText('Nothing due today or tomorrow.')).toBeOnTheScreen();
});
