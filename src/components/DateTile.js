import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../i18n/format';
import { commonStyles } from '../styles/commonStyles';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../styles/theme';
import { getDayOfMonth } from '../utils/dates';
import AppText from './AppText';

/** The day and weekday of `date`. `colors` is `{ tint, text }`. */
export default function DateTile({ date, colors, showsMonth, style }) {
  const { t } = useTranslation();
  const textProps = { color: colors.text, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };
  return (
    <View
      style={[
        commonStyles.centered,
        styles.tile,
        showsMonth && styles.tallTile,
        { backgroundColor: colors.tint },
        style,
      ]}
    >
      {showsMonth && (
        <AppText variant="micro" {...textProps}>
          {formatDate(t, date, 'shortMonth')}
        </AppText>
      )}
      <AppText variant="title" style={styles.day} {...textProps}>
        {getDayOfMonth(date)}
      </AppText>
      <AppText variant="micro" {...textProps}>
        {formatDate(t, date, 'weekday')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 52, minHeight: 52, padding: spacing.xs, borderRadius: radii.tile },
  tallTile: { minHeight: 66 },
  day: { lineHeight: 26 },
});
