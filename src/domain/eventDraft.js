import {
  MAX_NOTE_LENGTH,
  MAX_SUPPLY_COUNT,
  MAX_SUPPLY_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
} from '../constants/limits';
import { countCharacters, toSingleLine } from '../utils/text';

/**
 * The editable form of an event.
 *
 * @typedef {object} EventDraft
 * @property {string} title
 * @property {string} dueDate
 * @property {string | null} time
 * @property {string | null} childId
 * @property {{ id: string, label: string }[]} supplies
 * @property {string} note
 * @property {boolean} isShared Has no effect while family sharing is off.
 */

/** @returns {EventDraft} */
export function createDraft(fields) {
  return {
    title: '',
    time: null,
    childId: null,
    supplies: [],
    note: '',
    isShared: true,
    ...fields,
  };
}

/** @returns {EventDraft} */
export function createDraftFromEvent(event, supplies, child) {
  return {
    title: event.title,
    dueDate: event.dueDate,
    time: event.time,
    childId: child?.id ?? null,
    supplies: supplies.map(({ id, label }) => ({ id, label })),
    note: event.note,
    isShared: event.shareId !== null,
  };
}

/** Trims the texts and drops empty supply rows. */
export function normalizeDraft(draft) {
  return {
    ...draft,
    title: toSingleLine(draft.title),
    note: draft.note.replaceAll('\0', '').trim(),
    supplies: draft.supplies
      .map(({ id, label }) => ({ id, label: toSingleLine(label) }))
      .filter(({ label }) => label !== ''),
  };
}

/**
 * Returns the error codes of a normalized draft by field: `title`, `note`, `supplies`, or the id
 * of a supply. A valid draft gives an empty object.
 */
export function validateDraft({ title, note, supplies }) {
  const errors = {};
  if (title === '') errors.title = 'titleRequired';
  if (countCharacters(title) > MAX_TITLE_LENGTH) errors.title = 'titleTooLong';
  if (supplies.length > MAX_SUPPLY_COUNT) errors.supplies = 'tooManySupplies';
  for (const { id, label } of supplies) {
    if (countCharacters(label) > MAX_SUPPLY_LABEL_LENGTH) errors[id] = 'supplyTooLong';
  }
  if (countCharacters(note) > MAX_NOTE_LENGTH) errors.note = 'noteTooLong';
  return errors;
}

/** Compares two revisions of one draft, ignoring what `normalizeDraft` removes. */
export function areDraftsEqual(first, second) {
  return JSON.stringify(normalizeDraft(first)) === JSON.stringify(normalizeDraft(second));
}
