import { createCandidate } from '../../domain/candidates';
import { createDraft, normalizeDraft } from '../../domain/eventDraft';
import { getPhotoFileName } from '../../domain/newsletters';
import { extractCandidates, getRecognizedText } from '../../extraction';
import { i18n } from '../../i18n';
import { getDeviceRegion } from '../../i18n/deviceLocale';
import { readPhoto } from '../../services/photos/readPhoto';
import { selectDefaultChildId } from '../selectors/calendarSelectors';
import { selectAdditions, selectIncludedCandidates } from '../selectors/scanSelectors';
import { selectToday } from '../slices/appSlice';
import {
  readingStarted,
  readingStopped,
  scanCompleted,
  selectReading,
  selectScan,
} from '../slices/scanSlice';
import { createEvents } from './eventThunks';
import { deleteOrphanedPhotos } from './newsletterThunks';

function parseRecognition(recognition, referenceDate) {
  return {
    ...extractCandidates(recognition, { referenceDate, region: getDeviceRegion() }),
    // SQLite cuts a text off at a NUL character.
    recognizedText: getRecognizedText(recognition).replaceAll('\0', '').trim(),
  };
}

function toReviewCandidate(extracted, createId) {
  const { dueDate, time, confidence, warning, sourceFrame } = extracted;
  const title = warning === 'titleMissing' ? i18n.t('review.defaultTitle') : extracted.title;
  const supplies = extracted.supplies.map((label) => ({ id: createId(), label }));
  const draft = normalizeDraft(createDraft({ title, dueDate, time, supplies }));
  return createCandidate({ id: createId(), draft, confidence, warning, sourceFrame });
}

const completeScan =
  (id, photo, { recognizedText, candidates, omittedCount }) =>
  (dispatch, getState, { createId }) =>
    dispatch(
      scanCompleted({
        id,
        photo,
        recognizedText,
        scannedAt: new Date().toISOString(),
        childId: selectDefaultChildId(getState()),
        isShared: true,
        candidates: candidates.map((candidate) => toReviewCandidate(candidate, createId)),
        omittedCount,
      }),
    );

/** @throws {import('../../extraction').InputTooLargeError} */
export const scanText =
  (text) =>
  (dispatch, getState, { createId }) => {
    dispatch(completeScan(createId(), null, parseRecognition({ text }, selectToday(getState()))));
  };

/**
 * Reads the camera's or the picker's file, and stores its photo for Review. Resolves with false if
 * `readingStopped` canceled it. No cache copy remains, whatever the outcome.
 */
export const scanPhoto =
  (sourceUri) =>
  async (dispatch, getState, { createId, photoStore, textRecognizer }) => {
    const id = createId();
    const cacheUris = [sourceUri];
    const isCanceled = () => selectReading(getState())?.id !== id;
    dispatch(readingStarted({ id, uri: sourceUri }));

    try {
      const { image, ...page } = await readPhoto(sourceUri, {
        isCanceled,
        async encodePhoto(uri, rotationDegrees) {
          const cacheCopy = await photoStore.encodePhoto(uri, rotationDegrees);
          cacheUris.push(cacheCopy.uri);
          return cacheCopy;
        },
        recognize: (uri) => textRecognizer.recognize(uri),
        parseRecognition: (recognition) => parseRecognition(recognition, selectToday(getState())),
      });
      const photo = { fileName: getPhotoFileName(id), width: image.width, height: image.height };
      await photoStore.savePhoto(image.uri, photo.fileName);
      if (isCanceled()) return false;
      dispatch(completeScan(id, photo, page));
      return true;
    } catch (error) {
      if (isCanceled()) return false;
      dispatch(readingStopped());
      throw error;
    } finally {
      // Not awaited, so that Review opens at once. The next launch deletes whatever this misses.
      Promise.allSettled(cacheUris.map((uri) => photoStore.deleteCacheCopy(uri)));
      dispatch(deleteOrphanedPhotos());
    }
  };

function createNewsletter({ id, photo, recognizedText, scannedAt }, childId) {
  return { id, photoPath: photo?.fileName ?? null, recognizedText, scannedAt, childId };
}

/** Saves the scan's newsletter and the candidates and additions that Review includes. */
export const saveCandidates = () => (dispatch, getState) => {
  const scan = selectScan(getState());
  const { childId, isShared } = scan;
  const drafts = selectIncludedCandidates(getState()).map(({ draft }) => ({
    ...draft,
    childId,
    isShared,
  }));
  return dispatch(
    createEvents(drafts, createNewsletter(scan, childId), selectAdditions(getState())),
  );
};

/** Saves the scan's newsletter as the source of one event that the user typed. */
export const saveManualEntry = (draft) => (dispatch, getState) =>
  dispatch(createEvents([draft], createNewsletter(selectScan(getState()), draft.childId)));
