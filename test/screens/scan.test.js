import { getStringAsync } from 'expo-clipboard';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { MAX_INPUT_CHARACTER_COUNT } from '../../src/extraction';
import { camera } from '../scan/fakeCamera';
import { advanceTime, changeAppState, press, renderApp, typeText } from '../support/renderApp';

jest.mock('expo-camera', () => require('../scan/fakeCamera'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const SOURCE_URI = 'file:///cache/source.jpg';
const PAGE_TEXT = 'May 20 Field trip\nBring: water bottle, lunch';

async function openFromCalendar(optionName, pageText = PAGE_TEXT) {
  const { services, store } = await renderApp({ children: ['Haruto'] });
  services.textRecognizer.setPage(pageText);
  const createImage = () => {
    services.photoStore.cacheCopies.add(SOURCE_URI);
    return { uri: SOURCE_URI };
  };
  camera.takePictureAsync.mockReset().mockImplementation(async () => createImage());
  launchImageLibraryAsync.mockImplementation(async () => ({ assets: [createImage()] }));
  await press('Add an event');
  await press(optionName);
  return { ...services, store };
}

const listFiles = ({ photos, cacheCopies }) => [...photos.keys(), ...cacheCopies];

beforeEach(() => Object.assign(camera, { isAllowed: true, canStart: true }));

describe('camera', () => {
  test('shows "Reading…" and then Review', async () => {
    const { textRecognizer } = await openFromCalendar('Scan');
    const resume = textRecognizer.pause();
    await press('Take photo');
    expect(screen.getByText('Reading…')).toBeOnTheScreen();
    resume();
    await advanceTime();
    expect(screen).toHavePathname('/scan/review');
  });

  test('takes one photo on a double tap', async () => {
    await openFromCalendar('Scan');
    const shutter = screen.getByRole('button', { name: 'Take photo' });
    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await advanceTime();
    expect(camera.takePictureAsync).toHaveBeenCalledTimes(1);
  });

  test('turns the torch on', async () => {
    await openFromCalendar('Scan');
    await press('Torch', 'switch');
    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  test.each([
    ['Cancel', '/scan'],
    ['Close', '/'],
  ])('%s during a reading leads to %s and leaves no file', async (buttonName, pathname) => {
    const { textRecognizer, photoStore } = await openFromCalendar('Scan');
    const resume = textRecognizer.pause();
    await press('Take photo');
    await press(buttonName);
    resume();
    await advanceTime();
    expect(screen).toHavePathname(pathname);
    expect(listFiles(photoStore)).toEqual([]);
  });

  test('drops a photo that arrives after the screen was closed', async () => {
    const { photoStore } = await openFromCalendar('Scan');
    camera.takePictureAsync.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 500, { uri: SOURCE_URI })),
    );
    await press('Take photo');
    await press('Close');
    await advanceTime(500);
    expect(screen).toHavePathname('/');
    expect(listFiles(photoStore)).toEqual([]);
  });

  test('offers a retake after an unreadable photo', async () => {
    const { textRecognizer } = await openFromCalendar('Scan', '');
    await press('Take photo');
    expect(screen.getByText('Couldn’t read this photo')).toBeOnTheScreen();
    textRecognizer.setPage(PAGE_TEXT);
    await press('Retake');
    await press('Take photo');
    expect(screen).toHavePathname('/scan/review');
  });

  test('refuses a photo with too much text', async () => {
    await openFromCalendar('Scan', 'a'.repeat(MAX_INPUT_CHARACTER_COUNT + 1));
    await press('Take photo');
    expect(screen.getByText('Too much text to read at once')).toBeOnTheScreen();
  });

  test('says when the disk is full', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { photoStore } = await openFromCalendar('Scan');
    jest.spyOn(photoStore, 'savePhoto').mockRejectedValue(new Error('No space left on device'));
    await press('Take photo');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    warn.mockRestore();
  });

  test('stays open when the picker is canceled', async () => {
    await openFromCalendar('Scan');
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    await press('Pick from photos');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('Retake in Review deletes the photo and returns to the camera', async () => {
    const { photoStore } = await openFromCalendar('Scan');
    await press('Take photo');
    await press('Retake');
    await press('Discard');
    expect(screen).toHavePathname('/scan');
    expect(listFiles(photoStore)).toEqual([]);
  });
});

describe('without the camera', () => {
  test('still reads a picked photo', async () => {
    camera.isAllowed = false;
    await openFromCalendar('Scan');
    await press('Pick from photos');
    expect(screen).toHavePathname('/scan/review');
  });

  test('shows the camera after it was allowed in the system settings', async () => {
    camera.isAllowed = false;
    await openFromCalendar('Scan');
    await press('Open Settings');
    camera.isAllowed = true;
    await changeAppState('active');
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('says when the camera fails to start', async () => {
    camera.canStart = false;
    await openFromCalendar('Scan');
    expect(screen.getByText(/The camera didn’t start/)).toBeOnTheScreen();
  });
});

describe('pasted text', () => {
  const getField = () => screen.getByLabelText('Text of the notice');

  async function submitText(text) {
    typeText('Text of the notice', text);
    await press('Find events');
  }

  test('saves events from the clipboard and returns to Calendar', async () => {
    const { store } = await openFromCalendar('Paste text');
    getStringAsync.mockResolvedValue(PAGE_TEXT);
    await press('Paste copied text');
    await press('Find events');
    await press('Save 1 event');
    expect(screen).toHavePathname('/');
    expect(Object.values(store.getState().newsletters)).toMatchObject([
      { photoPath: null, recognizedText: PAGE_TEXT },
    ]);
  });

  test('says when the clipboard is empty', async () => {
    await openFromCalendar('Paste text');
    getStringAsync.mockResolvedValue('');
    await press('Paste copied text');
    expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  test('requires some text', async () => {
    await openFromCalendar('Paste text');
    await submitText(' \n');
    expect(screen.getByText('Paste or type the notice first')).toBeOnTheScreen();
  });

  test('refuses oversized text, names the limits and keeps the text', async () => {
    await openFromCalendar('Paste text');
    const text = 'a'.repeat(MAX_INPUT_CHARACTER_COUNT + 1);
    await submitText(text);
    expect(screen.getByText(/up to 50,000 characters and 5,000 lines/)).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue(text);
  });

  test('keeps the text after going back from Review', async () => {
    await openFromCalendar('Paste text');
    await submitText('Please collect boxes');
    await press('Back');
    expect(getField()).toHaveDisplayValue('Please collect boxes');
  });

  test('asks before discarding the text', async () => {
    await openFromCalendar('Paste text');
    typeText('Text of the notice', PAGE_TEXT);
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
