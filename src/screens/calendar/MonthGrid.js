import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HorizontalSwipe from '../../components/HorizontalSwipe';
import Reveal from '../../components/Reveal';
import { getHolidayName } from '../../domain/holidays';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { getWeekdayNames } from '../../i18n/format';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../styles/theme';
import { getMonthWeeks } from '../../utils/dates';
import DayCell from './DayCell';

const WEEKEND_COLORS = { 0: 'sunday', 6: 'saturday' };

export default function MonthGrid({
  month,
  entriesByDate,
  selectedDate,
  region,
  entrance,
  onSelectDate,
  onSwipeLeft,
  onSwipeRight,
}) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const isNarrow = useIsNarrow();

  function renderDay(date, weekday) {
    if (!date) return <View key={weekday} style={commonStyles.fill} />;
    const holidayName = getHolidayName(date, region, i18n.language);
    return (
      <DayCell
        key={weekday}
        date={date}
        today={today}
        entries={entriesByDate.get(date)}
        holidayName={holidayName}
        color={holidayName ? 'sunday' : (WEEKEND_COLORS[weekday] ?? 'text')}
        isSelected={date === selectedDate}
        onSelect={onSelectDate}
      />
    );
  }

  return (
    <HorizontalSwipe onSwipeLeft={onSwipeLeft} onSwipeRight={onSwipeRight}>
      <Card style={[styles.card, isNarrow && styles.narrowCard]}>
        <View aria-hidden style={styles.weekdays}>
          {getWeekdayNames(t).map((name, weekday) => (
            <AppText
              key={name}
              isCentered
              variant="micro"
              color={WEEKEND_COLORS[weekday] ?? 'textSecondary'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={commonStyles.fill}
            >
              {name}
            </AppText>
          ))}
        </View>
        <View style={styles.clip}>
          <Reveal key={month} entrance={entrance}>
            {getMonthWeeks(month).map((week, weekIndex) => (
              <View key={weekIndex} style={[styles.week, { borderColor: colors.divider }]}>
                {week.map(renderDay)}
              </View>
            ))}
          </Reveal>
        </View>
      </Card>
    </HorizontalSwipe>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: 0 },
  // On the smallest phones the card takes the screen margin, so that days stay 44 points wide.
  narrowCard: { marginHorizontal: -10, paddingHorizontal: 0 },
  weekdays: { flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  clip: { overflow: 'hidden' },
  week: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
});
