import path from 'node:path';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { getControl, getText, openApp, press, relaunchApp } from './support/app';
import {
  getFakeCameraOptions,
  listStoredPhotos,
  pickPhoto,
  waitForCameraFrame,
  waitForHeading,
} from './support/scan';

const FIELD_TRIP_PHOTO = path.join(__dirname, 'fixtures/field-trip.mjpeg');
const NO_DATES_PHOTO = path.join(__dirname, 'fixtures/no-dates.jpg');
const FIELD_TRIP_CANDIDATE = '遠足, Thu, May 20, 水筒, お弁当';
const FIRST_CHILD_COLOR = 'rgb(8, 148, 184)';

test.use(getFakeCameraOptions(FIELD_TRIP_PHOTO));

async function openScan(page) {
  await press(page, 'Add an event');
  await press(page, 'Scan');
}

async function captureAndReview(page) {
  await openScan(page);
  await waitForCameraFrame(page);
  await press(page, 'Take photo');
  await waitForHeading(page, 'Review');
}

async function pickAndReview(page, photo) {
  await openScan(page);
  await pickPhoto(page, photo);
  await waitForHeading(page, 'Review');
}

const getFieldTripDots = (page) => getControl(page, /^Thu, May 20/).getByTestId('event-dot');

test.beforeEach(({ page }) => openApp(page, { children: ['Haruto'] }));

for (const [source, openReview] of [
  ['the camera', captureAndReview],
  ['the picker', (page) => pickAndReview(page, FIELD_TRIP_PHOTO)],
]) {
  test(`acceptance check 2: a photo from ${source} becomes an event in the child's color`, async ({
    page,
  }) => {
    await openReview(page);
    await expect(getControl(page, FIELD_TRIP_CANDIDATE)).toBeVisible();
    await press(page, 'Save 1 event');
    await expect(getFieldTripDots(page)).toHaveCSS('background-color', FIRST_CHILD_COLOR);
  });
}

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('acceptance check 5: Scan explains, links to Settings and still picks a photo', async ({
    page,
  }) => {
    await openScan(page);
    await expect(page.getByText('allow camera access in Settings')).toBeVisible();
    await press(page, 'Open Settings');
    expect(await page.evaluate(() => globalThis.mottaDev.services.systemLog)).toMatchObject({
      settingsOpenCount: 1,
    });
    await pickPhoto(page, FIELD_TRIP_PHOTO);
    await waitForHeading(page, 'Review');
    await expect(getControl(page, FIELD_TRIP_CANDIDATE)).toBeVisible();
  });
});

test('acceptance check 6: a photo without dates opens manual entry with its text', async ({
  page,
}) => {
  await pickAndReview(page, NO_DATES_PHOTO);
  await expect(getText(page, 'No dates found')).toBeVisible();
  await press(page, 'Add manually with this text');
  await expect(getControl(page, 'Note', 'textbox')).toHaveValue(/材料のお願い\n.*空き箱やリボン/);
});

test('takes four taps from Calendar to saved events', async ({ page }) => {
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    addEventListener('pointerdown', () => (globalThis.tapCount += 1), { capture: true });
  });
  await captureAndReview(page);
  await press(page, 'Save 1 event');
  await expect(getFieldTripDots(page)).toBeVisible();
  expect(await page.evaluate(() => globalThis.tapCount)).toBe(4);
});

test('sends no request out of the app during a scan', async ({ page, context, baseURL }) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await captureAndReview(page);
  await press(page, 'Save 1 event');
  await expect(getFieldTripDots(page)).toBeVisible();

  // The preview loads its own files, such as the OCR model, from Metro.
  const isAppFile = (request) =>
    request.method() === 'GET' &&
    [`${baseURL}/`, 'blob:', 'data:'].some((prefix) => request.url().startsWith(prefix));
  const urls = requests.map((request) => request.url());
  expect(urls).toContainEqual(expect.stringContaining('/ocr/'));
  expect(urls.filter((_, index) => !isAppFile(requests[index]))).toEqual([]);
});

test('reads a page that lies upside down', async ({ page }) => {
  await pickAndReview(page, await sharp(FIELD_TRIP_PHOTO).rotate(180).toBuffer());
  await expect(getControl(page, FIELD_TRIP_CANDIDATE)).toBeVisible();
});

test('stores the photo upright and without its metadata', async ({ page }) => {
  const taggedPhoto = await sharp(FIELD_TRIP_PHOTO)
    .rotate(270)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await pickAndReview(page, taggedPhoto);

  const bytes = await page.evaluate(async () => {
    const { photoStore } = globalThis.mottaDev.services;
    const [fileName] = await photoStore.listPhotos();
    const response = await fetch(await photoStore.getPhotoUri(fileName));
    return Array.from(new Uint8Array(await response.arrayBuffer()));
  });
  const { width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('refuses a file that is not an image, and stores nothing', async ({ page }) => {
  await openScan(page);
  await pickPhoto(page, Buffer.from('not an image'));
  await expect(getText(page, 'Couldn’t read this photo')).toBeVisible();
  expect(await listStoredPhotos(page)).toEqual([]);
});

test('deletes the photo of a discarded scan', async ({ page }) => {
  await captureAndReview(page);
  expect(await listStoredPhotos(page)).toHaveLength(1);
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect.poll(() => listStoredPhotos(page)).toEqual([]);
});

test('zooms the source photo of a saved event after a relaunch', async ({ page }) => {
  await captureAndReview(page);
  await press(page, 'Save 1 event');
  await expect(getFieldTripDots(page)).toBeVisible();
  await relaunchApp(page);
  await press(page, /^Thu, May 20/);
  await press(page, /^遠足/);
  await press(page, 'Source photo, Scanned May 19');

  const photo = getControl(page, 'Source photo', 'img');
  await photo.dblclick({ delay: 30 });
  const getPhotoWidth = async () => (await photo.boundingBox()).width;
  await expect.poll(getPhotoWidth).toBeGreaterThan(page.viewportSize().width * 2);
});

test('scans the sample newsletter from the dev panel', async ({ page }) => {
  await press(page, 'Dev panel');
  await press(page, 'Scan a sample newsletter');
  await waitForHeading(page, 'Review');
  await expect(getControl(page, 'Save 5 events')).toBeVisible();
});
