import { act, fireEvent, screen } from 'expo-router/testing-library';
import { selectEvents } from '../../src/state/selectors/eventSelectors';
import { selectSupplies } from '../../src/state/selectors/supplySelectors';
import { deleteEvent } from '../../src/state/thunks/eventThunks';
import { injectWriteFailure } from '../support/injectWriteFailure';
import { advanceTime, press, pressInDialog, renderApp, typeText } from '../support/renderApp';

const TRIP = {
  title: 'Field trip',
  dueDate: '2027-05-19',
  supplies: ['Hat', 'Lunch'],
  checkedCount: 2,
};

const getEvents = ({ store }) => selectEvents(store.getState());
const getSupplies = (app) => selectSupplies(app.store.getState(), getEvents(app)[0].id);

async function openNewEvent(options) {
  const app = await renderApp(options);
  await press('Add an event');
  await press('Add manually');
  return app;
}

async function openEditor(event = TRIP) {
  const app = await renderApp({ events: [event] });
  await press(/^Field trip/);
  await press('Edit');
  return app;
}

async function pickValue(mode, buttonName, value) {
  await press(buttonName);
  typeText(`${mode} picker`, value);
}

describe('a new event', () => {
  test('is saved with every field', async () => {
    const app = await openNewEvent({ children: ['Haruto', 'Yui'] });
    typeText('Title', ' Swimming ');
    await pickValue('date', /^Date/, '2027-06-14');
    await pickValue('time', /^Time/, '08:30');
    await press('Yui', 'radio');
    typeText('Note', 'Cancelled if it rains');
    await press('Save');
    expect(getEvents(app)).toMatchObject([
      {
        title: 'Swimming',
        dueDate: '2027-06-14',
        time: '08:30',
        childId: app.children[1].id,
        note: 'Cancelled if it rains',
        source: 'manual',
      },
    ]);
  });

  test('is saved without its empty supply rows', async () => {
    const app = await openNewEvent();
    typeText('Title', 'Swimming');
    await press('Add a supply');
    await press('Add a supply');
    typeText('Supply 2', 'Towel');
    await press('Save');
    expect(getSupplies(app).map((supply) => supply.label)).toEqual(['Towel']);
  });

  test('shows on Calendar on its day', async () => {
    await openNewEvent();
    typeText('Title', 'Swimming');
    await pickValue('date', /^Date/, '2027-06-14');
    await press('Save');
    expect(screen.getByRole('button', { name: /^Mon, Jun 14/ })).toBeSelected();
  });

  test('beyond next month is announced as such', async () => {
    await openNewEvent();
    typeText('Title', 'Sports day');
    await pickValue('date', /^Date/, '2027-09-25');
    await press('Save');
    expect(screen.getByText(/1 is after next month/)).toBeOnTheScreen();
  });

  test('is saved once on a double tap', async () => {
    const app = await openNewEvent();
    typeText('Title', 'Swimming');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();
    expect(getEvents(app)).toHaveLength(1);
  });

  test('stays on screen with a message when the disk is full', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { services } = await openNewEvent();
    typeText('Title', 'Swimming');
    injectWriteFailure(services.connection, 1, 'Error code 13: database or disk is full');
    await press('Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Swimming');
  });
});

describe('validation', () => {
  test.each([
    ['Title', ' \u3000', 'Title required'],
    ['Title', 'あ'.repeat(61), 'Use 60 characters or fewer for the title'],
    ['Supply 1', 'a'.repeat(41), 'Use 40 characters or fewer for a supply'],
    ['Note', 'a'.repeat(501), 'Use 500 characters or fewer for the note'],
  ])('blocks an invalid %s (case %#)', async (label, text, expectedMessage) => {
    await openEditor();
    typeText(label, text);
    await press('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('counts an emoji sequence as one character', async () => {
    const app = await openEditor();
    typeText('Title', '👨‍👩‍👧'.repeat(60));
    await press('Save');
    expect(getEvents(app)[0].title).toBe('👨‍👩‍👧'.repeat(60));
  });

  test('leaves over-long text as typed, so that input composition continues', async () => {
    await openEditor();
    typeText('Title', 'あ'.repeat(70));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('あ'.repeat(70));
    expect(screen.getByLabelText('Title')).not.toHaveProp('maxLength');
  });

  test('offers no 31st supply', async () => {
    await openEditor({
      ...TRIP,
      supplies: Array.from({ length: 30 }, (_, index) => `Item ${index}`),
    });
    expect(screen.queryByRole('button', { name: 'Add a supply' })).toBeNull();
    expect(screen.getByText('An event can have up to 30 supplies')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('keeps the ticks of the supplies that remain', async () => {
    const app = await openEditor();
    await press('Remove supply 1');
    await press('Add a supply');
    typeText('Supply 2', 'Towel');
    await press('Save');
    expect(getSupplies(app)).toMatchObject([
      { label: 'Lunch', checked: true },
      { label: 'Towel', checked: false },
    ]);
  });

  test('can clear the time', async () => {
    const app = await openEditor({ ...TRIP, time: '09:00' });
    await press('Clear the time');
    await press('Save');
    expect(getEvents(app)[0].time).toBeNull();
  });

  test('recreates an event that was deleted while the editor was open', async () => {
    const app = await openEditor();
    typeText('Title', 'Zoo trip');
    await act(() => app.store.dispatch(deleteEvent(app.events[0].id)));
    await press('Save');
    expect(screen.getByRole('heading', { name: 'Zoo trip' })).toBeOnTheScreen();
  });

  test('keeps the ticks of an event that it recreates', async () => {
    const app = await openEditor();
    await act(() => app.store.dispatch(deleteEvent(app.events[0].id)));
    await press('Save');
    expect(getSupplies(app).map((supply) => supply.checked)).toEqual([true, true]);
  });
});

describe('leaving', () => {
  test('asks nothing without changes', async () => {
    await openEditor();
    await press('Close');
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('keeps the changes on "Keep editing"', async () => {
    await openEditor();
    typeText('Title', 'Zoo trip');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Zoo trip');
  });

  test('drops the changes on "Discard"', async () => {
    await openEditor();
    typeText('Title', 'Zoo trip');
    await press('Close');
    await press('Discard');
    expect(screen.getByRole('heading', { name: 'Field trip' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('asks first, naming the event', async () => {
    const app = await openEditor();
    await press('Delete');
    expect(screen.getByText('Delete “Field trip”?')).toBeOnTheScreen();
    expect(getEvents(app)).toHaveLength(1);
  });

  test('returns to Calendar without the event', async () => {
    await openEditor();
    await press('Delete');
    await pressInDialog('Delete');
    expect(screen).toHavePathname('/');
    expect(screen.getByText(/^No events yet/)).toBeOnTheScreen();
  });
});
