import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppDialog from '../../components/AppDialog';
import ListRow from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SharingError } from '../../services/sharing/SharingError';
import { selectShareId } from '../../state/slices/sharingSlice';
import { deleteAllData } from '../../state/thunks/deleteAllData';
import { stopSharing } from '../../state/thunks/sharingThunks';

export default function DeleteAllDataRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSharing = Boolean(useSelector(selectShareId));
  /** @type {['confirm' | 'shareUnreachable' | null, Function]} */
  const [step, setStep] = useState(null);

  const [confirm, isDeleting] = useAsyncAction(
    async () => {
      try {
        if (isSharing && step === 'confirm') await dispatch(stopSharing());
      } catch (error) {
        if (!(error instanceof SharingError)) throw error;
        setStep('shareUnreachable');
        return;
      }
      await dispatch(deleteAllData());
      setStep(null);
    },
    { errorMessage: t('errors.deleteFailed') },
  );

  const textKey = step === 'confirm' && isSharing ? 'confirmWhileSharing' : step;
  return (
    <>
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t('settings.deleteAllData')}
        onPress={() => setStep('confirm')}
      />
      {step && (
        <AppDialog
          visible
          isDestructive
          icon={step === 'confirm' ? 'trash-can-outline' : 'cloud-off-outline'}
          title={t(`deleteAllData.${textKey}.title`)}
          message={t(`deleteAllData.${textKey}.message`)}
          confirmLabel={t(`deleteAllData.${textKey}.action`)}
          isBusy={isDeleting}
          onCancel={() => setStep(null)}
          onConfirm={confirm}
        />
      )}
    </>
  );
}
