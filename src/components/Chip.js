import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { radii } from '../styles/theme';
import { playHaptic } from '../utils/haptics';
import AppText from './AppText';
import Dot from './Dot';
import Icon from './Icon';
import Touchable from './Touchable';

function getAppearance(colors, childColors, isSelected) {
  if (!isSelected) return { background: colors.surface, border: colors.divider, text: colors.text };
  if (!childColors)
    return { background: colors.primary, border: colors.primary, text: colors.onPrimary };
  return { background: childColors.tint, border: childColors.base, text: childColors.text };
}

/** One choice of a single-choice row. With `childColors` it stands for a child. */
export default function Chip({ label, isSelected, childColors, onPress }) {
  const { colors } = useTheme();
  const { background, border, text } = getAppearance(colors, childColors, isSelected);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      targetStyle={styles.target}
      style={[styles.chip, { backgroundColor: background, borderColor: border }]}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      {childColors &&
        (isSelected ? (
          <Icon name="check-bold" size={14} color={text} />
        ) : (
          <Dot color={childColors.base} size={10} />
        ))}
      <AppText variant="label" color={text} numberOfLines={1} style={commonStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 13,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
