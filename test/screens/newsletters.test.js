import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { commitChanges } from '../../src/state/thunks/commitChanges';
import { openReview } from '../scan/openReview';
import { advanceTime, press, renderApp } from '../support/renderApp';

const PAGE_TEXT = '学年だより\n5月20日 遠足 持ち物：水筒、タオル';

async function renderWithNewsletter() {
  const app = await renderApp({ children: ['Haruto'] });
  await openReview(app, PAGE_TEXT);
  await press('Save 1 event');
  return app;
}

async function openNewsletters() {
  act(() => router.navigate('/events'));
  await press('Newsletters', 'tab');
}

async function search(query) {
  fireEvent.changeText(screen.getByPlaceholderText('Search newsletter text'), query);
  await advanceTime();
}

describe('list', () => {
  test('shows the empty state', async () => {
    await renderApp();
    await openNewsletters();
    expect(screen.getByText('No newsletters yet')).toBeOnTheScreen();
  });

  test('names a newsletter by its first line, child, date and event count', async () => {
    await renderWithNewsletter();
    await openNewsletters();
    const name = '学年だより, Haruto, May 19, 1 event';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the line that a search matches', async () => {
    await renderWithNewsletter();
    await openNewsletters();
    await search('たおる');
    expect(screen.getByText('5月20日 遠足 持ち物：水筒、タオル')).toBeOnTheScreen();
  });

  test('says when a search matches nothing', async () => {
    await renderWithNewsletter();
    await openNewsletters();
    await search('なわとび');
    expect(screen.getByText('No newsletters found')).toBeOnTheScreen();
  });

  test('renders only the first of many newsletters', async () => {
    const { store } = await renderApp();
    const newsletters = Array.from({ length: 150 }, (_, index) => ({
      id: String(index),
      photoPath: null,
      recognizedText: `Issue ${index}`,
      scannedAt: new Date(2027, 0, index).toISOString(),
      childId: null,
    }));
    await act(() => store.dispatch(commitChanges(() => ({ newsletters }))));
    await openNewsletters();
    expect(screen.getAllByText(/^Issue/).length).toBeLessThan(30);
  });
});

describe('newsletter', () => {
  async function openNewsletter() {
    await openNewsletters();
    await press(/^学年だより/);
  }

  test('shows its photo, text and events', async () => {
    await renderWithNewsletter();
    await openNewsletter();
    expect(screen.getByRole('button', { name: 'Enlarge the photo' })).toBeOnTheScreen();
    expect(screen.getByText(PAGE_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^遠足, Haruto/ })).toBeOnTheScreen();
  });

  test('is deleted with its photo, while its events stay', async () => {
    const { services } = await renderWithNewsletter();
    await openNewsletter();
    await press('Delete newsletter');
    await press('Delete');
    expect(screen.getByText('No newsletters yet')).toBeOnTheScreen();
    expect(services.photoStore.photos.size).toBe(0);
    await press('Events', 'tab');
    expect(screen.getByRole('button', { name: /^遠足, Haruto/ })).toBeOnTheScreen();
  });

  test('can be deleted from above the detail of its own event', async () => {
    const { services } = await renderWithNewsletter();
    await services.photoStore.deleteAllPhotos();
    await press(/^遠足/);
    await press(/^Source photo/);
    await press('Delete newsletter');
    await press('Delete');
    expect(screen.getByRole('heading', { name: '遠足' })).toBeOnTheScreen();
    expect(screen.queryByText('Source photo')).not.toBeOnTheScreen();
  });

  test.each(['/newsletters/1', '/newsletters/1/photo'])('%s says that it is gone', async (url) => {
    await renderApp({ url });
    expect(screen.getByText('This newsletter is gone')).toBeOnTheScreen();
  });
});

describe('source photo of an event', () => {
  test('opens in the viewer', async () => {
    await renderWithNewsletter();
    await press(/^遠足/);
    await press('Source photo, Scanned May 19');
    expect(screen.getByRole('heading', { name: 'Source photo' })).toBeOnTheScreen();
  });

  test('explains a missing file and still offers the text', async () => {
    const { services } = await renderWithNewsletter();
    await services.photoStore.deleteAllPhotos();
    await press(/^遠足/);
    await press('Source photo, The photo isn’t on this phone');
    expect(screen.getByText(/Photos aren’t included in backups/)).toBeOnTheScreen();
    expect(screen.getByText(PAGE_TEXT)).toBeOnTheScreen();
  });
});
