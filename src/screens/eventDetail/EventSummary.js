import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import DateTile from '../../components/DateTile';
import EventMeta from '../../components/EventMeta';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatRelativeDay, formatTime } from '../../i18n/format';
import { radii, spacing } from '../../styles/theme';
import { isSameYear } from '../../utils/dates';

const MAX_DISPLAY_TITLE_LENGTH = 18;

export default function EventSummary({ event, child, childColors }) {
  const { t } = useTranslation();
  const { colors, raisedSurface } = useTheme();
  const today = useToday();
  const { title, dueDate, time } = event;
  const day = isSameYear(dueDate, today)
    ? formatRelativeDay(t, dueDate, today)
    : formatDate(t, dueDate, 'full');

  return (
    <View style={styles.summary}>
      <DateTile
        showsMonth
        date={dueDate}
        colors={{ tint: colors.surface, text: childColors.text }}
        style={[styles.tile, raisedSurface]}
      />
      <View style={styles.texts}>
        <AppText
          selectable
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        >
          {title}
        </AppText>
        <AppText color="textSecondary">
          {time ? t('detail.dayAtTime', { day, time: formatTime(time) }) : day}
        </AppText>
        <EventMeta event={event} child={child} showsTime={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  tile: { minWidth: 68, minHeight: 80, marginTop: 2, borderRadius: radii.card },
  texts: { flex: 1, gap: 2 },
});
