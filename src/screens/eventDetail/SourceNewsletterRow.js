import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ListRow from '../../components/ListRow';
import NewsletterThumbnail from '../../components/photo/NewsletterThumbnail';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useToday } from '../../hooks/useToday';
import { describeScanDate } from '../../i18n/describeNewsletter';
import { selectNewsletter } from '../../state/selectors/newsletterSelectors';

/** Opens the photo that an event came from, or the newsletter's text when there is no photo. */
export default function SourceNewsletterRow({ newsletterId }) {
  const { t } = useTranslation();
  const today = useToday();
  const newsletter = useSelector((state) => selectNewsletter(state, newsletterId));
  const uri = usePhotoUri(newsletter.photoPath);
  const isPhotoMissing = newsletter.photoPath && uri === null;

  return (
    <ListRow
      leading={
        <NewsletterThumbnail
          newsletter={newsletter}
          uri={uri}
          iconSize={20}
          style={styles.thumbnail}
        />
      }
      title={newsletter.photoPath ? t('newsletter.sourcePhoto') : t('newsletter.sourceText')}
      subtitle={
        isPhotoMissing ? t('newsletter.photoMissing') : describeScanDate(t, newsletter, today)
      }
      onPress={() => router.navigate(`/newsletters/${newsletterId}${uri ? '/photo' : ''}`)}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 34, height: 44, borderRadius: 6 },
});
