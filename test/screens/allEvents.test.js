import { screen } from 'expo-router/testing-library';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';

const EVENTS = [
  { title: 'Graduation', dueDate: '2028-03-18' },
  { title: 'プール開き', dueDate: '2027-06-14', supplies: ['タオル', '水着'] },
  { title: 'PTA meeting', dueDate: '2027-05-19', note: 'In the gym' },
  { title: 'Health check', dueDate: '2027-05-18' },
  { title: 'Entrance ceremony', dueDate: '2027-04-07' },
];
const TITLE_PATTERN = new RegExp(`^(${EVENTS.map((event) => event.title).join('|')})$`);

const renderAllEvents = (events = EVENTS) => renderApp({ url: '/events', events });
const getTitles = () => screen.queryAllByText(TITLE_PATTERN).map((text) => text.props.children);

async function search(query) {
  typeText('Search events and supplies', query);
  await advanceTime();
}

test('lists upcoming events from today on, earliest first', async () => {
  await renderAllEvents();
  expect(getTitles()).toEqual(['PTA meeting', 'プール開き', 'Graduation']);
});

test('lists past events, latest first', async () => {
  await renderAllEvents();
  await press('Past', 'radio');
  expect(getTitles()).toEqual(['Health check', 'Entrance ceremony']);
});

test('groups events by month', async () => {
  await renderAllEvents();
  expect(screen.getByRole('heading', { name: 'March 2028' })).toBeOnTheScreen();
});

test('renders only the first rows of a long list', async () => {
  await renderAllEvents(Array.from({ length: 200 }, () => EVENTS[0]));
  expect(getTitles().length).toBeLessThan(50);
});

test.each([
  ['ぷーる', 'プール開き'],
  ['ﾀｵﾙ', 'プール開き'],
  ['水着\u3000たおる', 'プール開き'],
  ['ｐｔａ', 'PTA meeting'],
  ['GYM', 'PTA meeting'],
])('the query "%s" finds %s', async (query, expectedTitle) => {
  await renderAllEvents();
  await search(query);
  expect(getTitles()).toEqual([expectedTitle]);
});

test.each(['rope', '%', '.*'])('the query "%s" shows the no-results state', async (query) => {
  await renderAllEvents();
  await search(query);
  expect(screen.getByText('No events found')).toBeOnTheScreen();
});

test.each([
  ['Upcoming', 'No upcoming events'],
  ['Past', 'No past events'],
])('shows the empty state of %s', async (period, expectedTitle) => {
  await renderAllEvents([]);
  await press(period, 'radio');
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
