import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorLayout from './ErrorLayout';

/** The router's error boundary. */
export default function CrashScreen({ retry }) {
  const { t } = useTranslation();
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <ErrorLayout
      title={t('errors.crash.title')}
      message={t('errors.crash.message')}
      onRetry={retry}
    />
  );
}
