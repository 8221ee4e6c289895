import { screen } from 'expo-router/testing-library';
import { press, renderApp } from '../support/renderApp';

const TRIP = {
  title: 'Field trip',
  dueDate: '2027-05-20',
  time: '08:15',
  note: 'Rain date: May 27',
  child: 'Haruto',
  supplies: ['Hat', 'Lunch'],
  checkedCount: 1,
};

const renderDetail = (event) =>
  renderApp({
    children: ['Haruto'],
    events: [event],
    url: ({ events }) => `/events/${events[0].id}`,
  });

test.each(['Field trip', 'Tomorrow at 8:15', 'Haruto', '1/2', 'Rain date: May 27'])(
  'shows "%s"',
  async (text) => {
    await renderDetail(TRIP);
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('shows the year of an event in another year', async () => {
  await renderDetail({ ...TRIP, dueDate: '2028-01-11' });
  expect(screen.getByText('Tue, Jan 11, 2028 at 8:15')).toBeOnTheScreen();
});

test('shows "All packed" after the last tick', async () => {
  await renderDetail(TRIP);
  await press('Lunch', 'checkbox');
  expect(screen.getByText('All packed')).toBeOnTheScreen();
});

test('unchecks every supply', async () => {
  await renderDetail({ ...TRIP, checkedCount: 2 });
  await press('Uncheck all');
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
});

test('says when there is nothing to pack', async () => {
  await renderDetail({ ...TRIP, supplies: [] });
  expect(screen.getByText('Nothing to pack.')).toBeOnTheScreen();
});

test('goes back to Calendar when a link opened it', async () => {
  await renderDetail(TRIP);
  await press('Back');
  expect(screen).toHavePathname('/');
});

test.each(['/events/missing', '/events/missing/edit', '/events/constructor'])(
  'shows the not-found screen at %s',
  async (url) => {
    await renderApp({ url });
    expect(screen.getByText('This event is gone')).toBeOnTheScreen();
  },
);

test('leads from an unknown link to Calendar', async () => {
  await renderApp({ url: '/no/such/page' });
  await press('Open Calendar');
  expect(screen).toHavePathname('/');
});
