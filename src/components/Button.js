import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { radii, shadows, spacing } from '../styles/theme';
import AppText from './AppText';
import GradientFill from './GradientFill';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANTS = {
  gradient: { foreground: 'onGradient' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  outlined: { foreground: 'primary', background: 'surface' },
  raised: { foreground: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  danger: { foreground: 'surface', background: 'error' },
  dangerTonal: { foreground: 'error', background: 'errorTint' },
  dangerText: { foreground: 'error' },
  text: { foreground: 'primary' },
  quiet: { foreground: 'textSecondary' },
  disabled: { foreground: 'textSecondary', background: 'divider' },
};

/** @param {{ variant?: keyof typeof VARIANTS }} props A screen has one gradient button. */
export default function Button({
  label,
  icon,
  variant = 'gradient',
  isSmall,
  isDense,
  isBusy,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors, raisedSurface } = useTheme();
  const appearance = disabled ? 'disabled' : variant;
  const { foreground, background } = VARIANTS[appearance];
  const iconSize = isSmall ? 17 : 21;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      targetStyle={style}
      style={[
        commonStyles.centered,
        styles.button,
        isDense && styles.dense,
        isSmall && styles.small,
        { backgroundColor: colors[background] },
        appearance === 'gradient' && styles.gradient,
        appearance === 'outlined' && [styles.outlined, { borderColor: colors.primary }],
        appearance === 'raised' && raisedSurface,
      ]}
      {...touchableProps}
    >
      {appearance === 'gradient' && <GradientFill />}
      {isBusy && <Spinner aria-hidden size={iconSize} color={foreground} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText
        isCentered
        variant={isSmall ? 'label' : 'button'}
        color={foreground}
        style={commonStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { gap: spacing.xs, minHeight: 34, paddingHorizontal: 14 },
  dense: { paddingHorizontal: spacing.sm },
  gradient: { boxShadow: shadows.action },
  outlined: { borderWidth: 1.5 },
});
