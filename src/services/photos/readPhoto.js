import { logError } from '../../utils/logError';
import { UnreadablePhotoError } from './UnreadablePhotoError';

// ML Kit on iOS does not read a page that lies sideways or upside down.
const RETRY_ROTATIONS_DEGREES = [90, 270, 180];
// Text read at the wrong angle is noise, so a rotation without dates must read much more of it.
const MIN_TEXT_LENGTH_RATIO = 2;

/**
 * Recognizes the photo at `sourceUri`, rotating it until dates are found. Resolves with the best
 * result of `parseRecognition` and its encoded `image`.
 *
 * @param {object} options
 * @param {(uri: string, rotationDegrees: number) => Promise<object>} options.encodePhoto
 * @param {(uri: string) => Promise<object>} options.recognize
 * @param {(recognition: object) => { recognizedText: string, candidates: object[] }}
 *   options.parseRecognition
 * @param {() => boolean} options.isCanceled
 * @throws {UnreadablePhotoError}
 */
export async function readPhoto(
  sourceUri,
  { encodePhoto, recognize, parseRecognition, isCanceled },
) {
  async function readRotation(uri, rotationDegrees) {
    const image = await encodePhoto(uri, rotationDegrees);
    // On iOS, finding no text can be a rejection.
    const recognition = await recognize(image.uri).catch((error) => {
      logError('Text recognition', error);
      return { text: '' };
    });
    return { image, ...parseRecognition(recognition) };
  }

  const uprightPage = await readRotation(sourceUri, 0);
  let bestPage = uprightPage;
  for (const rotationDegrees of RETRY_ROTATIONS_DEGREES) {
    if (bestPage.candidates.length > 0 || isCanceled()) break;
    const page = await readRotation(uprightPage.image.uri, rotationDegrees);
    const hasMoreText =
      page.recognizedText.length > bestPage.recognizedText.length * MIN_TEXT_LENGTH_RATIO;
    if (page.candidates.length > 0 || hasMoreText) bestPage = page;
  }
  if (bestPage.recognizedText === '') throw new UnreadablePhotoError('No text was recognized');
  return bestPage;
}
