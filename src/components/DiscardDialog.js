import { useTranslation } from 'react-i18next';
import AppDialog from './AppDialog';

/** Takes the `dialogProps` of `useLeaveGuard`. */
export default function DiscardDialog(dialogProps) {
  const { t } = useTranslation();
  return (
    <AppDialog
      isDestructive
      icon="file-remove-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.keepEditing')}
      confirmLabel={t('discard.confirm')}
      {...dialogProps}
    />
  );
}
