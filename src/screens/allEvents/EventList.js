import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import EventCard from '../../components/EventCard';
import ListHeading from '../../components/ListHeading';
import { useSharedListSync } from '../../hooks/useSharedListSync';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/format';
import {
  selectMatchingEvents,
  selectMatchingNewsletters,
} from '../../state/selectors/searchSelectors';
import { spacing } from '../../styles/theme';
import { groupBy } from '../../utils/collections';
import { getMonth } from '../../utils/dates';
import MatchExcerpt from './MatchExcerpt';

function groupByMonth(events, today, showsPast) {
  const periodEvents = showsPast
    ? events.filter((event) => event.dueDate < today).reverse()
    : events.filter((event) => event.dueDate >= today);
  const groups = groupBy(periodEvents, (event) => getMonth(event.dueDate));
  return Array.from(groups, ([month, data]) => ({ key: month, data }));
}

function EventList({ query, showsPast, onSelectSegment }) {
  const { t } = useTranslation();
  const today = useToday();
  const refreshControl = useSharedListSync();
  const { bottom } = useSafeAreaInsets();
  const events = useSelector((state) => selectMatchingEvents(state, query));
  const newsletterCount = useSelector((state) =>
    query ? selectMatchingNewsletters(state, query).length : 0,
  );
  const sections = useMemo(
    () => groupByMonth(events, today, showsPast),
    [events, today, showsPast],
  );
  const emptyKey = `allEvents.empty.${showsPast ? 'past' : 'upcoming'}.${query ? 'search' : 'list'}`;

  return (
    <SectionList
      sections={sections}
      refreshControl={refreshControl}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xxl }]}
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <ListHeading
            title={formatDate(t, `${section.key}-01`, 'yearMonth')}
            detail={query && t('allEvents.resultCount', { count: section.data.length })}
          />
        </View>
      )}
      renderItem={({ item: event }) => (
        <View style={styles.item}>
          <EventCard event={event}>
            {query ? <MatchExcerpt event={event} query={query} /> : null}
          </EventCard>
        </View>
      )}
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState
            illustration={query ? 'emptySearch' : 'emptyCalendar'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        </View>
      }
      ListFooterComponent={
        newsletterCount > 0 && (
          <Button
            variant="tonal"
            icon="text-search"
            label={t('allEvents.newsletterMatches', { count: newsletterCount })}
            style={styles.heading}
            onPress={() => onSelectSegment('newsletters')}
          />
        )
      }
    />
  );
}

// Memoized, so that a keystroke is shown before the deferred query renders the list.
export default memo(EventList);

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  heading: { marginVertical: 10 },
  empty: { paddingTop: '8%' },
  item: { paddingBottom: spacing.md },
});
