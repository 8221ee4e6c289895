import { useTranslation } from 'react-i18next';
import NotFoundScreen from '../notFound/NotFoundScreen';

/** Shown when a link opens Review without a scan. */
export default function ScanNotFound() {
  const { t } = useTranslation();
  return <NotFoundScreen title={t('review.notFoundTitle')} message={t('review.notFoundMessage')} />;
}
