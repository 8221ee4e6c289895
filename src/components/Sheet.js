import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../styles/theme';
import AppText from './AppText';

const SLIDE_ANIMATION = { duration: 280 };

function Backdrop(backdropProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[backdropProps.style, { backgroundColor: colors.scrim }]}
    />
  );
}

/** A bottom sheet that is open while it is mounted. Content is rendered in a portal. */
export default function Sheet({
  title,
  isTitleCentered,
  isContentDraggable = true,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(onClose);

  // The portal would keep the sheet above a screen that a link or a reminder opens.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Portal>
      <View
        accessibilityViewIsModal
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        <BottomSheet
          enablePanDownToClose
          enableContentPanningGesture={isContentDraggable}
          // As one accessible element, the sheet would hide its controls from screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + spacing.xxl}
          animationConfigs={SLIDE_ANIMATION}
          backdropComponent={Backdrop}
          backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
          handleIndicatorStyle={[styles.handle, { backgroundColor: colors.textDisabled }]}
          onClose={onClose}
        >
          <BottomSheetScrollView
            contentContainerStyle={{ ...styles.content, paddingBottom: bottom + spacing.xl }}
          >
            <AppText
              role="heading"
              variant="title"
              isCentered={isTitleCentered}
              style={styles.title}
            >
              {title}
            </AppText>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet },
  handle: { width: 40, height: 5 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
});
