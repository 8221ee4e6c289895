import { useTranslation } from 'react-i18next';
import AppDialog from './AppDialog';
import Button from './Button';

/**
 * Follows a confirmation whose request failed. Retry takes the position of that confirmation's
 * button, so that a double tap can't choose the irreversible `onForce`.
 */
export default function ShareUnreachableDialog({
  message,
  forceLabel,
  isBusy,
  onCancel,
  onRetry,
  onForce,
}) {
  const { t } = useTranslation();
  return (
    <AppDialog
      visible
      icon="cloud-off-outline"
      title={t('deleteAllData.shareUnreachable.title')}
      message={message}
      confirmLabel={t('common.retry')}
      isBusy={isBusy}
      onCancel={onCancel}
      onConfirm={onRetry}
    >
      <Button variant="dangerText" label={forceLabel} disabled={isBusy} onPress={() => onForce()} />
    </AppDialog>
  );
}
