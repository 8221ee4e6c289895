import { serializeExportContent } from '../../google/exportContent';
import { selectIsOnline } from '../slices/appSlice';
import { selectSettings } from '../slices/settingsSlice';
import { selectEvent, selectEvents } from './eventSelectors';
import { selectStoredSupplies } from './supplySelectors';

export const selectIsGoogleConnected = (state) => selectSettings(state).googleConnected;

export const selectExportContent = (state, event) =>
  serializeExportContent(event, selectStoredSupplies(state, event.id));

/** A pending export is never outdated, because it sends the content that is current by then. */
export const selectIsExportOutdated = (state, event) =>
  event.googleSyncState !== 'pending' &&
  event.googleExportedContent !== null &&
  event.googleExportedContent !== selectExportContent(state, event);

/** @returns {'none' | 'sending' | 'pending' | 'synced' | 'outdated' | 'addFailed' | 'updateFailed'} */
export function selectExportStatus(state, event) {
  switch (event.googleSyncState) {
    case 'pending':
      return selectIsOnline(state) && !state.google.isUnreachable ? 'sending' : 'pending';
    case 'synced':
      return selectIsExportOutdated(state, event) ? 'outdated' : 'synced';
    case 'failed':
      return event.googleExportedContent === null ? 'addFailed' : 'updateFailed';
    default:
      return 'none';
  }
}

export const selectPendingExports = (state) =>
  selectEvents(state).filter((event) => event.googleSyncState === 'pending');

/** @param {'pending' | 'failed'} status */
export const selectDeletionIds = (state, status) =>
  Object.keys(state.google.deletions).filter((id) => state.google.deletions[id] === status);

export const selectFailedDeletionCount = (state) => selectDeletionIds(state, 'failed').length;

export const selectPendingRequestCount = (state) =>
  selectPendingExports(state).length + selectDeletionIds(state, 'pending').length;

export const selectUpdateOfferEvent = (state) =>
  selectEvent(state, state.google.updateOfferEventId);

export const selectCanSendRequest = (state) =>
  selectIsGoogleConnected(state) && selectIsOnline(state) && selectPendingRequestCount(state) > 0;
