import { logError } from '../../utils/logError';
import {
  selectEventsOfNewsletter,
  selectNewsletter,
  selectUsedPhotoFileNames,
} from '../selectors/newsletterSelectors';
import { selectAppStatus } from '../slices/appSlice';
import { commitChanges } from './commitChanges';

/** Keeps the events. Their link is local to this phone, so their `updatedAt` does not change. */
export const deleteNewsletter = (newsletterId) =>
  commitChanges((state) => ({
    events: selectEventsOfNewsletter(state, newsletterId).map((event) => ({
      ...event,
      newsletterId: null,
    })),
    deletedNewsletters: [selectNewsletter(state, newsletterId)],
  }));

/** Deletes every photo that nothing refers to. After a failure, the next launch tries again. */
export const deleteOrphanedPhotos =
  () =>
  async (_, getState, { database, photoStore }) => {
    // Without the stored newsletters, every photo would look orphaned.
    if (selectAppStatus(getState()) !== 'ready') return;
    try {
      const fileNames = await photoStore.listPhotos();
      // Queued behind pending writes, since one of them may be saving a photo's newsletter.
      const usedFileNames = await database.runExclusive(() => selectUsedPhotoFileNames(getState()));
      const orphanedFileNames = fileNames.filter((fileName) => !usedFileNames.has(fileName));
      await Promise.all(orphanedFileNames.map((fileName) => photoStore.deletePhoto(fileName)));
    } catch (error) {
      logError('Deleting orphaned photos', error);
    }
  };
