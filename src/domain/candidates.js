import { LOW_CONFIDENCE_THRESHOLD, MAX_SUPPLY_COUNT } from '../constants/limits';
import { foldText } from '../utils/text';
import { getEventChild } from './children';

/**
 * An event under review.
 *
 * @typedef {object} Candidate
 * @property {string} id
 * @property {import('./eventDraft').EventDraft} draft The scan decides `childId` and `isShared`.
 * @property {number} confidence
 * @property {string | null} warning The extractor's reason for a low confidence.
 * @property {{ left: number, top: number, width: number, height: number } | null} sourceFrame
 * @property {boolean} isRemoved A removed candidate stays listed, so that it can be restored.
 * @property {boolean} allowsDuplicate Save it although it is already on the calendar.
 */

/** @returns {Candidate} `fields` needs at least `id` and `draft`. */
export function createCandidate(fields) {
  return {
    confidence: 1,
    warning: null,
    sourceFrame: null,
    isRemoved: false,
    allowsDuplicate: false,
    ...fields,
  };
}

export function isLowConfidence(candidate) {
  return candidate.confidence < LOW_CONFIDENCE_THRESHOLD;
}

/** Two sessions with one title on one day are different events only if both print a time. */
export function isSameEvent(draft, childId, event, children) {
  return (
    event.dueDate === draft.dueDate &&
    (getEventChild(event, children)?.id ?? null) === childId &&
    foldText(event.title) === foldText(draft.title) &&
    (!event.time || !draft.time || event.time === draft.time)
  );
}

/**
 * Returns the time and supplies that `draft` has and its saved `event` lacks, or null. A follow-up
 * notice often gives the details of an event that a monthly schedule only named.
 *
 * @returns {{ eventId: string, time: string | null, supplies: object[] } | null}
 */
export function getAddition(draft, event, savedSupplies) {
  const savedLabels = savedSupplies.map(({ label }) => foldText(label));
  const supplies = draft.supplies
    .filter(({ label }) => !savedLabels.includes(foldText(label)))
    .slice(0, Math.max(0, MAX_SUPPLY_COUNT - savedSupplies.length));
  const time = event.time ? null : draft.time;
  return time || supplies.length > 0 ? { eventId: event.id, time, supplies } : null;
}
