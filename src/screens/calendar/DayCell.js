import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Dot from '../../components/Dot';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { formatDate, formatList } from '../../i18n/format';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_COMPACT_FONT_SCALE, radii } from '../../styles/theme';
import { getDayOfMonth } from '../../utils/dates';

const MAX_DOT_COUNT = 4;

function describeDay(t, { date, isToday, holidayName, entries }) {
  const childNames = new Set(entries.map(({ child }) => child?.name ?? t('common.noChild')));
  return [
    formatDate(t, date, 'monthDayWeekday'),
    isToday && t('relativeDay.today'),
    holidayName,
    entries.length > 0 && t('calendar.eventCount', { count: entries.length }),
    formatList(t, [...childNames]),
  ]
    .filter(Boolean)
    .join(', ');
}

function DayCell({ date, today, entries, holidayName, color, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { colors, getChildColors } = useTheme();
  const isToday = date === today;
  const dottedEntries =
    entries.length > MAX_DOT_COUNT ? entries.slice(0, MAX_DOT_COUNT - 1) : entries;
  const overflowCount = entries.length - dottedEntries.length;
  const unselectedColor = isToday ? 'primary' : color;

  return (
    <Touchable
      aria-label={describeDay(t, { date, isToday, holidayName, entries })}
      aria-selected={isSelected}
      targetStyle={commonStyles.fill}
      style={styles.cell}
      onPress={() => onSelect(date)}
    >
      <View
        style={[
          commonStyles.centered,
          styles.circle,
          isToday && { borderColor: colors.primary, backgroundColor: colors.primaryTint },
          isSelected && { borderColor: colors.primary, backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={date < today && !isSelected ? 'body' : 'strong'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.day}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={styles.dots}>
        {dottedEntries.map(({ event, child }) => (
          <Dot
            key={event.id}
            testID="event-dot"
            size={7}
            color={getChildColors(child?.color).base}
          />
        ))}
        {overflowCount > 0 && (
          <AppText variant="micro" color="textSecondary" allowFontScaling={false}>
            {`+${overflowCount}`}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export default memo(DayCell);

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingTop: 2 },
  circle: {
    minWidth: 28,
    minHeight: 28,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  day: { lineHeight: 20 },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 14 },
});
