import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEventDetails } from '../hooks/useEventDetails';
import { describeEvent } from '../i18n/describeEvent';
import { spacing } from '../styles/theme';
import AppText from './AppText';
import Card from './Card';
import DateTile from './DateTile';
import EventMeta from './EventMeta';
import PackingIndicator from './PackingIndicator';

/** An event in a list; a tap opens it. `children` go under the meta line. */
function EventCard({ event, showsMonth, children }) {
  const { t } = useTranslation();
  const { child, childColors, progress } = useEventDetails(event);
  return (
    <Card
      aria-label={describeEvent(t, event, child, progress)}
      style={styles.card}
      onPress={() => router.navigate(`/events/${event.id}`)}
    >
      <DateTile date={event.dueDate} colors={childColors} showsMonth={showsMonth} />
      <View style={styles.texts}>
        <AppText variant="button" numberOfLines={2}>
          {event.title}
        </AppText>
        <EventMeta event={event} child={child} />
        {children}
      </View>
      <PackingIndicator progress={progress} color={childColors.base} />
    </Card>
  );
}

export default memo(EventCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: 14,
  },
  texts: { flex: 1, gap: 2 },
});
