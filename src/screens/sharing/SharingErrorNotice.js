import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useServices } from '../../hooks/useServices';

const ICLOUD_ERROR_KEYS = {
  forbidden: 'noAccount',
  shareFull: 'storageFull',
  invitationNotFound: 'linkNotFound',
};

/** Explains the SharingError with `errorCode`. Renders nothing when that is null. */
export default function SharingErrorNotice({ errorCode, providerName }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  if (!errorCode) return null;
  const errorKey = (providerName === 'icloud' && ICLOUD_ERROR_KEYS[errorCode]) || errorCode;
  return (
    <Notice
      icon={errorKey === 'noAccount' ? 'cloud-alert-outline' : undefined}
      message={t(`sharingErrors.${errorKey}`)}
      actionLabel={errorKey === 'noAccount' ? t('sync.openSettings') : undefined}
      onAction={() => openSystemSettings()}
    />
  );
}
