import { useEventDetails } from '../../src/hooks/useEventDetails';
import { useSharedListSync } from '../../src/hooks/useSharedListSync';
import { press, pressTab, renderApp } from '../support/renderApp';

// Every event card calls the first hook on each render, and every list screen the second.
jest.mock('../../src/hooks/useEventDetails', () => ({
  useEventDetails: jest.fn(jest.requireActual('../../src/hooks/useEventDetails').useEventDetails),
}));
jest.mock('../../src/hooks/useSharedListSync', () => ({
  useSharedListSync: jest.fn(
    jest.requireActual('../../src/hooks/useSharedListSync').useSharedListSync,
  ),
}));

async function tickWithCalendarAndTodayMounted() {
  await renderApp({
    events: [
      { title: 'Field trip', dueDate: '2027-05-19', supplies: ['Hat', 'Lunch'] },
      { title: 'Mud play', dueDate: '2027-05-19', supplies: ['Towel'] },
    ],
  });
  await pressTab('Today');
  useEventDetails.mockClear();
  useSharedListSync.mockClear();
  await press('Hat', 'checkbox');
}

test('a tick re-renders only the cards of its own event', async () => {
  await tickWithCalendarAndTodayMounted();
  const renderedTitles = useEventDetails.mock.calls.map(([event]) => event.title);
  expect(new Set(renderedTitles)).toEqual(new Set(['Field trip']));
});

test('a tick re-renders no screen', async () => {
  await tickWithCalendarAndTodayMounted();
  expect(useSharedListSync).not.toHaveBeenCalled();
});
