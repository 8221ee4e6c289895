import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

/** `color` and `background` are theme token names. */
export default function Badge({
  icon,
  label,
  color = 'textSecondary',
  background = 'surfaceMuted',
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon ? <Icon name={icon} size={13} color={color} /> : null}
      <AppText variant="micro" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
