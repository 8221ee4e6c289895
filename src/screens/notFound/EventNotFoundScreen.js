import { useTranslation } from 'react-i18next';
import NotFoundScreen from './NotFoundScreen';

export default function EventNotFoundScreen() {
  const { t } = useTranslation();
  return <NotFoundScreen title={t('notFound.eventTitle')} message={t('notFound.eventMessage')} />;
}
