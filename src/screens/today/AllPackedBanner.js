import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AllPackedMark from '../../components/AllPackedMark';
import AppText from '../../components/AppText';
import GradientFill from '../../components/GradientFill';
import Reveal from '../../components/Reveal';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectIsEverythingPacked } from '../../state/selectors/packingSelectors';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';
import Confetti from './Confetti';

export default function AllPackedBanner() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isEverythingPacked = useSelector(selectIsEverythingPacked);
  // The entrance celebrates the last tick, so it doesn't play for a list that was already complete.
  const [hasBeenIncomplete, setHasBeenIncomplete] = useState(false);
  if (!isEverythingPacked && !hasBeenIncomplete) setHasBeenIncomplete(true);

  if (!isEverythingPacked) return null;
  return (
    <Reveal accessible entrance={hasBeenIncomplete ? 'grow' : null} style={styles.banner}>
      <GradientFill borderRadius={radii.card} />
      <Confetti isAnimated={hasBeenIncomplete} />
      <View>
        <AllPackedMark isInverted size={isNarrow ? 48 : 80} />
      </View>
      <View style={commonStyles.fill}>
        <AppText variant="title" color="onGradient">
          {t('today.bannerTitle')}
        </AppText>
        <AppText variant="caption" color="onGradient">
          {t('today.bannerMessage')}
        </AppText>
      </View>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
