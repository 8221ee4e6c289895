import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/theme';

export default function PageDots({ pageIndex, pageCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.page', { position: pageIndex + 1, pageCount })}
      style={[commonStyles.row, styles.dots]}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex
              ? [styles.currentDot, { backgroundColor: colors.primary }]
              : { backgroundColor: colors.textDisabled },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: 'center', paddingBottom: spacing.md },
  dot: { width: 8, height: 8, borderRadius: 4 },
  currentDot: { width: 24 },
});
