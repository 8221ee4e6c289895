import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** An inline warning, with an optional action. */
export default function Notice({ icon = 'alert-circle-outline', message, actionLabel, onAction }) {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[commonStyles.row, styles.notice, { backgroundColor: colors.warningTint }]}
    >
      <Icon name={icon} size={20} color="warning" />
      <AppText variant="caption" color="warning" style={styles.message}>
        {message}
      </AppText>
      {actionLabel ? (
        <Touchable aria-label={actionLabel} targetStyle={styles.action} onPress={onAction}>
          <AppText isCentered variant="label" color="warning" style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md, borderRadius: radii.tile },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
});
