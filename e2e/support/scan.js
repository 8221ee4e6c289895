import { readFileSync } from 'node:fs';
import { findChromium } from './findChromium';
import { getControl, press } from './app';

/** Text recognition in a browser is slow, and a page without dates is read at four rotations. */
export const RECOGNITION_TIMEOUT_MS = 120_000;

/** Returns the Playwright options for a camera that shows the JPEG in the .mjpeg `videoPath`. */
export function getFakeCameraOptions(videoPath) {
  return {
    permissions: ['camera'],
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    },
  };
}

/** Waits until the preview shows a frame, which the browser needs before a capture. */
export function waitForCameraFrame(page) {
  return page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

/** Picks the JPEG `photo`, a path or a buffer, through the button named `buttonName`. */
export async function pickPhoto(page, photo, buttonName = 'Pick from photos') {
  const buffer = Buffer.isBuffer(photo) ? photo : readFileSync(photo);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, buttonName),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export function waitForHeading(page, name) {
  return getControl(page, name, 'heading').waitFor({ timeout: RECOGNITION_TIMEOUT_MS });
}

export function listStoredPhotos(page) {
  return page.evaluate(() => globalThis.mottaDev.services.photoStore.listPhotos());
}
