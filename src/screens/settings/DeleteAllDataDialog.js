import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppDialog from '../../components/AppDialog';
import ShareUnreachableDialog from '../../components/ShareUnreachableDialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SharingError } from '../../services/sharing/SharingError';
import { selectMembership } from '../../state/slices/sharingSlice';
import { deleteAllData } from '../../state/thunks/deleteAllData';
import { stopSharing } from '../../state/thunks/sharingThunks';

/** After a deletion, onboarding replaces the screen and this dialog with it. */
export default function DeleteAllDataDialog({ onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const role = useSelector(selectMembership)?.role ?? 'notSharing';
  const [isShareUnreachable, setIsShareUnreachable] = useState(false);

  const [deleteData, isDeleting] = useAsyncAction(
    async ({ skipsShare } = {}) => {
      try {
        if (!skipsShare) await dispatch(stopSharing());
      } catch (error) {
        if (!(error instanceof SharingError)) throw error;
        setIsShareUnreachable(true);
        return;
      }
      await dispatch(deleteAllData());
    },
    { errorMessage: t('errors.deleteFailed') },
  );

  if (isShareUnreachable) {
    return (
      <ShareUnreachableDialog
        message={t('deleteAllData.shareUnreachable.message')}
        forceLabel={t('deleteAllData.shareUnreachable.action')}
        isBusy={isDeleting}
        onCancel={onCancel}
        onRetry={deleteData}
        onForce={() => deleteData({ skipsShare: true })}
      />
    );
  }
  return (
    <AppDialog
      visible
      isDestructive
      icon="trash-can-outline"
      title={t('deleteAllData.title')}
      message={t(`deleteAllData.messages.${role}`)}
      confirmLabel={t('deleteAllData.action')}
      isBusy={isDeleting}
      onCancel={onCancel}
      onConfirm={deleteData}
    />
  );
}
