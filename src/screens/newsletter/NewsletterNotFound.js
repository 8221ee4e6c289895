import { useTranslation } from 'react-i18next';
import NotFoundScreen from '../notFound/NotFoundScreen';

export default function NewsletterNotFound() {
  const { t } = useTranslation();
  return (
    <NotFoundScreen
      title={t('newsletter.notFoundTitle')}
      message={t('newsletter.notFoundMessage')}
    />
  );
}
