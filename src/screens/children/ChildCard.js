import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../i18n/format';
import { selectEventsOfChild } from '../../state/selectors/eventSelectors';
import { commonStyles } from '../../styles/commonStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../styles/theme';

export default function ChildCard({ child }) {
  const { t } = useTranslation();
  const today = useToday();
  const childColors = useTheme().getChildColors(child.color);
  const events = useSelector((state) => selectEventsOfChild(state, child.id));
  const upcomingEvents = events.filter((event) => event.dueDate >= today);
  const [nextEvent] = upcomingEvents;
  const summary = nextEvent
    ? t('children.upcomingCount', { count: upcomingEvents.length })
    : t('children.noUpcoming');
  const nextDay = nextEvent && formatRelativeDay(t, nextEvent.dueDate, today);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${child.name}, ${summary}`}
        style={styles.header}
        onPress={() => router.navigate(`/child/${child.id}`)}
      >
        <Avatar name={child.name} colors={childColors} size={60} />
        <View style={commonStyles.fill}>
          <AppText variant="title">{child.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </View>
        <Icon name="chevron-right" color="outline" />
      </Touchable>
      {nextEvent && (
        <Touchable
          aria-label={`${nextDay}, ${nextEvent.title}`}
          style={[commonStyles.row, styles.nextEvent, { backgroundColor: childColors.tint }]}
          onPress={() => router.navigate(`/events/${nextEvent.id}`)}
        >
          <Icon name="calendar-blank-outline" size={19} color={childColors.text} />
          <AppText variant="label" color={childColors.text}>
            {nextDay}
          </AppText>
          <AppText variant="strong" numberOfLines={1} style={commonStyles.fill}>
            {nextEvent.title}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  nextEvent: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
});
