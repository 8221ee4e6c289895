import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../styles/theme';
import AppText from './AppText';

/** The header of a tab. `children` are its trailing controls. */
export default function TabHeader({ title, subtitle, children }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={isNarrow ? 'title' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
        {subtitle ? (
          <AppText
            variant="input"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {`  ${subtitle}`}
          </AppText>
        ) : null}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    paddingLeft: spacing.xl,
    paddingRight: 14,
  },
  title: { flex: 1 },
});
