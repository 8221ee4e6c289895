import { appOpened, changesCommitted } from '../actions';
import { scanClosed, selectReading } from '../slices/scanSlice';
import { deleteOrphanedPhotos } from '../thunks/newsletterThunks';

const canOrphanPhoto = (action) =>
  scanClosed.match(action) ||
  (changesCommitted.match(action) && action.payload.deletedNewsletters.length > 0);

export function startPhotoListeners(startListening) {
  startListening({
    predicate: canOrphanPhoto,
    effect: (_, { dispatch }) => dispatch(deleteOrphanedPhotos()),
  });

  // The system may have ended the previous run in the middle of a scan.
  startListening({
    actionCreator: appOpened,
    effect: async (_, { dispatch, getState, extra: { photoStore } }) => {
      if (!selectReading(getState())) await photoStore.deleteCacheCopies();
      await dispatch(deleteOrphanedPhotos());
    },
  });
}
