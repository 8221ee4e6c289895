import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { askAdConsent } from '../../state/thunks/adThunks';
import { reportError } from '../../state/thunks/reportError';
import AppDialog from '../AppDialog';
import PrivacyNote from '../PrivacyNote';

/** Asks for consent while it is mounted. Dismissing the dialog counts as a refusal. */
export default function AdConsentDialog() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [prompt, setPrompt] = useState(null);

  useEffect(() => {
    const showDialog = () => new Promise((resolve) => setPrompt({ resolve }));
    dispatch(askAdConsent(showDialog)).catch((error) => dispatch(reportError(error)));
  }, [dispatch]);

  return (
    <AppDialog
      visible={prompt !== null}
      icon="bullhorn-variant-outline"
      title={t('ads.consent.title')}
      message={t('ads.consent.message')}
      cancelLabel={t('ads.consent.decline')}
      confirmLabel={t('ads.consent.allow')}
      onCancel={() => prompt.resolve(false)}
      onConfirm={() => prompt.resolve(true)}
    >
      <PrivacyNote message={t('ads.consent.privacy')} />
    </AppDialog>
  );
}
