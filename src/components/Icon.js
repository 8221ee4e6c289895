import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../hooks/useTheme';

/** A decorative icon. `color` is a theme token name, or a value from a child's palette. */
export default function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color] ?? color} />
  );
}
