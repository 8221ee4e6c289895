import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../hooks/useTheme';
import { selectAreAdsRemoved, selectNeedsAdConsent } from '../../state/selectors/adSelectors';
import { selectSettings } from '../../state/slices/settingsSlice';
import { spacing } from '../../styles/theme';
import AdBanner from './AdBanner';
import AdConsentDialog from './AdConsentDialog';
import RemoveAdsSheet from './RemoveAdsSheet';
import { useBanner } from './useBanner';

const SLOT_HEIGHT = 58;

function ActiveAdSlot() {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const needsConsent = useSelector(selectNeedsAdConsent);
  const hasAnsweredConsent = useSelector((state) => selectSettings(state).adConsent !== null);
  const banner = useBanner(isFocused);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Whoever answered the consent dialog had not paid, so the space is reserved and nothing shifts.
  const isSlotShown = Boolean(banner) || (banner === undefined && hasAnsweredConsent);
  return (
    <>
      {isSlotShown && (
        <View
          style={[styles.slot, { backgroundColor: colors.surface, borderColor: colors.divider }]}
        >
          {banner && (
            <AdBanner
              key={banner.id}
              banner={banner}
              onPress={() => (banner.href ? router.navigate(banner.href) : setIsSheetOpen(true))}
            />
          )}
        </View>
      )}
      {isFocused && isSheetOpen && <RemoveAdsSheet onClose={() => setIsSheetOpen(false)} />}
      {isFocused && needsConsent && !isSheetOpen && <AdConsentDialog />}
    </>
  );
}

/** Calendar's banner, with the consent dialog that precedes personalization. */
export default function AdSlot() {
  return useSelector(selectAreAdsRemoved) ? null : <ActiveAdSlot />;
}

const styles = StyleSheet.create({
  slot: {
    justifyContent: 'center',
    minHeight: SLOT_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
