import { router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useTheme } from '../hooks/useTheme';
import { selectSnackbar, snackbarDismissed } from '../state/slices/snackbarSlice';
import { commonStyles } from '../styles/commonStyles';
import { shadows, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Reveal from './Reveal';
import Touchable from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const TYPE_ICONS = {
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
  info: { name: 'information', color: 'primary' },
};

/** The app's one snackbar. It covers the header, so a tap on the message dismisses it. */
export default function Snackbar() {
  const dispatch = useDispatch();
  const snackbar = useSelector(selectSnackbar);
  const { colors, inverseColors } = useTheme();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const isLong = snackbar.link || snackbar.type !== 'success';
    const timer = setTimeout(
      () => dispatch(snackbarDismissed()),
      isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, snackbar]);

  if (!snackbar) return null;
  const { id, type, message, link } = snackbar;
  const dismiss = () => dispatch(snackbarDismissed());
  return (
    <Reveal
      key={id}
      entrance="drop"
      style={[styles.snackbar, { top: top + spacing.xs, backgroundColor: colors.inverseSurface }]}
    >
      <Touchable
        role="alert"
        aria-label={message}
        targetStyle={commonStyles.fill}
        style={[commonStyles.row, styles.message]}
        onPress={dismiss}
      >
        <Icon name={TYPE_ICONS[type].name} color={inverseColors[TYPE_ICONS[type].color]} />
        <AppText variant="strong" color="onInverse" style={commonStyles.fill}>
          {message}
        </AppText>
      </Touchable>
      {link && (
        <Touchable
          aria-label={link.label}
          onPress={() => {
            dismiss();
            router.push(link.href);
          }}
        >
          <AppText isCentered variant="strong" color={inverseColors.primary}>
            {link.label}
          </AppText>
        </Touchable>
      )}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: spacing.lg,
    boxShadow: shadows.snackbar,
  },
  message: { paddingVertical: spacing.sm },
});
