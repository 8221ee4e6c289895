import { InputTooLargeError, MAX_INPUT_CHARACTER_COUNT } from '../../src/extraction';
import { UnreadablePhotoError } from '../../src/services/photos/UnreadablePhotoError';
import { appOpened } from '../../src/state/actions';
import { readingStopped, scanClosed, selectScan } from '../../src/state/slices/scanSlice';
import { createStore } from '../../src/state/store';
import { loadData } from '../../src/state/thunks/loadData';
import { deleteNewsletter } from '../../src/state/thunks/newsletterThunks';
import { saveCandidates, scanPhoto } from '../../src/state/thunks/scanThunks';
import { createTestStore } from '../support/createTestStore';

const SOURCE_URI = 'file:///cache/Camera/capture.jpg';
const PAGE_TEXT = '5月20日 遠足 持ち物：水筒、お弁当';

let store;
let services;
let photoStore;
let textRecognizer;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getScan = () => selectScan(store.getState());
const listFiles = () => [...photoStore.photos.keys(), ...photoStore.cacheCopies];

function startScan() {
  photoStore.cacheCopies.add(SOURCE_URI);
  return store.dispatch(scanPhoto(SOURCE_URI)).finally(flushPromises);
}

async function dispatchAndFlush(action) {
  await store.dispatch(action);
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-05-19T19:30:00') });
  ({ store, services } = await createTestStore());
  ({ photoStore, textRecognizer } = services);
  textRecognizer.setPage(PAGE_TEXT);
});

afterEach(() => jest.restoreAllMocks());

describe('reading', () => {
  test('keeps the photo and no cache copy', async () => {
    await startScan();
    expect(listFiles()).toEqual([getScan().photo.fileName]);
  });

  test('recognizes an upright page once', async () => {
    const recognize = jest.spyOn(textRecognizer, 'recognize');
    await startScan();
    expect(recognize).toHaveBeenCalledTimes(1);
  });

  test.each([90, 180, 270])(
    'stores the photo turned by %i° when that is legible',
    async (angle) => {
      textRecognizer.setPage(PAGE_TEXT, angle);
      await startScan();
      expect([...photoStore.photos.values()]).toEqual([
        expect.stringMatching(`rotation-${angle}$`),
      ]);
    },
  );

  test('keeps the text of a sideways page without dates', async () => {
    textRecognizer.setPage('図工で使う材料のお願い', 270);
    await startScan();
    expect(getScan()).toMatchObject({ recognizedText: '図工で使う材料のお願い', candidates: [] });
  });

  test('tries the next rotation when the recognizer rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(textRecognizer, 'recognize').mockRejectedValueOnce(new Error('No result'));
    textRecognizer.setPage(PAGE_TEXT, 90);
    await startScan();
    expect(getScan().candidates).toHaveLength(1);
  });

  test('rejects a photo without text and leaves no file', async () => {
    textRecognizer.setPage('');
    await expect(startScan()).rejects.toThrow(UnreadablePhotoError);
    expect(listFiles()).toEqual([]);
  });

  test('rejects oversized text and leaves no file', async () => {
    textRecognizer.setPage('あ'.repeat(MAX_INPUT_CHARACTER_COUNT + 1));
    await expect(startScan()).rejects.toThrow(InputTooLargeError);
    expect(listFiles()).toEqual([]);
  });

  test('deletes a photo that was only partly written', async () => {
    photoStore.savePhoto = async (uri, fileName) => {
      photoStore.photos.set(fileName, uri);
      throw new Error('ENOSPC');
    };
    await expect(startScan()).rejects.toThrow('ENOSPC');
    expect(listFiles()).toEqual([]);
  });

  test('leaves no scan and no file after a cancel', async () => {
    const resume = textRecognizer.pause();
    const completion = startScan();
    store.dispatch(readingStopped());
    resume();
    expect([await completion, getScan(), listFiles()]).toEqual([false, null, []]);
  });

  test('lets a new scan finish while a canceled one is still running', async () => {
    const resume = textRecognizer.pause();
    const canceledCompletion = startScan();
    store.dispatch(readingStopped());
    const completion = startScan();
    resume();
    expect(await Promise.all([canceledCompletion, completion])).toEqual([false, true]);
    expect(listFiles()).toEqual([getScan().photo.fileName]);
  });
});

describe('after a scan', () => {
  beforeEach(startScan);

  test('closing it unsaved deletes the photo', async () => {
    await dispatchAndFlush(scanClosed(getScan().id));
    expect(listFiles()).toEqual([]);
  });

  test('closing it during its save keeps the photo', async () => {
    const { id, photo } = getScan();
    const saving = store.dispatch(saveCandidates());
    await dispatchAndFlush(scanClosed(id));
    await saving;
    expect(listFiles()).toEqual([photo.fileName]);
  });

  test('the saved newsletter survives a restart', async () => {
    const { id, photo } = getScan();
    await store.dispatch(saveCandidates());
    const restarted = await createTestStore({ services });
    expect(restarted.store.getState().newsletters[id]).toMatchObject({
      photoPath: photo.fileName,
      recognizedText: PAGE_TEXT,
    });
  });

  test('deleting the newsletter deletes its photo and keeps its events', async () => {
    const { id } = getScan();
    await store.dispatch(saveCandidates());
    await dispatchAndFlush(scanClosed(id));
    await dispatchAndFlush(deleteNewsletter(id));
    const { events, newsletters } = (await createTestStore({ services })).store.getState();
    expect(Object.values(events)).toMatchObject([{ title: '遠足', newsletterId: null }]);
    expect([newsletters, listFiles()]).toEqual([{}, []]);
  });
});

describe('at launch', () => {
  test('deletes orphaned photos and cache copies, and keeps saved photos', async () => {
    await startScan();
    const { fileName } = getScan().photo;
    await store.dispatch(saveCandidates());
    photoStore.photos.set('orphan.jpg', SOURCE_URI);
    photoStore.cacheCopies.add(SOURCE_URI);
    ({ store } = await createTestStore({ services }));
    await dispatchAndFlush(appOpened());
    expect(listFiles()).toEqual([fileName]);
  });

  test('keeps the photo under review', async () => {
    await startScan();
    await dispatchAndFlush(appOpened());
    expect(listFiles()).toEqual([getScan().photo.fileName]);
  });

  test('keeps a photo that is being written', async () => {
    photoStore.savePhoto = async (uri, fileName) => {
      photoStore.photos.set(fileName, uri);
      await dispatchAndFlush(appOpened());
    };
    await startScan();
    expect(listFiles()).toEqual([getScan().photo.fileName]);
  });

  test('deletes no photo after a failed load', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(services.settingsStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
    photoStore.photos.set('saved.jpg', SOURCE_URI);
    store = createStore(services);
    await store.dispatch(loadData());
    await dispatchAndFlush(appOpened());
    expect([store.getState().app.status, listFiles()]).toEqual(['unreadableData', ['saved.jpg']]);
  });
});
