import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { radii, spacing } from '../styles/theme';
import { playHaptic } from '../utils/haptics';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

function DialogIcon({ name, isDestructive }) {
  const { colors } = useTheme();
  const backgroundColor = isDestructive ? colors.errorTint : colors.primaryTint;
  return (
    <View style={[commonStyles.centered, styles.icon, { backgroundColor }]}>
      <Icon name={name} size={28} color={isDestructive ? 'error' : 'primary'} />
    </View>
  );
}

/**
 * A dialog with cancel on the left and, if `onConfirm` is given, the action on the right. `header`
 * replaces the `icon`. The backdrop and Android's back button call `onDismiss`, or else `onCancel`.
 * Content is rendered in a portal, outside the screen's navigation context.
 */
export default function AppDialog({
  visible,
  icon,
  header,
  title,
  message,
  cancelLabel,
  confirmLabel,
  isDestructive,
  isBusy,
  onCancel,
  onDismiss = onCancel,
  onConfirm,
  children,
}) {
  const { t } = useTranslation();
  const { raisedSurface } = useTheme();
  const isLargeText = useIsLargeText();
  const marginHorizontal = useIsNarrow() ? spacing.sm : spacing.xxl;

  useEffect(() => {
    if (!visible) return;
    Keyboard.dismiss();
    if (isDestructive) playHaptic('warning');
  }, [visible, isDestructive]);

  if (!visible) return null;
  const buttonStyle = !isLargeText && commonStyles.fill;
  return (
    <Portal>
      <Dialog
        visible
        dismissable={!isBusy}
        style={[styles.dialog, raisedSurface, { marginHorizontal }]}
        onDismiss={onDismiss}
      >
        <View role="dialog" aria-label={title} style={styles.body}>
          <ScrollView contentContainerStyle={styles.content} bounces={false}>
            <View style={styles.heading}>
              {icon ? <DialogIcon name={icon} isDestructive={isDestructive} /> : header}
              <AppText isCentered role="heading" variant="headline">
                {title}
              </AppText>
              {message ? (
                <AppText isCentered variant="caption" color="textSecondary">
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
          </ScrollView>
          <View style={[styles.buttons, !isLargeText && styles.buttonRow]}>
            <Button
              isDense
              variant="neutral"
              label={cancelLabel ?? t('common.cancel')}
              disabled={isBusy}
              style={buttonStyle}
              onPress={onCancel}
            />
            {onConfirm && (
              <Button
                isDense
                variant={isDestructive ? 'danger' : 'solid'}
                label={confirmLabel}
                isBusy={isBusy}
                style={buttonStyle}
                onPress={() => onConfirm()}
              />
            )}
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '92%', borderRadius: radii.sheet },
  // Paper adds a top margin to the dialog's first child.
  body: { flexShrink: 1, marginTop: 0, paddingTop: spacing.xxl },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  icon: { width: 56, height: 56, borderRadius: radii.pill },
  buttons: { gap: 10, padding: spacing.xl, paddingTop: spacing.lg },
  buttonRow: { flexDirection: 'row' },
});
