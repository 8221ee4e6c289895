import { screen } from 'expo-router/testing-library';
import { selectChildren } from '../../src/state/selectors/childSelectors';
import { selectEvents } from '../../src/state/selectors/eventSelectors';
import { press, renderApp, typeText } from '../support/renderApp';

const EVENTS = [
  { title: 'Mud play', dueDate: '2027-05-20', child: 'Yui' },
  { title: 'Health check', dueDate: '2027-05-11', child: 'Yui' },
];

const renderChildren = (children, events) => renderApp({ url: '/children', children, events });
const getChildIds = ({ store }) => selectEvents(store.getState()).map((event) => event.childId);

async function openDeleteDialog(children) {
  const app = await renderChildren(children, EVENTS);
  await press(/^Yui/);
  await press('Delete child');
  return app;
}

test('shows the empty state', async () => {
  await renderChildren([]);
  expect(screen.getByText('No children yet')).toBeOnTheScreen();
});

test('counts only the upcoming events of a child', async () => {
  await renderChildren(['Yui'], EVENTS);
  expect(screen.getByText('1 upcoming event')).toBeOnTheScreen();
});

test('adds a child in the first unused color', async () => {
  const { store } = await renderChildren(['Haruto']);
  await press('Add a child');
  typeText('Name', 'Yui');
  await press('Save');
  expect(selectChildren(store.getState())[1]).toMatchObject({ name: 'Yui', color: '#E06510' });
});

test('shows a new name in the list', async () => {
  await renderChildren(['Yui']);
  await press(/^Yui/);
  typeText('Name', 'Yuika');
  await press('Save');
  expect(screen.getByText('Yuika')).toBeOnTheScreen();
});

test.each([
  ['  ', 'Name required'],
  ['a'.repeat(21), 'Use 20 characters or fewer for the name'],
  ['ＨＡＲＵＴＯ', 'Another child has this name'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  await renderChildren(['Haruto']);
  await press('Add a child');
  typeText('Name', name);
  await press('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('disables a color that another child uses', async () => {
  await renderChildren(['Haruto']);
  await press('Add a child');
  expect(screen.getByRole('radio', { name: 'Cyan, used by Haruto' })).toBeDisabled();
});

test('enables every color once all eight are used', async () => {
  await renderChildren([...'ABCDEFGH']);
  await press('Add a child');
  expect(screen.getAllByRole('radio', { disabled: false })).toHaveLength(8);
});

test('asks before discarding a typed name', async () => {
  await renderChildren([]);
  await press('Add a child');
  typeText('Name', 'Yui');
  await press('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('deleting a child', () => {
  test('reassigns the events to the chosen sibling', async () => {
    const app = await openDeleteDialog(['Haruto', 'Yui', 'Sora']);
    await press('Sora', 'radio');
    await press('Delete');
    expect(getChildIds(app)).toEqual([app.children[2].id, app.children[2].id]);
  });

  test('can delete the events too', async () => {
    const app = await openDeleteDialog(['Haruto', 'Yui']);
    await press('Delete the events too', 'radio');
    await press('Delete');
    expect(getChildIds(app)).toEqual([]);
  });

  test('keeps the events of an only child without a child', async () => {
    const app = await openDeleteDialog(['Yui']);
    await press('Keep them without a child', 'radio');
    await press('Delete');
    expect(getChildIds(app)).toEqual([null, null]);
  });
});
