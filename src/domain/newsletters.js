import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import { truncateCharacters } from '../utils/text';

export function getPhotoFileName(newsletterId) {
  return `${newsletterId}.jpg`;
}

/** A newsletter is named by its first line. */
export function getNewsletterTitle({ recognizedText }) {
  return truncateCharacters(recognizedText.split('\n', 1)[0], MAX_TITLE_LENGTH);
}

export function fitsInNote(text) {
  return truncateCharacters(text, MAX_NOTE_LENGTH) === text;
}

/** Shortens `text` to the note limit. The newsletter record keeps the whole text. */
export function createNoteFromText(text) {
  return fitsInNote(text) ? text : `${truncateCharacters(text, MAX_NOTE_LENGTH - 1)}…`;
}
