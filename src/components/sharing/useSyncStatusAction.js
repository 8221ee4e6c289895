import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { retrySync } from '../../state/thunks/sharingThunks';
import { dismissEndedMembership } from '../../sync/membership';

export const SYNC_STATUS_ICONS = {
  synced: 'cloud-check-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
  refused: 'cloud-alert-outline',
  storageFull: 'cloud-alert-outline',
  noAccount: 'cloud-alert-outline',
  disconnected: 'link-variant-off',
  ended: 'account-multiple-remove-outline',
};

/** Returns the `{ label, onPress, isBusy }` that resolves a sync status, or undefined. */
export function useSyncStatusAction(status) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { openSystemSettings } = useServices();
  const [runThunk, isBusy] = useAsyncAction((thunk) => dispatch(thunk));
  const retry = { label: t('common.retry'), onPress: () => runThunk(retrySync()), isBusy };
  return {
    failed: retry,
    refused: retry,
    storageFull: retry,
    noAccount: { label: t('sync.openSettings'), onPress: () => openSystemSettings() },
    disconnected: { label: t('sync.details'), onPress: () => router.navigate('/sharing') },
    ended: { label: t('common.close'), onPress: () => runThunk(dismissEndedMembership()) },
  }[status];
}
