import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ListHeading from '../../components/ListHeading';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatRelativeDay } from '../../i18n/format';
import { spacing } from '../../styles/theme';
import PackingCard from './PackingCard';

export default function PackingDay({ date, events }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View style={styles.day}>
      <ListHeading title={formatRelativeDay(t, date, today)}>
        <AppText variant="caption" color="textSecondary">
          {formatDate(t, date, 'monthDayWeekday')}
        </AppText>
      </ListHeading>
      {events.map((event) => (
        <PackingCard key={event.id} event={event} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.md, paddingTop: spacing.xs },
});
