import { memo } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PrivacyNote from '../../components/PrivacyNote';
import { selectMatchingNewsletters } from '../../state/selectors/searchSelectors';
import { spacing } from '../../styles/theme';
import NewsletterCard from './NewsletterCard';

const COLUMN_COUNT = 2;

function EmptyList({ isSearch }) {
  const { t } = useTranslation();
  if (isSearch) {
    return (
      <EmptyState
        illustration="emptySearch"
        title={t('newsletter.noMatchTitle')}
        message={t('newsletter.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration="onboardingScan"
      title={t('newsletter.emptyTitle')}
      message={t('newsletter.emptyMessage')}
    >
      <Button
        icon="camera-outline"
        label={t('calendar.scanNow')}
        onPress={() => router.navigate('/scan')}
      />
    </EmptyState>
  );
}

function NewsletterList({ query }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const newsletters = useSelector((state) => selectMatchingNewsletters(state, query));
  const cardWidth = (width - spacing.lg * 2 - spacing.md) / COLUMN_COUNT;

  return (
    <FlatList
      data={newsletters}
      numColumns={COLUMN_COUNT}
      // Every rendered card decodes a photo, so few are kept off screen.
      initialNumToRender={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xxl }]}
      renderItem={({ item }) => (
        <NewsletterCard newsletter={item} query={query} width={cardWidth} />
      )}
      ListEmptyComponent={<EmptyList isSearch={query !== ''} />}
      ListFooterComponent={
        newsletters.length > 0 && <PrivacyNote message={t('newsletter.privacy')} />
      }
    />
  );
}

export default memo(NewsletterList);

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: { gap: spacing.md, paddingBottom: spacing.md },
});
