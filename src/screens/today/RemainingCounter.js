import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { selectRemainingCount } from '../../state/selectors/packingSelectors';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles/theme';

export default function RemainingCounter() {
  const { t } = useTranslation();
  const remainingCount = useSelector(selectRemainingCount);
  if (remainingCount === 0) return null;
  return (
    <Card aria-live="polite" style={styles.pill}>
      <AppText variant="label" color="primary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('event.remaining', { remainingCount })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginRight: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
