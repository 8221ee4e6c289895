import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EventCard from '../../components/EventCard';
import ListHeading from '../../components/ListHeading';
import { getHolidayName } from '../../domain/holidays';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatRelativeDay } from '../../i18n/format';
import { spacing } from '../../styles/theme';

export default function DayEvents({ date, entries, region }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const holidayName = getHolidayName(date, region, i18n.language);
  return (
    <View style={styles.list}>
      <ListHeading title={formatDate(t, date, 'monthDayWeekday')}>
        <AppText variant="label" color="primary">
          {formatRelativeDay(t, date, today)}
        </AppText>
        {holidayName && (
          <AppText variant="label" color="sunday">
            {holidayName}
          </AppText>
        )}
      </ListHeading>
      {entries.map(({ event }) => (
        <EventCard key={event.id} event={event} />
      ))}
      {entries.length === 0 && (
        <Card>
          <AppText isCentered color="textSecondary">
            {t('calendar.emptyDay')}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
