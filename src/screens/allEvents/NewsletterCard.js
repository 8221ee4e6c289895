import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChildLabel from '../../components/ChildLabel';
import NewsletterThumbnail from '../../components/photo/NewsletterThumbnail';
import { getNewsletterTitle } from '../../domain/newsletters';
import { containsAnyTerm, parseSearchTerms } from '../../domain/search';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useToday } from '../../hooks/useToday';
import { formatScanDate } from '../../i18n/describeNewsletter';
import { selectChild } from '../../state/selectors/childSelectors';
import { selectEventsOfNewsletter } from '../../state/selectors/newsletterSelectors';
import { radii, spacing } from '../../styles/theme';

function findMatchingLine({ recognizedText }, query) {
  const terms = parseSearchTerms(query);
  return recognizedText.split('\n').find((line) => containsAnyTerm(line, terms));
}

function NewsletterCard({ newsletter, query, width }) {
  const { t } = useTranslation();
  const today = useToday();
  const uri = usePhotoUri(newsletter.photoPath);
  const child = useSelector((state) => selectChild(state, newsletter.childId));
  const count = useSelector((state) => selectEventsOfNewsletter(state, newsletter.id).length);
  const title = getNewsletterTitle(newsletter);
  const details = [formatScanDate(t, newsletter, today), t('newsletter.eventCount', { count })];
  const matchingLine = query && findMatchingLine(newsletter, query);

  return (
    <Card
      aria-label={[title, child?.name ?? t('common.noChild'), ...details].join(', ')}
      targetStyle={{ width }}
      style={styles.card}
      onPress={() => router.navigate(`/newsletters/${newsletter.id}`)}
    >
      <NewsletterThumbnail newsletter={newsletter} uri={uri} style={styles.thumbnail} />
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <ChildLabel child={child} />
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
        {matchingLine && matchingLine !== title ? (
          <AppText variant="label" color="primary" numberOfLines={3}>
            {matchingLine}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

export default memo(NewsletterCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  thumbnail: { aspectRatio: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  texts: { gap: 2, padding: spacing.md, paddingTop: 10 },
});
