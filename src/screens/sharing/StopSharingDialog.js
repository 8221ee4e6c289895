import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppDialog from '../../components/AppDialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { abandonSharing, stopSharing } from '../../state/thunks/sharingThunks';
import { useSharingRequest } from './useSharingRequest';

/** Confirms stopping or leaving. If the share can't be reached, offers to stop on this phone only. */
export default function StopSharingDialog({ role, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { send, isSending, errorCode } = useSharingRequest(() => dispatch(stopSharing()));
  const [abandon, isAbandoning] = useAsyncAction(() => dispatch(abandonSharing()));

  const content = errorCode
    ? {
        icon: 'cloud-off-outline',
        title: t('deleteAllData.shareUnreachable.title'),
        message: t(`stopSharing.${role}.unreachable`),
        confirmLabel: t('stopSharing.abandon'),
        onConfirm: abandon,
      }
    : {
        icon: 'account-multiple-remove-outline',
        title: t(`stopSharing.${role}.title`),
        message: t(`stopSharing.${role}.message`),
        confirmLabel: t(`stopSharing.${role}.action`),
        onConfirm: send,
      };
  return (
    <AppDialog
      visible
      isDestructive
      isBusy={isSending || isAbandoning}
      onCancel={onCancel}
      {...content}
    />
  );
}
