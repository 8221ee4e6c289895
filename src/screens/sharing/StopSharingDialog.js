import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppDialog from '../../components/AppDialog';
import ShareUnreachableDialog from '../../components/ShareUnreachableDialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { abandonSharing, stopSharing } from '../../state/thunks/sharingThunks';
import { useSharingRequest } from './useSharingRequest';

/** Confirms stopping or leaving. If the share can't be reached, offers to stop on this phone only. */
export default function StopSharingDialog({ role, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { send, isSending, errorCode } = useSharingRequest(() => dispatch(stopSharing()));
  const [abandon, isAbandoning] = useAsyncAction(() => dispatch(abandonSharing()));

  if (errorCode) {
    return (
      <ShareUnreachableDialog
        message={t(`stopSharing.${role}.unreachable`)}
        forceLabel={t('stopSharing.abandon')}
        isBusy={isSending || isAbandoning}
        onCancel={onCancel}
        onRetry={send}
        onForce={abandon}
      />
    );
  }
  return (
    <AppDialog
      visible
      isDestructive
      icon="account-multiple-remove-outline"
      title={t(`stopSharing.${role}.title`)}
      message={t(`stopSharing.${role}.message`)}
      confirmLabel={t(`stopSharing.${role}.action`)}
      isBusy={isSending}
      onCancel={onCancel}
      onConfirm={send}
    />
  );
}
