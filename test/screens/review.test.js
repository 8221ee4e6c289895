import { act, fireEvent, screen } from 'expo-router/testing-library';
import { LIGHT_COLORS } from '../../src/constants/colors';
import { MAX_NOTE_LENGTH } from '../../src/constants/limits';
import { startSharing } from '../../src/state/thunks/sharingThunks';
import { countCharacters } from '../../src/utils/text';
import { openReview } from '../scan/openReview';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';

const PAGE_TEXT = '5月20日 遠足 持ち物：水筒、お弁当\n5月29日 運動会 8:45';
const EXISTING_TRIP = {
  title: '遠足',
  dueDate: '2027-05-20',
  child: 'Haruto',
  supplies: ['水筒', 'お弁当'],
};

async function renderReview(text = PAGE_TEXT, options = {}) {
  const app = await renderApp({ children: ['Haruto', 'Yui'], ...options });
  await openReview(app, text);
  const listRecords = (name) => Object.values(app.store.getState()[name]);
  return { ...app, listRecords, listTitles: () => listRecords('events').map(({ title }) => title) };
}

describe('saving', () => {
  test('creates the events for the chosen child, linked to their newsletter', async () => {
    const { children, listRecords } = await renderReview();
    await press('Yui', 'radio');
    await press('Save 2 events');
    const [newsletter] = listRecords('newsletters');
    const link = { childId: children[1].id, newsletterId: newsletter.id, source: 'scan' };
    expect(listRecords('events')).toMatchObject([
      { ...link, title: '遠足', dueDate: '2027-05-20' },
      { ...link, title: '運動会', dueDate: '2027-05-29', time: '08:45' },
    ]);
  });

  test('shows the first saved day on Calendar and keeps the photo', async () => {
    const { services } = await renderReview();
    await press('Save 2 events');
    expect(screen.getByRole('button', { name: /^Thu, May 20/ })).toBeSelected();
    expect(services.photoStore.photos.size).toBe(1);
  });

  test('saves once on a double tap', async () => {
    const { listTitles } = await renderReview();
    const saveButton = screen.getByRole('button', { name: 'Save 2 events' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(listTitles()).toEqual(['遠足', '運動会']);
  });

  test('reports a full disk, and can then be retried', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { services, listTitles } = await renderReview();
    jest
      .spyOn(services.connection, 'runAsync')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await press('Save 2 events');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    await press('Save 2 events');
    expect(listTitles()).toEqual(['遠足', '運動会']);
    warn.mockRestore();
  });

  test('selects a child that is added from Review', async () => {
    await renderReview(PAGE_TEXT, { children: [] });
    await press('Add a child');
    typeText('Name', 'Sora');
    await press('Save');
    expect(screen.getByRole('radio', { name: 'Sora' })).toBeChecked();
  });
});

describe('family sharing', () => {
  async function renderSharedReview() {
    const review = await renderReview();
    await act(() =>
      review.store.dispatch(startSharing({ providerName: 'server', displayName: 'Mom' })),
    );
    return () => review.listRecords('events').map((event) => event.shareId !== null);
  }

  test('has no switch while sharing is off', async () => {
    await renderReview();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  test('shares the events by default', async () => {
    const listSharedFlags = await renderSharedReview();
    await press('Save 2 events');
    expect(listSharedFlags()).toEqual([true, true]);
  });

  test('keeps the events private when the switch is off', async () => {
    const listSharedFlags = await renderSharedReview();
    await press('Share with family', 'switch');
    await press('Save 2 events');
    expect(listSharedFlags()).toEqual([false, false]);
  });
});

describe('candidates', () => {
  test('highlights the line of the tapped candidate', async () => {
    await renderReview(`${PAGE_TEXT}\n6月4日 歯科検診`);
    const getHighlightStyle = () => screen.getByTestId('source-highlight').props.style;
    const firstStyle = getHighlightStyle();
    await press(/^歯科検診,/);
    expect(screen.getByRole('button', { name: /^歯科検診,/ })).toBeSelected();
    expect(getHighlightStyle()).not.toEqual(firstStyle);
  });

  test('saves an edited candidate', async () => {
    const { listTitles } = await renderReview();
    await press('Edit 遠足');
    typeText('Title', '春の遠足');
    await press('Save');
    await press('Save 2 events');
    expect(listTitles()).toEqual(['春の遠足', '運動会']);
  });

  test('saves an added candidate', async () => {
    const { listTitles } = await renderReview();
    await press('Add an event');
    typeText('Title', '集金');
    await press('Save');
    await press('Save 3 events');
    expect(listTitles()).toContain('集金');
  });

  test('does not save a deleted candidate', async () => {
    const { listTitles } = await renderReview();
    await press('Delete 遠足');
    await press('Save 1 event');
    expect(listTitles()).toEqual(['運動会']);
  });

  test('restores a deleted candidate', async () => {
    await renderReview();
    await press('Delete 遠足');
    await press('Undo');
    expect(screen.getByRole('button', { name: /^遠足, .*水筒, お弁当$/ })).toBeOnTheScreen();
  });

  test('says how many candidates were left out', async () => {
    const lines = Array.from({ length: 16 }, (_, index) => [
      `6月${index + 1}日 遠足${index + 1}班`,
      `7月${index + 1}日 水泳${index + 1}班`,
    ]);
    await renderReview(lines.flat().join('\n'));
    expect(screen.getByText(/^2 more events were left out/)).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  test.each([
    ['21日 遠足', 'No month was printed, so we guessed May.'],
    ['2027年5月20日(月) 遠足', 'The printed weekday doesn’t match Thu, May 20.'],
    ['6/7 Bake sale', /^The day and month could be either way round/],
    ['5月10日 遠足', 'This date has already passed.'],
    ['1月20日 遠足', 'No year was printed, and Thu, Jan 20, 2028 is over six months away.'],
    ['6月21日', 'We found no event name near this date.'],
  ])('explains why "%s" is flagged', async (text, reason) => {
    await renderReview(text);
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('shows a flagged candidate in yellow', async () => {
    await renderReview('5月10日 遠足');
    const button = screen.getByRole('button', { name: /^遠足,/ });
    const [, card] = button.findAllByType('View');
    expect(card).toHaveStyle({ backgroundColor: LIGHT_COLORS.warningTint });
  });

  test('names an untitled candidate in the language of the app', async () => {
    await renderReview('6月21日');
    expect(screen.getByText('School event')).toBeOnTheScreen();
  });

  test('clears the flag once the candidate was checked in the editor', async () => {
    await renderReview('5月10日 遠足');
    await press('Edit 遠足');
    await press('Save');
    expect(screen.queryByText('1 to check')).not.toBeOnTheScreen();
  });
});

describe('duplicates', () => {
  test('marks an event that the child already has, and does not save it twice', async () => {
    const { listTitles } = await renderReview(PAGE_TEXT, { events: [EXISTING_TRIP] });
    expect(screen.getByText('Already on your calendar')).toBeOnTheScreen();
    await press('Save 1 event');
    expect(listTitles()).toEqual(['遠足', '運動会']);
  });

  test('shows what a follow-up notice adds', async () => {
    await renderReview('5月20日 遠足 8:15 持ち物：水筒、雨具', { events: [EXISTING_TRIP] });
    expect(screen.getByText('Save adds: 8:15, 雨具')).toBeOnTheScreen();
  });

  test("adds a follow-up notice's time and supplies to the saved event, keeping its ticks", async () => {
    const { listRecords } = await renderReview('5月20日 遠足 8:15 持ち物：水筒、雨具', {
      events: [{ ...EXISTING_TRIP, checkedCount: 1 }],
    });
    await press('Save 1 event');
    expect(listRecords('events')).toMatchObject([{ title: '遠足', time: '08:15' }]);
    expect(listRecords('supplies')[0]).toMatchObject([
      { label: '水筒', checked: true },
      { label: 'お弁当', checked: false },
      { label: '雨具', checked: false },
    ]);
  });

  test('does not mark it for a sibling', async () => {
    await renderReview(PAGE_TEXT, { events: [EXISTING_TRIP] });
    await press('Yui', 'radio');
    expect(screen.queryByText('Already on your calendar')).not.toBeOnTheScreen();
  });

  test('does not mark the same title at another time', async () => {
    await renderReview('5月20日 遠足 13:00', { events: [{ ...EXISTING_TRIP, time: '09:00' }] });
    expect(screen.getByRole('button', { name: 'Save 1 event' })).toBeEnabled();
  });

  test('saves it after "Add anyway"', async () => {
    const { listTitles } = await renderReview('5月20日 遠足', { events: [EXISTING_TRIP] });
    expect(screen.getByRole('button', { name: 'No new events to save' })).toBeDisabled();
    await press('Add anyway');
    await press('Save 1 event');
    expect(listTitles()).toEqual(['遠足', '遠足']);
  });
});

describe('leaving', () => {
  test('asks first, and keeps the candidates on "Keep reviewing"', async () => {
    await renderReview();
    await press('Back');
    expect(screen.getByText('2 events haven’t been saved.')).toBeOnTheScreen();
    await press('Keep reviewing');
    expect(screen.getByRole('button', { name: 'Save 2 events' })).toBeOnTheScreen();
  });

  test('deletes the photo on "Discard"', async () => {
    const { services } = await renderReview();
    await press('Back');
    await press('Discard');
    expect(services.photoStore.photos.size).toBe(0);
  });

  test.each(['/scan/review', '/scan/candidate'])('%s without a scan says so', async (url) => {
    await renderApp({ url });
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('no dates found', () => {
  async function saveManualEntry() {
    await press('Add manually with this text');
    typeText('Title', '図工');
    await press('Save');
  }

  test('saves a manual entry with the text as its note and the photo as its source', async () => {
    const { services, listRecords } = await renderReview('材料のお願い');
    await saveManualEntry();
    const [{ id, photoPath }] = listRecords('newsletters');
    expect(screen).toHavePathname('/');
    expect(listRecords('events')).toMatchObject([{ note: '材料のお願い', newsletterId: id }]);
    expect(await services.photoStore.listPhotos()).toEqual([photoPath]);
  });

  test('shortens a long text to the note limit, and keeps it whole in the newsletter', async () => {
    const text = '空き箱を集めてください。'.repeat(50);
    const { listRecords } = await renderReview(text);
    expect(screen.getByText(/The whole text is kept/)).toBeOnTheScreen();
    await saveManualEntry();
    expect(countCharacters(listRecords('events')[0].note)).toBe(MAX_NOTE_LENGTH);
    expect(listRecords('newsletters')[0].recognizedText).toBe(text);
  });

  test('deletes the photo on going back', async () => {
    const { services } = await renderReview('材料のお願い');
    await press('Back');
    expect(services.photoStore.photos.size).toBe(0);
  });
});
